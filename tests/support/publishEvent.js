import { randomUUID } from 'node:crypto';
import { presentEvent } from '../../server/src/events/events.presenter.js';
import { createEventSchema } from '../../server/src/events/events.schema.js';
import { saveEvent } from '../../server/src/events/events.service.js';
import { buildEvent } from '../fixtures/clubContent.js';

/** Saves an event as an editor would, and returns its Event record. Pass `id` to edit one. */
export async function publishEvent({ db, clock, changeListener }, overrides = {}) {
  const now = clock.now();
  const input = createEventSchema('UTC').parse(buildEvent({ id: randomUUID(), ...overrides }, now));
  const event = await db.runTransaction((transaction) => saveEvent(transaction, input, { now }));
  // An in-process service drops its snapshot now, so the next request cannot precede the NOTIFY.
  changeListener?.emit('change', 'events');
  return presentEvent(event, now);
}

/** The event as GET /events now lists it, or undefined. */
export async function fetchListedEvent({ http }, event) {
  const { body: events } = await http.get('/events').expect(200);
  return events.find(({ id }) => id === event.id);
}
