import { getEventStatus } from '../../../common/booking.js';
import { formatCachedClubTime } from './cachedClubTime.js';

/** Converts a row from events.queries.js to the API's Event record. */
export function presentEvent(event, now) {
  const formatTime = (instant) => formatCachedClubTime(instant, event.timeZone);
  return {
    id: event.id,
    title: event.title,
    description: event.description,
    venue: event.venue,
    imageUrl: event.imageUrl,
    startsAt: formatTime(event.startsAt),
    endsAt: formatTime(event.endsAt),
    capacity: event.capacity,
    placesLeft: event.placesLeft,
    maxPartySize: event.maxPartySize,
    priceText: event.priceText,
    bookingCutoff: formatTime(event.bookingCutoff),
    cancelCutoff: formatTime(event.cancelCutoff),
    status: getEventStatus(event, now),
  };
}
