import { interpolatePoint, measureDistance, normaliseWinding } from '../golf/course/plane.js';

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Path data from `radius` before `corner` to `radius` after it, never past an edge's midpoint. */
function formatCorner(previous, corner, next, radius) {
  const findTangentPoint = (neighbour) =>
    interpolatePoint(corner, neighbour, Math.min(0.5, radius / measureDistance(corner, neighbour)));
  const [start, end] = [previous, next].map(findTangentPoint).map(formatPoint);
  return `${start}Q${formatPoint(corner)} ${end}`;
}

function buildRingPath(ring, cornerRadius) {
  // GeoJSON repeats a ring's first point at its end, which would leave that corner sharp.
  const isClosed = measureDistance(ring[0], ring.at(-1)) === 0;
  const points = normaliseWinding(isClosed ? ring.slice(1) : ring);
  const corners = points.map((point, index) =>
    formatCorner(points.at(index - 1), point, points[(index + 1) % points.length], cornerRadius),
  );
  return `M${corners.join('L')}Z`;
}

/** One path for all `rings`. `cornerRadius` must be positive. */
export const buildAreaPath = (rings, cornerRadius) =>
  rings.map((ring) => buildRingPath(ring, cornerRadius)).join('');

export function buildCurvePath(line, cornerRadius) {
  const corners = line
    .slice(1, -1)
    .map((point, index) => formatCorner(line[index], point, line[index + 2], cornerRadius));
  return `M${[formatPoint(line[0]), ...corners, formatPoint(line.at(-1))].join('L')}`;
}

export const buildLinePath = (line) => `M${line.map(formatPoint).join('L')}`;

/** One path that repeats `glyph`, which is relative path data, at each of `points`. */
export const buildGlyphPath = (points, glyph) =>
  points.map((point) => `M${formatPoint(point)}${glyph}`).join('');

export function buildDotPath(points, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return buildGlyphPath(points, `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`);
}
