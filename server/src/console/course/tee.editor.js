import { z } from 'zod';
import { METRES_PER_YARD } from '../../../../common/geometry.js';
import { reportIssues } from '../../content/fields.schema.js';
import {
  deleteTeeRatings,
  listHoles,
  saveHoleCard,
  saveTeeRatings,
} from '../../course/course.queries.js';
import { lengthSchema, parSchema, strokeIndexSchema } from '../../course/course.schema.js';
import { listTees } from '../../course/course.service.js';
import { findStrokeIndexIssues } from '../../course/scorecardRules.js';
import { readTeeValues, removeTee, setTeeValues } from '../../course/teeColumns.js';
import { nineRatingSchema, teeNameSchema, teeSchema } from '../../course/tees.schema.js';
import { createOptionalGroupSchema, createUniqueNameSchema } from '../forms/forms.schema.js';
import { COURSE_LINK } from './courseLink.js';
import { describeHoleTable } from './holeTable.js';

const NAME_FIELD = {
  name: 'name',
  label: 'Tee name',
  suggestions: ['white', 'yellow', 'red', 'blue', 'black'],
  isHalfWidth: true,
};

const UNIT_FIELD = {
  name: 'unit',
  label: 'The card is in',
  type: 'radio',
  options: [
    { value: 'yards', label: 'Yards' },
    { value: 'metres', label: 'Metres' },
  ],
  isHalfWidth: true,
};

const listRatingFields = (namePrefix, ratingLabel, slopeLabel) => [
  { name: `${namePrefix}courseRating`, label: ratingLabel, type: 'decimal', isHalfWidth: true },
  { name: `${namePrefix}slopeRating`, label: slopeLabel, type: 'integer', isHalfWidth: true },
];

const RATINGS_SECTION = {
  title: 'Ratings',
  hint: 'Optional. With these, guests can play off course-rated handicaps.',
  fields: [
    ...listRatingFields('', 'Course rating', 'Slope rating'),
    ...listRatingFields('frontNine.', 'Front nine rating', 'Front nine slope'),
    ...listRatingFields('backNine.', 'Back nine rating', 'Back nine slope'),
  ],
};

const listSections = ({ name, holes }) => [
  { fields: name ? [NAME_FIELD] : [NAME_FIELD, UNIT_FIELD] },
  {
    title: name ? 'Lengths in yards' : 'Lengths',
    hint: 'Fill in a par or stroke index only where this tee differs from the main card.',
    ...describeHoleTable(holes, [
      { key: 'length', heading: 'Length' },
      { key: 'par', heading: 'Own par' },
      { key: 'strokeIndex', heading: 'Own index' },
    ]),
  },
  RATINGS_SECTION,
];

const rowSchema = z.object({
  length: lengthSchema,
  par: parSchema.nullable(),
  strokeIndex: strokeIndexSchema.nullable(),
});

function convertToYards(input) {
  if (input.unit !== 'metres') return input;
  const convertRow = (row) =>
    typeof row.length === 'number'
      ? { ...row, length: Math.round(row.length / METRES_PER_YARD) }
      : row;
  return { ...input, holes: input.holes.map(convertRow) };
}

/** The course with the tee in `record`, if it is stored, replaced by `tee`. */
const applyTee = (record, tee) =>
  record.courseHoles
    .map((hole) => (record.name ? removeTee(hole, record.name) : hole))
    .map((hole, index) => setTeeValues(hole, tee.name, tee.holes[index]));

function createFormSchema(record) {
  const findIssues = (tee) =>
    findStrokeIndexIssues(applyTee(record, tee)).map(({ path: [index], message }) => ({
      path: ['holes', index, 'strokeIndex'],
      message,
    }));
  const schema = teeSchema.safeExtend({
    name: createUniqueNameSchema(teeNameSchema, record.takenNames),
    frontNine: createOptionalGroupSchema(nineRatingSchema),
    backNine: createOptionalGroupSchema(nineRatingSchema),
    holes: z.array(rowSchema),
  });
  return z.preprocess(convertToYards, schema.superRefine(reportIssues(findIssues)));
}

const describeDeletion = ({ name, takenNames }) => ({
  action: `${COURSE_LINK.path}/tee/delete?${new URLSearchParams({ name })}`,
  label: 'Delete',
  question: `Delete the ${name} tees?`,
  consequence:
    takenNames.length > 0
      ? 'Their lengths and ratings go too. Rounds already played are not changed.'
      : 'They are the only tees, so the course leaves the app until you add others.',
});

export const teeEditor = {
  async load(db, { request }) {
    const { name } = request.query;
    const tees = await listTees(db);
    const tee = name ? tees.find((candidate) => candidate.name === name) : { unit: 'yards' };
    if (!tee) return undefined;
    const courseHoles = await listHoles(db);
    return {
      ...tee,
      courseHoles,
      holes: courseHoles.map((hole) => ({
        number: hole.number,
        ...(name && readTeeValues(hole, name)),
      })),
      takenNames: tees.filter((other) => other !== tee).map((other) => other.name),
    };
  },

  describeForm: (record) => ({
    title: record.name ? 'Edit tees' : 'New tees',
    backLink: COURSE_LINK,
    isNew: !record.name,
    sections: listSections(record),
    schema: createFormSchema(record),
    continueLabel: !record.name && 'Save and add another',
    deletion: record.name && describeDeletion(record),
  }),

  async save(tx, tee, { record, request }) {
    for (const hole of applyTee(record, tee)) await saveHoleCard(tx, hole);
    if (record.name) await deleteTeeRatings(tx, record.name);
    await saveTeeRatings(tx, tee);
    return {
      redirectTo: request.body._continue ? `${COURSE_LINK.path}/tee` : COURSE_LINK.path,
      notice: `The ${tee.name} tees are saved`,
    };
  },
};
