import { getCentroid, locatePoint, measureDistance } from './plane.js';

const MIN_METRES_FROM_TEE = 45;
const GREENSIDE_METRES = 35;
const CENTRAL_METRES = 6;
// Hazards of one name closer together than this are one hazard to the golfer.
const CLUSTER_METRES = 12;

function describeSide({ distance, isLeft }) {
  if (distance < CENTRAL_METRES) return '';
  return isLeft ? 'left' : 'right';
}

function describePosition(location, { path, green }) {
  const approach = path.at(-2);
  const isBehind =
    measureDistance(approach, location.point) > measureDistance(approach, green.back);
  const isNearGreen = measureDistance(location.point, green.centre) <= 2 * GREENSIDE_METRES;
  return isBehind && isNearGreen ? 'behind' : describeSide(location);
}

function describeHazard(shape, hole) {
  if (shape.kind !== 'bunker') {
    const noun = shape.kind === 'water' ? 'Water' : 'Stream';
    return { ...shape.location, name: `${noun} ${describePosition(shape.location, hole)}`.trim() };
  }
  const location = locatePoint(getCentroid(shape), hole.path);
  const isGreenside = measureDistance(location.point, hole.green.centre) <= GREENSIDE_METRES;
  const noun = isGreenside ? 'Greenside bunker' : 'Bunker';
  return { ...location, name: `${noun} ${describePosition(location, hole)}`.trim() };
}

/**
 * Lists a hole's hazards from tee to green, each `{ name, point }`: a bunker at its centroid, and
 * water where the line of play first crosses it or passes closest.
 */
export function listHazards(hole) {
  const candidates = hole.shapes
    .filter(({ kind }) => ['bunker', 'water', 'stream'].includes(kind))
    .map((shape) => describeHazard(shape, hole))
    .filter(({ along, distance }) => along >= MIN_METRES_FROM_TEE || distance === 0)
    .sort((a, b) => a.along - b.along || a.distance - b.distance);

  const hazards = [];
  for (const { name, point } of candidates) {
    const isClustered = hazards.some(
      (other) => other.name === name && measureDistance(other.point, point) < CLUSTER_METRES,
    );
    if (!isClustered) hazards.push({ name, point });
  }
  return hazards;
}
