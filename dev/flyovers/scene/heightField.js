import { Box2, Vector2 } from 'three';
import { Field } from './grid.js';
import { lerp, sampleOctave, smoothstep } from './math.js';

// Heights are yards above the sea.
const FAIRWAY_HEIGHT = 3.4;
const GREEN_HEIGHT = 4.1;
const TEE_HEIGHT = 4.1;
const INLAND_WATER_HEIGHT = 2.1;
const COURSE_BOUNDS = new Box2(new Vector2(-330, -100), new Vector2(900, 2500));
const COARSE_FIELD_SIZE = { columnCount: 200, rowCount: 300 };

/** Distance in yards outside the course, where dunes give way to farmland and hills. */
export const createBoundaryField = (grid, site) =>
  new Field(
    grid,
    (x, y) => COURSE_BOUNDS.distanceToPoint(site.toCourseFrame(x, y)),
    COARSE_FIELD_SIZE,
  );

function computeDuneHeight(x, y) {
  // Domain warping bends the noise into ridges.
  const warpedX = x + 14 * sampleOctave(x, y, 51);
  const warpedY = y + 14 * sampleOctave(x, y, 49);
  const height =
    4.8 +
    6.2 * sampleOctave(warpedX, warpedY, 55) +
    3 * sampleOctave(warpedX, warpedY, 21) +
    0.7 * sampleOctave(warpedX, warpedY, 7);
  return Math.max(-1, height);
}

const computeHillHeight = (x, y) =>
  80 + 62 * sampleOctave(x, y, 900) + 20 * sampleOctave(x, y, 310);

export function createHeightField(grid, distances) {
  return new Field(grid, (x, y, u, v) => {
    const shore = distances.shore.sampleUv(u, v);
    if (shore <= 0) return 0;
    const turf = distances.turf.sampleUv(u, v);
    const bunker = distances.bunker.sampleUv(u, v);
    const burn = distances.burn.sampleUv(u, v);
    const pond = distances.pond.sampleUv(u, v);
    const lawn = distances.lawn.sampleUv(u, v);
    const boundary = distances.boundary.sampleUv(u, v);

    const clearance = Math.min(
      turf,
      lawn,
      distances.line.sampleUv(u, v) - 6,
      burn * 1.3,
      pond * 1.3,
    );
    const linksWeight = smoothstep(420, 140, boundary);
    const duneWeight = smoothstep(1, 38, clearance) * lerp(0.3, 1, smoothstep(35, 130, shore));
    const ripples = 0.7 * sampleOctave(x, y, 19) + 0.16 * sampleOctave(x, y, 8);
    const tussocks = smoothstep(3, 9, turf) * (0.2 + 0.12 * sampleOctave(x, y, 2));

    let height =
      FAIRWAY_HEIGHT + linksWeight * (ripples + tussocks + duneWeight * computeDuneHeight(x, y));
    height +=
      smoothstep(250, 1700, boundary) * smoothstep(20, 520, shore) * computeHillHeight(x, y);

    const greenHeight = GREEN_HEIGHT + 0.25 * sampleOctave(x, y, 14);
    height = lerp(height, greenHeight, smoothstep(11, -1, distances.green.sampleUv(u, v)));
    height = lerp(height, TEE_HEIGHT, smoothstep(6, 0.5, distances.tee.sampleUv(u, v)));
    height = lerp(height, GREEN_HEIGHT, smoothstep(10, 0, lawn));
    height += 0.4 * smoothstep(5, 0.6, bunker) - 0.9 * smoothstep(0.5, -1.8, bunker);
    height = lerp(
      height,
      INLAND_WATER_HEIGHT,
      Math.max(smoothstep(14, 0, pond), smoothstep(12, 3, burn)),
    );
    return lerp(shore * 0.03, height, smoothstep(12, 36, shore));
  });
}
