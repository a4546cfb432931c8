import { createLocalProjection, measureYards, METRES_PER_YARD } from '../../../common/geometry.js';
import { measureAngle, measureDistance, measureDistanceToLine } from './plane.js';

const HOLE_CORRIDOR_METRES = 90;
const GREENSIDE_YARDS = 50;

/** False for a player who is elsewhere on the course and only browsing this hole. */
const isOnHole = (position, { frame, lineOfPlay }) =>
  measureDistanceToLine(frame.toPoint(position), lineOfPlay) <= HOLE_CORRIDOR_METRES;

/** Whether `hazard` is in front of a player at `position` who faces the green, and in play. */
function isHazardAhead(hazard, position, green) {
  const { toPoint } = createLocalProjection(position);
  const hazardVector = toPoint(hazard);
  const greenVector = toPoint(green.centre);
  const isInFront = hazardVector.x * greenVector.x + hazardVector.y * greenVector.y > 0;
  const rangeYards = Math.max(GREENSIDE_YARDS, measureYards(position, green.centre));
  return isInFront && measureYards(hazard, green.centre) <= rangeYards;
}

/**
 * Distances to the hazards and to a tapped `target`. They run from `fix` when the player is on
 * this hole, and otherwise from a tee: `teeName`'s if the hole has it, named by `originTeeName`.
 */
export function measureYardages({ hole, layout, fix, teeName, target }) {
  const isFromPlayer = Boolean(fix) && isOnHole(fix, layout);
  const teeMarker = layout.teeMarkers.find((marker) => marker.teeName === teeName);
  const origin = isFromPlayer ? fix : layout.frame.toPosition(teeMarker?.point ?? layout.tee);
  const hazards = hole.hazards
    .map((hazard, index) => ({
      ...hazard,
      id: index,
      side: layout.hazards[index].side,
      yards: measureYards(origin, hazard),
    }))
    .filter((hazard) => !isFromPlayer || isHazardAhead(hazard, origin, hole.green))
    .sort((first, second) => first.yards - second.yards);
  return {
    origin,
    isFromPlayer,
    originTeeName: teeMarker?.teeName,
    hazards,
    measurement: target && {
      target,
      toTarget: measureYards(origin, target),
      toGreen: measureYards(target, hole.green.centre),
    },
  };
}

/** Yards from the green's front to `pin` along the front-to-back axis, as on a pin sheet. */
export function measurePinDepth(pin, { frame, green }) {
  const pinPoint = frame.toPoint(pin);
  const angle = measureAngle(green.front, pinPoint) - measureAngle(green.front, green.back);
  const depthMetres = measureDistance(green.front, pinPoint) * Math.cos(angle);
  return Math.max(0, depthMetres) / METRES_PER_YARD;
}
