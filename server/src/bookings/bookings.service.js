import {
  findCancellationRefusal,
  findChangeRefusal,
  isWaitingListOpen,
} from '../../../common/booking.js';
import { getEvent } from '../events/eventLookup.js';
import { addPlacesSold, listEventsById } from '../events/events.queries.js';
import { Problem } from '../http/problem.js';
import { queueBookingMail } from '../mail/outbox.queries.js';
import {
  findBooking,
  listGuestBookings,
  setBookingStatus,
  updateBooking,
} from './bookings.queries.js';
import { throwIfRefused } from './refusals.js';
import {
  lapseClosedWaitingLists,
  lockEventForBooking,
  settleWaitingList,
} from './waitingList.service.js';

export async function getBookingWithEvent(db, bookingId) {
  const booking = await findBooking(db, bookingId);
  return { booking, event: await getEvent(db, booking.eventId) };
}

async function listBookingsWithEvents(db, guestId) {
  const bookings = await listGuestBookings(db, guestId);
  const eventIds = bookings.map((booking) => booking.eventId);
  const events = await listEventsById(db, eventIds);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  return bookings.map((booking) => ({ booking, event: eventsById.get(booking.eventId) }));
}

/** Never reports `pending` on a closed waiting list, even just before the next sweep. */
export async function listBookings(db, guestId, now) {
  const entries = await listBookingsWithEvents(db, guestId);
  const hasLapsedBooking = entries.some(
    ({ booking, event }) => booking.status === 'pending' && !isWaitingListOpen(event, now),
  );
  if (!hasLapsedBooking) return entries;
  await lapseClosedWaitingLists(db, now);
  return listBookingsWithEvents(db, guestId);
}

async function getOwnBooking(transaction, { guestId, bookingId }) {
  const booking = await findBooking(transaction, bookingId);
  if (booking?.guestId !== guestId) {
    throw new Problem('not_found', `No booking has the id ${bookingId}`);
  }
  return booking;
}

/** The first read finds the event to lock; only the second, under that lock, is current. */
async function lockOwnBooking(transaction, target, now) {
  const { eventId } = await getOwnBooking(transaction, target);
  const event = await lockEventForBooking(transaction, eventId, now);
  return { event, booking: await getOwnBooking(transaction, target) };
}

/** Cancels `booking` if it is live, ignoring cutoffs. It must have been read under its event's lock. */
export async function releaseBooking(transaction, booking, now) {
  const cancelledCount = await setBookingStatus(transaction, [booking.id], 'cancelled');
  if (cancelledCount === 0 || booking.status === 'pending') return;
  await addPlacesSold(transaction, booking.eventId, -booking.partySize);
  await queueBookingMail(transaction, 'booking_cancelled', [booking.id]);
  await settleWaitingList(transaction, booking.eventId, now);
}

/** `target` is `{ guestId, bookingId }`. Cancelling a cancelled booking changes nothing. */
export function cancelBooking(db, target, now) {
  return db.runTransaction(async (transaction) => {
    const { booking, event } = await lockOwnBooking(transaction, target, now);
    if (booking.status === 'cancelled') return { booking, event };
    throwIfRefused(findCancellationRefusal(event, booking, now), event);
    await releaseBooking(transaction, booking, now);
    return getBookingWithEvent(transaction, booking.id);
  });
}

export function changeBooking(db, target, changes, now) {
  return db.runTransaction(async (transaction) => {
    const { booking, event } = await lockOwnBooking(transaction, target, now);
    const { partySize = booking.partySize, note = booking.note } = changes;
    throwIfRefused(findChangeRefusal(event, booking, partySize, now), event);
    if (partySize === booking.partySize && note === booking.note) return { booking, event };

    await updateBooking(transaction, booking.id, { partySize, note });
    if (booking.status === 'confirmed') {
      await addPlacesSold(transaction, event.id, partySize - booking.partySize);
      await queueBookingMail(transaction, 'booking_changed', [booking.id]);
    }
    await settleWaitingList(transaction, event.id, now);
    return getBookingWithEvent(transaction, booking.id);
  });
}
