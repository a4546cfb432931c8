import { METRES_PER_YARD } from '../../../../common/geometry.js';
import { findMinBy } from '../collections.js';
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
function chooseCentre({ number, path }, area, lines, report) {
  const end = path.at(-1);
  const centroid = getCentroid(area);
  if (!containsPoint(area, end)) return centroid;

  // A line with the same number may be a repeat of this hole, or that hole of another course.
  const isOtherHole = (line) =>
    line.number !== number || measureDistance(line.path.at(-1), end) > MAX_GREEN_GAP_METRES;
  const sharer = lines.find(
    (line) => line.number && isOtherHole(line) && containsPoint(area, line.path.at(-1)),
  );
  if (sharer) {
    report.addWarning(
      `Hole ${number} shares its green with hole ${sharer.number}, so its centre is the end of its own line.`,
    );
  }
  if (sharer || !containsPoint(area, centroid)) return end;

  const offsetYards = Math.round(measureDistance(end, centroid) / METRES_PER_YARD);
  if (offsetYards > TYPICAL_HALF_DEPTH_YARDS) {
    report.addWarning(
      `Hole ${number}'s line ends ${offsetYards} yards from the centre of its green. ` +
        'If that is a double green, set its front, centre and back after publishing.',
    );
  }
  return centroid;
}

/** Adds to each line of `route` its `greenArea`, if it has one, and its `green` points. */
export function addGreens(route, { lines, shapes }, report) {
  const greens = selectShapes(shapes, 'green');
  return route.map((line) => {
    const end = line.path.at(-1);
    const greenArea =
      findContaining(greens, end) ?? findSubstituteGreen(line, { lines, shapes }, report);
    const centre = greenArea ? chooseCentre(line, greenArea, lines, report) : end;
    return { ...line, greenArea, green: measureGreen(line, greenArea, centre) };
  });
}
