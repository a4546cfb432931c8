import PropTypes from 'prop-types';
import { View } from 'react-native';
import { seasonCardPropType } from '../../constants/season.constants.js';
import { describeCard, formatCardDate, formatTotals } from '../../helpers/seasonText.helper.js';
import useOpenSummary from '../../hooks/season/useOpenSummary.js';
import { styles } from '../../styles/season/seasonChart.styles.js';
import AppText from '../AppText.jsx';
import IconAction from '../IconAction.jsx';
import Touchable from '../Touchable.jsx';

/** The selected round. The arrows reach a column that is too narrow to tap. */
const ChartSelection = ({ cards, index, onSelect }) => {
  const openSummary = useOpenSummary();
  const card = cards[index];
  const { detail, points } = describeCard(card);
  return (
    <View style={styles.selection}>
      <IconAction
        icon="chevron-left"
        label="Previous round"
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Touchable
        accessibilityHint="Opens the round"
        onPress={() => openSummary(card)}
        style={styles.selectedRound}
      >
        <AppText variant="smallStrong" color="accent" align="center">
          {points === null ? 'No score' : formatTotals(card.totals)}
        </AppText>
        <AppText variant="caption" color="inkSecondary" align="center">
          {formatCardDate(card, 'D MMM')} · {detail}
        </AppText>
      </Touchable>
      <IconAction
        icon="chevron-right"
        label="Next round"
        disabled={index === cards.length - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
};

ChartSelection.propTypes = {
  cards: PropTypes.arrayOf(seasonCardPropType).isRequired,
  index: PropTypes.number.isRequired,
  onSelect: PropTypes.func.isRequired,
};

export default ChartSelection;
