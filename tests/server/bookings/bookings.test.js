import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { lockEvent } from '../../../server/src/events/eventLookup.js';
import { assertProblem } from '../../support/assertProblem.js';
import { sendTogether } from '../../support/databaseState.js';
import { fetchListedEvent, publishEvent } from '../../support/publishEvent.js';
import { createGuest } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);

const fetchPlacesLeft = async (event) => (await fetchListedEvent(service, event)).placesLeft;

async function setUpEvent(overrides) {
  return { event: await publishEvent(service, overrides), guest: await createGuest(service) };
}

async function setUpBookingForTwo(overrides) {
  const { event, guest } = await setUpEvent(overrides);
  const { body: booking } = await guest.bookEvent(event, 2, 'Window table').expect(201);
  return { event, guest, booking };
}

describe('booking', () => {
  test('returns a confirmed booking with a reference', async () => {
    const { booking } = await setUpBookingForTwo();
    assert.deepEqual(
      [booking.status, booking.partySize, booking.note],
      ['confirmed', 2, 'Window table'],
    );
    assert.match(booking.reference, /^[^01IOL]{4}-[^01IOL]{4}$/);
  });

  test('returns the same record that GET /bookings lists', async () => {
    const { guest, booking } = await setUpBookingForTwo();
    assert.deepEqual(await guest.listBookings(), [booking]);
  });

  test('of the last places makes the cached list report full', async () => {
    const { event, guest } = await setUpEvent({ capacity: 2 });
    assert.equal((await fetchListedEvent(service, event)).status, 'open');
    await guest.bookEvent(event, 2).expect(201);
    assert.equal((await fetchListedEvent(service, event)).status, 'full');
  });

  test('is refused with placesLeft when the party does not fit', async () => {
    const { event, guest } = await setUpEvent({ capacity: 2 });
    const response = await guest.bookEvent(event, 3);
    assertProblem(response, 409, 'event_full');
    assert.equal(response.body.placesLeft, 2);
  });

  test("is refused as full without waiting for the event's lock", async () => {
    const { event, guest } = await setUpEvent({ capacity: 1 });
    const response = await service.db.runTransaction(async (transaction) => {
      await lockEvent(transaction, event.id);
      return guest.bookEvent(event, 2).timeout(20_000);
    });
    assertProblem(response, 409, 'event_full');
  });

  test('is refused over maxPartySize', async () => {
    const { event, guest } = await setUpEvent({ maxPartySize: 4 });
    assertProblem(await guest.bookEvent(event, 5), 422, 'party_too_large');
  });

  test('is refused from bookingCutoff', async () => {
    const { event, guest } = await setUpEvent();
    service.clock.setTime(event.bookingCutoff);
    assertProblem(await guest.bookEvent(event), 409, 'booking_closed');
  });

  test('is refused for a cancelled event', async () => {
    const { event, guest } = await setUpEvent({ status: 'cancelled' });
    assertProblem(await guest.bookEvent(event), 409, 'event_cancelled');
  });

  test('is refused for an unknown event', async () => {
    const guest = await createGuest(service);
    assertProblem(await guest.bookEvent({ id: 'unknown' }), 404, 'not_found');
  });

  test('takes no places for an unknown token', async () => {
    const { event, guest } = await setUpEvent({ capacity: 2 });
    const response = await guest.bookEvent(event).auth('unknown', { type: 'bearer' });
    assertProblem(response, 401, 'unauthenticated');
    assert.equal(await fetchPlacesLeft(event), 2);
  });

  test('twice is refused with the id of the live booking', async () => {
    const { event, guest, booking } = await setUpBookingForTwo({ capacity: 4 });
    const response = await guest.bookEvent(event);
    assertProblem(response, 409, 'already_booked');
    assert.equal(response.body.bookingId, booking.id);
    assert.equal(await fetchPlacesLeft(event), 2);
  });

  test('is possible again after cancelling', async () => {
    const { event, guest, booking } = await setUpBookingForTwo();
    await guest.cancelBooking(booking).expect(200);
    await guest.bookEvent(event).expect(201);
  });
});

describe('changing', () => {
  test('the party size moves placesLeft by the difference and keeps the note', async () => {
    const { event, guest, booking } = await setUpBookingForTwo({ capacity: 10 });
    const { body } = await guest.changeBooking(booking, { partySize: 3 }).expect(200);
    assert.deepEqual([body.partySize, body.note], [3, 'Window table']);
    assert.equal(await fetchPlacesLeft(event), 7);
  });

  test('cannot grow a party past capacity', async () => {
    const { guest, booking } = await setUpBookingForTwo({ capacity: 3 });
    assertProblem(await guest.changeBooking(booking, { partySize: 4 }), 409, 'event_full');
  });

  test('cannot grow a party from bookingCutoff', async () => {
    const { event, guest, booking } = await setUpBookingForTwo();
    service.clock.setTime(event.bookingCutoff);
    assertProblem(await guest.changeBooking(booking, { partySize: 3 }), 409, 'booking_closed');
  });

  test('cannot shrink a party from cancelCutoff', async () => {
    const { event, guest, booking } = await setUpBookingForTwo();
    service.clock.setTime(event.cancelCutoff);
    assertProblem(await guest.changeBooking(booking, { partySize: 1 }), 409, 'cancellation_closed');
  });

  test('the note is possible after both cutoffs', async () => {
    const { event, guest, booking } = await setUpBookingForTwo();
    service.clock.setTime(event.bookingCutoff);
    const { body } = await guest.changeBooking(booking, { note: 'Nut allergy' }).expect(200);
    assert.equal(body.note, 'Nut allergy');
  });

  test('a cancelled booking is refused', async () => {
    const { guest, booking } = await setUpBookingForTwo();
    await guest.cancelBooking(booking).expect(200);
    assertProblem(await guest.changeBooking(booking, { partySize: 1 }), 409, 'booking_inactive');
  });
});

describe('cancelling', () => {
  test('20 times at once frees the places once and reopens a full event', async () => {
    const { event, guest, booking } = await setUpBookingForTwo({ capacity: 6 });
    await (await createGuest(service)).bookEvent(event, 4).expect(201);
    assert.equal((await fetchListedEvent(service, event)).status, 'full');

    const requests = Array.from({ length: 20 }, () => guest.cancelBooking(booking).expect(200));
    const responses = await sendTogether(service, event, requests);

    assert.ok(responses.every(({ body }) => body.status === 'cancelled'));
    const { status, placesLeft } = await fetchListedEvent(service, event);
    assert.deepEqual({ status, placesLeft }, { status: 'open', placesLeft: 2 });
  });

  test('is refused from cancelCutoff', async () => {
    const { event, guest, booking } = await setUpBookingForTwo();
    service.clock.setTime(event.cancelCutoff);
    assertProblem(await guest.cancelBooking(booking), 409, 'cancellation_closed');
  });
});

test("a guest cannot list, change or cancel another guest's booking", async () => {
  const { guest, booking } = await setUpBookingForTwo();
  const otherGuest = await createGuest(service);
  assert.deepEqual(await otherGuest.listBookings(), []);
  assertProblem(await otherGuest.changeBooking(booking, { partySize: 1 }), 404, 'not_found');
  assertProblem(await otherGuest.cancelBooking(booking), 404, 'not_found');
  assert.deepEqual(await guest.listBookings(), [booking]);
});
