import dayjs from 'dayjs';

// Dates are `YYYY-MM-DD` and months `YYYY-MM`, so no time zone can move them.

const DAYS_PER_WEEK = 7;
const MONDAY = 1;

export const getMonth = (date) => date.slice(0, 'YYYY-MM'.length);

export const addMonths = (month, monthCount) =>
  dayjs(month).add(monthCount, 'month').format('YYYY-MM');

/** The cells of `month` in a calendar that starts on Monday: nulls before the 1st, then its dates. */
export function listCalendarCells(month) {
  const firstDay = dayjs(month);
  const blankCount = (firstDay.day() - MONDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dates = Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    firstDay.date(index + 1).format('YYYY-MM-DD'),
  );
  return [...Array(blankCount).fill(null), ...dates];
}
