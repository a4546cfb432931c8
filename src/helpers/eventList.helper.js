import { getEventStatus, isWaitingListOpen } from '../../common/booking.js';
import { BOOKING_BADGES, formatWaitingPosition } from './booking.helper.js';
import { toClubWallClock } from './clubTime.helper.js';
import { formatCount } from './text.helper.js';

const STATUS_BADGES = {
  full: { label: 'Full', tone: 'danger' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock-outline' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close' },
};
const UNCONFIRMED_BADGE = { label: 'Unconfirmed', tone: 'neutral', icon: 'help-circle-outline' };

/** The event's status, or its places left while it is open. */
export const getEventBadge = (event, now) =>
  STATUS_BADGES[getEventStatus(event, now)] ?? {
    label: `${formatCount(event.placesLeft, 'place')} left`,
    tone: 'sand',
  };

function getStatusCaption(event, now) {
  const status = getEventStatus(event, now);
  if (status === 'closed') {
    return `Booking ended ${toClubWallClock(event.bookingCutoff).format('D MMM')}`;
  }
  return status === 'full' && isWaitingListOpen(event, now) ? 'Waiting list open' : undefined;
}

/** The badges and caption of an event's card. `booking` is the guest's live booking, if any. */
export function describeEventStatus({ event, booking, isUnconfirmed }, now) {
  const eventBadge = getEventBadge(event, now);
  const status = getEventStatus(event, now);
  const guestBadge = booking ? BOOKING_BADGES[booking.status] : isUnconfirmed && UNCONFIRMED_BADGE;
  if (!guestBadge || status === 'cancelled') {
    return { badges: [eventBadge], caption: getStatusCaption(event, now) };
  }
  if (booking?.status === 'pending') {
    return { badges: [guestBadge], caption: formatWaitingPosition(booking) };
  }
  if (status === 'open') return { badges: [guestBadge], caption: eventBadge.label };
  return { badges: [guestBadge, eventBadge] };
}

/** The heading under which `event` is listed. `today` is the club's wall clock. */
export function getDateGroupTitle(event, today) {
  const start = toClubWallClock(event.startsAt);
  const dayCount = start.startOf('day').diff(today.startOf('day'), 'day');
  if (dayCount <= 0) return 'Today';
  if (dayCount <= 7) return 'Next 7 days';
  if (start.isSame(today, 'month')) return `Later in ${start.format('MMMM')}`;
  return start.format(start.isSame(today, 'year') ? 'MMMM' : 'MMMM YYYY');
}

/**
 * The record `{ seenIds, newIds }` after `events` have been shown. Nothing is new on the first
 * visit, and an event keeps its mark until the visit ends.
 */
export function recordSeenEvents(previous, events, isSameVisit) {
  const seenIds = events.map(({ id }) => id);
  if (!previous) return { seenIds, newIds: [] };
  const isNew = (id) =>
    !previous.seenIds.includes(id) || (isSameVisit && previous.newIds.includes(id));
  return { seenIds, newIds: seenIds.filter(isNew) };
}
