import { HANDICAP_INDEX_RANGE, HOLE_COUNT } from '../../common/limits.js';
import { roundHalfUp } from './arithmetic.js';

const STANDARD_SLOPE = 113;

/** The default rule. A player with no index plays off 0. */
export const getPlayingHandicap = (handicapIndex) =>
  Math.min(roundHalfUp(handicapIndex ?? 0), HANDICAP_INDEX_RANGE.max);

export function getAllowancePercent(format, playerCount) {
  if (format !== 'match') return 95;
  return playerCount > 2 ? 90 : 100;
}

/**
 * (index × slope ÷ 113 + rating − par) × allowance, with the index halved for nine holes.
 * The terms are scaled to integers and divided once, so an exact half is not lost to floating point.
 */
export function getCourseRatedHandicap({
  handicapIndex,
  rating,
  par,
  holeCount,
  allowancePercent,
}) {
  if (handicapIndex === null) return 0;
  const slopeDivisor = STANDARD_SLOPE * (HOLE_COUNT / holeCount);
  const indexTenths = Math.round(handicapIndex * 10);
  const ratingOverParTenths = Math.round(rating.courseRating * 10) - par * 10;
  const numerator = indexTenths * rating.slopeRating + ratingOverParTenths * slopeDivisor;
  return roundHalfUp((numerator * allowancePercent) / (slopeDivisor * 10 * 100));
}

/** Negative for a plus handicap, which gives strokes back on the highest stroke indexes. */
export function getStrokesReceived(playingHandicap, strokeIndex, holeCount = HOLE_COUNT) {
  const strokesOnEveryHole = Math.floor(playingHandicap / holeCount);
  const remainder = playingHandicap - strokesOnEveryHole * holeCount;
  return strokesOnEveryHole + (strokeIndex <= remainder ? 1 : 0);
}

/**
 * Strokes received on each of `holes`. A nine-hole handicap (`handicapHoleCount` 9) is allocated
 * in full, by the order of the nine's stroke indexes.
 */
export function allocateStrokes(playingHandicap, holes, handicapHoleCount) {
  const getRank = ({ strokeIndex }) =>
    handicapHoleCount === HOLE_COUNT
      ? strokeIndex
      : holes.filter((hole) => hole.strokeIndex <= strokeIndex).length;
  return holes.map((hole) => getStrokesReceived(playingHandicap, getRank(hole), handicapHoleCount));
}
