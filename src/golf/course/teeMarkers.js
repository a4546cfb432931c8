import { METRES_PER_YARD } from '../../../common/geometry.js';
import { findPointAlong, measureLine } from './plane.js';

// A mapped length this close to a card length identifies that tee.
const TEE_MATCH_YARDS = 10;

/** The hole's playing length from its one mapped tee position. */
function estimateMappedYards({ par, lengthsByTee }, lineOfPlay, isLineOutlined) {
  const cardLengths = Object.values(lengthsByTee);
  const lineYards = measureLine(lineOfPlay) / METRES_PER_YARD;
  // A sketched line may cut the corner of a dogleg, so it is assumed to start at the longest tee.
  const isLineExact = isLineOutlined || par === 3;
  const yards = isLineExact ? lineYards : Math.max(lineYards, ...cardLengths);

  const getDifference = (cardYards) => Math.abs(cardYards - yards);
  const [nearestYards] = cardLengths.sort(
    (first, second) => getDifference(first) - getDifference(second),
  );
  return getDifference(nearestYards) <= TEE_MATCH_YARDS ? nearestYards : yards;
}

/** Each tee's point on `lineOfPlay`, at its card length from the green. */
export function locateTeeMarkers(hole, lineOfPlay, isLineOutlined) {
  const mappedYards = estimateMappedYards(hole, lineOfPlay, isLineOutlined);
  return Object.entries(hole.lengthsByTee).map(([teeName, yards]) => ({
    teeName,
    point: findPointAlong(lineOfPlay, (mappedYards - yards) * METRES_PER_YARD),
  }));
}
