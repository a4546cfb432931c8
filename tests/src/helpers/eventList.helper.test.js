import { toClubWallClock } from '../../../src/helpers/clubTime.helper.js';
import {
  describeEventStatus,
  getDateGroupTitle,
  recordSeenEvents,
} from '../../../src/helpers/eventList.helper.js';
import { formatEventHours } from '../../../src/helpers/eventTime.helper.js';
import { buildEvent, formatHoursFrom } from '../../fixtures/clubContent.js';

const NOW = Date.parse('2027-06-14T12:00:00Z');

test.each([
  [{}, {}, ['24 places left']],
  [{ placesLeft: 0 }, {}, ['Full']],
  [{ bookingCutoff: formatHoursFrom(NOW, 0) }, {}, ['Closed']],
  [{ status: 'cancelled' }, { booking: { status: 'confirmed' } }, ['Cancelled']],
  [{}, { booking: { status: 'confirmed' } }, ['Booked']],
  [{ placesLeft: 0 }, { booking: { status: 'confirmed' } }, ['Booked', 'Full']],
  [{ placesLeft: 0 }, { booking: { status: 'pending' } }, ['Waiting']],
  [{}, { isUnconfirmed: true }, ['Unconfirmed']],
])('an event with %j and a guest with %j show %j', (overrides, guestState, expected) => {
  const { badges } = describeEventStatus({ event: buildEvent(overrides, NOW), ...guestState }, NOW);
  expect(badges.map(({ label }) => label)).toEqual(expected);
});

test.each([
  ['2027-06-13T09:00:00+01:00', 'Today'],
  ['2027-06-14T23:59:00+01:00', 'Today'],
  ['2027-06-15T00:10:00+01:00', 'Next 7 days'],
  ['2027-06-21T23:00:00+01:00', 'Next 7 days'],
  ['2027-06-22T09:00:00+01:00', 'Later in June'],
  ['2027-07-01T00:30:00+01:00', 'July'],
  ['2028-06-20T09:00:00+01:00', 'June 2028'],
])('late on 14 June 2027, an event at %s is under "%s"', (startsAt, expected) => {
  const today = toClubWallClock('2027-06-14T23:30:00+01:00');
  expect(getDateGroupTitle({ startsAt }, today)).toBe(expected);
});

test("hours across a clock change are the club's wall clock at each end", () => {
  const event = { startsAt: '2027-10-30T20:00:00+01:00', endsAt: '2027-10-31T02:00:00+00:00' };
  expect(formatEventHours(event)).toBe('20:00 to Sunday 31 October, 02:00');
});

test('nothing is new on the first visit', () => {
  expect(recordSeenEvents(null, [{ id: 'a' }], false).newIds).toEqual([]);
});

test('a refresh during a visit keeps the earlier marks', () => {
  const previous = { seenIds: ['a', 'b'], newIds: ['b'] };
  const events = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  expect(recordSeenEvents(previous, events, true).newIds).toEqual(['b', 'c']);
});
