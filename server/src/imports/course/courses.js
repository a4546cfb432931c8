import { HOLE_COUNT } from '../../../../common/limits.js';
import { formatCount } from '../../formatCount.js';
import { findMinBy, groupBy, listUnique } from '../collections.js';
import { formatList, ImportError, quoteText } from '../report.js';
import { toKey } from '../text.js';
import { measureDistance, measureGap, measureLength } from './plane.js';
import { selectShapes } from './shapes.js';

const MIN_COURSE_HOLES = 6;
// Boundaries are often drawn roughly, or before the course was extended.
const MAX_BOUNDARY_GAP_METRES = 300;

const listNumbers = (lines) => listUnique(lines.map(({ number }) => number).filter(Boolean));

/** `boundaries` are sorted smallest first, so that a course wins over the resort around it. */
function getCourseName({ path, readTag }, boundaries) {
  const measure = (boundary) => measureGap(boundary, path.at(-1));
  const boundary = findMinBy(boundaries, measure);
  const isNear = boundary && measure(boundary) <= MAX_BOUNDARY_GAP_METRES;
  return readTag('golf:course:name') || (isNear && boundary.readTag('name')) || 'Unnamed course';
}

/** Picks one line for each hole number, so that the walks from green to next tee are shortest. */
export function findRoute(lines) {
  const linesByNumber = groupBy(lines, ({ number }) => number);
  let routes = [{ lines: [], walk: 0 }];
  for (const number of listNumbers(lines).sort((a, b) => a - b)) {
    routes = linesByNumber.get(number).map((line) => {
      const extensions = routes.map((route) => {
        const previousGreen = route.lines.at(-1)?.path.at(-1) ?? line.path[0];
        const walk = route.walk + measureDistance(previousGreen, line.path[0]);
        return { lines: [...route.lines, line], walk };
      });
      return findMinBy(extensions, ({ walk }) => walk);
    });
  }
  return findMinBy(routes, ({ walk }) => walk).lines;
}

/** Separates courses that share a name or a boundary. Spare lines stay with each of them. */
function splitRoutes({ name, lines }) {
  const routes = [];
  let spareLines = lines;
  while (listNumbers(spareLines).length >= MIN_COURSE_HOLES) {
    const route = findRoute(spareLines);
    routes.push(route);
    spareLines = spareLines.filter((line) => !route.includes(line));
  }
  if (routes.length < 2) return [{ name, lines }];
  return routes.map((route, index) => ({
    name: `${name}, layout ${index + 1}`,
    lines: [...route, ...spareLines],
  }));
}

/** Groups whose numbers do not overlap are parts of one course, such as two named nines. */
function listCourses(lines, shapes) {
  const boundaries = selectShapes(shapes, 'boundary').sort(
    (a, b) => measureLength(a.paths[0]) - measureLength(b.paths[0]),
  );
  const groups = [...groupBy(lines, (line) => getCourseName(line, boundaries))];
  const numbers = groups.flatMap(([, groupLines]) => listNumbers(groupLines));
  const courses =
    numbers.length === listUnique(numbers).length
      ? [{ name: formatList(groups.map(([name]) => name)), lines }]
      : groups.map(([name, groupLines]) => ({ name, lines: groupLines }));
  return courses
    .flatMap(splitRoutes)
    .map((course) => ({ ...course, holeCount: listNumbers(course.lines).length }))
    .sort((a, b) => b.holeCount - a.holeCount);
}

/** Returns the file's `courses` and the `course` to read, which is undefined if that is unclear. */
export function chooseCourse({ lines, shapes, courseName }, report) {
  const courses = listCourses(lines, shapes);
  const names = formatList(
    courses.map(({ name, holeCount }) => `"${name}" (${formatCount(holeCount, 'hole')})`),
  );
  if (courses.length === 1) return { courses, course: courses[0] };
  if (courseName) {
    const course = courses.find(({ name }) => toKey(name) === toKey(courseName));
    if (course) return { courses, course };
    throw new ImportError(`The file has no course ${quoteText(courseName)}, only ${names}.`);
  }
  const longCourses = courses.filter(({ holeCount }) => holeCount > HOLE_COUNT / 2);
  if (longCourses.length === 1) {
    report.addWarning(`The file has ${names}. Only the first was read.`, '--course NAME');
    return { courses, course: courses[0] };
  }
  report.addError(`The file has several courses: ${names}. Say which is yours.`, '--course NAME');
  return { courses };
}
