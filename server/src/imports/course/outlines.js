import { bboxClip } from '@turf/bbox-clip';
import { flatten } from '@turf/flatten';
import { lineString, polygon } from '@turf/helpers';
import { simplify } from '@turf/simplify';
import { getBounds, padBounds } from './plane.js';
import { isRing, selectShapes } from './shapes.js';

// The largest deviation in metres. A phone shows a hole at one to three points a metre.
const TOLERANCE_BY_KIND = {
  green: 0.1,
  bunker: 0.12,
  tee: 0.2,
  fairway: 0.25,
  water: 0.3,
  stream: 0.5,
};
const MAX_PATH_POINTS = 250;
// Lakes and rivers are cut this far from the line of play, which is beyond the edge of the map.
const CLIP_MARGIN_METRES = 300;

function simplifyPath(path, tolerance) {
  const simplified = simplify(lineString(path), { tolerance, highQuality: true }).geometry
    .coordinates;
  return simplified.length > MAX_PATH_POINTS ? simplifyPath(path, tolerance * 1.5) : simplified;
}

/** Returns a shape's outer ring or its line, cut to `bounds` and simplified, as a list of paths. */
function traceShape({ kind, isArea, paths: [path] }, bounds) {
  const clipped = bboxClip(isArea ? polygon([path]) : lineString(path), bounds);
  const paths = isArea
    ? clipped.geometry.coordinates
    : flatten(clipped).features.map(({ geometry }) => geometry.coordinates);
  return paths
    .map((clippedPath) => simplifyPath(clippedPath, TOLERANCE_BY_KIND[kind]))
    .filter((simplified) => !isArea || isRing(simplified));
}

/** Builds a hole's `outlines` record. */
export function buildOutlines({ path, shapes, green, greenArea }, { toCoordinates }) {
  const bounds = padBounds(getBounds(path), CLIP_MARGIN_METRES);
  const traceAll = (selected) =>
    selected
      .flatMap((shape) => traceShape(shape, bounds))
      .map((points) => points.map(toCoordinates));
  return {
    fairways: traceAll(selectShapes(shapes, 'fairway')),
    greens: traceAll(greenArea ? [greenArea] : []),
    bunkers: traceAll(selectShapes(shapes, 'bunker')),
    water: traceAll(selectShapes(shapes, 'water')),
    tees: traceAll(selectShapes(shapes, 'tee')),
    streams: traceAll(selectShapes(shapes, 'stream')),
    lineOfPlay: path.with(-1, green.centre).map(toCoordinates),
  };
}
