import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { countConfirmedBookings, sendTogether } from '../../../support/databaseState.js';
import { fetchListedEvent, publishEvent } from '../../../support/publishEvent.js';
import { createGuest } from '../../../support/signInGuest.js';
import { getPageText, signInStaff } from '../../../support/signInStaff.js';
import { startTestService } from '../../../support/testService.js';

const NOW = '2027-07-01T17:42:00Z';

const service = await startTestService();
after(service.stop);
service.clock.setTime(NOW);
const staff = await signInStaff(service);

const getDoorListPath = (event) => `/console/events/${event.id}/bookings`;
const fetchPageText = async (path) => getPageText(await staff.http.get(path).expect(200));
const fetchDoorListText = (event) => fetchPageText(getDoorListPath(event));
const passBothCutoffs = (event) =>
  publishEvent(service, { ...event, bookingCutoff: NOW, cancelCutoff: NOW });
const takePhoneBooking = (event, partySize) =>
  staff.postForm(`${getDoorListPath(event)}/new`, { guestName: 'Owen Pryce', partySize });

async function setUpBooking({ name = 'Tom Ellis', note = 'Two vegans', capacity = 4 } = {}) {
  const event = await publishEvent(service, { capacity });
  const guest = await createGuest(service, { name });
  const { body: booking } = await guest.bookEvent(event, 3, note).expect(201);
  return { event, guest, booking, bookingPath: `${getDoorListPath(event)}/${booking.id}` };
}

async function fetchCsvRows(event) {
  const response = await staff.http
    .get(`${getDoorListPath(event)}.csv`)
    .expect('Content-Type', /csv/);
  return parse(response.text, { bom: true, columns: true });
}

describe('the door list', () => {
  test('lists confirmed parties by name, with reference, size and note', async () => {
    const { event, booking } = await setUpBooking();
    await takePhoneBooking(event, 1).expect(303);
    const expected = new RegExp(`Owen Pryce .* Tom Ellis ${booking.reference} 3 Two vegans`);
    assert.match(await fetchDoorListText(event), expected);
  });

  test('names a guest who has no name by e-mail address', async () => {
    const { event, guest } = await setUpBooking({ name: '' });
    assert.ok((await fetchDoorListText(event)).includes(guest.email));
  });

  test('shows the waiting list', async () => {
    const { event } = await setUpBooking();
    await (await createGuest(service, { name: 'Sara Lind' })).joinWaitingList(event, 2).expect(201);
    assert.match(await fetchDoorListText(event), /Waiting list 1 Sara Lind Party of 2/);
  });

  test('of a cancelled event still shows who must be phoned', async () => {
    const event = await publishEvent(service);
    await takePhoneBooking(event, 2).expect(303);
    await publishEvent(service, { ...event, status: 'cancelled' });
    assert.match(await fetchDoorListText(event), /Owen Pryce Party of 2 · No e-mail address/);
  });
});

test("a guest's markup stays text on every page that shows it", async () => {
  const markup = '"><script>alert(1)</script>';
  const { event, bookingPath } = await setUpBooking({ name: markup, note: markup });
  for (const path of ['/console', getDoorListPath(event), bookingPath]) {
    const response = await staff.http.get(path).expect(200);
    assert.doesNotMatch(response.text, /<script>alert/);
    assert.ok(getPageText(response).includes(markup));
  }
});

test("a guest's token does not open the door list or its CSV", async () => {
  const { event, guest } = await setUpBooking();
  for (const path of [getDoorListPath(event), `${getDoorListPath(event)}.csv`]) {
    await guest.http.get(path).expect('Location', /^\/console\/sign-in/);
  }
});

test("a malformed id, or another event's booking, is a 404", async () => {
  const { booking } = await setUpBooking();
  const otherPath = getDoorListPath(await publishEvent(service));
  await staff.http.get(`${otherPath}/12`).expect(404);
  await staff.postForm(`${otherPath}/${booking.id}/cancel`).expect(404);
});

