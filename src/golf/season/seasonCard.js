import { HOLE_COUNT } from '../../../common/limits.js';
import { scoreStoredRound } from '../storedRound.js';

const NO_TOTALS = { gross: null, net: null, points: null };

/** Null for a match that stopped undecided. */
function getMatchOutcome({ isDecided, winner }, side) {
  if (!isDecided) return null;
  if (winner === null) return 'halved';
  return winner === side ? 'won' : 'lost';
}

/** The match in a scored round, from the side of `player`. */
export const describeMatch = ({ match, players }, player) => ({
  outcome: getMatchOutcome(match, player.side),
  margin: match.winner && !match.concededBy ? match.text : null,
  opponentNames: players.filter(({ side }) => side !== player.side).map(({ name }) => name),
});

/**
 * A finished round from the owner's side. `holes` and `totals` cover the holes that they played;
 * `fullRound` repeats the totals only if that was all 18. A pick-up makes gross and net null.
 */
export function toSeasonCard(round) {
  const result = scoreStoredRound(round);
  const owner = result.players.find((player) => player.isOwner) ?? null;
  const holes = owner?.holes.filter((hole) => hole.isPlayed) ?? [];
  const totals =
    holes.length > 0 ? { gross: owner.gross, net: owner.net, points: owner.points } : NO_TOTALS;
  return {
    round,
    owner,
    holes,
    totals,
    fullRound: holes.length === HOLE_COUNT ? totals : NO_TOTALS,
    match: owner && result.match ? describeMatch(result, owner) : null,
  };
}

/** Cards oldest first, as every figure expects them, from `rounds` that are newest first. */
export const toSeasonCards = (rounds) => rounds.map(toSeasonCard).reverse();
