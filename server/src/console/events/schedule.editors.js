import { createEventFieldsSchema } from '../../events/events.schema.js';
import { hasMoved, saveEvent } from '../../events/events.service.js';
import { shiftEventTimes } from '../../events/reschedule.js';
import { createFieldProblem } from '../../http/problem.js';
import { createActionEditor } from './createActionEditor.js';
import { assertNotInPast } from './event.editor.js';
import { getDoorListPath, PHONE_GUESTS_NOTE } from './eventView.js';

const START_FIELD = {
  name: 'startsAt',
  label: 'Starts',
  type: 'datetime',
  hint: 'The end, and the times when booking and cancelling close, move with it.',
};

function saveRescheduledEvent(transaction, event, changes, now) {
  const times = shiftEventTimes(event, changes.startsAt);
  assertNotInPast(times, now);
  return saveEvent(transaction, { ...event, ...changes, ...times }, { now });
}

export const moveEditor = createActionEditor({
  getDefaults: ({ startsAt, venue }) => ({ startsAt, venue }),

  describeForm: (event) => ({
    title: 'Move event',
    subtitle: `Bookings stay as they are, and guests booked or waiting are e-mailed. ${PHONE_GUESTS_NOTE}`,
    sections: [{ fields: [START_FIELD, { name: 'venue', label: 'Venue', isOptional: true }] }],
    schema: createEventFieldsSchema(event.timeZone).pick({ startsAt: true, venue: true }),
    submitLabel: 'Move and tell guests',
  }),

  async save(transaction, changes, { event, now }) {
    if (!hasMoved(event, { ...event, ...changes })) {
      throw createFieldProblem('startsAt', 'Choose a new time or venue');
    }
    await saveRescheduledEvent(transaction, event, changes, now);
    return { notice: 'Event moved' };
  },
});

export const duplicateEditor = createActionEditor({
  getDefaults: ({ title }) => ({ title }),

  describeForm: (event) => ({
    title: 'Duplicate event',
    subtitle: 'The copy has the same description, picture, price and capacity, and no bookings.',
    isNew: true,
    sections: [{ fields: [{ name: 'title', label: 'Title' }, START_FIELD] }],
    schema: createEventFieldsSchema(event.timeZone).pick({ title: true, startsAt: true }),
    submitLabel: 'Publish the copy',
  }),

  async save(transaction, changes, { event, now }) {
    const { id, status, ...template } = event;
    const copy = await saveRescheduledEvent(transaction, template, changes, now);
    return { redirectTo: getDoorListPath(copy.id), notice: 'Event duplicated' };
  },
});
