import { z } from 'zod';
import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionResponseSchema,
} from '../auth/auth.schema.js';
import {
  bookingChangeSchema,
  bookingHeadersSchema,
  bookingParamsSchema,
  bookingRequestSchema,
  bookingResponseSchema,
} from '../bookings/bookings.schema.js';
import { CONTENT_RESPONSE_SCHEMAS } from '../content/responses.schema.js';
import { eventParamsSchema, eventResponseSchema } from '../events/events.schema.js';
import { profileResponseSchema, profileUpdateSchema } from '../profile/profile.schema.js';

const CONTENT_OPERATIONS = Object.entries(CONTENT_RESPONSE_SCHEMAS).map(([path, response]) => ({
  route: `GET ${path}`,
  summary: `Read the published ${path.slice(1).replace('-', ' ')}`,
  response,
}));

const NEW_BOOKING = {
  requiresToken: true,
  params: eventParamsSchema,
  headers: bookingHeadersSchema,
  body: bookingRequestSchema,
  status: 201,
  response: bookingResponseSchema,
};

const NEW_BOOKING_PROBLEMS = [
  'not_found',
  'event_cancelled',
  'already_booked',
  'party_too_large',
  'idempotency_key_reused',
];

/** Every JSON route, with the schemas that validate it and the problem codes particular to it. */
export const OPERATIONS = [
  {
    route: 'GET /health',
    summary: 'Check the service and its database',
    response: z.object({ status: z.literal('ok') }),
  },
  ...CONTENT_OPERATIONS,
  {
    route: 'GET /events',
    summary: 'List the events that have not ended',
    response: z.array(eventResponseSchema),
  },
  {
    route: 'GET /events/{id}',
    summary: 'Read one event, past or upcoming',
    params: eventParamsSchema,
    response: eventResponseSchema,
    problems: ['not_found'],
  },
  {
    route: 'POST /auth/code',
    summary: 'E-mail a sign-in code',
    body: codeRequestSchema,
    status: 204,
    problems: ['rate_limited'],
  },
  {
    route: 'POST /auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    body: codeVerificationSchema,
    response: sessionResponseSchema,
    problems: ['code_invalid'],
  },
  { route: 'DELETE /auth/session', summary: 'Sign out', requiresToken: true, status: 204 },
  {
    route: 'GET /profile',
    summary: 'Read the profile',
    requiresToken: true,
    response: profileResponseSchema,
  },
  {
    route: 'PUT /profile',
    summary: 'Update the profile; omitted fields are unchanged',
    requiresToken: true,
    body: profileUpdateSchema,
    response: profileResponseSchema,
  },
  {
    route: 'DELETE /profile',
    summary: 'Delete the account and cancel its future bookings',
    requiresToken: true,
    status: 204,
  },
  {
    route: 'GET /bookings',
    summary: "List the guest's bookings, newest first",
    requiresToken: true,
    response: z.array(bookingResponseSchema),
  },
  {
    ...NEW_BOOKING,
    route: 'POST /events/{id}/bookings',
    summary: 'Book places',
    problems: [...NEW_BOOKING_PROBLEMS, 'event_full', 'booking_closed'],
  },
  {
    ...NEW_BOOKING,
    route: 'POST /events/{id}/waiting-list',
    summary: 'Join the waiting list, or book at once if the party fits',
    problems: [...NEW_BOOKING_PROBLEMS, 'waiting_list_closed'],
  },
  {
    route: 'PATCH /bookings/{id}',
    summary: "Change a booking's party size or note",
    requiresToken: true,
    params: bookingParamsSchema,
    body: bookingChangeSchema,
    response: bookingResponseSchema,
    problems: [
      'not_found',
      'booking_inactive',
      'event_full',
      'booking_closed',
      'cancellation_closed',
      'party_too_large',
    ],
  },
  {
    route: 'DELETE /bookings/{id}',
    summary: 'Cancel a booking or leave the waiting list',
    requiresToken: true,
    params: bookingParamsSchema,
    response: bookingResponseSchema,
    problems: ['not_found', 'booking_inactive', 'cancellation_closed'],
  },
];
