import { randomUUID } from 'node:crypto';
import { presentEvent } from '../../server/src/events/events.presenter.js';
import { createEventSchema } from '../../server/src/events/events.schema.js';
import { saveEvent } from '../../server/src/events/events.service.js';
import { buildEvent } from '../fixtures/clubContent.js';

/** Saves an event as an editor would, and returns its Event record. Pass `id` to edit one. */
export async function publishEvent({ db, clock }, overrides = {}) {
  const now = clock.now();
  const input = createEventSchema('UTC').parse(buildEvent({ id: randomUUID(), ...overrides }, now));
  const event = await db.runTransaction((transaction) => saveEvent(transaction, input, { now }));
  return presentEvent(event, now);
}
