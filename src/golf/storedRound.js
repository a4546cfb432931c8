import { HOLE_COUNT } from '../../common/limits.js';
import { sumPar } from './arithmetic.js';
import { HOLE_SETS, SIDES } from './constants.js';
import {
  getAllowancePercent,
  getCourseRatedHandicap,
  getPlayingHandicap,
} from './playingHandicap.js';
import { findTee, listRoundHoles } from './roundHoles.js';
import { scoreRound } from './scoreRound.js';

/** The year in the round's date, which no time zone can move. */
export const getSeasonYear = (round) => Number(round.date.slice(0, 4));

/** Whether `players` make a match: one player a side, or two. */
export function hasEvenSides(players) {
  const [countA, countB] = SIDES.map(
    (side) => players.filter((player) => player.side === side).length,
  );
  return countA > 0 && countA === countB && countA + countB === players.length;
}

function getBaseHandicap(round, { handicapIndex, tee }, holes) {
  if (!round.options.isCourseRated) return getPlayingHandicap(handicapIndex);
  return getCourseRatedHandicap({
    handicapIndex,
    rating: findTee(round, tee).rating,
    par: sumPar(holes),
    holeCount: holes.length,
    allowancePercent: getAllowancePercent(round.format, round.players.length),
  });
}

function listScoringPlayers(round) {
  const holesByPlayer = round.players.map((player) => listRoundHoles(round, player.tee));
  const lowestPar = Math.min(...holesByPlayer.map(sumPar));
  return round.players.map(({ strokes, ...player }, index) => {
    const holes = holesByPlayer[index];
    // Stableford points are counted against each player's own par, so they need no adjustment.
    const parAdjustment = round.format === 'stableford' ? 0 : sumPar(holes) - lowestPar;
    const playingHandicap = getBaseHandicap(round, player, holes) + parAdjustment;
    return { ...player, holes, parAdjustment, playingHandicap };
  });
}

const listScores = (round) =>
  round.players.flatMap((player) =>
    Object.entries(player.strokes).map(([hole, strokes]) => ({
      playerId: player.id,
      hole: Number(hole),
      strokes,
    })),
  );

const toScoringInput = (round) => ({
  format: round.format,
  holes: listRoundHoles(round),
  players: listScoringPlayers(round),
  scores: listScores(round),
  isFinished: round.status === 'finished',
  currentHole: round.currentHole,
  isOffLowest: round.options.isOffLowest,
  handicapHoleCount: round.options.isCourseRated ? HOLE_SETS[round.holeSet].holeCount : HOLE_COUNT,
  concededHoles: round.concededHoles,
  matchConcession: round.matchConcession,
});

const resultsByRound = new WeakMap();

/** scoreRound's result for a round record, memoised: records are immutable. */
export function scoreStoredRound(round) {
  if (!resultsByRound.has(round)) resultsByRound.set(round, scoreRound(toScoringInput(round)));
  return resultsByRound.get(round);
}
