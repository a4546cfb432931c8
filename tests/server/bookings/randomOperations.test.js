import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { assertPlacesConsistent, countRows } from '../../support/databaseState.js';
import { publishEvent } from '../../support/publishEvent.js';
import { createGuest, createGuests } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const SEED = 20270710;
const EVENT_COUNT = 3;
const GUEST_COUNT = 16;
const BATCH_COUNT = 30;
const BATCH_SIZE = 25;

const service = await startTestService();
after(service.stop);

const guests = await createGuests(service, GUEST_COUNT);
const events = await Promise.all(
  Array.from({ length: EVENT_COUNT }, () => publishEvent(service, { capacity: 10 })),
);

async function findLatestBooking(guest, event) {
  const { rows } = await service.db.query(
    `SELECT bookings.id FROM bookings JOIN guests ON guests.id = guest_id
     WHERE email = $1 AND event_id = $2 ORDER BY sequence_number DESC LIMIT 1`,
    [guest.email, event.id],
  );
  return rows[0];
}

// Each resolves to an object with the HTTP `status`, or to undefined if it had nothing to act on.
const OPERATIONS = {
  book: ({ guest, event, partySize }) => guest.bookEvent(event, partySize),
  wait: ({ guest, event, partySize }) => guest.joinWaitingList(event, partySize),
  async change({ guest, event, partySize }) {
    const booking = await findLatestBooking(guest, event);
    return booking && guest.changeBooking(booking, { partySize });
  },
  async cancel({ guest, event }) {
    const booking = await findLatestBooking(guest, event);
    return booking && guest.cancelBooking(booking);
  },
  async editCapacity({ event, capacity }) {
    try {
      await publishEvent(service, { ...event, capacity });
      return { status: 200 };
    } catch (error) {
      if (error.code !== 'invalid_input') throw error;
      return { status: error.status };
    }
  },
  async deleteAccount({ guest, guestIndex }) {
    guests[guestIndex] = await createGuest(service);
    return guest.http.delete('/profile');
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 15, arbitrary: fc.constantFrom('book', 'wait', 'change', 'cancel', 'editCapacity') },
    { weight: 1, arbitrary: fc.constant('deleteAccount') },
  ),
  guestIndex: fc.nat(GUEST_COUNT - 1),
  event: fc.constantFrom(...events),
  partySize: fc.integer({ min: 1, max: 4 }),
  capacity: fc.integer({ min: 4, max: 14 }),
});
const batchArbitrary = fc.array(stepArbitrary, { minLength: BATCH_SIZE, maxLength: BATCH_SIZE });

const countWaitingPartiesThatFit = () =>
  countRows(
    service,
    `bookings JOIN events ON events.id = event_id
     WHERE status = 'pending' AND party_size <= capacity - places_sold`,
  );

test(`concurrent random operations keep placesLeft exact and never deadlock (seed ${SEED})`, async () => {
  const succeededNames = new Set();
  async function runStep(step) {
    const result = await OPERATIONS[step.name]({ ...step, guest: guests[step.guestIndex] });
    if (!result) return;
    // The service does not retry a deadlock, so one would be a 500.
    assert.ok(result.status < 500, `${step.name} responded with ${result.status}`);
    if (result.status < 300) succeededNames.add(step.name);
  }

  const batches = fc.sample(batchArbitrary, { seed: SEED, numRuns: BATCH_COUNT, unbiased: true });
  for (const batch of batches) {
    await Promise.all(batch.map(runStep));
    for (const event of events) await assertPlacesConsistent(service, event.id);
    assert.equal(await countWaitingPartiesThatFit(), 0);
  }
  assert.deepEqual(succeededNames, new Set(Object.keys(OPERATIONS)));
});
