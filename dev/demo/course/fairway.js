import { MathUtils } from 'three';
import { sampleNoise } from './shapes.js';

const POINT_SPACING_YARDS = 7;
const MIN_SEGMENT_COUNT = 12;
const BUNKER_MARGIN_YARDS = 1.5;
// A bunker nearer than this to the centre line lies in the fairway instead of shaping its edge.
const MIN_EDGE_BUNKER_OFFSET = 12;
const LEFT = -1;
const RIGHT = 1;

/** Narrows `halfWidth` so that the edge curves around the bunkers on `side`. */
function avoidBunkers(halfWidth, { distance, side, bunkers }) {
  const limits = bunkers
    .filter(([, offset]) => offset * side >= MIN_EDGE_BUNKER_OFFSET)
    .map(([bunkerDistance, offset, radius]) => {
      const influence = Math.exp(-(((distance - bunkerDistance) / (radius * 4.5)) ** 2));
      return MathUtils.lerp(halfWidth, Math.abs(offset) - radius - BUNKER_MARGIN_YARDS, influence);
    });
  return Math.min(halfWidth, ...limits);
}

/** The ring of one fairway: rounded at both ends, and narrowing towards the green. */
export function buildFairway([start, end, width], { line, bunkers, seed }) {
  const capLength = Math.min(width * 0.7, (end - start) / 2);
  const segmentCount = Math.max(MIN_SEGMENT_COUNT, Math.round((end - start) / POINT_SPACING_YARDS));

  function locateEdge(distance, side) {
    const variation = 1 + 0.36 * sampleNoise(distance / 64, side * 3, seed);
    const approach = 1 - 0.26 * MathUtils.smoothstep(distance, line.length - 90, line.length - 20);
    const halfWidth = avoidBunkers((width / 2) * variation * approach, { distance, side, bunkers });
    const capFraction = Math.min(1, (distance - start) / capLength, (end - distance) / capLength);
    const capScale = Math.sqrt(1 - (1 - capFraction) ** 2);
    return line.locateOffset(distance, side * halfWidth * capScale);
  }

  // Cosine spacing puts more points where the ends curve.
  const distances = Array.from({ length: segmentCount + 1 }, (_, index) =>
    MathUtils.lerp(start, end, (1 - Math.cos((Math.PI * index) / segmentCount)) / 2),
  );
  const rightEdge = distances.map((distance) => locateEdge(distance, RIGHT));
  const leftEdge = distances.slice(1, -1).map((distance) => locateEdge(distance, LEFT));
  return [...rightEdge, ...leftEdge.reverse()];
}
