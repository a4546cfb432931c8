import PropTypes from 'prop-types';
import { View } from 'react-native';
import { LEADERBOARD_COLUMNS } from '../../constants/round.constants.js';
import { formatPlayingHandicap } from '../../golf/index.js';
import { describeProgress, formatTotal } from '../../helpers/roundText.helper.js';
import { joinDetails } from '../../helpers/text.helper.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/leaderboard.styles.js';
import AppText from '../AppText.jsx';

function formatPosition({ position, isTied }) {
  if (position === null) return '–';
  return isTied ? `T${position}` : String(position);
}

const describeCard = (card) =>
  joinDetails([
    card.side && `Side ${card.side}`,
    `Plays off ${formatPlayingHandicap(card.playingHandicap)}`,
    describeProgress(card),
  ]);

function describeRow(card) {
  const figures = LEADERBOARD_COLUMNS.map(({ field }) => `${field} ${formatTotal(card, field)}`);
  return [formatPosition(card), card.name, ...figures, describeCard(card)].join(', ');
}

/** When `isStacked`, the figures go under the name and carry their own labels. */
const LeaderboardRow = ({ card, rankedField, isHighlighted, isStacked }) => (
  <View
    accessible
    role="listitem"
    aria-label={describeRow(card)}
    style={[styles.row, !isStacked && styles.columns, isHighlighted && styles.highlighted]}
  >
    <View style={[layoutStyles.row, !isStacked && layoutStyles.fill]}>
      <AppText variant="smallStrong" color="inkSecondary" style={styles.position}>
        {formatPosition(card)}
      </AppText>
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{card.name}</AppText>
        <AppText variant="caption" color="inkSecondary">
          {describeCard(card)}
        </AppText>
      </View>
    </View>
    <View style={[styles.columns, layoutStyles.spread]}>
      {LEADERBOARD_COLUMNS.map(({ field, label }) => (
        <View key={field} style={isStacked ? styles.stackedFigure : styles.figure}>
          {isStacked && (
            <AppText variant="label" color="inkSecondary">
              {label}
            </AppText>
          )}
          <AppText
            variant={field === rankedField ? 'figureSmall' : 'body'}
            color={field === rankedField ? 'accent' : 'ink'}
          >
            {formatTotal(card, field)}
          </AppText>
        </View>
      ))}
    </View>
  </View>
);

LeaderboardRow.propTypes = {
  card: PropTypes.shape({ name: PropTypes.string.isRequired }).isRequired,
  rankedField: PropTypes.oneOf(['net', 'points']).isRequired,
  isHighlighted: PropTypes.bool.isRequired,
  isStacked: PropTypes.bool.isRequired,
};

export default LeaderboardRow;
