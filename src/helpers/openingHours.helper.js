const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const wrapMinutes = (minutes, period) => ((minutes % period) + period) % period;

function parseMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function describePeriod({ day, opens, closes }, minuteOfWeek) {
  const opensAt = day * MINUTES_PER_DAY + parseMinutes(opens);
  // `closes` at or before `opens` is on the next day.
  const duration =
    wrapMinutes(parseMinutes(closes) - parseMinutes(opens), MINUTES_PER_DAY) || MINUTES_PER_DAY;
  return {
    isOpen: wrapMinutes(minuteOfWeek - opensAt, MINUTES_PER_WEEK) < duration,
    minutesUntilOpen: wrapMinutes(opensAt - minuteOfWeek, MINUTES_PER_WEEK),
  };
}

/** `{ isOpen, label }` at the club's `wallClock`, or null when it has given no weekly hours. */
export function getOpeningStatus(weeklyHours, wallClock) {
  if (!weeklyHours?.length) return null;
  // dayjs numbers Sunday 0 and the service 7, which are equal modulo a week.
  const minuteOfWeek =
    wallClock.day() * MINUTES_PER_DAY + wallClock.hour() * 60 + wallClock.minute();
  const periods = weeklyHours.map((period) => describePeriod(period, minuteOfWeek));
  if (periods.some(({ isOpen }) => isOpen)) return { isOpen: true, label: 'Open now' };

  const minutesUntilOpen = Math.min(...periods.map((period) => period.minutesUntilOpen));
  const nextOpening = wallClock.add(minutesUntilOpen, 'minute');
  const format = nextOpening.isSame(wallClock, 'day') ? 'HH:mm' : 'ddd HH:mm';
  return { isOpen: false, label: `Opens ${nextOpening.format(format)}` };
}
