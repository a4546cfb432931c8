import { getEventStatus } from '../../../../common/booking.js';

export const EVENT_LIST_LINK = { path: '/console/events', label: 'Events' };

export const PHONE_GUESTS_NOTE = 'Guests who booked by phone get no e-mail, so tell them yourself.';

export const getEventPath = (eventId) => `${EVENT_LIST_LINK.path}/${eventId}`;
export const getDoorListPath = (eventId) => `${getEventPath(eventId)}/bookings`;
export const getDoorListLink = (event) => ({ path: getDoorListPath(event.id), label: event.title });

const EVENT_BADGES = {
  open: { label: 'Open', tone: 'success' },
  full: { label: 'Full', tone: 'danger' },
  closed: { label: 'Closed', tone: 'sand' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  ended: { label: 'Ended', tone: '' },
};

export const BOOKING_BADGES = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  pending: { label: 'Waiting', tone: 'sand' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  failed: { label: 'No place', tone: '' },
};

export function getEventBadge(event, now) {
  const status = getEventStatus(event, now);
  return EVENT_BADGES[status === 'closed' && event.endsAt <= now ? 'ended' : status];
}
