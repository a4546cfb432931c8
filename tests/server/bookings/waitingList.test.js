import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { lapseClosedWaitingLists } from '../../../server/src/bookings/waitingList.service.js';
import { assertProblem } from '../../support/assertProblem.js';
import { fetchListedEvent, publishEvent } from '../../support/publishEvent.js';
import { createGuest } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);

/** A party of four holds places, and one party of each of `partySizes` waits, in that order. */
async function setUpWaitingList(partySizes, capacity = 4) {
  const event = await publishEvent(service, { capacity });
  const holder = await createGuest(service);
  const { body: heldBooking } = await holder.bookEvent(event, 4).expect(201);
  const parties = [];
  for (const partySize of partySizes) {
    const guest = await createGuest(service);
    const { body: booking } = await guest.joinWaitingList(event, partySize).expect(201);
    parties.push({ guest, booking });
  }
  return { event, holder, heldBooking, parties };
}

/** Each party's waiting position, or its status once it has left the list. */
async function fetchStates(parties) {
  const bookingLists = await Promise.all(parties.map(({ guest }) => guest.listBookings()));
  return bookingLists.map(([booking]) => booking.waitingPosition ?? booking.status);
}

test('waiting parties are pending, in the order in which they joined', async () => {
  const { parties } = await setUpWaitingList([2, 1]);
  const states = parties.map(({ booking }) => [booking.status, booking.waitingPosition]);
  assert.deepEqual(states, [
    ['pending', 1],
    ['pending', 2],
  ]);
});

test('a party too large for the places left waits without holding them', async () => {
  const { event, parties } = await setUpWaitingList([2], 5);
  assert.deepEqual(await fetchStates(parties), [1]);
  assert.equal((await fetchListedEvent(service, event)).placesLeft, 1);
});

test('joining confirms a party that already fits', async () => {
  const { parties } = await setUpWaitingList([2], 6);
  assert.equal(parties[0].booking.status, 'confirmed');
});

test('freed places go, in order, to every party that fits whole', async () => {
  const { holder, heldBooking, parties } = await setUpWaitingList([3, 2, 1, 1]);
  await holder.cancelBooking(heldBooking).expect(200);
  assert.deepEqual(await fetchStates(parties), ['confirmed', 1, 'confirmed', 2]);
});

test("promotion is part of the cancellation's transaction", async () => {
  const { holder, heldBooking } = await setUpWaitingList([4]);
  const { body } = await holder.cancelBooking(heldBooking).expect(200);
  assert.equal(body.event.placesLeft, 0);
});

test('shrinking a confirmed party promotes from the list', async () => {
  const { holder, heldBooking, parties } = await setUpWaitingList([2, 1]);
  await holder.changeBooking(heldBooking, { partySize: 3 }).expect(200);
  assert.deepEqual(await fetchStates(parties), [1, 'confirmed']);
});

test('raising capacity promotes from the list', async () => {
  const { event, parties } = await setUpWaitingList([2, 2]);
  await publishEvent(service, { ...event, capacity: 7 });
  assert.deepEqual(await fetchStates(parties), ['confirmed', 1]);
});

test('a waiting party that shrinks to fit is confirmed', async () => {
  const [{ guest, booking }] = (await setUpWaitingList([2], 5)).parties;
  const { body } = await guest.changeBooking(booking, { partySize: 1 }).expect(200);
  assert.deepEqual([body.status, body.event.placesLeft], ['confirmed', 0]);
});

test('leaving the list moves later parties up and frees no places', async () => {
  const { parties } = await setUpWaitingList([2, 1]);
  await parties[0].guest.cancelBooking(parties[0].booking).expect(200);
  assert.deepEqual(await fetchStates(parties), ['cancelled', 1]);
});

test('a promoted party is mailed its reference', async () => {
  const { holder, heldBooking, parties } = await setUpWaitingList([1]);
  await holder.cancelBooking(heldBooking).expect(200);
  const mail = await service.waitForMail(parties[0].guest.email, /^Off the waiting list/);
  assert.ok(mail.text.includes(parties[0].booking.reference));
});

test('the list refuses new parties from the earlier cutoff', async () => {
  const { event } = await setUpWaitingList([]);
  service.clock.setTime(event.cancelCutoff);
  const guest = await createGuest(service);
  assertProblem(await guest.joinWaitingList(event), 409, 'waiting_list_closed');
});

test('a waiting party is failed as soon as the list closes', async () => {
  const { event, parties } = await setUpWaitingList([1]);
  service.clock.setTime(event.cancelCutoff);
  assert.deepEqual(await fetchStates(parties), ['failed']);
});

test('places freed after the list closes promote nobody', async () => {
  const { event, parties } = await setUpWaitingList([1]);
  service.clock.setTime(event.cancelCutoff);
  await publishEvent(service, { ...event, capacity: 10 });
  assert.deepEqual(await fetchStates(parties), ['failed']);
});

test('a lapsed party can book the places that are left', async () => {
  const { event, parties } = await setUpWaitingList([2], 5);
  service.clock.setTime(event.cancelCutoff);
  const { body } = await parties[0].guest.bookEvent(event, 1).expect(201);
  assert.deepEqual([body.status, body.event.placesLeft], ['confirmed', 0]);
});

test('the sweep mails a lapsed party that makes no request', async () => {
  const { event, parties } = await setUpWaitingList([1]);
  await lapseClosedWaitingLists(service.db, new Date(event.cancelCutoff));
  const mail = await service.waitForMail(parties[0].guest.email, /^Waiting list closed/);
  assert.match(mail.text, /closed before there was room/);
});
