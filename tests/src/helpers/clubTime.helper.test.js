import { getClubWallClock, toClubWallClock } from '../../../src/helpers/clubTime.helper.js';

const LONDON_CLUB = {
  utcOffsets: [
    { startsAt: '2027-01-08T12:00:00+00:00', minutes: 0 },
    { startsAt: '2027-03-28T02:00:00+01:00', minutes: 60 },
  ],
};

test("a service time shows the club's wall clock", () => {
  expect(toClubWallClock('2027-07-10T19:00:00+12:00').format('D MMM HH:mm')).toBe('10 Jul 19:00');
});

test.each([
  ['2027-01-08T11:00:00Z', '11:00'],
  ['2027-03-28T00:59:00Z', '00:59'],
  ['2027-03-28T01:00:00Z', '02:00'],
])("at %s the club's clock reads %s", (instant, expectedTime) => {
  expect(getClubWallClock(LONDON_CLUB, Date.parse(instant)).format('HH:mm')).toBe(expectedTime);
});
