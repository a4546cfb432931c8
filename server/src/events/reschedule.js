import { DateTime } from 'luxon';

const KEEP_WALL_CLOCK = { keepLocalTime: true };

/**
 * The event's times for a new `startsAt`. The end and the cutoffs keep their wall-clock distance
 * from the start, so a cutoff at noon stays at noon across a clock change.
 */
export function shiftEventTimes(event, startsAt) {
  const zone = event.timeZone;
  const toWallClock = (instant) => DateTime.fromJSDate(instant, { zone }).toUTC(0, KEEP_WALL_CLOCK);
  const shift = toWallClock(startsAt).diff(toWallClock(event.startsAt));
  const shiftTime = (instant) =>
    toWallClock(instant).plus(shift).setZone(zone, KEEP_WALL_CLOCK).toJSDate();
  return {
    startsAt,
    endsAt: shiftTime(event.endsAt),
    bookingCutoff: shiftTime(event.bookingCutoff),
    cancelCutoff: shiftTime(event.cancelCutoff),
  };
}
