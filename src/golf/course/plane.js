// Plane geometry on { x, y } points. A line is a list of points; a ring is a closed line.

export const measureDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

export const measureAngle = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

export const movePoint = ({ x, y }, angle, distance) => ({
  x: x + Math.cos(angle) * distance,
  y: y + Math.sin(angle) * distance,
});

export const interpolatePoint = (from, to, fraction) => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

const listSegments = (line) => line.slice(1).map((end, index) => [line[index], end]);

export const measureLine = (line) =>
  listSegments(line).reduce((total, [start, end]) => total + measureDistance(start, end), 0);

/** The point `distance` along `line`, with the line's `angle` there. Extrapolates past the ends. */
export function findPointAlong(line, distance) {
  const segments = listSegments(line);
  let remaining = distance;
  let index = 0;
  while (index < segments.length - 1 && remaining > measureDistance(...segments[index])) {
    remaining -= measureDistance(...segments[index]);
    index += 1;
  }
  const [start, end] = segments[index];
  const angle = measureAngle(start, end);
  return { ...movePoint(start, angle, remaining), angle };
}

/** `count` evenly spaced points of `line`, including both ends. */
export function sampleLine(line, count) {
  const step = measureLine(line) / (count - 1);
  return Array.from({ length: count }, (_, index) => findPointAlong(line, index * step));
}

function measureDistanceToSegment(point, [start, end]) {
  const squaredLength = measureDistance(start, end) ** 2;
  if (squaredLength === 0) return measureDistance(point, start);
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return measureDistance(point, interpolatePoint(start, end, fraction));
}

export const measureDistanceToLine = (point, line) =>
  Math.min(...listSegments(line).map((segment) => measureDistanceToSegment(point, segment)));

/** Perpendicular distance from the nearest segment of `line`: positive to its right, with y down. */
export function measureOffsetFromLine(point, line) {
  const [[start, end]] = listSegments(line).sort(
    (first, second) =>
      measureDistanceToSegment(point, first) - measureDistanceToSegment(point, second),
  );
  const angle = measureAngle(start, point) - measureAngle(start, end);
  return measureDistance(start, point) * Math.sin(angle);
}

export const closeRing = (ring) => [...ring, ring[0]];

/** Ray casting. */
export function isInsideRing({ x, y }, ring) {
  const crossings = listSegments(closeRing(ring)).filter(([start, end]) => {
    if (start.y > y === end.y > y) return false;
    return x < interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x;
  });
  return crossings.length % 2 === 1;
}

/** 0 for a point inside `ring`. */
export const measureDistanceToArea = (point, ring) =>
  isInsideRing(point, ring) ? 0 : measureDistanceToLine(point, closeRing(ring));

/** Gives every ring the same winding, so that overlapping rings in one path do not cancel. */
export function normaliseWinding(ring) {
  const signedArea = listSegments(closeRing(ring)).reduce(
    (total, [start, end]) => total + start.x * end.y - end.x * start.y,
    0,
  );
  return signedArea < 0 ? [...ring].reverse() : ring;
}

export function findBounds(points) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return { left, top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
}

export const padBox = ({ left, top, width, height }, padding) => ({
  left: left - padding,
  top: top - padding,
  width: width + 2 * padding,
  height: height + 2 * padding,
});

export const getBoxCentre = ({ left, top, width, height }) => ({
  x: left + width / 2,
  y: top + height / 2,
});

export const isInsideBox = ({ x, y }, { left, top, width, height }) =>
  x >= left && x <= left + width && y >= top && y <= top + height;

export const doBoxesOverlap = (first, second) =>
  first.left < second.left + second.width &&
  second.left < first.left + first.width &&
  first.top < second.top + second.height &&
  second.top < first.top + first.height;
