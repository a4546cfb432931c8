import assert from 'node:assert/strict';
import pg from 'pg';
import { POOL_SIZE } from '../../server/src/db/database.js';
import { waitUntil } from './waitUntil.js';

/** `source` is the SQL after FROM. */
export async function countRows({ db }, source, values) {
  const { rows } = await db.query(`SELECT count(*)::integer FROM ${source}`, values);
  return rows[0].count;
}

export const countConfirmedBookings = (service, event) =>
  countRows(service, `bookings WHERE event_id = $1 AND status = 'confirmed'`, [event.id]);

/** After this, every mail queued so far is in the mailbox. */
export const waitForEmptyOutbox = (service) =>
  waitUntil(async () => (await countRows(service, 'outbox')) === 0, { timeoutMs: 90_000 });

export function waitForBlockedConnections(client, connectionCount) {
  const source = `pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return waitUntil(async () => {
    // Inside a transaction, pg_stat_activity is cached until it is cleared.
    await client.query('SELECT pg_stat_clear_snapshot()');
    return (await countRows({ db: client }, source)) >= connectionCount;
  });
}

/**
 * Holds the event's lock while `sendRequests` starts, until `blockedCount` connections wait for
 * it and `whileBlocked` has run. This makes the requests overlap on a machine of any speed.
 */
export async function runContended(service, event, { sendRequests, blockedCount, whileBlocked }) {
  const client = new pg.Client(service.database.url);
  await client.connect();
  let resultPromise;
  try {
    await client.query('BEGIN');
    await client.query('SELECT FROM events WHERE id = $1 FOR UPDATE', [event.id]);
    // A supertest request is sent only once something subscribes to it.
    resultPromise = Promise.resolve(sendRequests());
    await waitForBlockedConnections(client, blockedCount);
    await whileBlocked?.();
  } finally {
    await client.end();
  }
  return resultPromise;
}

/** Sends supertest `requests` so that they contend for the event's lock. Returns the responses. */
export const sendTogether = (service, event, requests) =>
  runContended(service, event, {
    sendRequests: () => Promise.all(requests),
    blockedCount: Math.min(requests.length, POOL_SIZE),
  });

/** Asserts that GET /events reports placesLeft = capacity - confirmed places, and at least 0. */
export async function assertPlacesConsistent(service, eventId) {
  const { body: events } = await service.http.get('/events').expect(200);
  const { capacity, placesLeft } = events.find(({ id }) => id === eventId);
  const { rows } = await service.db.query(
    `SELECT coalesce(sum(party_size), 0)::integer AS "confirmedPlaces"
     FROM bookings WHERE event_id = $1 AND status = 'confirmed'`,
    [eventId],
  );
  assert.equal(placesLeft, capacity - rows[0].confirmedPlaces);
  assert.ok(placesLeft >= 0);
}
