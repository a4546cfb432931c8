import { getEventStatus, isWaitingListOpen } from '../../common/booking.js';
import { formatClubDayAndTime, getWaitingListCutoff } from './eventTime.helper.js';
import { formatPlacesShortage } from './refusal.helper.js';
import { formatCount } from './text.helper.js';

/**
 * What a guest with no booking can request, or null when there is nothing. `choice` is the
 * `{ partySize, isWaitingList }` that they selected; the result has both within today's limits.
 */
export function getBookingOffer(event, choice, now) {
  const status = getEventStatus(event, now);
  const maxPartySize = Math.min(event.maxPartySize, event.capacity);
  const canWait = isWaitingListOpen(event, now) && event.placesLeft < maxPartySize;
  if (status !== 'open' && !canWait) return null;

  const isWaitingList = canWait && (status === 'full' || choice.isWaitingList);
  const range = isWaitingList
    ? { min: event.placesLeft + 1, max: maxPartySize }
    : { min: 1, max: Math.min(event.placesLeft, maxPartySize) };
  return {
    partySize: Math.min(Math.max(choice.partySize, range.min), range.max),
    isWaitingList,
    range,
    isWaitingListOptional: canWait && status === 'open',
    limitText:
      range.max < maxPartySize
        ? formatPlacesShortage(event.placesLeft)
        : `Up to ${maxPartySize} per booking`,
  };
}

export const formatOfferAction = ({ isWaitingList, partySize }) =>
  isWaitingList ? 'Join waiting list' : `Book ${formatCount(partySize, 'place')}`;

const FINAL_BOOKING_NOTICE = {
  icon: 'clock-outline',
  title: 'Bookings are now final',
  message: 'The cancellation deadline has passed.',
};

const isCancellationOpen = (event, now) => now < Date.parse(event.cancelCutoff);

/** Notice props to show beside the Book button when `offer` could not be undone, or else null. */
export const describeOfferWarning = (event, offer, now) =>
  offer && !isCancellationOpen(event, now) ? FINAL_BOOKING_NOTICE : null;

/** The deadline that a guest should know before accepting `offer`. */
export function formatOfferTerms(event, offer, now) {
  if (offer.isWaitingList) {
    const cutoff = formatClubDayAndTime(getWaitingListCutoff(event));
    return `If there's room for your whole party by ${cutoff}, the club books you in and e-mails you.`;
  }
  return isCancellationOpen(event, now)
    ? `You can cancel until ${formatClubDayAndTime(event.cancelCutoff)}.`
    : "You won't be able to cancel in the app.";
}

/** Notice props that explain why `event` has no offer. */
export function describeUnavailability(event, now) {
  const notices = {
    cancelled: {
      tone: 'danger',
      icon: 'calendar-remove-outline',
      title: 'This event is cancelled',
      message: 'The club has called it off and cancelled every booking.',
    },
    closed: {
      tone: 'neutral',
      icon: 'lock-outline',
      title: 'Booking has closed',
      message: 'To ask about a late place, please call the club.',
    },
    full: {
      tone: 'neutral',
      icon: 'account-group-outline',
      title: 'This event is now full',
      message: 'The waiting list has closed.',
    },
  };
  return notices[getEventStatus(event, now)];
}
