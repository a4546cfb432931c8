import { addMonths, listCalendarCells } from '../../../src/helpers/calendarMonth.helper.js';

test.each([
  ['2027-02', 0],
  ['2027-08', 6],
])('the 1st of %s is in column %i', (month, columnIndex) => {
  expect(listCalendarCells(month).indexOf(`${month}-01`)).toBe(columnIndex);
});

test('February of a leap year ends on the 29th', () => {
  expect(listCalendarCells('2028-02').at(-1)).toBe('2028-02-29');
});

test('the month before January is in the previous year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
