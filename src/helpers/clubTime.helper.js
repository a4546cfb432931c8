import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// These return a UTC-mode dayjs whose fields are the club's wall clock, so the phone's time zone
// plays no part. Format them or compare them with each other, never with an instant.

/** `timestamp` is a time from the service, whose digits are already the club's wall clock. */
export const toClubWallClock = (timestamp) =>
  dayjs.utc(timestamp.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length));

/** The club's wall clock at `now`; the phone's until the club record has loaded. */
export function getClubWallClock(club, now) {
  const offsets = club?.utcOffsets ?? [];
  const offset = offsets.findLast(({ startsAt }) => Date.parse(startsAt) <= now) ?? offsets[0];
  return dayjs.utc(now).add(offset?.minutes ?? dayjs(now).utcOffset(), 'minute');
}