describe('the CSV', () => {
  test('has a row for each confirmed party', async () => {
    const note = 'Crème brûlée, "no nuts"\nplease';
    const { event, guest, booking } = await setUpBooking({ note });
    await (await createGuest(service)).joinWaitingList(event, 2).expect(201);
    assert.deepEqual(await fetchCsvRows(event), [
      {
        Guest: 'Tom Ellis',
        Reference: booking.reference,
        Party: '3',
        Note: note,
        'E-mail': guest.email,
        Phone: '',
        'Checked in': '',
      },
    ]);
  });

  for (const formula of ['=SUM(A1:A9)', '+1+1', '-1+1', '@SUM(A1)']) {
    test(`keeps ${formula} as text`, async () => {
      const [row] = await fetchCsvRows(
        (await setUpBooking({ name: formula, note: formula })).event,
      );
      assert.deepEqual([row.Guest, row.Note], [`'${formula}`, `'${formula}`]);
    });
  }
});

describe('check-in', () => {
  test('counts the whole party', async () => {
    const { event, bookingPath } = await setUpBooking();
    await staff.postForm(`${bookingPath}/check-in`, { isCheckedIn: 'yes' }).expect(303);
    assert.match(await fetchDoorListText(event), /3 Guests checked in 0 Still to arrive/);
  });

  test("twice keeps the first time, in the club's zone", async () => {
    service.clock.setTime(NOW);
    const { event, bookingPath } = await setUpBooking();
    await staff.postForm(`${bookingPath}/check-in`, { isCheckedIn: 'yes' }).expect(303);
    service.clock.advance(5 * 60_000);
    await staff.postForm(`${bookingPath}/check-in`, { isCheckedIn: 'yes' }).expect(303);
    assert.match(await fetchDoorListText(event), /In 18:42/);
  });

  test('can be undone', async () => {
    const { event, bookingPath } = await setUpBooking();
    await staff.postForm(`${bookingPath}/check-in`, { isCheckedIn: 'yes' }).expect(303);
    await staff.postForm(`${bookingPath}/check-in`).expect(303);
    assert.match(await fetchDoorListText(event), /0 Guests checked in 3 Still to arrive/);
  });

  test('of a booking cancelled meanwhile says so', async () => {
    const { event, guest, booking, bookingPath } = await setUpBooking();
    await guest.cancelBooking(booking).expect(200);
    await staff.postForm(`${bookingPath}/check-in`, { isCheckedIn: 'yes' }).expect(303);
    assert.match(await fetchDoorListText(event), /Tom Ellis has no confirmed booking/);
  });
});

describe('a phone booking', () => {
  test('is taken by name alone, past the cutoff and over maxPartySize', async () => {
    const event = await passBothCutoffs(
      await publishEvent(service, { capacity: 10, maxPartySize: 4 }),
    );
    await takePhoneBooking(event, 6).expect(303);
    assert.equal((await fetchListedEvent(service, event)).placesLeft, 4);
  });

  test('is refused past capacity', async () => {
    const { event } = await setUpBooking({ capacity: 4 });
    assert.match(getPageText(await takePhoneBooking(event, 2).expect(422)), /Only 1 place left/);
  });

  test('and an app booking cannot both take the last place', async () => {
    const event = await publishEvent(service, { capacity: 1 });
    const guest = await createGuest(service);
    const responses = await sendTogether(service, event, [
      takePhoneBooking(event, 1),
      guest.bookEvent(event),
    ]);
    assert.match(responses.map(({ status }) => status).join(), /^(303,409|422,201)$/);
    assert.equal(await countConfirmedBookings(service, event), 1);
  });
});

describe('a cancellation by staff', () => {
  test('frees the places once, past the cutoff', async () => {
    const { event, bookingPath } = await setUpBooking({ capacity: 4 });
    await passBothCutoffs(event);
    await staff.postForm(`${bookingPath}/cancel`).expect(303);
    await staff.postForm(`${bookingPath}/cancel`).expect(303);
    assert.equal((await fetchListedEvent(service, event)).placesLeft, 4);
  });

  test('is mailed to a confirmed guest', async () => {
    const { guest, booking, bookingPath } = await setUpBooking();
    await staff.postForm(`${bookingPath}/cancel`).expect(303);
    const mail = await service.waitForMail(guest.email, /^Booking cancelled/);
    assert.ok(mail.text.includes(booking.reference));
  });

  test('is mailed to a waiting guest', async () => {
    const { event } = await setUpBooking();
    const guest = await createGuest(service);
    const { body: booking } = await guest.joinWaitingList(event, 2).expect(201);
    await staff.postForm(`${getDoorListPath(event)}/${booking.id}/cancel`).expect(303);
    const mail = await service.waitForMail(guest.email, /^No longer on the waiting list/);
    assert.match(mail.text, /taken your party off/);
  });
});
