import { createLocalProjection, METRES_PER_YARD } from '../../../common/geometry.js';
import { formatNextMidnight, getDayOfYear } from '../clubCalendar.js';
import { getFlyoverPaths } from './flyovers.js';
import { buildHoleLayout } from './holeLayout.js';
import { findBeachPoint, findBurnCrossings, findBurnLines, findSeaRings } from './nearbyWater.js';
import { buildScorecard } from './scorecard.js';

const projection = createLocalProjection({ lat: 55.62, lng: -1.74 });
// Successive multiples of the golden angle spread the pins evenly around a green.
const GOLDEN_ANGLE_DEGREES = 137.5;
const PIN_RADIUS_FRACTION = 0.5;

// Six decimal places resolve about 0.1 m.
const roundDegrees = (degrees) => Number(degrees.toFixed(6));

function toPosition(point) {
  const { lat, lng } = projection.toPosition(point.clone().multiplyScalar(METRES_PER_YARD));
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

const toLine = (points) => points.map(toPosition).map(({ lat, lng }) => [lng, lat]);
const toClosedRing = (points) => toLine([...points, points[0]]);
const getRing = (shape) => shape.ring;

function buildOutlines({ line, fairways, green, bunkers, ponds, teeBoxes }) {
  return {
    fairways: fairways.map(toClosedRing),
    greens: [toClosedRing(green.ring)],
    bunkers: bunkers.map(getRing).map(toClosedRing),
    water: [...ponds.map(getRing), ...findSeaRings(line)].map(toClosedRing),
    tees: teeBoxes.map(getRing).map(toClosedRing),
    streams: findBurnLines(line).map(toLine),
    lineOfPlay: toLine(line.points),
  };
}

/** Sorted by distance from the tee. */
function buildHazards({ line, bunkers, ponds }) {
  const [tee] = line.points;
  const beachPoint = findBeachPoint(line);
  return [
    ...bunkers.map(({ centre }) => ({ name: 'Bunker', point: centre })),
    ...ponds.map(({ centre }) => ({ name: 'Pool', point: centre })),
    ...findBurnCrossings(line).map((point) => ({ name: 'Burn', point })),
    ...(beachPoint ? [{ name: 'Beach', point: beachPoint }] : []),
  ]
    .sort((first, second) => first.point.distanceTo(tee) - second.point.distanceTo(tee))
    .map(({ name, point }) => ({ name, ...toPosition(point) }));
}

function buildPin(green, holeNumber, now) {
  const edge = green.locateEdge((getDayOfYear(now) + holeNumber) * GOLDEN_ANGLE_DEGREES);
  const point = green.centre.clone().lerp(edge, PIN_RADIUS_FRACTION);
  return { ...toPosition(point), expiresAt: formatNextMidnight(now) };
}

function buildHole(scorecardHole, now) {
  const layout = buildHoleLayout(scorecardHole);
  const { front, centre, back } = layout.green;
  return {
    ...scorecardHole,
    tee: toPosition(layout.line.points[0]),
    green: { front: toPosition(front), centre: toPosition(centre), back: toPosition(back) },
    hazards: buildHazards(layout),
    outlines: buildOutlines(layout),
    pin: buildPin(layout.green, scorecardHole.number, now),
    ...getFlyoverPaths(scorecardHole.number),
  };
}

export const buildHoles = (now) => buildScorecard().map((hole) => buildHole(hole, now));
