import { findMinBy } from '../../imports/collections.js';
import { getBounds, measureDistance, moveTowards, padBounds } from '../../imports/course/plane.js';

// Bottom to top. Each is a key of a hole's `outlines` and a class in courseMap.css.
const LAYERS = ['water', 'fairways', 'streams', 'tees', 'greens', 'bunkers'];
const OVERVIEW_SIZE = { width: 720, height: 440 };
const HOLE_SIZE = { width: 110, height: 170 };
const OVERVIEW_MARGIN_METRES = 70;
const HOLE_MARGIN_METRES = 40;
const TRIAL_ANGLES = Array.from({ length: 12 }, (_, index) => ((index - 6) * Math.PI) / 12);

const rotatePoint = ([x, y], angle) => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

/** Fits `points`, turned anticlockwise by `angle`, into a view of `size`, where y runs down. */
function createView(points, { angle, size, margin }) {
  const rotatedPoints = points.map((point) => rotatePoint(point, angle));
  const [minX, minY, maxX, maxY] = padBounds(getBounds(rotatedPoints), margin);
  const metresPerPixel = Math.max((maxX - minX) / size.width, (maxY - minY) / size.height);
  function toPixel(point) {
    const [x, y] = rotatePoint(point, angle);
    return {
      x: (size.width / 2 + (x - (minX + maxX) / 2) / metresPerPixel).toFixed(1),
      y: (size.height / 2 - (y - (minY + maxY) / 2) / metresPerPixel).toFixed(1),
    };
  }
  const formatPath = (path) =>
    `M${path
      .map(toPixel)
      .map(({ x, y }) => `${x} ${y}`)
      .join(' ')}`;
  return { ...size, angle, metresPerPixel, toPixel, formatPath };
}

function drawHoles(holes, view, { toPoint }) {
  const drawPath = (className, coordinates) => ({
    className,
    data: view.formatPath(coordinates.map(toPoint)),
  });
  return [
    ...LAYERS.flatMap((layer) =>
      holes.flatMap(({ outlines }) => outlines[layer].map((path) => drawPath(layer, path))),
    ),
    ...holes.map(({ outlines }) => drawPath('line-of-play', outlines.lineOfPlay)),
  ];
}

/** The whole course at the angle that shows it largest, with a label on every line. */
export function drawOverview({ holes, route, projection }, spareLines) {
  const lines = [...route, ...spareLines];
  if (lines.length === 0) return undefined;
  const points = lines.flatMap(({ path }) => path);
  const views = TRIAL_ANGLES.map((angle) =>
    createView(points, { angle, size: OVERVIEW_SIZE, margin: OVERVIEW_MARGIN_METRES }),
  );
  const view = findMinBy(views, ({ metresPerPixel }) => metresPerPixel);
  return {
    ...OVERVIEW_SIZE,
    northDegrees: Math.round((-view.angle * 180) / Math.PI),
    paths: [
      ...drawHoles(holes, view, projection),
      ...spareLines.map(({ path }) => ({ className: 'spare-line', data: view.formatPath(path) })),
    ],
    dots: [],
    labels: lines.map(({ path: [tee, next], letter, number, greenArea }) => ({
      ...view.toPixel(moveTowards(tee, next, measureDistance(tee, next) / 2)),
      text: letter ?? number,
      isDoubtful: !greenArea,
    })),
  };
}

/** One hole with its tee at the bottom, and a dot on each point that the app measures to. */
export function drawHole(hole, projection) {
  const toPoint = ({ lat, lng }) => projection.toPoint([lng, lat]);
  const [tee, centre] = [hole.tee, hole.green.centre].map(toPoint);
  const view = createView([...hole.outlines.lineOfPlay.map(projection.toPoint), centre], {
    angle: Math.atan2(centre[0] - tee[0], centre[1] - tee[1]),
    size: HOLE_SIZE,
    margin: HOLE_MARGIN_METRES,
  });
  return {
    ...HOLE_SIZE,
    paths: drawHoles([hole], view, projection),
    dots: [hole.tee, ...Object.values(hole.green)].map((position) =>
      view.toPixel(toPoint(position)),
    ),
    labels: [],
  };
}
