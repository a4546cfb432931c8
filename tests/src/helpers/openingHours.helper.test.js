import { toClubWallClock } from '../../../src/helpers/clubTime.helper.js';
import { getOpeningStatus } from '../../../src/helpers/openingHours.helper.js';

const WEEKLY_HOURS = [
  { day: 3, opens: '12:00', closes: '14:30' },
  { day: 3, opens: '18:00', closes: '22:00' },
  { day: 7, opens: '19:00', closes: '01:00' },
];

test.each([
  ['Wednesday before opening', '2027-06-09T11:59:59', 'Opens 12:00'],
  ['Wednesday at opening', '2027-06-09T12:00:00', 'Open now'],
  ['Wednesday at the end of lunch', '2027-06-09T14:30:00', 'Opens 18:00'],
  ['Wednesday after dinner', '2027-06-09T22:00:00', 'Opens Sun 19:00'],
  ["Monday within Sunday's hours", '2027-06-14T00:30:00', 'Open now'],
  ["Monday after Sunday's hours", '2027-06-14T01:00:00', 'Opens Wed 12:00'],
])('%s', (_, wallClock, expectedLabel) => {
  expect(getOpeningStatus(WEEKLY_HOURS, toClubWallClock(wallClock)).label).toBe(expectedLabel);
});

test('there is no status without weekly hours', () => {
  expect(getOpeningStatus(null, toClubWallClock('2027-06-09T12:00:00'))).toBeNull();
});
