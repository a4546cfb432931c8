import {
  buildCalendarEntry,
  describeBookingOutcome,
  findNextBooking,
  getChangeRange,
} from '../../../src/helpers/booking.helper.js';
import { getBookingOffer } from '../../../src/helpers/bookingOffer.helper.js';
import { isDefiniteRefusal } from '../../../src/helpers/refusal.helper.js';
import { buildEvent, formatHoursFrom } from '../../fixtures/clubContent.js';

const NOW = Date.parse('2027-06-14T12:00:00Z');
const PASSED = formatHoursFrom(NOW, 0);

const buildBooking = (status, eventOverrides) => ({
  status,
  partySize: 2,
  reference: '7K4M-9XC3',
  event: buildEvent(eventOverrides, NOW),
});

describe('getBookingOffer', () => {
  const getOffer = (overrides, isWaitingList = false) =>
    getBookingOffer(buildEvent(overrides, NOW), { partySize: 1, isWaitingList }, NOW);

  test.each([
    [{}, { isWaitingList: false, isWaitingListOptional: false, range: { min: 1, max: 4 } }],
    [{ placesLeft: 2 }, { isWaitingListOptional: true, range: { min: 1, max: 2 } }],
    [{ capacity: 2 }, { isWaitingListOptional: false, range: { min: 1, max: 2 } }],
    [{ placesLeft: 2, cancelCutoff: PASSED }, { isWaitingListOptional: false }],
    [{ placesLeft: 0 }, { isWaitingList: true, range: { min: 1, max: 4 } }],
  ])('an event with %j offers %j', (overrides, expected) => {
    expect(getOffer(overrides)).toMatchObject(expected);
  });

  test.each([
    { status: 'cancelled' },
    { bookingCutoff: PASSED },
    { placesLeft: 0, cancelCutoff: PASSED },
  ])('an event with %j offers nothing', (overrides) => {
    expect(getOffer(overrides)).toBeNull();
  });

  test('the waiting list starts at the smallest party that does not fit', () => {
    expect(getOffer({ placesLeft: 2 }, true)).toMatchObject({ partySize: 3, range: { min: 3 } });
  });

  test('a choice of the waiting list lapses when every party fits again', () => {
    expect(getOffer({ placesLeft: 4 }, true).isWaitingList).toBe(false);
  });
});

test.each([
  ['confirmed', {}, { min: 1, max: 4 }],
  ['confirmed', { placesLeft: 1 }, { min: 1, max: 3 }],
  ['confirmed', { bookingCutoff: PASSED }, { min: 1, max: 2 }],
  ['confirmed', { cancelCutoff: PASSED }, { min: 2, max: 4 }],
  ['pending', { placesLeft: 0 }, { min: 1, max: 4 }],
])('a %s party of 2 on an event with %j can change within %j', (status, overrides, expected) => {
  expect(getChangeRange(buildBooking(status, overrides), NOW)).toEqual(expected);
});

test.each([
  ['confirmed', {}, "You're booked, Alex"],
  ['confirmed', { endsAt: PASSED }, 'This event has ended'],
  ['pending', {}, "You're on the waiting list"],
  ['failed', {}, 'No place came free'],
  ['cancelled', {}, 'Booking cancelled'],
  ['cancelled', { status: 'cancelled' }, 'Event cancelled'],
])('a %s booking on an event with %j reads "%s"', (status, overrides, expected) => {
  const outcome = describeBookingOutcome(buildBooking(status, overrides), 'Alex Morgan', NOW);
  expect(outcome.title).toBe(expected);
});

test('the next booking is the soonest confirmed one that has not ended', () => {
  const expected = buildBooking('confirmed', { startsAt: formatHoursFrom(NOW, 50) });
  const bookings = [
    buildBooking('confirmed'),
    buildBooking('confirmed', { startsAt: formatHoursFrom(NOW, -2), endsAt: PASSED }),
    buildBooking('cancelled', { startsAt: formatHoursFrom(NOW, 1) }),
    buildBooking('pending', { startsAt: formatHoursFrom(NOW, 2) }),
    expected,
  ];
  expect(findNextBooking(bookings, NOW)).toBe(expected);
});

test('a calendar entry omits the parts of its location that are missing', () => {
  const entry = buildCalendarEntry(buildBooking('confirmed', { venue: null }), {
    name: 'Links',
    address: '',
  });
  expect(entry.location).toBe('Links');
});

test.each(['timeout', 'unreachable', 'unexpected_reply', 'internal_error', 'service_unavailable'])(
  '%s is not a definite refusal',
  (code) => {
    expect(isDefiniteRefusal({ code })).toBe(false);
  },
);
