import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DateTime } from 'luxon';
import {
  findBookingRefusal,
  findCancellationRefusal,
  isWaitingListOpen,
} from '../../../common/booking.js';
import { DEMO_BOOKINGS } from '../../../dev/demo/bookings.js';
import { buildDemoContent } from '../../../dev/demo/content.js';

const INSTANTS = {
  'a winter morning': '2027-01-08T09:00:00Z',
  'just after midnight in summer': '2027-07-09T23:05:00Z',
  'the night before the clocks go forward': '2027-03-27T23:55:00Z',
  'the day the clocks go back': '2027-10-31T00:30:00Z',
};

const findById = (records, id) => records.find((record) => record.id === id);

for (const [label, instant] of Object.entries(INSTANTS)) {
  describe(`demo content built ${label}`, () => {
    const now = Date.parse(instant);
    const content = buildDemoContent(now);
    const { club, events, holes, promotions } = content;

    test('has an event in every status', () => {
      const statuses = new Set(events.map((event) => event.status));
      assert.deepEqual(statuses, new Set(['open', 'full', 'closed', 'cancelled']));
    });

    test('keeps the waiting list of the full event open', () => {
      assert.ok(
        isWaitingListOpen(
          events.find((event) => event.status === 'full'),
          now,
        ),
      );
    });

    test('has a bookable event that is past its cancel cutoff', () => {
      const event = findById(events, 'shore-walk');
      assert.equal(findBookingRefusal(event, 1, now), null);
      assert.equal(
        findCancellationRefusal(event, { status: 'confirmed' }, now),
        'cancellation_closed',
      );
    });

    test('sorts events by startsAt, all in the future', () => {
      const times = [now, ...events.map((event) => Date.parse(event.startsAt))];
      assert.deepEqual(
        times,
        times.toSorted((first, second) => first - second),
      );
    });

    test('has one expired promotion, five current and one future', () => {
      assert.equal(promotions.length, 7);
      assert.equal(promotions.filter(({ endsAt }) => Date.parse(endsAt) <= now).length, 1);
      assert.equal(promotions.filter(({ startsAt }) => Date.parse(startsAt) > now).length, 1);
    });

    test("writes each timestamp with London's offset at that instant", () => {
      for (const timestamp of JSON.stringify(content).match(/\d{4}-\d\d-\d\dT[^"]+/g)) {
        const expected = DateTime.fromISO(timestamp, { zone: 'Europe/London' }).toFormat('ZZ');
        assert.equal(timestamp.slice(-6), expected, timestamp);
      }
    });

    test("expires the course status and the pins at the club's next midnight", () => {
      const expected =
        DateTime.fromMillis(now, { zone: 'Europe/London' }).endOf('day').toMillis() + 1;
      for (const { expiresAt } of [club.courseStatus, ...holes.map((hole) => hole.pin)]) {
        assert.equal(Date.parse(expiresAt), expected);
      }
    });

    test('starts the supper at 19:00 on the wall clock', () => {
      assert.match(findById(events, 'harbour-supper').startsAt, /T19:00:00/);
    });
  });
}

describe('demo events and bookings', () => {
  const { events } = buildDemoContent(new Date(INSTANTS['a winter morning']));

  test('one event has 2 places left and a maxPartySize of 4', () => {
    assert.ok(
      events.some(
        (event) => event.status === 'open' && event.placesLeft === 2 && event.maxPartySize === 4,
      ),
    );
  });

  test('one event has 1 place left', () => {
    assert.ok(events.some((event) => event.status === 'open' && event.placesLeft === 1));
  });

  test('confirmed parties add up to capacity minus placesLeft', () => {
    for (const event of events) {
      const bookedCount = DEMO_BOOKINGS.filter(
        ({ eventId, status }) => eventId === event.id && status === 'confirmed',
      ).reduce((sum, booking) => sum + booking.partySize, 0);
      assert.equal(bookedCount, event.capacity - event.placesLeft, event.id);
    }
  });

  test('no party exceeds maxPartySize', () => {
    for (const { eventId, partySize } of DEMO_BOOKINGS) {
      assert.ok(partySize <= findById(events, eventId).maxPartySize, eventId);
    }
  });

  test('no guest has two bookings for one event', () => {
    const keys = new Set(DEMO_BOOKINGS.map(({ eventId, email }) => `${eventId} ${email}`));
    assert.equal(keys.size, DEMO_BOOKINGS.length);
  });

  test('only a full event has pending bookings', () => {
    const pending = DEMO_BOOKINGS.filter(({ status }) => status === 'pending');
    assert.deepEqual(
      pending.map(({ eventId }) => findById(events, eventId).status),
      ['full', 'full'],
    );
  });
});
