import { z } from 'zod';
import { createTextSchema, idSchema } from '../../../common/fields.schema.js';

export const MAX_CAPACITY = 1_000_000;

function createCountSchema(max) {
  const message = `Enter a whole number from 1 to ${max.toLocaleString('en-GB')}`;
  return z.int(message).min(1, message).max(max, message);
}

const timeSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Enter a date and time with its UTC offset, like 2027-07-10T19:00:00+01:00',
  })
  .refine((time) => time.startsWith('2'), 'Check the year');

const createOptionalTextSchema = (maxLength) =>
  createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);

function checkTimeOrder(event, context) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const endsAt = new Date(event.endsAt);
  if (endsAt <= new Date(event.startsAt)) {
    addIssue('endsAt', 'The event must end after it starts');
    return;
  }
  if (new Date(event.bookingCutoff) > endsAt) {
    addIssue('bookingCutoff', 'Booking must close before the event ends');
  }
  if (new Date(event.cancelCutoff) > endsAt) {
    addIssue('cancelCutoff', 'Cancelling must close before the event ends');
  }
}

function applyDefaultCutoffs(event) {
  const bookingCutoff = event.bookingCutoff ?? event.startsAt;
  return { ...event, bookingCutoff, cancelCutoff: event.cancelCutoff ?? bookingCutoff };
}

const statusSchema = z.enum(['open', 'full', 'closed', 'cancelled']);

/** What an editor supplies. `placesLeft` is ignored, and so is any `status` but 'cancelled'. */
export const eventInputSchema = z
  .object({
    id: idSchema.optional(),
    title: createTextSchema(120).min(1, 'Give the event a title'),
    description: createTextSchema(5000).default(''),
    venue: createOptionalTextSchema(120),
    imageUrl: createOptionalTextSchema(2000),
    startsAt: timeSchema,
    endsAt: timeSchema,
    capacity: createCountSchema(MAX_CAPACITY),
    maxPartySize: createCountSchema(1000),
    priceText: createTextSchema(120).default(''),
    bookingCutoff: timeSchema.nullish(),
    cancelCutoff: timeSchema.nullish(),
    status: statusSchema.optional(),
  })
  .superRefine(checkTimeOrder)
  .transform(applyDefaultCutoffs);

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
