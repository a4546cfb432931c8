import { timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { computeHmac } from '../auth/secrets.js';

const linkQuerySchema = z.object({ guest: z.guid(), signature: z.string().regex(/^[\w-]{43}$/) });

const signGuestId = (secretKey, guestId) => computeHmac(secretKey, 'unsubscribe', guestId);

/** The signature is in the query string, which the request log omits. */
export function buildUnsubscribeUrl({ publicUrl, secretKey }, guestId) {
  const query = new URLSearchParams({ guest: guestId, signature: signGuestId(secretKey, guestId) });
  return `${publicUrl}/unsubscribe?${query}`;
}

/** Returns the guest's id from an unsubscribe link's `query`, or null if it is not authentic. */
export function verifyUnsubscribeQuery({ secretKey }, query) {
  const { success, data } = linkQuerySchema.safeParse(query);
  if (!success) return null;
  const expectedSignature = Buffer.from(signGuestId(secretKey, data.guest));
  return timingSafeEqual(Buffer.from(data.signature), expectedSignature) ? data.guest : null;
}
