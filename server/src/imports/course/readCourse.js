import { parSchema, strokeIndexSchema } from '../../course/course.schema.js';
import { listUnique } from '../collections.js';
import { createReport, ImportError } from '../report.js';
import { assignShapes } from './assignShapes.js';
import { chooseCourse } from './courses.js';
import { addGreens } from './greens.js';
import { listHazards } from './hazards.js';
import { readHoleLines } from './holeLines.js';
import { buildOutlines } from './outlines.js';
import { parseFeatures } from './parseFeatures.js';
import { chooseRoute } from './route.js';
import { buildShapes, createProjection } from './shapes.js';

export const MAP_CREDIT = 'Map data © OpenStreetMap contributors, ODbL';

function toHoleRecord(hole, projection) {
  const { toPosition } = projection;
  const { front, centre, back } = hole.green;
  const readInteger = (key, schema) => schema.safeParse(Number(hole.readTag(key))).data ?? null;
  return {
    number: hole.number,
    par: readInteger('par', parSchema),
    strokeIndex: readInteger('handicap', strokeIndexSchema),
    tee: toPosition(hole.path[0]),
    green: { front: toPosition(front), centre: toPosition(centre), back: toPosition(back) },
    hazards: listHazards(hole).map(({ name, point }) => ({ name, ...toPosition(point) })),
    outlines: buildOutlines(hole, projection),
  };
}

/**
 * Reads an OpenStreetMap GeoJSON export into `holes`, with `errors` and `warnings`, and the
 * `courses`, `lines`, `route` and `projection` behind them. Options: `courseName`, and `mapping`, a
 * list of `[line id, hole number or "ignore"]`. Throws ImportError if the file holds no course.
 */
export function readCourse(bytes, { courseName, mapping = [] } = {}) {
  const report = createReport();
  const features = parseFeatures(bytes, report);
  const firstHole = features.find(({ kind, isArea }) => kind === 'hole' && !isArea);
  if (!firstHole) {
    throw new ImportError(
      report.errors[0]?.text ??
        'The file has no holes. Each needs a line from tee to green that is tagged golf=hole.',
    );
  }
  const projection = createProjection(firstHole.parts.flat(2)[0]);
  const shapes = buildShapes(features, projection);
  const lines = readHoleLines(shapes, mapping, report);

  const { courses, course } = chooseCourse({ lines, shapes, courseName }, report);
  const mappedLines = lines.filter(({ isMapped }) => isMapped);
  const routeLines = course
    ? chooseRoute(listUnique([...course.lines, ...mappedLines]), report)
    : [];
  const route = assignShapes(addGreens(routeLines, { lines, shapes }, report), shapes);
  return {
    holes: route.map((hole) => toHoleRecord(hole, projection)),
    errors: report.errors,
    warnings: report.warnings,
    courses,
    course,
    lines,
    route,
    projection,
  };
}
