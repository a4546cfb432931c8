import { listHoleNumbers, scoreStoredRound } from '../golf/index.js';
import { formatPlayerNames, formatSideName } from './playerNames.helper.js';
import { formatPoints } from './roundText.helper.js';

/** Each leaderboard row joined to its player's card. */
export function listRankedCards(round) {
  const { players, leaderboard } = scoreStoredRound(round);
  return leaderboard.map((row) => ({ ...players.find(({ id }) => id === row.playerId), ...row }));
}

export const listLeaders = (round) => listRankedCards(round).filter((card) => card.position === 1);

export const hasAnyScore = (round) =>
  scoreStoredRound(round).players.some((card) => card.holesPlayed > 0);

/** "Ann wins", "Ann & Ben win". */
const describeWinningSide = (round, side) =>
  `${formatSideName(round, side)} ${round.players.length > 2 ? 'win' : 'wins'}`;

function describeMatchWin(round, { winner, concededBy, hasPendingHole, text }) {
  const winningSide = describeWinningSide(round, winner);
  if (concededBy) return `${winningSide} by concession`;
  return hasPendingHole ? winningSide : `${winningSide} ${text}`;
}

function describeMatchStanding(round, match) {
  if (match.winner) return describeMatchWin(round, match);
  if (!match.leader) return match.text;
  const leaderName = formatSideName(round, match.leader);
  return match.isDormie ? `Dormie: ${leaderName} ${match.lead} up` : `${leaderName} ${match.text}`;
}

/** The live state in one line: "Ann 2 up thru 6", "Ann leads: 16 pts thru 7". */
export function describeStanding(round) {
  const { match } = scoreStoredRound(round);
  if (match) return describeMatchStanding(round, match);
  const leaders = listLeaders(round);
  if (leaders.length === 0) return hasAnyScore(round) ? 'No return' : 'No scores yet';

  const [{ net, points, holesPlayed }] = leaders;
  const score = round.format === 'stroke' ? `${net} net` : formatPoints(points);
  const progress = `${score} thru ${holesPlayed}`;
  if (round.players.length === 1) return progress;
  const names = formatPlayerNames(
    round,
    leaders.map(({ id }) => id),
  );
  if (leaders.length === 1) return `${names} leads: ${progress}`;
  const tie = leaders.length === round.players.length ? 'All level' : `${names} lead`;
  return leaders.every((card) => card.holesPlayed === holesPlayed) ? `${tie}: ${progress}` : tie;
}

/** How the current hole was settled, if not by its scores. */
export function describeHoleConcession(round) {
  const side = round.concededHoles[round.currentHole];
  if (!side) return null;
  if (side === 'both') return 'This hole was halved by agreement';
  return `${formatSideName(round, side)} conceded this hole`;
}

/** Names the first hole that play has left behind without a result, or null. */
export function describePendingHole(round) {
  const { match } = scoreStoredRound(round);
  const currentIndex = listHoleNumbers(round).indexOf(round.currentHole);
  const hole = match?.holes.slice(0, currentIndex).find(({ outcome }) => outcome === null);
  return hole ? `Hole ${hole.number} has no result yet` : null;
}
