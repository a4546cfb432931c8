import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertProblem } from '../../support/assertProblem.js';
import {
  countConfirmedBookings,
  sendTogether,
  waitForBlockedConnections,
  waitForEmptyOutbox,
} from '../../support/databaseState.js';
import { fetchListedEvent, publishEvent } from '../../support/publishEvent.js';
import { createGuest, createGuests } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const KEY_HEADER = { 'Idempotency-Key': 'attempt-1' };

const service = await startTestService();
after(service.stop);

const sendTwentyTogether = (event, buildRequest) =>
  sendTogether(service, event, Array.from({ length: 20 }, buildRequest));
const countDistinctIds = (responses) => new Set(responses.map(({ body }) => body.id)).size;

for (const capacity of [1, 50]) {
  test(`one key sent 20 times at once makes one booking and one mail, at capacity ${capacity}`, async () => {
    const event = await publishEvent(service, { capacity });
    const guest = await createGuest(service);
    const responses = await sendTwentyTogether(event, () =>
      guest.bookEvent(event).set(KEY_HEADER).expect(201),
    );
    await waitForEmptyOutbox(service);
    assert.equal(countDistinctIds(responses), 1);
    assert.equal((await fetchListedEvent(service, event)).placesLeft, capacity - 1);
    assert.equal(service.listMail(guest.email).length, 1);
  });
}

test('one key sent 20 times at once joins the waiting list once', async () => {
  const event = await publishEvent(service, { capacity: 1 });
  const [bookedGuest, guest] = await createGuests(service, 2);
  await bookedGuest.bookEvent(event).expect(201);
  const responses = await sendTwentyTogether(event, () =>
    guest.joinWaitingList(event).set(KEY_HEADER).expect(201),
  );
  assert.equal(countDistinctIds(responses), 1);
});

test('20 requests at once without a key make one booking', async () => {
  const event = await publishEvent(service);
  const guest = await createGuest(service);
  const responses = await sendTwentyTogether(event, () => guest.bookEvent(event));
  assert.equal(responses.filter(({ body }) => body.code === 'already_booked').length, 19);
  assert.equal(await countConfirmedBookings(service, event), 1);
});

test('a repeat returns the booking as it now stands', async () => {
  const event = await publishEvent(service);
  const guest = await createGuest(service);
  const { body: booking } = await guest.bookEvent(event, 1).set(KEY_HEADER).expect(201);
  await guest.changeBooking(booking, { partySize: 3 }).expect(200);
  await guest.cancelBooking(booking).expect(200);
  const { body: repeat } = await guest.bookEvent(event, 1).set(KEY_HEADER).expect(201);
  assert.deepEqual([repeat.id, repeat.partySize, repeat.status], [booking.id, 3, 'cancelled']);
});

test('a repeat after bookingCutoff still returns the booking', async () => {
  const event = await publishEvent(service);
  const guest = await createGuest(service);
  const { body: booking } = await guest.bookEvent(event).set(KEY_HEADER).expect(201);
  service.clock.setTime(event.bookingCutoff);
  assert.equal((await guest.bookEvent(event).set(KEY_HEADER)).body.id, booking.id);
});

test('a key cannot be reused with another body, route or event', async () => {
  const [event, otherEvent] = [await publishEvent(service), await publishEvent(service)];
  const guest = await createGuest(service);
  await guest.bookEvent(event, 1).set(KEY_HEADER).expect(201);
  const requests = [
    guest.bookEvent(event, 2),
    guest.bookEvent(event, 1, 'A note'),
    guest.joinWaitingList(event, 1),
    guest.bookEvent(otherEvent, 1),
  ];
  for (const request of requests) {
    assertProblem(await request.set(KEY_HEADER), 422, 'idempotency_key_reused');
  }
});

test('a key taken by a concurrent request for another event is refused', async () => {
  const [event, fullEvent] = [
    await publishEvent(service),
    await publishEvent(service, { capacity: 1 }),
  ];
  const [bookedGuest, guest] = await createGuests(service, 2);
  await bookedGuest.bookEvent(fullEvent).expect(201);
  const { body: booking } = await guest.bookEvent(event).expect(201);

  // The key is uncommitted when the request looks it up, and committed when it inserts.
  let responsePromise;
  await service.db.runTransaction(async (transaction) => {
    await transaction.query(`UPDATE bookings SET idempotency_key = 'attempt-1' WHERE id = $1`, [
      booking.id,
    ]);
    responsePromise = Promise.resolve(guest.joinWaitingList(fullEvent).set(KEY_HEADER));
    await waitForBlockedConnections(transaction, 1);
  });
  assertProblem(await responsePromise, 422, 'idempotency_key_reused');
});

test('two guests can use the same key', async () => {
  const event = await publishEvent(service);
  for (const guest of await createGuests(service, 2)) {
    await guest.bookEvent(event).set(KEY_HEADER).expect(201);
  }
  assert.equal(await countConfirmedBookings(service, event), 2);
});

test('GET /bookings carries the key, so a client can resolve a timeout', async () => {
  const guest = await createGuest(service);
  await guest
    .bookEvent(await publishEvent(service))
    .set(KEY_HEADER)
    .expect(201);
  assert.equal((await guest.listBookings())[0].idempotencyKey, 'attempt-1');
});
