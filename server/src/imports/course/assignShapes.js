import {
  boundsOverlap,
  containsPoint,
  getBounds,
  locateShape,
  measureLength,
  padBounds,
} from './plane.js';

// In metres from the line of play. A shape belongs to every hole within `sharedReach`, and to the
// nearest hole within `reach`.
const REACH_BY_KIND = {
  fairway: { sharedReach: 0, reach: 40 },
  tee: { sharedReach: 0, reach: 45 },
  bunker: { sharedReach: 25, reach: 55 },
  water: { sharedReach: 45, reach: 60 },
  stream: { sharedReach: 35, reach: 35 },
};
// A tee beside the last part of a hole belongs to the next hole.
const MAX_TEE_PROGRESS = 0.55;

function locateBesideHole(shape, { path }) {
  const location = locateShape(shape, path);
  return containsPoint(shape, path[0]) ? { ...location, distance: 0 } : location;
}

function findOwners(shape, holes) {
  const { sharedReach, reach } = REACH_BY_KIND[shape.kind];
  const candidates = holes
    .filter(({ path }) => boundsOverlap(padBounds(getBounds(path), reach), shape.bounds))
    .map((hole) => ({ hole, location: locateBesideHole(shape, hole) }))
    .filter(
      ({ hole, location }) =>
        shape.kind !== 'tee' || location.along <= measureLength(hole.path) * MAX_TEE_PROGRESS,
    );
  const nearestDistance = Math.min(reach, ...candidates.map(({ location }) => location.distance));
  const maxDistance = Math.max(sharedReach, nearestDistance);
  return candidates.filter(({ location }) => location.distance <= maxDistance);
}

/** Adds to each hole the `shapes` in play on it, each with its `location` beside the line. */
export function assignShapes(holes, shapes) {
  const greenAreas = new Set(holes.map(({ greenArea }) => greenArea));
  const shapesByHole = new Map(holes.map((hole) => [hole, []]));
  for (const shape of shapes) {
    if (!REACH_BY_KIND[shape.kind] || greenAreas.has(shape)) continue;
    for (const { hole, location } of findOwners(shape, holes)) {
      shapesByHole.get(hole).push({ ...shape, location });
    }
  }
  return holes.map((hole) => ({ ...hole, shapes: shapesByHole.get(hole) }));
}
