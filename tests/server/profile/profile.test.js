import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertProblem } from '../../support/assertProblem.js';
import { countConfirmedBookings, sendTogether } from '../../support/databaseState.js';
import { fetchListedEvent, publishEvent } from '../../support/publishEvent.js';
import { createGuest, createGuests } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const PROFILE = {
  name: 'Mei Lawson',
  phone: '01632 960555',
  handicapIndex: -2.4,
  notifyEvents: true,
  pushToken: 'device-token',
};

const service = await startTestService();
after(service.stop);

async function fetchEditableFields(guest) {
  const { userId, email, ...fields } = (await guest.http.get('/profile').expect(200)).body;
  return fields;
}

test('a new profile is empty, with announcements off', async () => {
  assert.deepEqual(await fetchEditableFields(await createGuest(service)), {
    name: '',
    phone: null,
    handicapIndex: null,
    notifyEvents: false,
    pushToken: null,
  });
});

test('PUT /profile changes only the fields that it is given', async () => {
  const guest = await createGuest(service);
  await guest.http.put('/profile').send(PROFILE).expect(200);
  await guest.http.put('/profile').send({ handicapIndex: null }).expect(200);
  assert.deepEqual(await fetchEditableFields(guest), { ...PROFILE, handicapIndex: null });
});

test('PUT /profile ignores email and userId', async () => {
  const [guest, otherGuest] = await createGuests(service, 2);
  const { body: otherProfile } = await otherGuest.http.get('/profile');
  const { body } = await guest.http.put('/profile').send({ ...otherProfile, name: 'Changed' });
  assert.equal(body.email, guest.email);
  assert.deepEqual((await otherGuest.http.get('/profile')).body, otherProfile);
});

for (const [handicapIndex, expectedStatus] of [
  [-10.1, 422],
  [-10, 200],
  [54, 200],
  [54.1, 422],
]) {
  test(`a handicapIndex of ${handicapIndex} gets ${expectedStatus}`, async () => {
    const guest = await createGuest(service);
    await guest.http.put('/profile').send({ handicapIndex }).expect(expectedStatus);
  });
}

for (const [phone, expected] of [
  ['(+44) 1632 960123', '(+44) 1632 960123'],
  ['+44 (0)1632 960123', '+44 (0)1632 960123'],
  ['\u202D01632\u2011960123\u202C', '01632-960123'],
  ['', null],
]) {
  test(`a phone number is stored as ${expected}`, async () => {
    const guest = await createGuest(service);
    const { body } = await guest.http.put('/profile').send({ phone }).expect(200);
    assert.equal(body.phone, expected);
  });
}

test('a profile response may not be cached', async () => {
  const guest = await createGuest(service);
  await guest.http.get('/profile').expect('Cache-Control', 'no-store');
});

test('deleting the account ends its sessions', async () => {
  const guest = await createGuest(service);
  await guest.http.delete('/profile').expect(204);
  assertProblem(await guest.http.get('/profile'), 401, 'unauthenticated');
});

test('deleting the account gives its places to the waiting list', async () => {
  const event = await publishEvent(service, { capacity: 2 });
  const [guest, waitingGuest] = await createGuests(service, 2);
  await guest.bookEvent(event, 2).expect(201);
  await waitingGuest.joinWaitingList(event, 2).expect(201);
  await guest.http.delete('/profile').expect(204);
  assert.equal((await waitingGuest.listBookings())[0].status, 'confirmed');
});

test('deleting the account cancels a future booking past cancelCutoff', async () => {
  const event = await publishEvent(service, { capacity: 2 });
  const guest = await createGuest(service);
  await guest.bookEvent(event, 2).expect(201);
  service.clock.setTime(event.cancelCutoff);
  await guest.http.delete('/profile').expect(204);
  assert.equal((await fetchListedEvent(service, event)).placesLeft, 2);
});

test("deleting the account keeps a past event's head count", async () => {
  const event = await publishEvent(service);
  const guest = await createGuest(service);
  await guest.bookEvent(event).expect(201);
  service.clock.setTime(event.endsAt);
  await guest.http.delete('/profile').expect(204);
  assert.equal(await countConfirmedBookings(service, event), 1);
});

test('deleting the account erases its name, address, notes and unsent mail', async () => {
  const event = await publishEvent(service);
  const guest = await createGuest(service, { email: 'personal@example.com', name: 'Personal' });
  await service.runWithMailboxDown(async () => {
    await guest.bookEvent(event, 1, 'Personal note').set('Idempotency-Key', 'personal').expect(201);
    await guest.http.delete('/profile').expect(204);
    for (const table of ['guests', 'bookings', 'outbox']) {
      const { rows } = await service.db.query(`SELECT * FROM ${table}`);
      assert.doesNotMatch(JSON.stringify(rows), /personal/i, table);
    }
  });
});

test('a booking in progress while the account is deleted holds no places', async () => {
  const event = await publishEvent(service);
  const guest = await createGuest(service);
  const { body: booking } = await guest.bookEvent(event).expect(201);
  await guest.cancelBooking(booking).expect(200);
  const requests = [guest.bookEvent(event), guest.http.delete('/profile').expect(204)];
  const [bookingResponse] = await sendTogether(service, event, requests);
  assert.ok([201, 401].includes(bookingResponse.status));
  assert.equal(await countConfirmedBookings(service, event), 0);
});
