import { toClubWallClock } from './clubTime.helper.js';

export const formatClubTime = (timestamp) => toClubWallClock(timestamp).format('HH:mm');

export const formatClubDay = (timestamp) => toClubWallClock(timestamp).format('dddd D MMMM');

/** "Thursday 17 June, 19:00". */
export const formatClubDayAndTime = (timestamp) =>
  `${formatClubDay(timestamp)}, ${formatClubTime(timestamp)}`;

/** "19:00–22:30", or "19:00 to Sunday 20 June, 01:00" when the event ends on another day. */
export function formatEventHours({ startsAt, endsAt }) {
  const isSameDay = toClubWallClock(startsAt).isSame(toClubWallClock(endsAt), 'day');
  return isSameDay
    ? `${formatClubTime(startsAt)}–${formatClubTime(endsAt)}`
    : `${formatClubTime(startsAt)} to ${formatClubDayAndTime(endsAt)}`;
}

export const hasEventEnded = (event, now) => Date.parse(event.endsAt) <= now;

export const getWaitingListCutoff = ({ bookingCutoff, cancelCutoff }) =>
  Date.parse(bookingCutoff) < Date.parse(cancelCutoff) ? bookingCutoff : cancelCutoff;
