import { z } from 'zod';
import { idSchema } from '../../../common/fields.schema.js';
import { createInstantSchema } from '../club/clubTime.js';
import {
  createBlankableTextSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  makeOptional,
  mediaUrlSchema,
} from '../content/fields.schema.js';

export const MAX_CAPACITY = 1_000_000;

const statusSchema = z.enum(['open', 'full', 'closed', 'cancelled']);

function checkTimeOrder({ startsAt, endsAt, bookingCutoff, cancelCutoff }, context) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (endsAt <= startsAt) {
    addIssue('endsAt', 'The end must be after the start');
    return;
  }
  if (bookingCutoff > endsAt) addIssue('bookingCutoff', 'Booking must close before the event ends');
  if (cancelCutoff > endsAt)
    addIssue('cancelCutoff', 'Cancelling must close before the event ends');
}

function applyDefaultCutoffs(event) {
  const bookingCutoff = event.bookingCutoff ?? event.startsAt;
  return { ...event, bookingCutoff, cancelCutoff: event.cancelCutoff ?? bookingCutoff };
}

export function createEventFieldsSchema(timeZone) {
  const instantSchema = createInstantSchema(timeZone);
  return z.object({
    id: idSchema.optional(),
    title: createRequiredTextSchema(200),
    description: createBlankableTextSchema(10_000),
    venue: createOptionalTextSchema(200),
    imageUrl: mediaUrlSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    capacity: createIntegerSchema(1, MAX_CAPACITY),
    maxPartySize: createIntegerSchema(1, 1000),
    priceText: createBlankableTextSchema(200),
    bookingCutoff: makeOptional(instantSchema),
    cancelCutoff: makeOptional(instantSchema),
    status: statusSchema.optional(),
  });
}

/** What an editor supplies. `placesLeft` is ignored, and so is any `status` but 'cancelled'. */
export const createEventSchema = (timeZone) =>
  createEventFieldsSchema(timeZone).superRefine(checkTimeOrder).transform(applyDefaultCutoffs);

export const eventCancellationSchema = z.object({
  reason: createBlankableTextSchema(2000),
  isConfirmed: z.literal(true, 'Tick this to go ahead'),
});

export const guestMessageSchema = z.object({
  subject: createRequiredTextSchema(120),
  body: createRequiredTextSchema(5000),
  includesWaitingList: z.boolean(),
});

export const eventParamsSchema = z.object({ id: idSchema });

const clubTimeSchema = z.iso.datetime({ offset: true });

export const eventResponseSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    description: z.string(),
    venue: z.string().nullable(),
    imageUrl: z.string().nullable(),
    startsAt: clubTimeSchema,
    endsAt: clubTimeSchema,
    capacity: z.int(),
    placesLeft: z.int(),
    maxPartySize: z.int(),
    priceText: z.string(),
    bookingCutoff: clubTimeSchema,
    cancelCutoff: clubTimeSchema,
    status: statusSchema,
  })
  .meta({ id: 'Event' });
