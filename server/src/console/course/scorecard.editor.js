import { z } from 'zod';
import { reportIssues } from '../../content/fields.schema.js';
import { listHoles, saveHoleCard } from '../../course/course.queries.js';
import { holeCardSchema } from '../../course/course.schema.js';
import { findStrokeIndexIssues, listTeeNames } from '../../course/scorecardRules.js';
import { COURSE_LINK } from './courseLink.js';
import { describeHoleTable } from './holeTable.js';

const COLUMNS = [
  { key: 'par', heading: 'Par' },
  { key: 'strokeIndex', heading: 'Stroke index' },
];

const createHolesSchema = (storedHoles) =>
  z
    .array(holeCardSchema.pick({ par: true, strokeIndex: true }))
    .transform((rows) => rows.map((row, index) => ({ ...storedHoles[index], ...row })))
    .superRefine(reportIssues(findStrokeIndexIssues));

export const scorecardEditor = {
  load: async (db) => ({ holes: await listHoles(db) }),

  describeForm: ({ holes }) => ({
    title: 'Pars and stroke indexes',
    subtitle: "As on the club's card. Where a set of tees differs, add that with its lengths.",
    backLink: COURSE_LINK,
    sections: [describeHoleTable(holes, COLUMNS)],
    schema: z.object({ holes: createHolesSchema(holes) }),
  }),

  async save(tx, { holes }) {
    for (const hole of holes) await saveHoleCard(tx, hole);
    const hasTees = listTeeNames(holes).length > 0;
    return {
      redirectTo: hasTees ? COURSE_LINK.path : `${COURSE_LINK.path}/tee`,
      notice: 'Pars and stroke indexes saved',
    };
  },
};
