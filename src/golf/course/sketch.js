import { METRES_PER_YARD } from '../../../common/geometry.js';
import {
  findPointAlong,
  interpolatePoint,
  measureAngle,
  measureDistance,
  measureLine,
  movePoint,
} from './plane.js';

// Schematic shapes, in metres, for what the club has not outlined.

const QUARTER_TURN = Math.PI / 2;
const MIN_DOGLEG_RADIANS = 0.1;
// Where a dogleg's corner is plausible, as a fraction of the hole's length from the green.
const CORNER_RANGE = { min: 0.15, max: 0.65 };
const FAIRWAY = { startFraction: 0.3, halfWidth: 19, noseLength: 22, sampleCount: 40 };

function sketchOval(centre, { angle, halfLength, halfWidth, waviness = 0.06 }) {
  const POINT_COUNT = 16;
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const turn = (2 * Math.PI * index) / POINT_COUNT;
    const stretch = 1 + waviness * Math.sin(3 * turn);
    const axisPoint = movePoint(centre, angle, Math.cos(turn) * halfLength * stretch);
    return movePoint(axisPoint, angle + QUARTER_TURN, Math.sin(turn) * halfWidth * stretch);
  });
}

/**
 * A green's front and back lie along the approach. When that axis misses the tee, the corner of
 * the dogleg is the point on it that makes the line as long as the card says (law of cosines).
 */
export function sketchLineOfPlay(hole, tee, green) {
  const cardLength = Math.max(...Object.values(hole.lengthsByTee)) * METRES_PER_YARD;
  const directLength = measureDistance(tee, green.centre);
  const approachAngle = measureAngle(green.back, green.front);
  const cosine = Math.cos(approachAngle - measureAngle(green.centre, tee));
  const approachLength =
    (cardLength ** 2 - directLength ** 2) / (2 * (cardLength - directLength * cosine));

  const isDogleg =
    hole.par > 3 &&
    cosine > 0 &&
    cosine < Math.cos(MIN_DOGLEG_RADIANS) &&
    approachLength > cardLength * CORNER_RANGE.min &&
    approachLength < cardLength * CORNER_RANGE.max;
  if (!isDogleg) return [tee, green.centre];
  return [tee, movePoint(green.centre, approachAngle, approachLength), green.centre];
}

/** Rounded at the tee end, widest in the landing area and narrowing to the green. */
export function sketchFairway(lineOfPlay, par) {
  const SMOOTHING_SPAN = 30;
  const APRON_LENGTH = 42;
  const holeLength = measureLine(lineOfPlay);
  const length = par === 3 ? APRON_LENGTH : holeLength * (1 - FAIRWAY.startFraction);
  const maxHalfWidth = par === 3 ? FAIRWAY.halfWidth * 0.65 : FAIRWAY.halfWidth;

  const crossSections = Array.from({ length: FAIRWAY.sampleCount + 1 }, (_, index) => {
    // Squared, so that samples are densest around the nose.
    const fraction = (index / FAIRWAY.sampleCount) ** 2;
    const distance = holeLength - length * (1 - fraction);
    const behind = findPointAlong(lineOfPlay, distance - SMOOTHING_SPAN);
    const ahead = findPointAlong(lineOfPlay, distance + SMOOTHING_SPAN);
    const noseFraction = Math.min(1, (length * fraction) / FAIRWAY.noseLength);
    const nose = Math.sqrt(1 - (1 - noseFraction) ** 2);
    const taper = 1 - 0.4 * fraction ** 3 + 0.1 * Math.sin((length * fraction) / 27);
    const centre = interpolatePoint(behind, ahead, 0.5);
    const normal = measureAngle(behind, ahead) + QUARTER_TURN;
    const halfWidth = maxHalfWidth * nose * taper;
    return [movePoint(centre, normal, -halfWidth), movePoint(centre, normal, halfWidth)];
  });
  const leftEdge = crossSections.map(([left]) => left);
  const rightEdge = crossSections.map(([, right]) => right);
  return [...leftEdge, ...rightEdge.reverse()];
}

export function sketchGreen({ front, back }) {
  const halfLength = Math.max(8, measureDistance(front, back) / 2);
  return sketchOval(interpolatePoint(front, back, 0.5), {
    angle: measureAngle(front, back),
    halfLength,
    halfWidth: halfLength * 0.85,
  });
}

/** A rectangle around `marker`, which is a point with the `angle` of play. */
export function sketchTeeBox(marker) {
  const HALF_DIAGONAL = 6.5;
  const cornerAngles = [0.7, Math.PI - 0.7, Math.PI + 0.7, -0.7];
  return cornerAngles.map((angle) => movePoint(marker, marker.angle + angle, HALF_DIAGONAL));
}

// A point's coordinates vary its tilt, so that neighbouring shapes do not look stamped.
const getTilt = ({ x, y }) => QUARTER_TURN + 0.6 * Math.sin(x + y);

export const sketchBunker = (point) =>
  sketchOval(point, { angle: getTilt(point), halfLength: 5.2, halfWidth: 3.5 });

export const sketchPond = (point) =>
  sketchOval(point, { angle: getTilt(point), halfLength: 15, halfWidth: 10, waviness: 0.12 });

export const sketchStream = ({ x, y }) =>
  [-32, -24, -16, -8, 0, 8, 16, 24, 32].map((offset) => ({
    x: x + offset,
    y: y + 3.5 * Math.sin(offset / 10),
  }));
