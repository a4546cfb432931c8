import { createLocalProjection } from '../../../../common/geometry.js';
import { findMinBy } from '../collections.js';
import { getBounds, measureDistance } from './plane.js';

// 7 decimal places of a degree are about 1 cm, and 6 about 10 cm.
const POSITION_DECIMALS = 7;
const OUTLINE_DECIMALS = 6;
const MIN_RING_POINTS = 4;

/** Converts between GeoJSON coordinates and points in metres around `[lng, lat]`. */
export function createProjection([originLng, originLat]) {
  const projection = createLocalProjection({ lat: originLat, lng: originLng });
  function toPosition([x, y], decimals) {
    const { lat, lng } = projection.toPosition({ x, y });
    return { lat: Number(lat.toFixed(decimals)), lng: Number(lng.toFixed(decimals)) };
  }
  return {
    toPoint([lng, lat]) {
      const { x, y } = projection.toPoint({ lat, lng });
      return [x, y];
    },
    toPosition: (point) => toPosition(point, POSITION_DECIMALS),
    toCoordinates(point) {
      const { lat, lng } = toPosition(point, OUTLINE_DECIMALS);
      return [lng, lat];
    },
  };
}

const isClosed = (path) => measureDistance(path[0], path.at(-1)) === 0;
const closeRing = (path) => (isClosed(path) ? path : [...path, path[0]]);
export const isRing = (path) => path.length >= MIN_RING_POINTS;

/** Joins the pieces of one line at their nearest ends, in the direction of the first piece. */
function joinPaths([first, ...others]) {
  return others.reduce((line, path) => {
    const orders = [path, path.toReversed()].flatMap((piece) => [
      [line, piece],
      [piece, line],
    ]);
    return findMinBy(orders, ([head, tail]) => measureDistance(head.at(-1), tail[0])).flat();
  }, first);
}

function createShape({ parts: _parts, ...feature }, paths) {
  // Some exporters write a closed way as a LineString. An open water hazard is a ditch.
  const isArea = feature.isArea || isClosed(paths[0]);
  const bounds = getBounds(paths[0]);
  if (!isArea) {
    const kind = feature.kind === 'water' ? 'stream' : feature.kind;
    return ['hole', 'stream'].includes(kind) ? [{ ...feature, kind, paths, bounds }] : [];
  }
  const rings = paths.map(closeRing);
  const kind = feature.kind === 'stream' ? 'water' : feature.kind;
  return isRing(rings[0])
    ? [{ ...feature, kind, isArea, paths: rings.filter(isRing), bounds }]
    : [];
}

/** Projects features into shapes, one for each polygon or line. Exact repeats are dropped. */
export function buildShapes(features, projection) {
  const shapes = features.flatMap((feature) => {
    const parts = feature.parts.map((paths) => paths.map((path) => path.map(projection.toPoint)));
    if (feature.kind === 'hole' && !feature.isArea) {
      return createShape(feature, [joinPaths(parts.flat())]);
    }
    return parts.flatMap((paths) => createShape(feature, paths));
  });
  const getKey = ({ kind, readTag, paths }) => `${kind} ${readTag('ref')} ${paths[0]}`;
  return [...new Map(shapes.map((shape) => [getKey(shape), shape])).values()];
}

export const selectShapes = (shapes, kind) => shapes.filter((shape) => shape.kind === kind);
