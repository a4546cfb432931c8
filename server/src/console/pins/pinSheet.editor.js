import { z } from 'zod';
import { createIntegerSchema, reportIssues } from '../../content/fields.schema.js';
import { savePin } from '../../course/course.queries.js';
import { createPinSchema } from '../../course/course.schema.js';
import { locatePin } from '../../course/pinPlacement.js';
import { describeHoleTable } from '../course/holeTable.js';
import { listPinRows } from './pinRows.js';

const PINS_LINK = { path: '/console/pins', label: "Today's pins" };
// An angled green is deeper at one side than along its centre line.
const DEPTH_TOLERANCE_YARDS = 10;

const COLUMNS = [
  { key: 'yardsOn', heading: 'Yards on' },
  { key: 'yardsLeft', heading: 'Left' },
  { key: 'yardsRight', heading: 'Right' },
];

function findRowIssues({ yardsOn, yardsLeft, yardsRight }) {
  if (yardsLeft && yardsRight)
    return [{ path: ['yardsRight'], message: 'Give left or right, not both' }];
  if (yardsOn === null && (yardsLeft || yardsRight))
    return [{ path: ['yardsOn'], message: 'Fill this in' }];
  return [];
}

const sideSchema = createIntegerSchema(0, 40).nullable();

const createRowSchema = ({ greenDepth }) =>
  z
    .object({
      yardsOn: createIntegerSchema(0, greenDepth + DEPTH_TOLERANCE_YARDS).nullable(),
      yardsLeft: sideSchema,
      yardsRight: sideSchema,
    })
    .superRefine(reportIssues(findRowIssues));

function locateRow(green, { yardsOn, yardsLeft, yardsRight }) {
  if (yardsOn === null) return null;
  return locatePin(green, { yardsOn, yardsRight: (yardsRight ?? 0) - (yardsLeft ?? 0) });
}

export const pinSheetEditor = {
  load: async (db, { now }) => ({ holes: await listPinRows(db, now) }),

  describeForm: ({ holes }) => ({
    title: 'Pin sheet',
    subtitle: 'Yards on from the front of the green, and left or right of its centre line.',
    backLink: PINS_LINK,
    sections: [describeHoleTable(holes, COLUMNS)],
    schema: z.object({ holes: z.tuple(holes.map(createRowSchema)).default([]) }),
  }),

  async save(tx, { holes: rows }, context) {
    const pinSchema = createPinSchema(context).nullable();
    for (const [index, row] of rows.entries()) {
      const stored = context.record.holes[index];
      // An unedited row keeps its exact position, which the sheet rounds to whole yards.
      if (COLUMNS.every(({ key }) => row[key] === stored[key])) continue;
      await savePin(tx, stored.number, pinSchema.parse(locateRow(stored.green, row)));
    }
    return { redirectTo: PINS_LINK.path, notice: 'Pins saved until midnight' };
  },
};
