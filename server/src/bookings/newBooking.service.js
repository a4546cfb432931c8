import { hash } from 'node:crypto';
import { findBookingRefusal, findWaitingListRefusal } from '../../../common/booking.js';
import { lockSessionGuest } from '../auth/auth.queries.js';
import { addPlacesSold } from '../events/events.queries.js';
import { Problem } from '../http/problem.js';
import { queueBookingMail } from '../mail/outbox.queries.js';
import { findBookingByKey, findLiveBookingId, insertBooking } from './bookings.queries.js';
import { getBookingWithEvent } from './bookings.service.js';
import { tryBookPlaces } from './newBooking.queries.js';
import { createReference } from './reference.js';
import { throwIfRefused } from './refusals.js';
import { lockEventForBooking } from './waitingList.service.js';

function buildDraft({ eventId, partySize, note, acceptsWaiting, idempotencyKey = null }, now) {
  const requestJson = JSON.stringify([eventId, partySize, note, acceptsWaiting]);
  return {
    eventId,
    partySize,
    note,
    acceptsWaiting,
    idempotencyKey,
    requestHash: idempotencyKey && hash('sha256', requestJson, 'base64url'),
    reference: createReference(),
    createdAt: now,
  };
}

function decideStatus(event, { partySize, acceptsWaiting, createdAt }) {
  const refusal = findBookingRefusal(event, partySize, createdAt);
  if (refusal && acceptsWaiting) {
    throwIfRefused(findWaitingListRefusal(event, partySize, createdAt), event);
    return 'pending';
  }
  throwIfRefused(refusal, event);
  return 'confirmed';
}

async function createBookingUnderLock(transaction, tokenHash, draft) {
  const guestId = await lockSessionGuest(transaction, tokenHash, draft.createdAt);
  if (!guestId) throw new Problem('unauthenticated');
  const event = await lockEventForBooking(transaction, draft.eventId, draft.createdAt);

  // Looked up after taking the lock, so a concurrent request with the same key has committed.
  const original = await findBookingByKey(transaction, guestId, draft.idempotencyKey);
  if (original) {
    if (original.requestHash !== draft.requestHash) throw new Problem('idempotency_key_reused');
    return getBookingWithEvent(transaction, original.id);
  }
  const liveBookingId = await findLiveBookingId(transaction, guestId, event.id);
  if (liveBookingId) throw new Problem('already_booked', undefined, { bookingId: liveBookingId });

  const status = decideStatus(event, draft);
  const bookingId = await insertBooking(transaction, { ...draft, guestId, status });
  // A concurrent request for another event, and so under another lock, took the key.
  if (!bookingId) throw new Problem('idempotency_key_reused');
  if (status === 'confirmed') {
    await addPlacesSold(transaction, event.id, draft.partySize);
    await queueBookingMail(transaction, 'booking_confirmed', [bookingId]);
  } else {
    await queueBookingMail(transaction, 'waiting_list_joined', [bookingId]);
  }
  return getBookingWithEvent(transaction, bookingId);
}

/**
 * Books for the session `tokenHash`. With `request.acceptsWaiting`, a party that does not fit
 * joins the waiting list. Whatever the single statement refuses is decided under the event's lock.
 */
export async function createBooking(db, tokenHash, request, now) {
  const booked = await tryBookPlaces(db, tokenHash, buildDraft(request, now));
  if (booked) return booked;
  // A new draft has a new reference, in case the first one collided.
  const draft = buildDraft(request, now);
  return db.runTransaction((transaction) => createBookingUnderLock(transaction, tokenHash, draft));
}
