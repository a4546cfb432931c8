import { METRES_PER_YARD } from '../../../../common/geometry.js';
import { formatCount } from '../../formatCount.js';
import { measureLength } from '../../imports/course/plane.js';
import { HOLE_NUMBERS } from '../../imports/course/route.js';
import { formatColumnLetters } from '../../imports/sheet/columns.js';
import { buildFieldName, buildRowSelect } from './choices.js';

const MAX_LISTED_LINES = 100;

const NUMBER_OPTIONS = [
  { value: '', label: 'As in the file' },
  ...HOLE_NUMBERS.map((number) => ({ value: number, label: `Hole ${number}` })),
  { value: 'ignore', label: 'Leave out' },
];

export const measureLineYards = ({ path }) => Math.round(measureLength(path) / METRES_PER_YARD);

export const readCourseOptions = (form) => ({
  courseName: form.getText('courseName'),
  mapping: form.getEntries('line'),
});

/** The chosen course's lines that are not used, each with the `letter` that the map shows. */
export function listSpareLines({ course, route }) {
  return (course?.lines ?? [])
    .filter((line) => !route.some(({ id }) => id === line.id))
    .slice(0, MAX_LISTED_LINES)
    .map((line, index) => ({ ...line, letter: formatColumnLetters(index) }));
}

function describeLine(line, title) {
  const tag = line.taggedNumber ? `Numbered ${line.taggedNumber}` : 'No number';
  const field = buildRowSelect({
    name: buildFieldName('line', line.id),
    label: `Use ${line.id} as`,
    options: NUMBER_OPTIONS,
    value: line.isMapped ? String(line.number ?? 'ignore') : '',
  });
  return {
    title,
    caption: `${tag} · ${measureLineYards(line)} yards · ${line.id}`,
    fields: [field],
    needsAnswer: Boolean(line.letter) && !line.isMapped,
  };
}

function describeLineGroups({ lines, route, courses }, spareLines) {
  const doubtfulRows = spareLines.map((line) => describeLine(line, `Line ${line.letter}`));
  const otherRows = [];
  const listedIds = new Set([...spareLines, ...route].map(({ id }) => id));
  for (const line of route) {
    const rows = line.isMapped ? doubtfulRows : otherRows;
    rows.push(describeLine(line, `Hole ${line.number}`));
  }
  for (const line of lines.filter(({ id }) => !listedIds.has(id)).slice(0, MAX_LISTED_LINES)) {
    otherRows.push(describeLine(line, courses.find((course) => course.lines.includes(line)).name));
  }
  return [
    { heading: 'Spare lines', note: 'Give a line a number to use it.', rows: doubtfulRows },
    {
      heading: 'Renumber holes',
      note: 'For a map that is out of date, or to join two nines.',
      rows: otherRows,
      isCollapsed: true,
    },
  ];
}

export function describeCourseChoices(result, spareLines) {
  const { courses, course } = result;
  const courseField = {
    name: 'courseName',
    label: 'Your course',
    type: 'radio',
    options: courses.map(({ name, holeCount }) => ({
      value: name,
      label: name,
      hint: formatCount(holeCount, 'hole'),
    })),
    value: course?.name ?? '',
  };
  return {
    fields: courses.length > 1 ? [courseField] : [],
    hiddenValues: {},
    groups: describeLineGroups(result, spareLines),
  };
}
