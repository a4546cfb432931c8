import { omitDefaultCutoffs } from '../../content/omitDefaultCutoffs.js';
import { findEvent } from '../../events/events.queries.js';
import { createEventSchema } from '../../events/events.schema.js';
import { saveEvent } from '../../events/events.service.js';
import { formatCount } from '../../formatCount.js';
import { createFieldProblem } from '../../http/problem.js';
import {
  EVENT_LIST_LINK,
  getDoorListLink,
  getDoorListPath,
  PHONE_GUESTS_NOTE,
} from './eventView.js';

const NEW_EVENT = { maxPartySize: 4, placesSold: 0 };

const DETAIL_FIELDS = [
  { name: 'title', label: 'Title' },
  { name: 'description', label: 'Description', type: 'textarea', isOptional: true },
  {
    name: 'priceText',
    label: 'Price',
    isOptional: true,
    hint: 'In words, such as "£40 per person". The app takes no payment.',
  },
  { name: 'imageUrl', label: 'Picture', type: 'image', isOptional: true },
];

const SCHEDULE_FIELDS = [
  { name: 'startsAt', label: 'Starts', type: 'datetime', isHalfWidth: true },
  { name: 'endsAt', label: 'Ends', type: 'datetime', isHalfWidth: true },
  { name: 'venue', label: 'Venue', isOptional: true },
];

const BOOKING_FIELDS = [
  { name: 'capacity', label: 'Capacity', type: 'integer', isHalfWidth: true },
  { name: 'maxPartySize', label: 'Largest party', type: 'integer', isHalfWidth: true },
  {
    name: 'bookingCutoff',
    label: 'Booking closes',
    type: 'datetime',
    isHalfWidth: true,
    isOptional: true,
    hint: 'If empty, when the event starts.',
  },
  {
    name: 'cancelCutoff',
    label: 'Cancelling closes',
    type: 'datetime',
    isHalfWidth: true,
    isOptional: true,
    hint: 'If empty, when booking closes.',
  },
];

function describeSections({ placesSold }) {
  const hasGuests = placesSold > 0;
  return [
    { fields: DETAIL_FIELDS },
    {
      title: 'When and where',
      hint:
        hasGuests &&
        `If you change these, guests booked or waiting are e-mailed. ${PHONE_GUESTS_NOTE}`,
      fields: SCHEDULE_FIELDS,
    },
    {
      title: 'Booking',
      hint:
        hasGuests &&
        `${formatCount(placesSold, 'place')} booked. Extra places go to the waiting list first.`,
      fields: BOOKING_FIELDS,
    },
  ];
}

/** A mistyped date must not remove an event from the app and close its waiting list. */
export function assertNotInPast({ endsAt }, now) {
  if (endsAt <= now) throw createFieldProblem('startsAt', 'That date has already passed');
}

export const eventEditor = {
  async load(db, { request }) {
    if (!request.params.eventId) return NEW_EVENT;
    const event = await findEvent(db, request.params.eventId);
    return event && omitDefaultCutoffs(event);
  },

  describeForm: (event, { timeZone }) => ({
    title: event.id ? 'Edit event' : 'New event',
    subtitle: `Times are the club's, in ${timeZone}.`,
    backLink: event.id ? getDoorListLink(event) : EVENT_LIST_LINK,
    isNew: !event.id,
    sections: describeSections(event),
    schema: createEventSchema(timeZone),
  }),

  async save(transaction, input, { record, now }) {
    const hasAlreadyEnded = Boolean(record.id) && record.endsAt <= now;
    if (!hasAlreadyEnded) assertNotInPast(input, now);
    const event = await saveEvent(transaction, { ...input, id: record.id }, { now });
    return { redirectTo: getDoorListPath(event.id), notice: 'Event saved' };
  },
};
