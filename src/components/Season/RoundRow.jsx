import PropTypes from 'prop-types';
import { View } from 'react-native';
import { seasonCardPropType } from '../../constants/season.constants.js';
import { describeCard, formatCardDate } from '../../helpers/seasonText.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/roundRow.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';

/** With large text, the date and the totals move into the text column. */
const RoundRow = ({ card, hasChevron, onPress }) => {
  const { isNarrow, isLargeText } = useLayoutSize();
  const { title, detail, gross, points } = describeCard(card);
  const date = (
    <View style={isLargeText ? layoutStyles.row : [styles.date, isNarrow && styles.narrowDate]}>
      <AppText variant="titleSmall" color="accent">
        {formatCardDate(card, 'D')}
      </AppText>
      <AppText variant="label" color="inkMuted">
        {formatCardDate(card, 'MMM')}
      </AppText>
    </View>
  );
  const totals = (
    <View style={isLargeText && styles.stackedTotals}>
      <AppText variant="heading" align="right" aria-label={`Gross ${gross}`}>
        {gross}
      </AppText>
      {points !== null && (
        <AppText variant="caption" color="inkSecondary" align="right">
          {points}
        </AppText>
      )}
    </View>
  );

  return (
    <Touchable onPress={onPress} style={[styles.row, isLargeText && styles.stackedRow]}>
      {!isLargeText && date}
      <View style={styles.text}>
        {isLargeText && date}
        <AppText variant="smallStrong">{title}</AppText>
        <AppText variant="caption" color="inkMuted">
          {detail}
        </AppText>
        {isLargeText && totals}
      </View>
      {!isLargeText && totals}
      {hasChevron && <Icon name="chevron-right" color="inkSecondary" />}
    </Touchable>
  );
};

RoundRow.propTypes = {
  card: seasonCardPropType.isRequired,
  hasChevron: PropTypes.bool.isRequired,
  onPress: PropTypes.func,
};

export default RoundRow;
