import { request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { startSession } from '../../../../server/src/auth/sessions.service.js';
import { createEmailAddress } from '../../../support/signInGuest.js';

const RETRY_CONCURRENCY = 16;

export function createSessions(service, guestCount) {
  const emails = Array.from({ length: guestCount }, createEmailAddress);
  return Promise.all(
    emails.map(async (email) => ({ email, token: await startSession(service, email) })),
  );
}

/** `status` is null if the connection failed. Each guest connects anew, as separate phones do. */
async function bookOnePlace(server, event, session) {
  const request = createRequest(`${server.url}/events/${event.id}/bookings`, {
    method: 'POST',
    agent: false,
    headers: {
      Authorization: `Bearer ${session.token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': `rush-${event.id}`,
    },
  });
  try {
    const response = await new Promise((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
      request.end(JSON.stringify({ partySize: 1 }));
    });
    return { session, status: response.statusCode, body: await readJson(response) };
  } catch (error) {
    return { session, status: null, failure: error.code ?? error.message };
  }
}

/** Books one place for each session, `concurrency` at a time, spread evenly over `servers`. */
export async function runRush({ servers, event, sessions, concurrency, onProgress }) {
  const remainingSessions = [...sessions];
  const results = [];
  async function runClient(server) {
    while (remainingSessions.length > 0) {
      results.push(await bookOnePlace(server, event, remainingSessions.shift()));
      await onProgress?.(results.length);
    }
  }
  const clientServers = Array.from(
    { length: concurrency },
    (_, index) => servers[index % servers.length],
  );
  await Promise.all(clientServers.map(runClient));
  return results;
}

const isUndecided = ({ status }) => status === null || status === 503;

/** Repeats, with the same key, each request that got no decision. Returns the final results. */
export async function retryUndecided(rush, results) {
  const sessions = results.filter(isUndecided).map(({ session }) => session);
  const retries = await runRush({ ...rush, sessions, concurrency: RETRY_CONCURRENCY });
  return [...results.filter((result) => !isUndecided(result)), ...retries];
}
