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

/** Saturday 10 July 2027, 19:00–22:30 */
export function formatTimeRange({ startsAt, endsAt }, timeZone) {
  const start = formatDateTime(startsAt, timeZone);
  const isOneDay = formatDate(startsAt, timeZone) === formatDate(endsAt, timeZone);
  return isOneDay
    ? `${start}–${formatTimeOfDay(endsAt, timeZone)}`
    : `${start} to ${formatDateTime(endsAt, timeZone)}`;
}

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;
