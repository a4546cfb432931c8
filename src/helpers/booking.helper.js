import { findCancellationRefusal, findChangeRefusal, isLiveBooking } from '../../common/booking.js';
import { formatClubDayAndTime, getWaitingListCutoff, hasEventEnded } from './eventTime.helper.js';

export const BOOKING_BADGES = {
  confirmed: { label: 'Booked', tone: 'accent', icon: 'check' },
  pending: { label: 'Waiting', tone: 'sand', icon: 'timer-sand' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  failed: { label: 'No place', tone: 'neutral' },
};

const compareByStart = (first, second) =>
  Date.parse(first.event.startsAt) - Date.parse(second.event.startsAt);

export const findLiveBooking = (bookings, eventId) =>
  bookings.find((booking) => booking.eventId === eventId && isLiveBooking(booking));

/** The booking that `attempt` made, or else another live one for its event, which supersedes it. */
export const findAttemptBooking = (bookings, { idempotencyKey, eventId }) =>
  bookings.find((booking) => booking.idempotencyKey === idempotencyKey) ??
  findLiveBooking(bookings, eventId);

/** The toast for the live `booking` that resolves `attempt`. */
export function describeFoundBooking({ event, status, partySize, idempotencyKey }, attempt) {
  if (status === 'pending') return `You're on the waiting list for ${event.title}`;
  return idempotencyKey === attempt.idempotencyKey
    ? `Your booking for ${event.title} is confirmed`
    : `You're already booked for ${event.title}, as a party of ${partySize}`;
}

/** Upcoming bookings, live ones first and then soonest first; past ones, latest first. */
export function splitBookings(bookings, now) {
  const sorted = [...bookings].sort(compareByStart);
  const upcoming = sorted.filter(({ event }) => !hasEventEnded(event, now));
  return {
    upcoming: [
      ...upcoming.filter(isLiveBooking),
      ...upcoming.filter((booking) => !isLiveBooking(booking)),
    ],
    past: sorted.filter(({ event }) => hasEventEnded(event, now)).reverse(),
  };
}

/** The soonest confirmed booking, or else the soonest place on a waiting list. */
export function findNextBooking(bookings, now) {
  const { upcoming } = splitBookings(bookings, now);
  return upcoming.find(({ status }) => status === 'confirmed') ?? upcoming.find(isLiveBooking);
}

export const formatWaitingPosition = ({ waitingPosition }) =>
  `Number ${waitingPosition} on the list`;

/** The line beside a booking's badge. */
export function describeBookingStatus(booking) {
  if (booking.status === 'pending') return formatWaitingPosition(booking);
  if (booking.event.status === 'cancelled') return 'Called off by the club';
  return booking.status === 'failed' ? 'The waiting list closed' : booking.reference;
}

/** The icon, title and message at the top of a booking's page. */
export function describeBookingOutcome(booking, guestName, now) {
  if (booking.event.status === 'cancelled') {
    const message = 'The club has called this event off. Sorry to disappoint you.';
    return { icon: 'close', title: 'Event cancelled', message };
  }
  if (booking.status === 'cancelled') {
    const message = 'The club is no longer expecting your party.';
    return { icon: 'close', title: 'Booking cancelled', message };
  }
  if (booking.status === 'failed') {
    const message = 'The waiting list closed before there was room for your party.';
    return { icon: 'timer-sand-complete', title: 'No place came free', message };
  }
  if (booking.status === 'pending') {
    const message = "If there's room for your whole party, the club books you in and e-mails you.";
    return { icon: 'timer-sand', title: "You're on the waiting list", message };
  }
  if (hasEventEnded(booking.event, now)) {
    return { icon: 'check', title: 'This event has ended', message: 'We hope you enjoyed it.' };
  }
  const [firstName] = guestName.split(' ');
  const title = firstName ? `You're booked, ${firstName}` : "You're booked";
  return { icon: 'check', title, message: 'Give this reference at the door.' };
}

/** `{ title, caption }` for the cutoff that matters to `booking`, or null when none does. */
export function describeBookingDeadline(booking, now) {
  const { event } = booking;
  if (!isLiveBooking(booking) || hasEventEnded(event, now)) return null;
  if (booking.status === 'pending') {
    const title = `List closes ${formatClubDayAndTime(getWaitingListCutoff(event))}`;
    return { title, caption: 'You can leave it at any time' };
  }
  const cutoff = formatClubDayAndTime(event.cancelCutoff);
  return findCancellationRefusal(event, booking, now)
    ? {
        title: `Cancelling closed ${cutoff}`,
        caption: 'If your plans change, please call the club',
      }
    : { title: `Cancel by ${cutoff}`, caption: 'After that, please call the club' };
}

/** The party sizes that `booking` can change to now, as `{ min, max }`. */
export function getChangeRange(booking, now) {
  const isAllowed = (partySize) => !findChangeRefusal(booking.event, booking, partySize, now);
  let max = booking.partySize;
  while (isAllowed(max + 1)) max += 1;
  return { min: isAllowed(1) ? 1 : booking.partySize, max };
}

/** The argument of the calendar capability's `addEvent`. */
export const buildCalendarEntry = ({ event, reference, partySize }, club) => ({
  title: event.title,
  startsAt: event.startsAt,
  endsAt: event.endsAt,
  timeZone: club?.timeZone,
  location: [event.venue, club?.name, club?.address].filter(Boolean).join(', '),
  notes: `Booking reference ${reference}, party of ${partySize}.`,
});
