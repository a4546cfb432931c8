import { z } from 'zod';
import { createTextSchema, idSchema } from '../../../common/fields.schema.js';
import { LIMITS } from '../../../common/limits.js';
import { eventResponseSchema, MAX_CAPACITY } from '../events/events.schema.js';

const PARTY_SIZE_MESSAGE = 'Enter the number of people as a whole number, 1 or more';

const partySizeSchema = z
  .int(PARTY_SIZE_MESSAGE)
  .min(1, PARTY_SIZE_MESSAGE)
  .max(MAX_CAPACITY, 'No event takes a party this large');

// A null note is an empty one.
const noteSchema = createTextSchema(LIMITS.noteLength)
  .nullable()
  .transform((note) => note ?? '');

export const bookingRequestSchema = z.object({
  partySize: partySizeSchema,
  note: noteSchema.default(''),
});

export const bookingChangeSchema = z
  .object({ partySize: partySizeSchema, note: noteSchema })
  .partial();

export const staffBookingSchema = bookingRequestSchema.extend({
  guestName: createTextSchema(80).min(1, "Enter the guest's name"),
});

export const bookingHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,255}$/, 'Use 1 to 255 printable ASCII characters')
    .optional(),
});

export const bookingParamsSchema = z.object({ id: z.guid('A booking id is a UUID') });

export const bookingResponseSchema = z
  .object({
    id: z.uuid(),
    eventId: idSchema,
    userId: z.uuid(),
    partySize: z.int(),
    note: z.string(),
    reference: z.string(),
    status: z.enum(['pending', 'confirmed', 'cancelled', 'failed']),
    createdAt: z.iso.datetime({ offset: true }),
    waitingPosition: z.int().nullable(),
    idempotencyKey: z.string().nullable(),
    event: eventResponseSchema,
  })
  .meta({ id: 'Booking' });
