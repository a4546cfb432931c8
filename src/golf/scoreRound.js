import { HOLE_COUNT } from '../../common/limits.js';
import { rankCards } from './leaderboard.js';
import { scoreMatch } from './match.js';
import { scorePlayerCard } from './playerCard.js';

/**
 * Scores a round in any format. `holes` are in playing order, and a player may carry their own.
 * In `scores`, null strokes is a pick-up and a missing row is a hole not played.
 * docs/scoring.md describes the optional inputs and the result.
 */
export function scoreRound({
  format,
  holes,
  players,
  scores,
  isFinished = false,
  currentHole = null,
  isOffLowest = false,
  handicapHoleCount = HOLE_COUNT,
  concededHoles = {},
  matchConcession = null,
}) {
  const baseHandicap = isOffLowest
    ? Math.min(...players.map((player) => player.playingHandicap))
    : 0;
  const cards = players.map((player) => {
    const matchHandicap = player.playingHandicap - baseHandicap;
    const playerHoles = player.holes ?? holes;
    return scorePlayerCard(
      { ...player, holes: playerHoles, matchHandicap },
      scores,
      handicapHoleCount,
    );
  });
  const matchInput = { holes, cards, isFinished, currentHole, concededHoles, matchConcession };
  return {
    players: cards,
    leaderboard: rankCards({ format, holes, cards, isFinished, handicapHoleCount }),
    match: format === 'match' ? scoreMatch(matchInput) : null,
  };
}
