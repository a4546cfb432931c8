import { DateTime } from 'luxon';
import {
  formatClubTime,
  formatRecordTimes,
  getNextMidnight,
  listUtcOffsets,
} from '../../server/src/club/clubTime.js';

export const TIME_ZONE = 'Europe/London';

const toClubDateTime = (now) => DateTime.fromMillis(Number(now), { zone: TIME_ZONE });

/** The wall-clock `time` (HH:mm), `dayOffset` days from the club's date at `now`, in ISO 8601. */
export function formatRelativeTime(now, dayOffset, time) {
  const [hour, minute] = time.split(':').map(Number);
  const date = toClubDateTime(now).startOf('day').plus({ days: dayOffset });
  return formatClubTime(date.set({ hour, minute }).toJSDate(), TIME_ZONE);
}

export const formatNextMidnight = (now) =>
  formatClubTime(getNextMidnight(new Date(now), TIME_ZONE), TIME_ZONE);

export const buildUtcOffsets = (now) =>
  formatRecordTimes(listUtcOffsets(new Date(now), TIME_ZONE), TIME_ZONE);

export const getDayOfYear = (now) => toClubDateTime(now).ordinal;
