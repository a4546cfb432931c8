import { BackSide, CylinderGeometry, Mesh, MeshBasicMaterial } from 'three';
import { blendColor, sampleOctave, smoothstep } from './math.js';
import { bakeTexture } from './texture.js';

export const HAZE_COLOR = [216, 223, 222];
const LOW_SKY_COLOR = [160, 196, 222];
const HIGH_SKY_COLOR = [92, 148, 206];
const SUN_GLOW_COLOR = [255, 226, 178];
const CLOUD_COLOR = [255, 246, 234];

const ARC_RADIANS = 3;
const HORIZON_V = 0.25;
const RADIUS = 6000;
const HEIGHT = 3200;
const CLOUD_WAVELENGTHS = [1, 0.45, 0.2, 0.09];

/** Projects the view direction onto a flat cloud layer, so that clouds recede to the horizon. */
function computeCloudDensity(azimuth, elevation, seed) {
  const distance = 2.3 / (elevation + 0.13);
  const x = Math.sin(azimuth) * distance + seed * 7;
  const y = Math.cos(azimuth) * distance;
  return CLOUD_WAVELENGTHS.reduce(
    (sum, wavelength) => sum + wavelength * sampleOctave(x, y, wavelength),
    0,
  );
}

/** A painted panorama, to be centred on the camera. */
export function createSky(seed) {
  const map = bakeTexture({ width: 1536, height: 384 }, (color, u, v) => {
    const azimuth = (0.5 - u) * ARC_RADIANS;
    const elevation = Math.max(0, (v - HORIZON_V) / (1 - HORIZON_V));
    const glow = smoothstep(-0.3, 1.1, azimuth) * smoothstep(0.7, 0, elevation);
    const cloudCover = smoothstep(0.05, 0.8, computeCloudDensity(azimuth, elevation, seed));
    blendColor(color, HAZE_COLOR);
    blendColor(color, LOW_SKY_COLOR, smoothstep(0, 0.24, elevation));
    blendColor(color, HIGH_SKY_COLOR, smoothstep(0.12, 0.75, elevation));
    blendColor(color, SUN_GLOW_COLOR, 0.85 * glow * smoothstep(0, 0.06, elevation));
    blendColor(color, CLOUD_COLOR, 0.85 * cloudCover * smoothstep(0.02, 0.18, elevation));
  });
  const startAngle = Math.PI - ARC_RADIANS / 2;
  const geometry = new CylinderGeometry(
    RADIUS,
    RADIUS,
    HEIGHT,
    32,
    1,
    true,
    startAngle,
    ARC_RADIANS,
  );
  geometry.translate(0, HEIGHT * (0.5 - HORIZON_V), 0);
  return new Mesh(geometry, new MeshBasicMaterial({ map, side: BackSide, fog: false }));
}
