import { DateTime } from 'luxon';
import { formatClubTime } from '../../server/src/club/clubTime.js';

export const TIME_ZONE = 'Europe/London';

const toClubDateTime = (now) => DateTime.fromMillis(Number(now), { zone: TIME_ZONE });

/** The wall-clock `time` (HH:mm), `dayOffset` days from the club's date at `now`, in ISO 8601. */
export function formatRelativeTime(now, dayOffset, time) {
  const [hour, minute] = time.split(':').map(Number);
  const date = toClubDateTime(now).startOf('day').plus({ days: dayOffset });
  return formatClubTime(date.set({ hour, minute }).toJSDate(), TIME_ZONE);
}

export const formatNextMidnight = (now) => formatRelativeTime(now, 1, '00:00');

export const getDayOfYear = (now) => toClubDateTime(now).ordinal;

/** The offset at `now` and each change in the next year. UK clocks change at 01:00 UTC. */
export function listUtcOffsets(now) {
  const start = toClubDateTime(now);
  const firstCandidate = start.toUTC().startOf('day').set({ hour: 1 });
  const changes = [start];
  for (let days = 0; days <= 365; days += 1) {
    const candidate = firstCandidate.plus({ days }).setZone(TIME_ZONE);
    if (candidate > start && candidate.offset !== changes.at(-1).offset) changes.push(candidate);
  }
  return changes.map((change) => ({
    startsAt: formatClubTime(change.toJSDate(), TIME_ZONE),
    minutes: change.offset,
  }));
}
