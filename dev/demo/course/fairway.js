import { MathUtils } from 'three';
import { movePoint, sampleNoise, smoothRing } from './shapes.js';

const POINT_SPACING_YARDS = 8;
const MIN_SEGMENT_COUNT = 5;
const BUNKER_MARGIN_YARDS = 1.5;
// A bunker nearer than this to the centre line lies in the fairway instead of shaping its edge.
const MIN_EDGE_BUNKER_OFFSET = 12;
const COLLAR_WIDTH_YARDS = 3.5;
// Degrees from the approach bearing: from the right of the green, round the back, to its left.
const COLLAR_ANGLES = Array.from({ length: 15 }, (_, index) => 112 - index * 16);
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

const traceCollar = (green) =>
  COLLAR_ANGLES.map((angle) => {
    const bearing = green.approachBearing + angle;
    return movePoint(green.locateEdge(bearing), bearing, COLLAR_WIDTH_YARDS);
  });

/** The ring of one fairway. Without `endDistance`, it runs up to the green and wraps around it. */
export function buildFairway([width, start, endDistance], { line, green, bunkers, seed }) {
  const wrapsGreen = endDistance === undefined;
  const end = endDistance ?? line.length - green.centre.distanceTo(green.front);
  const capLength = Math.min(width * 0.7, end - start);
  const segmentCount = Math.max(MIN_SEGMENT_COUNT, Math.round((end - start) / POINT_SPACING_YARDS));

  function locateEdge(distance, side) {
    const variation = 1 + 0.42 * sampleNoise(distance / 58, side * 3, seed);
    const approach = 1 - 0.24 * MathUtils.smoothstep(distance, line.length - 80, line.length - 20);
    const halfWidth = avoidBunkers((width / 2) * variation * approach, { distance, side, bunkers });
    const tipDistance = wrapsGreen ? distance - start : Math.min(distance - start, end - distance);
    const capScale = Math.sqrt(1 - (1 - Math.min(1, tipDistance / capLength)) ** 2);
    return line.locateOffset(distance, side * halfWidth * capScale);
  }

  // Cosine spacing puts more points where a rounded end curves.
  const sweep = wrapsGreen ? Math.PI / 2 : Math.PI;
  const distances = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = (1 - Math.cos(sweep * (index / segmentCount))) / (1 - Math.cos(sweep));
    return MathUtils.lerp(start, end, fraction);
  });
  const rightEdge = distances.map((distance) => locateEdge(distance, RIGHT));
  const leftEdge = distances
    .slice(1)
    .map((distance) => locateEdge(distance, LEFT))
    .reverse();
  const returnEdge = wrapsGreen ? [...traceCollar(green), ...leftEdge] : leftEdge.slice(1);
  return smoothRing([...rightEdge, ...returnEdge]);
}
