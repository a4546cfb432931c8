// Wording shared by the mails and the console. Times are the club's wall clock.
import { DateTime } from 'luxon';

const toClubTime = (instant, timeZone) =>
  DateTime.fromJSDate(new Date(instant), { zone: timeZone, locale: 'en-GB' });

export const formatTimeOfDay = (instant, timeZone) =>
  toClubTime(instant, timeZone).toFormat('HH:mm');

/** Saturday 10 July 2027 */
export const formatDate = (instant, timeZone) =>
  toClubTime(instant, timeZone).toFormat('cccc d LLLL yyyy');

/** Saturday 10 July 2027, 19:00 */
export const formatDateTime = (instant, timeZone) =>
  `${formatDate(instant, timeZone)}, ${formatTimeOfDay(instant, timeZone)}`;

export const isOneDay = ({ startsAt, endsAt }, timeZone) =>
  formatDate(startsAt, timeZone) === formatDate(endsAt, timeZone);

/** 19:00–22:30 */
export const formatHours = ({ startsAt, endsAt }, timeZone) =>
  `${formatTimeOfDay(startsAt, timeZone)}–${formatTimeOfDay(endsAt, timeZone)}`;

/** Saturday 10 July 2027, 19:00–22:30 */
export function formatTimeRange(range, timeZone) {
  return isOneDay(range, timeZone)
    ? `${formatDate(range.startsAt, timeZone)}, ${formatHours(range, timeZone)}`
    : `${formatDateTime(range.startsAt, timeZone)} to ${formatDateTime(range.endsAt, timeZone)}`;
}
