import { isWaitingListOpen } from '../../../common/booking.js';
import { lockEvent } from '../events/eventLookup.js';
import { addPlacesSold, listEventsById } from '../events/events.queries.js';
import { queueBookingMail } from '../mail/outbox.queries.js';
import {
  listEventIdsWithWaitingList,
  listWaitingBookings,
  setBookingStatus,
} from './bookings.queries.js';

async function promoteBookings(transaction, event, waitingBookings) {
  const promotedIds = [];
  let placeCount = 0;
  for (const { id, partySize } of waitingBookings) {
    if (placeCount + partySize > event.placesLeft) continue;
    promotedIds.push(id);
    placeCount += partySize;
  }
  if (promotedIds.length === 0) return;
  await addPlacesSold(transaction, event.id, placeCount);
  await setBookingStatus(transaction, promotedIds, 'confirmed');
  await queueBookingMail(transaction, 'waiting_list_promoted', promotedIds);
}

async function lapseBookings(transaction, waitingBookings) {
  const bookingIds = waitingBookings.map((booking) => booking.id);
  await setBookingStatus(transaction, bookingIds, 'failed');
  await queueBookingMail(transaction, 'waiting_list_lapsed', bookingIds);
}

/** Confirms, in order, every waiting party that fits whole. On a closed list, fails them all. */
export async function settleWaitingList(transaction, eventId, now) {
  const event = await lockEvent(transaction, eventId);
  const waitingBookings = await listWaitingBookings(transaction, eventId);
  if (waitingBookings.length === 0) return;
  if (isWaitingListOpen(event, now)) {
    await promoteBookings(transaction, event, waitingBookings);
  } else {
    await lapseBookings(transaction, waitingBookings);
  }
}

/** Locks the event, and first fails its waiting parties if the list has closed since the last sweep. */
export async function lockEventForBooking(transaction, eventId, now) {
  const event = await lockEvent(transaction, eventId);
  if (!isWaitingListOpen(event, now)) await settleWaitingList(transaction, eventId, now);
  return event;
}

/** The sweep: fails the waiting parties of every list that has closed. */
export async function lapseClosedWaitingLists(db, now) {
  const events = await listEventsById(db, await listEventIdsWithWaitingList(db));
  for (const event of events) {
    if (isWaitingListOpen(event, now)) continue;
    await db.runTransaction((transaction) => settleWaitingList(transaction, event.id, now));
  }
}
