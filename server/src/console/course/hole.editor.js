import { z } from 'zod';
import { measureYards } from '../../../../common/geometry.js';
import { HOLE_COUNT } from '../../../../common/limits.js';
import { positionSchema, reportIssues } from '../../content/fields.schema.js';
import { listHoles, saveHoleDetails, saveHoleMap } from '../../course/course.queries.js';
import { greenSchema, hazardNameSchema, holeDetailsSchema } from '../../course/course.schema.js';
import { createOptionalGroupSchema } from '../forms/forms.schema.js';
import { COURSE_LINK } from './courseLink.js';

const SPARE_HAZARD_COUNT = 4;
const MAX_SPREAD_YARDS = 1000;

/** Catches a mistyped digit, a lost minus sign, or latitude and longitude the wrong way round. */
function findDistantPositionIssues({ tee, green, hazards }) {
  const [origin, ...others] = [
    { path: ['green', 'centre'], position: green?.centre, label: 'the centre of the green' },
    { path: ['tee'], position: tee, label: 'the tee' },
    { path: ['green', 'front'], position: green?.front },
    { path: ['green', 'back'], position: green?.back },
    ...hazards.map((hazard, index) => ({
      path: ['hazards', index, 'position'],
      position: hazard?.position,
      label: 'the first hazard',
    })),
  ].filter(({ position }) => position);
  return others
    .filter(({ position }) => measureYards(origin.position, position) > MAX_SPREAD_YARDS)
    .map(({ path }) => ({
      path,
      message: `This is over ${MAX_SPREAD_YARDS} yards from ${origin.label}. Check both positions`,
    }));
}

const holeFormSchema = holeDetailsSchema
  .omit({ number: true })
  .extend({
    tee: positionSchema.nullable(),
    green: createOptionalGroupSchema(greenSchema),
    hazards: z.array(
      createOptionalGroupSchema(z.object({ name: hazardNameSchema, position: positionSchema })),
    ),
    hasOutlines: z.boolean().default(false),
  })
  .superRefine(reportIssues(findDistantPositionIssues));

const POSITION_FIELDS = [
  { name: 'tee', label: 'Tee', type: 'position' },
  { name: 'green.front', label: 'Front of the green', type: 'position' },
  { name: 'green.centre', label: 'Centre of the green', type: 'position' },
  { name: 'green.back', label: 'Back of the green', type: 'position' },
];

const OUTLINES_FIELD = {
  name: 'hasOutlines',
  label: 'Keep the imported outlines',
  type: 'checkbox',
};

const FLYOVER_FIELDS = [
  { name: 'flyoverUrl', label: 'Video', type: 'video' },
  { name: 'flyoverPosterUrl', label: 'Poster', type: 'image' },
];

const listHazardFields = (index) => [
  { name: `hazards.${index}.name`, label: `Hazard ${index + 1} name`, isHalfWidth: true },
  {
    name: `hazards.${index}.position`,
    label: `Hazard ${index + 1} position`,
    type: 'position',
    isHalfWidth: true,
  },
];

const listSections = ({ hazards, hasOutlines }) => [
  { fields: [{ name: 'name', label: 'Hole name', isOptional: true }] },
  {
    title: 'Tee and green',
    hint: 'Stand on each spot and press its button, or paste coordinates from an online map. Use the back tee.',
    fields: hasOutlines ? [...POSITION_FIELDS, OUTLINES_FIELD] : POSITION_FIELDS,
  },
  {
    title: 'Flyover',
    hint: 'The poster is shown until the video plays. Choosing a video takes one from it.',
    fields: FLYOVER_FIELDS,
  },
  {
    title: 'Hazards',
    hint: 'Name what it is, like "Left bunker" or "Pond". Empty both fields to remove one. Saving adds more rows.',
    fields: [...Array(hazards.length + SPARE_HAZARD_COUNT).keys()].flatMap(listHazardFields),
  },
];

function summariseHole({ par, strokeIndex, tee, green }) {
  return [
    par && `Par ${par} · Stroke index ${strokeIndex}`,
    tee && green && `${Math.round(measureYards(tee, green.centre))} yards in a straight line`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const holeEditor = {
  async load(db, { request }) {
    const hole = (await listHoles(db)).find(
      ({ number }) => String(number) === request.params.number,
    );
    if (!hole) return undefined;
    const hazards = hole.hazards.map(({ name, ...position }) => ({ name, position }));
    return { ...hole, hazards, hasOutlines: hole.outlines !== null };
  },

  describeForm: (hole) => ({
    title: `Hole ${hole.number}`,
    subtitle: summariseHole(hole),
    backLink: COURSE_LINK,
    sections: listSections(hole),
    schema: holeFormSchema,
    continueLabel: hole.number < HOLE_COUNT && 'Save and next hole',
  }),

  async save(tx, data, { record, request }) {
    const { number } = record;
    const hole = {
      ...data,
      number,
      hazards: data.hazards.filter(Boolean).map(({ name, position }) => ({ name, ...position })),
      outlines: data.hasOutlines ? record.outlines : null,
    };
    await saveHoleMap(tx, hole);
    await saveHoleDetails(tx, hole);
    const suffix = request.body._continue ? `/holes/${number + 1}` : `#hole-${number}`;
    return { redirectTo: COURSE_LINK.path + suffix, notice: `Hole ${number} saved` };
  },
};
