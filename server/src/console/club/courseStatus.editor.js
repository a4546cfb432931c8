import { getCourseStatus, saveCourseStatus } from '../../club/club.queries.js';
import { createCourseStatusSchema } from '../../club/club.schema.js';

export const CONDITION_OPTIONS = [
  { value: 'open', label: 'Open', hint: 'Play as normal' },
  { value: 'restricted', label: 'Restricted', hint: 'Open, with limits' },
  { value: 'closed', label: 'Closed', hint: 'No play' },
];

const FIELDS = [
  { name: 'condition', label: 'The course is', type: 'radio', options: CONDITION_OPTIONS },
  {
    name: 'note',
    label: 'Note',
    isOptional: true,
    hint: 'For example: Temporary greens on 4 and 11. No buggies.',
  },
];

const WITHDRAWAL = {
  action: '/console/status/delete',
  label: 'Withdraw',
  icon: 'close',
  question: "Withdraw today's status?",
  consequence: 'The app will show no course status until you post another.',
};

export const courseStatusEditor = {
  load: async (db, { now }) => (await getCourseStatus(db, now)) ?? {},

  describeForm: (status, context) => ({
    title: 'Course status',
    subtitle: status.condition
      ? "This is on the app's Home screen until midnight."
      : "Nothing is posted today. A status stays on the app's Home screen until midnight.",
    sections: [{ fields: FIELDS }],
    schema: createCourseStatusSchema(context),
    submitLabel: 'Post status',
    deletion: status.condition && WITHDRAWAL,
  }),

  async save(tx, status) {
    await saveCourseStatus(tx, status);
    return { redirectTo: '/console', notice: 'Course status posted until midnight' };
  },
};
