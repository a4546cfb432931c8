import {
  containsPoint,
  getCentroid,
  locateCrossings,
  locatePoint,
  measureDistance,
} from './plane.js';

const MIN_METRES_FROM_TEE = 45;
const GREENSIDE_METRES = 35;
// Two hazards of one kind that are closer than this are one hazard to the golfer.
const CLUSTER_METRES_BY_KIND = { bunker: 10, water: 25, stream: 25 };

function markBunker(shape, { path, green }) {
  const location = locatePoint(getCentroid(shape), path);
  const isGreenside = measureDistance(location.point, green.centre) <= GREENSIDE_METRES;
  return [{ ...location, name: isGreenside ? 'Greenside bunker' : 'Bunker' }];
}

function markWater(shape, { path }) {
  const name = shape.isArea ? 'Water' : 'Stream';
  const crossings = locateCrossings(shape, path);
  if (crossings.length === 0) return [{ ...shape.location, name }];
  // Crossings of an area alternate between its near and far banks.
  const farBankParity = containsPoint(shape, path[0]) ? 0 : 1;
  return crossings.map((crossing, index) => ({
    ...crossing,
    name: shape.isArea && index % 2 === farBankParity ? 'Water carry' : name,
  }));
}

/**
 * Lists a hole's hazards from tee to green, each with a `name` and a `point`: a bunker at its
 * centroid, and water wherever the line of play crosses it, or else where it passes closest.
 */
export function listHazards(hole) {
  // OpenStreetMap continues a stream's line through any pond that it feeds.
  const isInPond = (point) =>
    hole.shapes.some((shape) => shape.kind === 'water' && containsPoint(shape, point));
  const candidates = hole.shapes
    .filter(({ kind }) => kind in CLUSTER_METRES_BY_KIND)
    .flatMap((shape) => {
      const marks = shape.kind === 'bunker' ? markBunker(shape, hole) : markWater(shape, hole);
      return marks.map((mark) => ({ ...mark, kind: shape.kind }));
    })
    .filter(({ along, distance }) => along >= MIN_METRES_FROM_TEE || distance === 0)
    .filter(({ kind, point }) => kind !== 'stream' || !isInPond(point))
    .sort((a, b) => a.along - b.along || a.distance - b.distance);

  const hazards = [];
  for (const { kind, name, point } of candidates) {
    const isClustered = hazards.some(
      (other) =>
        other.kind === kind && measureDistance(other.point, point) < CLUSTER_METRES_BY_KIND[kind],
    );
    if (!isClustered) hazards.push({ kind, name, point });
  }
  return hazards;
}
