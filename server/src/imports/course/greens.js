import { METRES_PER_YARD } from '../../../../common/geometry.js';
import { findMinBy, groupBy } from '../collections.js';
import { capitalise, formatHoles } from '../report.js';
import {
  containsPoint,
  findCrossings,
  getCentroid,
  measureDistance,
  measureGap,
  moveTowards,
} from './plane.js';
import { selectShapes } from './shapes.js';

const MAX_GREEN_GAP_METRES = 25;
const MAX_GREEN_RADIUS_METRES = 35;
// A vertex nearer to the centre than this is part of the green, not the start of the approach.
const MIN_APPROACH_METRES = 40;
const RAY_METRES = 200;
const TYPICAL_HALF_DEPTH_YARDS = 14;

const findContaining = (areas, point) => areas.find((area) => containsPoint(area, point));

/** Finds the area for a line that ends in no green. It never takes another hole's green or tee. */
function findSubstituteGreen({ number, path }, { lines, shapes }, report) {
  const end = path.at(-1);
  const tees = selectShapes(shapes, 'tee');
  const spareGreens = selectShapes(shapes, 'green').filter(
    (green) => !lines.some((line) => containsPoint(green, line.path.at(-1))),
  );
  const nearest = findMinBy(spareGreens, (green) => measureGap(green, end));
  if (nearest && measureGap(nearest, end) <= MAX_GREEN_GAP_METRES) {
    report.addWarning(`Hole ${number} ends just off a green, which was taken as its own.`);
    return nearest;
  }
  const tee = findContaining(tees, path[0]) && findContaining(tees, end);
  const isGreenSized = tee?.paths[0].every(
    (point) => measureDistance(point, end) <= MAX_GREEN_RADIUS_METRES,
  );
  if (isGreenSized && !lines.some((line) => containsPoint(tee, line.path[0]))) {
    report.addWarning(
      `Hole ${number} has no green of its own. It ends in an outline tagged as a tee (${tee.id}), ` +
        'which was read as its green.',
    );
    return tee;
  }
  report.addWarning(
    `Hole ${number} has no green of its own. The centre is the end of its line, and the front and ` +
      `back are estimates, ${TYPICAL_HALF_DEPTH_YARDS} yards either side: measure them on the course.`,
  );
  return undefined;
}

/** Front and back are where the approach shot's line through `centre` meets the green's edge. */
function measureGreen({ path }, area, centre) {
  const approach =
    path.slice(0, -1).findLast((point) => measureDistance(point, centre) >= MIN_APPROACH_METRES) ??
    path[0];
  function findEdge(direction) {
    const ray = [centre, moveTowards(centre, approach, direction * RAY_METRES)];
    const crossings = area ? findCrossings(area.paths[0], ray) : [];
    return (
      findMinBy(crossings, (point) => measureDistance(point, centre)) ??
      moveTowards(centre, approach, direction * TYPICAL_HALF_DEPTH_YARDS * METRES_PER_YARD)
    );
  }
  return { front: findEdge(1), centre, back: findEdge(-1) };
}

/** A double green's centroid lies between its holes, and a crescent's lies outside it. */
function chooseCentre({ path }, area, isShared) {
  const end = path.at(-1);
  if (!area) return end;
  const centroid = getCentroid(area);
  const isCentroidUsable = !isShared && containsPoint(area, centroid);
  return isCentroidUsable || !containsPoint(area, end) ? centroid : end;
}

/** Adds to each line of `route` its `greenArea`, if it has one, and its `green` points. */
export function addGreens(route, { lines, shapes }, report) {
  const greens = selectShapes(shapes, 'green');
  const holes = route.map((line) => ({
    ...line,
    greenArea:
      findContaining(greens, line.path.at(-1)) ??
      findSubstituteGreen(line, { lines, shapes }, report),
  }));

  const holesByArea = groupBy(holes, ({ greenArea }) => greenArea);
  for (const [area, sharers] of holesByArea) {
    if (area && sharers.length > 1) {
      const names = capitalise(formatHoles(sharers.map(({ number }) => number)));
      report.addWarning(`${names} share a green. Each one's centre is the end of its own line.`);
    }
  }
  return holes.map((hole) => {
    const isShared = holesByArea.get(hole.greenArea).length > 1;
    const centre = chooseCentre(hole, hole.greenArea, isShared);
    return { ...hole, green: measureGreen(hole, hole.greenArea, centre) };
  });
}
