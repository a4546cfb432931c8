import PropTypes from 'prop-types';
import { View } from 'react-native';
import { TONES } from '../constants/tones.constants.js';
import useAnnouncement from '../hooks/useAnnouncement.js';
import { layoutStyles } from '../styles/layout.styles.js';
import { styles } from '../styles/notice.styles.js';
import ActionButton from './ActionButton.jsx';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

/** An inline banner with an optional action. */
const Notice = ({
  title,
  message,
  tone = 'sand',
  icon = 'information-outline',
  action,
  isAnnounced = tone === 'danger',
}) => {
  const { color, backgroundColor } = TONES[tone];
  useAnnouncement(isAnnounced ? title : null);
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={24} color={color} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <View style={styles.text}>
          <AppText variant="smallStrong" color={color}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="small" color={color}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <ActionButton mode="pill" {...action} />}
      </View>
    </View>
  );
};

Notice.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  icon: PropTypes.string,
  action: PropTypes.shape(ActionButton.propTypes),
  /** For the outcome of a tap. A standing state would be announced once for each mounted screen. */
  isAnnounced: PropTypes.bool,
};

export default Notice;
