import { formatCachedClubTime } from '../events/cachedClubTime.js';
import { presentEvent } from '../events/events.presenter.js';

/** Converts a booking row and its event's row to the API's Booking record. */
export function presentBooking({ booking, event }, now) {
  return {
    id: booking.id,
    eventId: booking.eventId,
    userId: booking.guestId,
    partySize: booking.partySize,
    note: booking.note,
    reference: booking.reference,
    status: booking.status,
    createdAt: formatCachedClubTime(booking.createdAt, event.timeZone),
    waitingPosition: booking.waitingPosition,
    idempotencyKey: booking.idempotencyKey,
    event: presentEvent(event, now),
  };
}
