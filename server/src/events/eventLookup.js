import { Problem } from '../http/problem.js';
import { findEvent, lockEvents } from './events.queries.js';

function requireEvent(event, eventId) {
  if (!event) throw new Problem('not_found', `No event has the id ${eventId}`);
  return event;
}

export async function getEvent(db, eventId) {
  return requireEvent(await findEvent(db, eventId), eventId);
}

/** The first step of every change to an event or its bookings: see "Locking" in docs/api.md. */
export async function lockEvent(transaction, eventId) {
  const [event] = await lockEvents(transaction, [eventId]);
  return requireEvent(event, eventId);
}
