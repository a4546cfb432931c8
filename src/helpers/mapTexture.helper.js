import { closeRing, isInsideRing, measureDistanceToLine, movePoint } from '../golf/course/plane.js';
import { buildAreaPath, buildGlyphPath } from './svgPath.helper.js';

// Decoration only, in screen points. It uses tints of the rough and never a hazard's colour.

const TUFT_GLYPH = 'l-3 -4m3 4l0 -6m0 6l3 -4';
const WAVE_GLYPH = 'm-7 0q3.5 -4 7 0t7 0';
const SHORE_CLEARANCE = 16;
// A shadow, then three levels that rise towards light from the top left.
const MOUND_CONTOURS = [
  { size: 1, offset: 4 },
  { size: 1, offset: 0 },
  { size: 0.68, offset: -2 },
  { size: 0.36, offset: -4 },
];

/** Park–Miller generator, so that a hole always gets the same texture. */
function createRandom(seed) {
  const MODULUS = 2_147_483_647;
  let state = seed * 104_729;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}

/** One point in each cell of a grid, offset from the cell's centre by up to `jitter` of a cell. */
function scatterPoints({ width, height }, { cellSize, jitter }, getRandom) {
  const getOffset = () => cellSize * (0.5 + jitter * (2 * getRandom() - 1));
  const points = [];
  for (let top = 0; top < height; top += cellSize) {
    for (let left = 0; left < width; left += cellSize) {
      points.push({ x: left + getOffset(), y: top + getOffset() });
    }
  }
  return points;
}

function buildMoundContours(centre, getRandom) {
  const SPOKE_COUNT = 7;
  const radius = 34 + 26 * getRandom();
  const spokes = Array.from({ length: SPOKE_COUNT }, (_, index) =>
    movePoint(
      { x: 0, y: 0 },
      (2 * Math.PI * index) / SPOKE_COUNT,
      radius * (0.7 + 0.5 * getRandom()),
    ),
  );
  return MOUND_CONTOURS.map(({ size, offset }) =>
    spokes.map(({ x, y }) => ({
      x: centre.x + offset + (0.8 * x - 0.25 * y) * size,
      y: centre.y + offset + 1.25 * y * size,
    })),
  );
}

export function buildTexture({ seed, size, lineOfPlay, water, corridorWidth }) {
  const getRandom = createRandom(seed);
  const isInRough = (point, clearance) =>
    measureDistanceToLine(point, lineOfPlay) > corridorWidth / 2 + clearance;
  const isInOpenWater = (point) =>
    water.some(
      (ring) =>
        isInsideRing(point, ring) &&
        measureDistanceToLine(point, closeRing(ring)) > SHORE_CLEARANCE,
    );

  const mounds = scatterPoints(size, { cellSize: 124, jitter: 0.2 }, getRandom)
    .filter((point) => isInRough(point, 30))
    .map((centre) => buildMoundContours(centre, getRandom));
  const tufts = scatterPoints(size, { cellSize: 58, jitter: 0.42 }, getRandom).filter((point) =>
    isInRough(point, 24),
  );
  const waves = scatterPoints(size, { cellSize: 50, jitter: 0.28 }, getRandom).filter(
    isInOpenWater,
  );
  return {
    contourPaths: MOUND_CONTOURS.map((_, level) =>
      buildAreaPath(
        mounds.map((contours) => contours[level]),
        Infinity,
      ),
    ),
    tuftPath: buildGlyphPath(tufts, TUFT_GLYPH),
    wavePath: buildGlyphPath(waves, WAVE_GLYPH),
  };
}
