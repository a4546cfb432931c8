import { HOLE_COUNT } from '../../common/limits.js';
import { scoreStoredRound } from '../golf/index.js';

function describeOwnerScore(round) {
  const { players, match } = scoreStoredRound(round);
  const owner = players.find(({ isOwner }) => isOwner);
  if (!owner?.holesPlayed) return null;
  if (match?.winner && match.winner === owner.side && !match.concededBy) {
    return { figure: match.text, label: 'match won' };
  }
  const progress = owner.holesPlayed < HOLE_COUNT ? ` thru ${owner.holesPlayed}` : '';
  if (round.format === 'stableford' || owner.gross === null) {
    return { figure: String(owner.points), label: `points${progress}` };
  }
  return { figure: String(owner.gross), label: `gross${progress}` };
}

/** The owner's score in the first of `rounds` played on `date` that has one, or null. */
export const describeScoreOnDate = (rounds, date) =>
  rounds
    .filter((round) => round.date === date)
    .map(describeOwnerScore)
    .find(Boolean) ?? null;
