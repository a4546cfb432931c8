import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centerOfMass } from '@turf/center-of-mass';
import { lineString, polygon } from '@turf/helpers';
import { lineIntersect } from '@turf/line-intersect';
import { findMinBy, sumValues } from '../collections.js';

// Points are [x, y] in metres. Turf's distance functions assume degrees, so distances are computed
// here; its other functions are planar. A shape is `{ paths, isArea, bounds }`, where an area's
// first path is its outer ring.

export const measureDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

export const measureLength = (path) =>
  sumValues(path.slice(1).map((point, index) => measureDistance(path[index], point)));

/** Returns the point `metres` from `from` in the direction of `to`, which may be past it. */
export function moveTowards(from, to, metres) {
  const fraction = metres / (measureDistance(from, to) || 1);
  return from.map((value, axis) => value + (to[axis] - value) * fraction);
}

export const getBounds = (points) => bbox({ type: 'MultiPoint', coordinates: points });

export const padBounds = ([minX, minY, maxX, maxY], metres) => [
  minX - metres,
  minY - metres,
  maxX + metres,
  maxY + metres,
];

export const boundsOverlap = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

export const containsPoint = ({ paths, isArea, bounds }, point) =>
  isArea &&
  boundsOverlap(bounds, [...point, ...point]) &&
  booleanPointInPolygon(point, polygon(paths));

export function getCentroid({ paths, bounds }) {
  const centroid = centerOfMass(polygon([paths[0]])).geometry.coordinates;
  if (boundsOverlap(bounds, [...centroid, ...centroid])) return centroid;
  // The signed area of a ring that crosses itself can be near zero, which sends the result far off.
  const [minX, minY, maxX, maxY] = bounds;
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

export const findCrossings = (pathA, pathB) =>
  lineIntersect(lineString(pathA), lineString(pathB)).features.map(
    ({ geometry }) => geometry.coordinates,
  );

/** Locates `point` beside `path`: its `distance` from the path, and how far `along` it that is. */
export function locatePoint(point, path) {
  let nearest = { distance: Infinity };
  let travelled = 0;
  for (let index = 1; index < path.length; index += 1) {
    const [start, end] = [path[index - 1], path[index]];
    const [segmentX, segmentY] = [end[0] - start[0], end[1] - start[1]];
    const [offsetX, offsetY] = [point[0] - start[0], point[1] - start[1]];
    const length = measureDistance(start, end);
    const projection = (offsetX * segmentX + offsetY * segmentY) / (length || 1);
    const progress = Math.min(Math.max(projection, 0), length);
    const distance = measureDistance(point, moveTowards(start, end, progress));
    if (distance < nearest.distance) {
      nearest = { point, distance, along: travelled + progress };
    }
    travelled += length;
  }
  return nearest;
}

/** Locates each point where `path` crosses an edge of `shape`, in order along the path. */
export const locateCrossings = (shape, path) =>
  shape.paths
    .flatMap((shapePath) => findCrossings(shapePath, path))
    .map((point) => ({ ...locatePoint(point, path), distance: 0 }))
    .sort((a, b) => a.along - b.along);

/** Locates where `path` first crosses `shape`, or else the shape's nearest vertex. */
export function locateShape(shape, path) {
  const [crossing] = locateCrossings(shape, path);
  if (crossing) return crossing;
  const vertices = shape.paths.flat().map((point) => locatePoint(point, path));
  return findMinBy(vertices, ({ distance }) => distance);
}

/** The distance from `point` to an area, which is 0 inside it. */
export const measureGap = (area, point) =>
  containsPoint(area, point) ? 0 : locatePoint(point, area.paths[0]).distance;
