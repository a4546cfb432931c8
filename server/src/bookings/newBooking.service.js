import { hash } from 'node:crypto';
import { findBookingRefusal, findWaitingListRefusal } from '../../../common/booking.js';
import { lockSessionGuest } from '../auth/auth.queries.js';
import { addPlacesSold } from '../events/events.queries.js';
import { Problem } from '../http/problem.js';
import { queueBookingMail } from '../mail/outbox.queries.js';
import { findBookingByKey, findLiveBookingId, insertBooking } from './bookings.queries.js';
import { getBookingWithEvent } from './bookings.service.js';
import { findEventIfNeverBooked, tryBookPlaces } from './newBooking.queries.js';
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

function findRefusal(event, { partySize, acceptsWaiting, createdAt }) {
  const refusal = findBookingRefusal(event, partySize, createdAt);
  return refusal && acceptsWaiting ? findWaitingListRefusal(event, partySize, createdAt) : refusal;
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

  throwIfRefused(findRefusal(event, draft), event);
  const status = draft.partySize <= event.placesLeft ? 'confirmed' : 'pending';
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
 * joins the waiting list. See "Locking" in docs/api.md.
 */
export async function createBooking(db, tokenHash, request, now) {
  const draft = buildDraft(request, now);
  const booked = await tryBookPlaces(db, tokenHash, draft);
  if (booked) return booked;

  // Most of a rush is refused, and those requests need not queue for the event's lock.
  const event = await findEventIfNeverBooked(db, tokenHash, draft);
  if (event) throwIfRefused(findRefusal(event, draft), event);

  // The first reference may be what the statement refused, if it collided.
  const retryDraft = { ...draft, reference: createReference() };
  return db.runTransaction((transaction) =>
    createBookingUnderLock(transaction, tokenHash, retryDraft),
  );
}
