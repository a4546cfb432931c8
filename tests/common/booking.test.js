import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  findBookingRefusal,
  findCancellationRefusal,
  findChangeRefusal,
  findWaitingListRefusal,
  getEventStatus,
} from '../../common/booking.js';

const EVENT = {
  status: 'open',
  capacity: 10,
  placesLeft: 2,
  maxPartySize: 5,
  cancelCutoff: '2027-07-08T12:00:00+01:00',
  bookingCutoff: '2027-07-09T12:00:00+01:00',
};
const FULL_EVENT = { ...EVENT, placesLeft: 0 };
const CANCELLED_EVENT = { ...EVENT, status: 'cancelled' };
const LATE_CANCELLATION_EVENT = { ...EVENT, cancelCutoff: '2027-07-10T12:00:00+01:00' };
const CANCEL_CUTOFF = Date.parse('2027-07-08T11:00:00Z');
const BOOKING_CUTOFF = Date.parse('2027-07-09T11:00:00Z');
const BEFORE_CUTOFFS = CANCEL_CUTOFF - 1;
const CONFIRMED = { status: 'confirmed', partySize: 2 };
const PENDING = { status: 'pending', partySize: 2 };

describe('getEventStatus', () => {
  test('is open until the last millisecond before bookingCutoff', () => {
    assert.equal(getEventStatus(EVENT, BOOKING_CUTOFF - 1), 'open');
  });
  test('is full with no places left', () => {
    assert.equal(getEventStatus(FULL_EVENT, BEFORE_CUTOFFS), 'full');
  });
  test('is closed from bookingCutoff, even if full', () => {
    assert.equal(getEventStatus(FULL_EVENT, new Date(BOOKING_CUTOFF)), 'closed');
  });
  test('stays cancelled after bookingCutoff', () => {
    assert.equal(getEventStatus(CANCELLED_EVENT, BOOKING_CUTOFF), 'cancelled');
  });
});

describe('findBookingRefusal', () => {
  test('allows a party that takes the last places', () => {
    assert.equal(findBookingRefusal(EVENT, 2, BEFORE_CUTOFFS), null);
  });
  test('refuses a party over placesLeft', () => {
    assert.equal(findBookingRefusal(EVENT, 3, BEFORE_CUTOFFS), 'event_full');
  });
  test('refuses a party over maxPartySize', () => {
    assert.equal(findBookingRefusal(EVENT, 6, BEFORE_CUTOFFS), 'party_too_large');
  });
  test('refuses from bookingCutoff', () => {
    assert.equal(findBookingRefusal(EVENT, 1, BOOKING_CUTOFF), 'booking_closed');
  });
  test('refuses a cancelled event', () => {
    assert.equal(findBookingRefusal(CANCELLED_EVENT, 1, BEFORE_CUTOFFS), 'event_cancelled');
  });
});

describe('findWaitingListRefusal', () => {
  test('allows a party that does not fit', () => {
    assert.equal(findWaitingListRefusal(EVENT, 3, BEFORE_CUTOFFS), null);
  });
  test('closes at cancelCutoff when that is earlier', () => {
    assert.equal(findWaitingListRefusal(EVENT, 3, CANCEL_CUTOFF), 'waiting_list_closed');
  });
  test('closes at bookingCutoff when that is earlier', () => {
    const refusal = findWaitingListRefusal(LATE_CANCELLATION_EVENT, 3, BOOKING_CUTOFF);
    assert.equal(refusal, 'waiting_list_closed');
  });
  test('refuses a party over the whole capacity', () => {
    const refusal = findWaitingListRefusal({ ...EVENT, capacity: 2 }, 3, BEFORE_CUTOFFS);
    assert.equal(refusal, 'party_too_large');
  });
});

describe('findCancellationRefusal', () => {
  test('allows cancelling before cancelCutoff', () => {
    assert.equal(findCancellationRefusal(EVENT, CONFIRMED, BEFORE_CUTOFFS), null);
  });
  test('refuses from cancelCutoff', () => {
    assert.equal(findCancellationRefusal(EVENT, CONFIRMED, CANCEL_CUTOFF), 'cancellation_closed');
  });
  test('lets a waiting party leave after cancelCutoff', () => {
    assert.equal(findCancellationRefusal(EVENT, PENDING, CANCEL_CUTOFF), null);
  });
  test('refuses a lapsed booking', () => {
    const refusal = findCancellationRefusal(EVENT, { status: 'failed' }, BEFORE_CUTOFFS);
    assert.equal(refusal, 'booking_inactive');
  });
});

describe('findChangeRefusal', () => {
  test('counts the places that the party already holds', () => {
    assert.equal(findChangeRefusal(EVENT, CONFIRMED, 4, BEFORE_CUTOFFS), null);
    assert.equal(findChangeRefusal(EVENT, CONFIRMED, 5, BEFORE_CUTOFFS), 'event_full');
  });
  test('applies only bookingCutoff to growing', () => {
    assert.equal(findChangeRefusal(EVENT, CONFIRMED, 3, CANCEL_CUTOFF), null);
    assert.equal(findChangeRefusal(EVENT, CONFIRMED, 3, BOOKING_CUTOFF), 'booking_closed');
  });
  test('applies only cancelCutoff to shrinking', () => {
    assert.equal(findChangeRefusal(LATE_CANCELLATION_EVENT, CONFIRMED, 1, BOOKING_CUTOFF), null);
    assert.equal(findChangeRefusal(EVENT, CONFIRMED, 1, CANCEL_CUTOFF), 'cancellation_closed');
  });
  test('allows an unchanged party size after both cutoffs', () => {
    assert.equal(findChangeRefusal(EVENT, CONFIRMED, 2, BOOKING_CUTOFF), null);
  });
  test('lets a waiting party grow on a full event', () => {
    assert.equal(findChangeRefusal(FULL_EVENT, PENDING, 4, BEFORE_CUTOFFS), null);
  });
});
