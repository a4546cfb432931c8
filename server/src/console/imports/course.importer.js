import { isDeepStrictEqual } from 'node:util';
import { measureYards } from '../../../../common/geometry.js';
import { HOLE_COUNT } from '../../../../common/limits.js';
import { saveMapCredit } from '../../club/club.queries.js';
import { listHoles, saveHoleMap } from '../../course/course.queries.js';
import { holeMapSchema } from '../../course/course.schema.js';
import { MAP_CREDIT, readCourse } from '../../imports/course/readCourse.js';
import { COURSE_LINK } from '../course/courseLink.js';
import {
  describeCourseChoices,
  listSpareLines,
  measureLineYards,
  readCourseOptions,
} from './courseChoices.js';
import { drawHole, drawOverview } from './courseDrawing.js';

const SAME_GREEN_YARDS = 60;
const LENGTH_TOLERANCE = 0.2;

function getStatus(map, stored) {
  if (!stored.tee && !stored.green) return 'added';
  const isSame = Object.keys(map).every((key) => isDeepStrictEqual(map[key], stored[key]));
  return isSame ? 'unchanged' : 'changed';
}

function compareHole({ hole, line, stored }, projection) {
  // A green that the club has already set is better than an estimate.
  const keepsGreen =
    !line.greenArea &&
    Boolean(stored.green) &&
    measureYards(stored.green.centre, hole.green.centre) <= SAME_GREEN_YARDS;
  const map = holeMapSchema.parse(keepsGreen ? { ...hole, green: stored.green } : hole);
  return {
    map,
    status: getStatus(map, stored),
    yards: measureLineYards(line),
    cardLengths: Object.values(stored.lengthsByTee),
    keepsGreen,
    hasGreenOutline: Boolean(line.greenArea),
    drawing: drawHole(map, projection),
  };
}

/** A line that is far from the scorecard's lengths probably has the wrong number. */
function checkLength({ map, yards, cardLengths }) {
  if (cardLengths.length === 0) return [];
  const [shortest, longest] = [Math.min(...cardLengths), Math.max(...cardLengths)];
  if (yards >= shortest * (1 - LENGTH_TOLERANCE) && yards <= longest * (1 + LENGTH_TOLERANCE)) {
    return [];
  }
  const text = `Hole ${map.number} is ${yards} yards on the map but ${longest} on your scorecard. Check its number.`;
  return [{ text }];
}

function listStats(holes) {
  const countHoles = (status) => holes.filter((hole) => hole.status === status).length;
  return [
    { label: 'Holes found', value: `${holes.length} of ${HOLE_COUNT}` },
    { label: 'Hazards found', value: holes.flatMap(({ map }) => map.hazards).length },
    { label: 'Maps added', value: countHoles('added') },
    { label: 'Maps changed', value: countHoles('changed') },
  ];
}

export const courseImporter = {
  kind: 'course',
  inputName: 'geoJson',
  load: (db) => listHoles(db),

  describePage: () => ({
    title: 'Import the course map',
    backLink: COURSE_LINK,
    publishLabel: 'Publish map',
  }),

  async preview(bytes, form, storedHoles) {
    const result = readCourse(bytes, readCourseOptions(form));
    const spareLines = listSpareLines(result);
    const holes = result.holes.map((hole, index) =>
      compareHole(
        { hole, line: result.route[index], stored: storedHoles[hole.number - 1] },
        result.projection,
      ),
    );
    const overview = drawOverview(result, spareLines);
    return {
      errors: result.errors,
      warnings: [...result.warnings, ...holes.flatMap(checkLength)],
      choices: describeCourseChoices(result, spareLines),
      stats: overview ? listStats(holes) : [],
      courseName: result.course?.name,
      credit: MAP_CREDIT,
      overview,
      holes,
      changes: holes.map(({ map }) => map),
    };
  },

  async publish(tx, maps) {
    for (const map of maps) await saveHoleMap(tx, map);
    await saveMapCredit(tx, MAP_CREDIT);
    return 'The course map is published';
  },
};
