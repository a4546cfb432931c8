import { Vector3 } from 'three';
import { Field } from './grid.js';
import { scaleColor, smoothstep } from './math.js';

/** Towards a low sun on the player's right: x right, y towards the green, z up. */
export const SUN_DIRECTION = new Vector3(0.93, 0.1, 0.34).normalize();

const MAX_SHADOW_YARDS = 70;
const SHADOW_HARDNESS = 5;

function computeDiffuse(heights, x, y) {
  // The step grows with the grid's cells, which widen away from the hole.
  const step = 0.5 + Math.abs(x) / 150 + Math.max(0, y - 500) / 100;
  const slopeX = (heights.sampleYards(x + step, y) - heights.sampleYards(x - step, y)) / (2 * step);
  const slopeY = (heights.sampleYards(x, y + step) - heights.sampleYards(x, y - step)) / (2 * step);
  const incidence = SUN_DIRECTION.z - slopeX * SUN_DIRECTION.x - slopeY * SUN_DIRECTION.y;
  return Math.max(0, incidence) / Math.sqrt(1 + slopeX ** 2 + slopeY ** 2) / SUN_DIRECTION.z;
}

/** Marches a ray towards the sun. A near miss gives a soft shadow edge. */
function computeSunVisibility(heights, x, y, height) {
  let visibility = 1;
  for (let distance = 0.7; distance < MAX_SHADOW_YARDS; distance *= 1.55) {
    const groundHeight = heights.sampleYards(
      x + SUN_DIRECTION.x * distance,
      y + SUN_DIRECTION.y * distance,
    );
    const clearance = height + SUN_DIRECTION.z * distance - groundHeight;
    visibility = Math.min(visibility, 0.5 + (SHADOW_HARDNESS * clearance) / distance);
  }
  return smoothstep(0, 1, visibility);
}

/** Sunlight on the ground: 0 in shadow, 1 on the level, and more on a slope facing the sun. */
export const createLightField = (grid, heights) =>
  new Field(grid, (x, y, u, v) => {
    const height = heights.sampleUv(u, v);
    if (height <= 0) return 1;
    const light = computeDiffuse(heights, x, y) * computeSunVisibility(heights, x, y, height);
    return light > 1 ? 1 + (light - 1) * 0.42 : light;
  });

/** Tints `color` in place: warm in the sun and blue in the shade. */
export function applyLight(color, light) {
  scaleColor(color, 0.46 + 0.6 * light, 0.55 + 0.45 * light, 0.7 + 0.24 * light);
}
