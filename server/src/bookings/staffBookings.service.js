// Staff are bound by capacity, but not by the cutoffs or maxPartySize.
import { addPlacesSold } from '../events/events.queries.js';
import { formatCount } from '../formatCount.js';
import { createFieldProblem, Problem } from '../http/problem.js';
import { queueBookingMail } from '../mail/outbox.queries.js';
import { insertBooking } from './bookings.queries.js';
import { releaseBooking } from './bookings.service.js';
import { createReference } from './reference.js';
import { findEventBooking } from './staffBookings.queries.js';
import { lockEventForBooking } from './waitingList.service.js';

/** `target` is `{ eventId, bookingId }`. */
export async function getEventBooking(db, target) {
  const booking = await findEventBooking(db, target);
  if (!booking) throw new Problem('not_found', `No booking has the id ${target.bookingId}`);
  return booking;
}

/** Books for a guest who has no account. Returns the booking's reference. */
export async function createBookingAsStaff(transaction, eventId, input, now) {
  const event = await lockEventForBooking(transaction, eventId, now);
  if (event.status === 'cancelled') {
    throw new Problem('event_cancelled', 'This event is cancelled, so it takes no bookings.');
  }
  if (input.partySize > event.placesLeft) {
    const message =
      event.placesLeft === 0
        ? 'This event is now full'
        : `Only ${formatCount(event.placesLeft, 'place')} left`;
    throw createFieldProblem('partySize', message);
  }
  const reference = createReference();
  await addPlacesSold(transaction, eventId, input.partySize);
  await insertBooking(transaction, {
    ...input,
    eventId,
    reference,
    status: 'confirmed',
    createdAt: now,
  });
  return reference;
}

export async function cancelBookingAsStaff(transaction, target, now) {
  await lockEventForBooking(transaction, target.eventId, now);
  const booking = await getEventBooking(transaction, target);
  await releaseBooking(transaction, booking, now);
  if (booking.status === 'pending') {
    await queueBookingMail(transaction, 'waiting_list_removed', [booking.id]);
  }
}
