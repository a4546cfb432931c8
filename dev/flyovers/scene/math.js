import { MathUtils, Vector3 } from 'three';
import { sampleNoise } from '../../demo/course/shapes.js';

export const { clamp, lerp, seededRandom } = MathUtils;

/** GLSL's smoothstep: 0 at `edge0` and 1 at `edge1`, which may be in either order. */
export function smoothstep(edge0, edge1, value) {
  const fraction = clamp((value - edge0) / (edge1 - edge0), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** One octave of noise in about [-1, 1], rotated so that its lattice is not along the hole. */
export const sampleOctave = (x, y, wavelength) =>
  1.5 * sampleNoise((0.8 * x + 0.6 * y) / wavelength, (0.8 * y - 0.6 * x) / wavelength, wavelength);

export const sampleUniform = (min, max) => lerp(min, max, seededRandom());

/** From the hole's frame (x right, y towards the green) to three.js axes (y up, -z forward). */
export const toScenePosition = ({ x, y }, height) => new Vector3(x, height, -y);

/** Moves the RGB array `color` towards `target` in place. */
export function blendColor(color, target, opacity = 1) {
  color[0] += (target[0] - color[0]) * opacity;
  color[1] += (target[1] - color[1]) * opacity;
  color[2] += (target[2] - color[2]) * opacity;
}

export function scaleColor(color, red, green = red, blue = red) {
  color[0] *= red;
  color[1] *= green;
  color[2] *= blue;
}
