import { Vector2 } from 'three';
import { measureBearing, movePoint } from './shapes.js';

// Averaging the line over these distances rounds each dogleg into a curve.
const SMOOTHING_OFFSETS = Array.from({ length: 21 }, (_, index) => (index - 10) * 5);

/** The straight legs from a design's white tee to its green centre, `length` yards in all. */
export function createLineOfPlay({ tee, bearing, doglegs = [] }, length) {
  const legs = [{ start: new Vector2(...tee), startDistance: 0, bearing }];

  function locatePoint(distance) {
    const leg = legs.findLast(({ startDistance }) => startDistance <= distance) ?? legs[0];
    return movePoint(leg.start, leg.bearing, distance - leg.startDistance);
  }

  for (const [distance, turn] of doglegs) {
    legs.push({
      start: locatePoint(distance),
      startDistance: distance,
      bearing: legs.at(-1).bearing + turn,
    });
  }

  function locateCurvePoint(distance) {
    const sum = new Vector2();
    for (const offset of SMOOTHING_OFFSETS) sum.add(locatePoint(distance + offset));
    return sum.divideScalar(SMOOTHING_OFFSETS.length);
  }

  const getBearing = (distance) =>
    measureBearing(locateCurvePoint(distance - 1), locateCurvePoint(distance + 1));

  return {
    length,
    points: [...legs.map((leg) => leg.start), locatePoint(length)],
    getBearing,
    /** The point `offset` yards right of the smoothed line, `distance` yards from the tee. */
    locateOffset: (distance, offset) =>
      movePoint(locateCurvePoint(distance), getBearing(distance) + 90, offset),
  };
}
