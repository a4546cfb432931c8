import { DateTime } from 'luxon';

/** ISO 8601 with the UTC offset that `timeZone` has at `instant`: 2027-07-10T19:00:00+01:00. */
export function formatClubTime(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}
