import { lerp, smoothstep, toScenePosition } from './math.js';

// In yards: the camera starts behind the tee and stops short and left of the green.
const START_DISTANCE = -42;
const END_SETBACK = 54;
const END_OFFSET = -16;
const BASE_HEIGHT = 22;
const CLIMB_PER_YARD = 0.03;
const START_TARGET_DISTANCE = 62;

/** The camera's position and target at `progress`, from 0 on the tee to 1 at the green. */
export function computeCameraPose(site, progress) {
  const { length } = site.layout.line;
  const eased = lerp(progress, smoothstep(0, 0.96, progress), 0.88);
  const cameraPoint = site.locateOffset(
    lerp(START_DISTANCE, length - END_SETBACK, eased),
    END_OFFSET * smoothstep(0.35, 1.05, progress),
  );
  const cameraHeight = BASE_HEIGHT + length * CLIMB_PER_YARD * Math.sin(Math.PI * eased);
  const targetPoint = site.locateOffset(lerp(START_TARGET_DISTANCE, length, eased), 0);
  return {
    position: toScenePosition(cameraPoint, cameraHeight),
    target: toScenePosition(targetPoint, cameraHeight - lerp(23, 14, eased ** 2)),
  };
}
