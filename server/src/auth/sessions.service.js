import { Problem } from '../http/problem.js';
import { findSessionGuestId, insertSession } from './auth.queries.js';
import { createToken, hashToken } from './secrets.js';

const SESSION_LIFETIME_MS = 365 * 24 * 3_600_000;

/** Returns the new session's bearer token. */
export async function startSession({ db, clock }, email) {
  const token = createToken();
  const expiresAt = new Date(clock.now().getTime() + SESSION_LIFETIME_MS);
  await insertSession(db, { email, tokenHash: hashToken(token), expiresAt });
  return token;
}

export function readTokenHash(request) {
  const match = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '');
  if (!match) throw new Problem('unauthenticated');
  return hashToken(match[1]);
}

/** Returns the id of the guest who sent `request`, or throws `unauthenticated`. */
export async function authenticateGuest({ db, clock }, request) {
  const guestId = await findSessionGuestId(db, readTokenHash(request), clock.now());
  if (!guestId) throw new Problem('unauthenticated');
  return guestId;
}
