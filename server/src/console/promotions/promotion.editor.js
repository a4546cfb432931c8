import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { findPromotion, savePromotion } from '../../promotions/promotions.queries.js';
import { createPromotionSchema } from '../../promotions/promotions.schema.js';

const LIST_LINK = { path: '/console/promotions', label: 'Promotions' };

const FIELDS = [
  { name: 'title', label: 'Title' },
  {
    name: 'body',
    label: 'Text',
    type: 'textarea',
    rowCount: 7,
    hint: 'The card on Home shows the first lines.',
  },
  { name: 'startsAt', label: 'Starts', type: 'datetime', isHalfWidth: true },
  { name: 'endsAt', label: 'Ends', type: 'datetime', isHalfWidth: true },
  { name: 'imageUrl', label: 'Picture', type: 'image', isOptional: true },
];

export const promotionEditor = {
  load(db, { request, now }) {
    const { id } = request.params;
    return id
      ? findPromotion(db, id)
      : { startsAt: DateTime.fromJSDate(now).startOf('minute').toJSDate() };
  },

  describeForm: ({ id, title }, { timeZone }) => ({
    title: id ? 'Edit promotion' : 'New promotion',
    subtitle: `Guests see it between its start and end, in ${timeZone} time.`,
    backLink: LIST_LINK,
    isNew: !id,
    sections: [{ fields: FIELDS }],
    schema: createPromotionSchema(timeZone),
    deletion: id && {
      action: `${LIST_LINK.path}/${id}/delete`,
      label: 'Delete',
      question: `Delete "${title}"?`,
      consequence: 'It leaves the app at once. This cannot be undone.',
    },
  }),

  async save(tx, promotion, { record }) {
    await savePromotion(tx, { ...promotion, id: record.id ?? randomUUID() });
    return { redirectTo: LIST_LINK.path, notice: 'Promotion saved' };
  },
};
