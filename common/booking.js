// The booking rules that the app and the server both apply. `now` is a Date or epoch
// milliseconds, and each find*Refusal returns a code from problems.js, or null to allow.

const hasPassed = (instant, now) => Number(now) >= new Date(instant).getTime();

export function getEventStatus(event, now) {
  if (event.status === 'cancelled') return 'cancelled';
  if (hasPassed(event.bookingCutoff, now)) return 'closed';
  return event.placesLeft > 0 ? 'open' : 'full';
}

export function findBookingRefusal(event, partySize, now) {
  if (event.status === 'cancelled') return 'event_cancelled';
  if (hasPassed(event.bookingCutoff, now)) return 'booking_closed';
  if (partySize > event.maxPartySize) return 'party_too_large';
  return partySize > event.placesLeft ? 'event_full' : null;
}

/** The list closes at the earlier cutoff, so a promoted party can still cancel. */
export function isWaitingListOpen(event, now) {
  return (
    event.status !== 'cancelled' &&
    !hasPassed(event.bookingCutoff, now) &&
    !hasPassed(event.cancelCutoff, now)
  );
}

export function findWaitingListRefusal(event, partySize, now) {
  if (event.status === 'cancelled') return 'event_cancelled';
  if (!isWaitingListOpen(event, now)) return 'waiting_list_closed';
  return partySize > Math.min(event.maxPartySize, event.capacity) ? 'party_too_large' : null;
}

export const isLiveBooking = (booking) => ['confirmed', 'pending'].includes(booking.status);

/** A waiting party holds no places, so it may leave at any time. */
export function findCancellationRefusal(event, booking, now) {
  if (!isLiveBooking(booking)) return 'booking_inactive';
  if (booking.status === 'pending') return null;
  return hasPassed(event.cancelCutoff, now) ? 'cancellation_closed' : null;
}

/** Growing a party obeys `bookingCutoff`; shrinking it obeys `cancelCutoff`. */
export function findChangeRefusal(event, booking, partySize, now) {
  if (!isLiveBooking(booking)) return 'booking_inactive';
  if (partySize === booking.partySize) return null;
  if (booking.status === 'pending') return findWaitingListRefusal(event, partySize, now);
  if (partySize < booking.partySize) return findCancellationRefusal(event, booking, now);
  const placesLeft = event.placesLeft + booking.partySize;
  return findBookingRefusal({ ...event, placesLeft }, partySize, now);
}
