import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const WEEKS_AHEAD = 53;
const WALL_CLOCK_FORMAT = "yyyy-MM-dd'T'HH:mm";
const DATE_TIME_PATTERN =
  /^(?<wallClock>[12]\d{3}-\d\d-\d\dT\d\d:\d\d)(:\d\d(\.\d+)?)?(?<offset>Z|[+-]\d\d(:?\d\d)?)?$/;
const INVALID_TIME_MESSAGE = 'Enter a date and time, like 2027-07-10 19:00';
const SKIPPED_TIME_MESSAGE = 'The clocks go forward that night, so this time does not exist';

const toDateTime = (instant, timeZone) => DateTime.fromJSDate(instant, { zone: timeZone });

/** ISO 8601 with the UTC offset that `timeZone` has at `instant`: 2027-07-10T19:00:00+01:00. */
export function formatClubTime(instant, timeZone) {
  return toDateTime(instant, timeZone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");
}

/** The value of a datetime-local input: 2027-07-10T19:00. */
export function formatWallClock(instant, timeZone) {
  return toDateTime(instant, timeZone).toFormat(WALL_CLOCK_FORMAT);
}

/** A copy of `record` in which each Date, at any depth, is formatted by `formatClubTime`. */
export function formatRecordTimes(record, timeZone) {
  function replaceDate(key, value) {
    return this[key] instanceof Date ? formatClubTime(this[key], timeZone) : value;
  }
  return JSON.parse(JSON.stringify(record, replaceDate));
}

export function getNextMidnight(now, timeZone) {
  return toDateTime(now, timeZone).endOf('day').plus({ milliseconds: 1 }).toJSDate();
}

/** Binary search, to the minute, for the one offset change between `startMs` and `endMs`. */
function findOffsetChange(zone, startMs, endMs) {
  let [lowMs, highMs] = [startMs, endMs];
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
    if (zone.offset(middleMs) === zone.offset(startMs)) lowMs = middleMs;
    else highMs = middleMs;
  }
  return highMs;
}

/** The offset at the start of the club's day, then each change in the next year. */
export function listUtcOffsets(now, timeZone) {
  const zone = IANAZone.create(timeZone);
  const dayStartMs = toDateTime(now, timeZone).startOf('day').toMillis();
  const startTimes = [dayStartMs];
  for (let week = 0; week < WEEKS_AHEAD; week += 1) {
    const startMs = dayStartMs + week * WEEK_MS;
    if (zone.offset(startMs) !== zone.offset(startMs + WEEK_MS)) {
      startTimes.push(findOffsetChange(zone, startMs, startMs + WEEK_MS));
    }
  }
  return startTimes.map((timeMs) => ({ startsAt: new Date(timeMs), minutes: zone.offset(timeMs) }));
}

/**
 * Parses a Date or ISO 8601 text to a Date. Text without an offset is read in `timeZone`, where a
 * time that a clock change skips is refused and one that it repeats is the first occurrence.
 */
export function createInstantSchema(timeZone) {
  return z.union([z.date(), z.string()], 'Enter a date and time').transform((value, context) => {
    if (value instanceof Date) return value;
    const text = value.trim().replace(' ', 'T');
    const { wallClock, offset } = DATE_TIME_PATTERN.exec(text)?.groups ?? {};
    const dateTime = DateTime.fromISO(text, { zone: timeZone }).startOf('second');
    if (!wallClock || !dateTime.isValid || wallClock.includes('T24')) {
      context.addIssue({ code: 'custom', message: INVALID_TIME_MESSAGE });
      return z.NEVER;
    }
    if (offset) return dateTime.toJSDate();
    if (dateTime.toFormat(WALL_CLOCK_FORMAT) !== wallClock) {
      context.addIssue({ code: 'custom', message: SKIPPED_TIME_MESSAGE });
      return z.NEVER;
    }
    return DateTime.min(...dateTime.getPossibleOffsets()).toJSDate();
  });
}

/** The `expiresAt` of something posted for today: the club's next midnight at the latest. */
export function createDailyExpirySchema({ timeZone, now }) {
  const midnight = getNextMidnight(now, timeZone);
  return createInstantSchema(timeZone)
    .transform((expiresAt) => (expiresAt < midnight ? expiresAt : midnight))
    .default(midnight);
}
