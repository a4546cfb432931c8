import { createLocalProjection, measureYards, METRES_PER_YARD } from '../../../common/geometry.js';

// As on a pin sheet, a placement is `yardsOn` from the green's front towards its back, and
// `yardsRight` of that line as the player sees it (negative for left).

/** How far along the green each preset is: the middle of its third. */
export const DEPTH_BY_PRESET = { front: 1 / 6, middle: 1 / 2, back: 5 / 6 };

// Allows for a wide green and for GPS error.
const GREEN_MARGIN_YARDS = 25;

export const measureGreenDepth = ({ front, back }) => measureYards(front, back);

function createGreenFrame(green) {
  const projection = createLocalProjection(green.front);
  const back = projection.toPoint(green.back);
  const bearing = Math.atan2(back.x, back.y);
  return { projection, sin: Math.sin(bearing), cos: Math.cos(bearing) };
}

export function locatePin(green, { yardsOn, yardsRight }) {
  const { projection, sin, cos } = createGreenFrame(green);
  return projection.toPosition({
    x: (yardsOn * sin + yardsRight * cos) * METRES_PER_YARD,
    y: (yardsOn * cos - yardsRight * sin) * METRES_PER_YARD,
  });
}

export const locatePresetPin = (green, preset) =>
  locatePin(green, { yardsOn: measureGreenDepth(green) * DEPTH_BY_PRESET[preset], yardsRight: 0 });

/** The inverse of `locatePin`, in whole yards. A position short of the front counts as 0 on. */
export function measurePin(green, position) {
  const { projection, sin, cos } = createGreenFrame(green);
  const { x, y } = projection.toPoint(position);
  return {
    yardsOn: Math.max(0, Math.round((x * sin + y * cos) / METRES_PER_YARD)),
    yardsRight: Math.round((x * cos - y * sin) / METRES_PER_YARD),
  };
}

/** The third of the green that a pin `yardsOn` from the front is in. */
export function findPreset(green, yardsOn) {
  const depth = yardsOn / measureGreenDepth(green);
  if (depth < 1 / 3) return 'front';
  return depth > 2 / 3 ? 'back' : 'middle';
}

export const isNearGreen = (green, position) =>
  measureYards(green.centre, position) <= measureGreenDepth(green) / 2 + GREEN_MARGIN_YARDS;
