import { movePoint } from '../golf/course/plane.js';
import { buildTexture } from './mapTexture.helper.js';
import { buildAreaPath, buildCurvePath, buildDotPath, buildLinePath } from './svgPath.helper.js';

// In metres.
const CORNER_RADIUS = 8;
const TEE_CORNER_RADIUS = 2.5;
const TEE_WIDTH = 12;
const SEMI_ROUGH_WIDTH = 11;
const COLLAR_WIDTH = 3;
const STRIPE_WIDTH = 9;
const STREAM_WIDTH = 3.5;

// In screen points.
const MAX_SEMI_ROUGH_WIDTH = 20;
const MIN_STREAM_WIDTH = 5;
// Bounds the stripe count when a mistyped coordinate makes a hole many kilometres long.
const MIN_STRIPE_WIDTH = 3;

const STRIPE_SLOPE = 0.35;

function buildStripePath({ width, height }, stripeWidth) {
  const rise = width * STRIPE_SLOPE;
  const spacing = 2 * stripeWidth * Math.hypot(1, STRIPE_SLOPE);
  const stripes = Array.from({ length: Math.ceil((height + rise) / spacing) }, (_, index) => [
    { x: 0, y: index * spacing },
    { x: width, y: index * spacing - rise },
  ]);
  return stripes.map(buildLinePath).join('');
}

function buildTeeMarker({ teeName, point }, { projectPoint, scale }) {
  const halfGap = Math.max(3, 2.2 * scale);
  const pair = [-halfGap, halfGap].map((offset) =>
    movePoint(projectPoint(point), point.angle + Math.PI / 2, offset),
  );
  return { teeName, path: buildDotPath(pair, 2.2) };
}

function buildTreePaths(points) {
  const crowns = points.flatMap((point) =>
    [0.5, 2.6, 4.7].map((angle) => movePoint(point, angle, 5.5)),
  );
  const highlights = crowns.map(({ x, y }) => ({ x: x - 1.2, y: y - 1.5 }));
  return { treePath: buildDotPath(crowns, 6.5), treeHighlightPath: buildDotPath(highlights, 3.6) };
}

/** SVG path data and stroke widths, in screen points, for the parts of a map that never move. */
export function buildDrawing({ layout, viewport, size, seed }) {
  const { scale, projectLine } = viewport;
  const buildPath = (rings, cornerRadius = CORNER_RADIUS) =>
    buildAreaPath(rings.map(projectLine), cornerRadius * scale);

  const lineOfPlay = projectLine(layout.lineOfPlay);
  const semiRoughWidth = Math.min(MAX_SEMI_ROUGH_WIDTH, SEMI_ROUGH_WIDTH * scale);
  const corridorWidth = TEE_WIDTH * scale + 2 * semiRoughWidth;
  const stripeWidth = Math.max(MIN_STRIPE_WIDTH, STRIPE_WIDTH * scale);
  const water = layout.water.map(projectLine);
  const { wavePath, ...rough } = buildTexture({ seed, size, lineOfPlay, water, corridorWidth });

  return {
    size,
    rough: {
      ...rough,
      corridorPath: buildCurvePath(lineOfPlay, corridorWidth),
      corridorWidth,
      mownPath: buildPath([...layout.fairways, ...layout.greens, ...layout.tees]),
      semiRoughWidth,
    },
    water: {
      areaPath: buildPath(layout.water),
      beachPath: buildPath(layout.seas),
      wavePath,
      streamPath: layout.streams
        .map((line) => buildCurvePath(projectLine(line), CORNER_RADIUS * scale))
        .join(''),
      streamWidth: Math.max(MIN_STREAM_WIDTH, STREAM_WIDTH * scale),
    },
    fairway: {
      areaPath: buildPath(layout.fairways),
      stripePath: buildStripePath(size, stripeWidth),
      stripeWidth,
    },
    greenAndTees: {
      greenPath: buildPath(layout.greens),
      collarWidth: COLLAR_WIDTH * scale,
      teePath: buildPath(layout.tees, TEE_CORNER_RADIUS),
      teeMarkers: layout.teeMarkers.map((marker) => buildTeeMarker(marker, viewport)),
    },
    hazards: {
      bunkerPath: buildPath(layout.bunkers),
      ...buildTreePaths(projectLine(layout.trees)),
      stakePath: buildDotPath(projectLine(layout.stakes), 5),
    },
  };
}
