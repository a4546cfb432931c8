// What an editor can do to an event. Each function runs inside the caller's transaction.
import { randomUUID } from 'node:crypto';
import { getEventStatus } from '../../../common/booking.js';
import { listLiveBookings, setBookingStatus } from '../bookings/bookings.queries.js';
import { settleWaitingList } from '../bookings/waitingList.service.js';
import { createFieldProblem, Problem } from '../http/problem.js';
import { deleteEventMail, queueAnnouncement, queueBookingMail } from '../mail/outbox.queries.js';
import { getEvent, lockEvent } from './eventLookup.js';
import * as queries from './events.queries.js';

const getIds = (bookings) => bookings.map((booking) => booking.id);
const toEpochMinutes = (instant) => Math.floor(instant / 60_000);

// Editors type whole minutes, so a difference in seconds is not a move.
export const hasMoved = (stored, input) =>
  toEpochMinutes(stored.startsAt) !== toEpochMinutes(input.startsAt) ||
  toEpochMinutes(stored.endsAt) !== toEpochMinutes(input.endsAt) ||
  stored.venue !== input.venue;

/** Creates or updates an event from `input`, as parsed by createEventSchema, and returns its row. */
export async function saveEvent(transaction, input, { now }) {
  const eventId = input.id ?? randomUUID();
  const [stored] = await queries.lockEvents(transaction, [eventId]);
  if (stored && input.capacity < stored.placesSold) {
    const message = `${stored.placesSold} places are already booked, so the capacity cannot be lower than that`;
    throw createFieldProblem('capacity', message);
  }
  await queries.upsertEvent(transaction, { ...input, id: eventId });

  if (input.status === 'cancelled') {
    await cancelEvent(transaction, eventId);
  } else if (stored) {
    if (hasMoved(stored, input) && input.endsAt > now) {
      const bookings = await listLiveBookings(transaction, eventId);
      const previous = { startsAt: stored.startsAt, endsAt: stored.endsAt, venue: stored.venue };
      await queueBookingMail(transaction, 'event_moved', getIds(bookings), { previous });
    }
    await settleWaitingList(transaction, eventId, now);
  }
  return getEvent(transaction, eventId);
}

/** Cancels the event and its live bookings for good. Returns the number of mails queued. */
export async function cancelEvent(transaction, eventId, { reason = '' } = {}) {
  const event = await lockEvent(transaction, eventId);
  if (event.status === 'cancelled') return 0;
  const bookingIds = getIds(await listLiveBookings(transaction, eventId));
  // Queued before the update, so that each mail records whether its guest held places.
  const mailCount = await queueBookingMail(transaction, 'event_cancelled', bookingIds, { reason });
  await setBookingStatus(transaction, bookingIds, 'cancelled');
  await queries.markEventCancelled(transaction, eventId);
  return mailCount;
}

export async function deleteEvent(transaction, eventId) {
  await lockEvent(transaction, eventId);
  const isDeleted = await queries.deleteUnbookedEvent(transaction, eventId);
  if (!isDeleted) {
    throw new Problem('event_has_bookings', 'This event has bookings, so it cannot be deleted.');
  }
  await deleteEventMail(transaction, eventId);
}

/** Mails every guest with `notifyEvents` on, once per event. Returns the number of mails queued. */
export async function announceEvent(transaction, eventId, now) {
  const event = await lockEvent(transaction, eventId);
  const status = getEventStatus(event, now);
  if (status === 'cancelled') {
    throw new Problem('event_cancelled', 'A cancelled event cannot be announced.');
  }
  if (status === 'closed') {
    throw new Problem('booking_closed', 'Booking has closed, so this event cannot be announced.');
  }
  if (event.announcedAt) {
    throw new Problem('already_announced', 'This event has already been announced.');
  }
  await queries.markEventAnnounced(transaction, eventId, now);
  return queueAnnouncement(transaction, eventId);
}

/** Mails the event's confirmed guests. Returns the number of mails queued. */
export async function messageGuests(transaction, eventId, { subject, body, includesWaitingList }) {
  await lockEvent(transaction, eventId);
  const bookings = await listLiveBookings(transaction, eventId);
  const addressed = bookings.filter(({ status }) => includesWaitingList || status === 'confirmed');
  return queueBookingMail(transaction, 'staff_message', getIds(addressed), { subject, body });
}
