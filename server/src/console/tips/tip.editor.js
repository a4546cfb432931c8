import { randomUUID } from 'node:crypto';
import { HOLE_COUNT } from '../../../../common/limits.js';
import { findTip, listTips, saveTip } from '../../course/tips.queries.js';
import { tipSchema } from '../../course/tips.schema.js';

const LIST_LINK = { path: '/console/tips', label: 'Pro tips' };

const HOLE_OPTIONS = [
  { value: null, label: 'General, not one hole' },
  ...Array.from({ length: HOLE_COUNT }, (_value, index) => ({
    value: index + 1,
    label: `Hole ${index + 1}`,
  })),
];

const FIELDS = [
  { name: 'holeNumber', label: 'Hole', type: 'select', options: HOLE_OPTIONS, isHalfWidth: true },
  { name: 'title', label: 'Title' },
  { name: 'body', label: 'Tip', type: 'textarea' },
  { name: 'author', label: 'Written by', isOptional: true, isHalfWidth: true },
  {
    name: 'authorRole',
    label: 'Their role',
    hint: 'For example: Head Professional',
    isOptional: true,
    isHalfWidth: true,
  },
];

export const tipEditor = {
  async load(db, { request }) {
    if (request.params.id) return findTip(db, request.params.id);
    const { author, authorRole } = (await listTips(db)).find((tip) => tip.author) ?? {};
    return { author, authorRole };
  },

  describeForm: ({ id, title }) => ({
    title: id ? 'Edit tip' : 'New tip',
    backLink: LIST_LINK,
    isNew: !id,
    sections: [{ fields: FIELDS }],
    schema: tipSchema,
    continueLabel: !id && 'Save and add another',
    deletion: id && {
      action: `${LIST_LINK.path}/${id}/delete`,
      label: 'Delete',
      question: `Delete "${title}"?`,
      consequence: 'It leaves the app at once. This cannot be undone.',
    },
  }),

  async save(tx, tip, { record, request }) {
    await saveTip(tx, { ...tip, id: record.id ?? randomUUID() });
    return {
      redirectTo: request.body._continue ? `${LIST_LINK.path}/new` : LIST_LINK.path,
      notice: 'Tip saved',
    };
  },
};
