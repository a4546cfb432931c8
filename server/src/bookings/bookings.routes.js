import compression from 'compression';
import { Router } from 'express';
import { authenticateGuest, readTokenHash } from '../auth/sessions.service.js';
import { eventParamsSchema } from '../events/events.schema.js';
import { parseInput, parseJsonBody } from '../http/parseInput.js';
import { presentBooking } from './bookings.presenter.js';
import {
  bookingChangeSchema,
  bookingHeadersSchema,
  bookingParamsSchema,
  bookingRequestSchema,
} from './bookings.schema.js';
import { cancelBooking, changeBooking, listBookings } from './bookings.service.js';
import { createBooking } from './newBooking.service.js';

function parseBookingRequest(request) {
  return {
    eventId: parseInput(eventParamsSchema, request.params).id,
    idempotencyKey: parseInput(bookingHeadersSchema, request.headers)['idempotency-key'],
    ...parseJsonBody(bookingRequestSchema, request),
  };
}

export function createBookingsRouter(dependencies) {
  const { db, clock, snapshots } = dependencies;
  const invalidateEvents = snapshots.invalidateOnWrite('events');

  function createBookingHandler({ acceptsWaiting }) {
    return async (request, response) => {
      // The booking statement looks up the session itself, which saves a round trip.
      const tokenHash = readTokenHash(request);
      const bookingRequest = { ...parseBookingRequest(request), acceptsWaiting };
      const now = clock.now();
      const result = await createBooking(db, tokenHash, bookingRequest, now);
      response.status(201).json(presentBooking(result, now));
    };
  }

  async function readTarget(request) {
    const guestId = await authenticateGuest(dependencies, request);
    return { guestId, bookingId: parseInput(bookingParamsSchema, request.params).id };
  }

  const handleBooking = createBookingHandler({ acceptsWaiting: false });
  const handleWaitingList = createBookingHandler({ acceptsWaiting: true });

  const router = Router();
  router.post('/events/:id/bookings', invalidateEvents, handleBooking);
  router.post('/events/:id/waiting-list', invalidateEvents, handleWaitingList);

  router.get('/bookings', compression(), async (request, response) => {
    const guestId = await authenticateGuest(dependencies, request);
    const now = clock.now();
    const entries = await listBookings(db, guestId, now);
    response.json(entries.map((entry) => presentBooking(entry, now)));
  });

  router.patch('/bookings/:id', invalidateEvents, async (request, response) => {
    const target = await readTarget(request);
    const changes = parseJsonBody(bookingChangeSchema, request);
    const now = clock.now();
    response.json(presentBooking(await changeBooking(db, target, changes, now), now));
  });

  router.delete('/bookings/:id', invalidateEvents, async (request, response) => {
    const target = await readTarget(request);
    const now = clock.now();
    response.json(presentBooking(await cancelBooking(db, target, now), now));
  });

  return router;
}
