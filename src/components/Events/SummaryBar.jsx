import PropTypes from 'prop-types';
import { View } from 'react-native';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles } from '../../styles/events/summaryBar.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import Notice from '../Notice.jsx';
import PinnedBar from '../PinnedBar.jsx';

/**
 * A pinned notice, summary and action. The bar cannot scroll, so with large text it keeps only the
 * notice's title, the action, and the summary's title when that explains a disabled action.
 */
const SummaryBar = ({ notice, summary, action }) => {
  const { isLargeText } = useLayoutSize();
  if (isLargeText) {
    return (
      <PinnedBar isStacked>
        {notice && <Notice {...notice} message={undefined} />}
        {action.disabled && <AppText variant="smallStrong">{summary.title}</AppText>}
        <ActionButton {...action} />
      </PinnedBar>
    );
  }
  return (
    <PinnedBar isStacked>
      {notice && <Notice {...notice} />}
      <View style={layoutStyles.row}>
        <View style={styles.summary}>
          {summary.title ? (
            <AppText variant="bodyStrong" numberOfLines={2}>
              {summary.title}
            </AppText>
          ) : null}
          <AppText variant="caption" color="inkMuted">
            {summary.caption}
          </AppText>
        </View>
        <ActionButton style={styles.action} {...action} />
      </View>
    </PinnedBar>
  );
};

SummaryBar.propTypes = {
  notice: PropTypes.shape(Notice.propTypes),
  summary: PropTypes.shape({ title: PropTypes.string, caption: PropTypes.string }).isRequired,
  action: PropTypes.shape(ActionButton.propTypes).isRequired,
};

export default SummaryBar;
