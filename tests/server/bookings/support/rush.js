import { startSession } from '../../../../server/src/auth/sessions.service.js';
import { createEmailAddress } from '../../../support/signInGuest.js';

export function createSessions(service, guestCount) {
  const emails = Array.from({ length: guestCount }, createEmailAddress);
  return Promise.all(
    emails.map(async (email) => ({ email, token: await startSession(service, email) })),
  );
}

/** `status` is null if the connection failed. */
async function bookOnePlace(server, event, session) {
  try {
    const response = await fetch(`${server.url}/events/${event.id}/bookings`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${session.token}`,
        'Content-Type': 'application/json',
        'Idempotency-Key': `rush-${event.id}`,
      },
      body: JSON.stringify({ partySize: 1 }),
    });
    return { session, status: response.status, body: await response.json() };
  } catch (error) {
    return { session, status: null, failure: error.cause?.code ?? error.message };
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
