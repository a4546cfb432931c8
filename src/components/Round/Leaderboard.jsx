import { View } from 'react-native';
import { LEADERBOARD_COLUMNS, roundPropType } from '../../constants/round.constants.js';
import { scoreStoredRound } from '../../golf/index.js';
import { listRankedCards } from '../../helpers/roundStanding.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/leaderboard.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import LeaderboardRow from './LeaderboardRow.jsx';

const Leaderboard = ({ round }) => {
  const { isLargeText, isNarrow } = useLayoutSize();
  const isStacked = isLargeText || isNarrow;
  const cards = listRankedCards(round);
  const { match } = scoreStoredRound(round);
  const isWinner = (card) => (match ? card.side === match.winner : card.position === 1);
  return (
    <Card padding="none">
      {!isStacked && (
        <View aria-hidden style={[styles.heading, styles.columns]}>
          <AppText variant="label" color="inkMuted" style={layoutStyles.fill}>
            Player
          </AppText>
          {LEADERBOARD_COLUMNS.map(({ label }) => (
            <View key={label} style={styles.figure}>
              <AppText variant="label" color="inkMuted" allowFontScaling={false}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <View role="list" aria-label="Leaderboard">
        {cards.map((card) => (
          <LeaderboardRow
            key={card.id}
            card={card}
            rankedField={round.format === 'stroke' ? 'net' : 'points'}
            isHighlighted={cards.length > 1 && isWinner(card)}
            isStacked={isStacked}
          />
        ))}
      </View>
    </Card>
  );
};

Leaderboard.propTypes = { round: roundPropType.isRequired };

export default Leaderboard;
