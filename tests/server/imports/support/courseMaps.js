import { createLocalProjection } from '../../../../common/geometry.js';

// Invented courses, drawn in metres. Hole n plays 300 m due north along x = 150n.

const projection = createLocalProjection({ lat: 54.2, lng: -3.1 });

export const HOLE_METRES = 300;
export const getHoleX = (number) => number * 150;

export function toCoordinates([x, y]) {
  const { lat, lng } = projection.toPosition({ x, y });
  return [lng, lat];
}

/** Converts a position back to whole metres. */
export function toMetres(position) {
  const { x, y } = projection.toPoint(position);
  return [x, y].map((value) => Math.round(value) || 0);
}

export function buildRing([x, y], radiusX, radiusY = radiusX, pointCount = 24) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angle = (index * 2 * Math.PI) / pointCount;
    return toCoordinates([x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]);
  });
  return [...points, points[0]];
}

export const buildFeature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const buildArea = (properties, ...ring) =>
  buildFeature(properties, 'Polygon', [buildRing(...ring)]);

export const buildLine = (properties, points) =>
  buildFeature(properties, 'LineString', points.map(toCoordinates));

/** A hole's features by name, so that a test can replace or drop one. Greens are 20 by 30 m. */
export function buildHoleFeatures(number, northOffset = 0) {
  const locate = (y) => [getHoleX(number), y + northOffset];
  const tags = { '@id': `way/${number + northOffset}`, golf: 'hole', ref: String(number) };
  return {
    line: buildLine(tags, [locate(0), locate(HOLE_METRES)]),
    tee: buildArea({ golf: 'tee' }, locate(0), 5),
    fairway: buildArea({ golf: 'fairway' }, locate(190), 20, 80),
    green: buildArea({ golf: 'green' }, locate(HOLE_METRES), 10, 15),
  };
}

/** `changes` maps a hole number to the features that replace its own; null drops one. */
export function buildCourseFeatures({ holeCount = 18, northOffset = 0, changes = {} } = {}) {
  const numbers = Array.from({ length: holeCount }, (_, index) => index + 1);
  return numbers
    .flatMap((number) =>
      Object.values({ ...buildHoleFeatures(number, northOffset), ...changes[number] }),
    )
    .filter(Boolean);
}

export const toGeoJson = (features) =>
  Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
