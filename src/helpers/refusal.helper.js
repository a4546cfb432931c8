import { PROBLEMS } from '../../common/problems.js';
import { formatCount } from './text.helper.js';

const FAILURES = {
  event_full: { title: 'This event is now full', message: 'The last places have just gone.' },
  event_cancelled: { title: 'This event is cancelled', message: 'The club has called it off.' },
  booking_closed: { title: 'Booking has closed', message: 'Please call the club to ask.' },
  cancellation_closed: {
    title: "It's too late to cancel places here",
    message: 'Please call the club.',
  },
  waiting_list_closed: {
    title: 'The waiting list has closed',
    message: 'Please call the club to ask.',
  },
  already_booked: {
    title: "You've already booked this event",
    message: 'Open your booking to change it.',
  },
  booking_inactive: {
    title: 'This booking is no longer active',
    message: 'It was cancelled, or the waiting list closed.',
  },
  party_too_large: {
    title: 'That party is too big for this event',
    message: 'Choose a smaller party.',
  },
  not_found: { title: 'This is no longer available', message: 'The club has removed it.' },
  unauthenticated: { title: "You've been signed out", message: 'Sign in again to carry on.' },
  session_ended: { title: "You've been signed out", message: 'Sign in again to see the result.' },
  code_invalid: {
    title: 'That code is wrong or has expired',
    message: 'Check it, or send a new one.',
  },
  storage_failed: {
    title: 'Nothing was sent',
    message: 'Free some space on this phone and try again.',
  },
};

const NO_ANSWER = {
  title: "The club didn't answer",
  message: 'Check your connection and try again.',
};

const OTHER_REFUSAL = {
  title: "The club couldn't accept that",
  message: 'Check the details and try again.',
};

/** Notice props by an attempt's `status`. */
export const ATTEMPT_NOTICES = {
  unconfirmed: {
    tone: 'sand',
    isAnnounced: true,
    icon: 'help-circle-outline',
    title: 'Your booking is unconfirmed',
    message: "We're still checking with the club, and will update My Bookings.",
  },
  notReceived: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: "Your booking didn't go through",
    message: 'Nothing is booked, so you can safely try again.',
  },
};

/** Whether the service itself refused the request. After any other failure it may have succeeded. */
export const isDefiniteRefusal = (error) => PROBLEMS[error.code]?.status < 500;

export const formatPlacesShortage = (placesLeft) => `Only ${formatCount(placesLeft, 'place')} left`;

/** `{ title, message }` to show for a ServiceError. */
export function describeFailure(error) {
  const { code, problem } = error;
  if (code === 'event_full' && problem.placesLeft > 0) {
    return {
      title: formatPlacesShortage(problem.placesLeft),
      message: 'Someone else has just booked.',
    };
  }
  if (code === 'rate_limited') {
    const wait = formatCount(Math.ceil(problem.retryAfterSeconds / 60), 'minute');
    return { title: 'Too many tries', message: `Try again in ${wait}.` };
  }
  return FAILURES[code] ?? (isDefiniteRefusal(error) ? OTHER_REFUSAL : NO_ANSWER);
}
