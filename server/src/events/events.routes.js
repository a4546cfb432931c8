import compression from 'compression';
import { Router } from 'express';
import { parseInput } from '../http/parseInput.js';
import { getEvent } from './eventLookup.js';
import { presentEvent } from './events.presenter.js';
import { listUpcomingEvents } from './events.queries.js';
import { eventParamsSchema } from './events.schema.js';

/** The next time, in epoch milliseconds, at which an event closes or leaves the list. */
function findNextBoundary(events, now) {
  return events
    .map((event) => (event.bookingCutoff > now ? event.bookingCutoff : event.endsAt))
    .reduce((earliest, instant) => Math.min(earliest, instant), Infinity);
}

export function createEventsRouter({ db, clock, snapshots }) {
  async function loadEventList(now) {
    const events = await listUpcomingEvents(db, now);
    return {
      body: events.map((event) => presentEvent(event, now)),
      expiresAt: findNextBoundary(events, now),
    };
  }

  const router = Router();

  router.get(
    '/events',
    snapshots.createHandler({ tables: ['events', 'club'], load: loadEventList }),
  );

  router.get('/events/:id', compression(), async (request, response) => {
    const { id } = parseInput(eventParamsSchema, request.params);
    const event = await getEvent(db, id);
    response.set('Cache-Control', 'no-cache').json(presentEvent(event, clock.now()));
  });

  return router;
}
