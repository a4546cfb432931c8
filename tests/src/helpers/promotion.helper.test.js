import { toClubWallClock } from '../../../src/helpers/clubTime.helper.js';
import {
  formatEndBadge,
  formatValidity,
  listCurrentPromotions,
} from '../../../src/helpers/promotion.helper.js';

const JUNE = {
  id: 'june',
  startsAt: '2027-06-01T00:00:00+01:00',
  endsAt: '2027-07-01T00:00:00+01:00',
};

test.each([
  ['2027-05-31T22:59:59Z', 0],
  ['2027-05-31T23:00:00Z', 1],
  ['2027-06-30T22:59:59Z', 1],
  ['2027-06-30T23:00:00Z', 0],
])('at %s, %i promotions are current', (instant, expectedCount) => {
  expect(listCurrentPromotions([JUNE], Date.parse(instant))).toHaveLength(expectedCount);
});

test('promotions are sorted by end date', () => {
  const earlier = { ...JUNE, id: 'earlier', endsAt: '2027-06-20T12:00:00+01:00' };
  const current = listCurrentPromotions([JUNE, earlier], Date.parse('2027-06-10T12:00:00Z'));
  expect(current.map(({ id }) => id)).toEqual(['earlier', 'june']);
});

test.each([
  ['2027-06-12T09:00:00', 'Ends 30 Jun'],
  ['2027-06-30T09:00:00', 'Ends today'],
  ['2026-12-30T09:00:00', 'Ends 30 Jun 2027'],
])('on %s an offer ending at midnight on 1 July reads "%s"', (today, expected) => {
  expect(formatEndBadge(JUNE, toClubWallClock(today))).toBe(expected);
});

test('validity names a time only when it is inside a day', () => {
  expect(formatValidity({ ...JUNE, endsAt: '2027-06-20T17:30:00+01:00' })).toEqual({
    from: 'Tuesday 1 June 2027',
    until: 'Sunday 20 June 2027, 17:30',
  });
});
