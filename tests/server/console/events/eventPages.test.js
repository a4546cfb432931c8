import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { waitForEmptyOutbox } from '../../../support/databaseState.js';
import { fetchListedEvent, publishEvent } from '../../../support/publishEvent.js';
import { createGuest, createGuests } from '../../../support/signInGuest.js';
import { getInputValue, getPageText, signInStaff } from '../../../support/signInStaff.js';
import { startTestService } from '../../../support/testService.js';

const NEW_EVENT_FORM = {
  title: 'Quiz Night',
  startsAt: '2027-07-10T19:00',
  endsAt: '2027-07-10T22:00',
  capacity: '40',
};
const JULY_TIMES = {
  startsAt: '2027-07-10T19:00:00+01:00',
  endsAt: '2027-07-10T22:30:00+01:00',
  bookingCutoff: '2027-07-09T12:00:00+01:00',
  cancelCutoff: '2027-07-08T12:00:00+01:00',
};

const service = await startTestService();
after(service.stop);
service.clock.setTime('2027-07-01T11:00:00Z');
const staff = await signInStaff(service);

const getPath = (event, action) => `/console/events/${event.id}/${action}`;
const submitEditor = async (path, changes, files) =>
  (await staff.openEditor(path)).submit(changes, files);

/** The event whose door list `response` redirects to, as the app sees it. */
function fetchSavedEvent(response) {
  assert.equal(response.status, 303, getPageText(response));
  return fetchListedEvent(service, { id: response.headers.location.split('/')[3] });
}

function assertRejected(response, status, textPattern) {
  assert.equal(response.status, status);
  assert.match(getPageText(response), textPattern);
}

async function setUpFullEvent() {
  const event = await publishEvent(service, { ...JULY_TIMES, capacity: 2 });
  const [guest, waitingGuest] = await createGuests(service, 2);
  await guest.bookEvent(event, 2).expect(201);
  await waitingGuest.joinWaitingList(event, 2).expect(201);
  return { event, guest, waitingGuest };
}

test('the list shows each event with its places and status', async () => {
  await setUpFullEvent();
  const text = getPageText(await staff.http.get('/console/events').expect(200));
  assert.match(text, /Harvest Supper Sat 10 Jul 2027, 19:00 2 of 2 booked Full/);
});

describe('a new event', () => {
  test("is published with times typed in the club's zone", async () => {
    const event = await fetchSavedEvent(await submitEditor('/console/events/new', NEW_EVENT_FORM));
    assert.deepEqual([event.startsAt, event.placesLeft], ['2027-07-10T19:00:00+01:00', 40]);
  });

  test('can have a picture', async () => {
    const create = { width: 64, height: 48, channels: 3, background: 'green' };
    const image = await sharp({ create }).png().toBuffer();
    const response = await submitEditor('/console/events/new', NEW_EVENT_FORM, { image });
    await service.http.get((await fetchSavedEvent(response)).imageUrl).expect(200);
  });

  test('that is invalid keeps what was typed and names the field', async () => {
    const response = await submitEditor('/console/events/new', {
      ...NEW_EVENT_FORM,
      endsAt: '2027-07-10T18:00',
    });
    assertRejected(response, 422, /Ends: The end must be after the start/);
    assert.equal(getInputValue(response, 'title'), 'Quiz Night');
  });

  test('is refused in the past', async () => {
    const pastTimes = { startsAt: '2026-07-10T19:00', endsAt: '2026-07-10T22:00' };
    const response = await submitEditor('/console/events/new', { ...NEW_EVENT_FORM, ...pastTimes });
    assertRejected(response, 422, /Starts: That date has already passed/);
  });
});

describe('editing', () => {
  test('the date moves the cutoffs that were left empty', async () => {
    const event = await fetchSavedEvent(await submitEditor('/console/events/new', NEW_EVENT_FORM));
    const times = { startsAt: '2027-07-24T19:00', endsAt: '2027-07-24T22:00' };
    const moved = await fetchSavedEvent(await submitEditor(getPath(event, 'edit'), times));
    assert.deepEqual([moved.bookingCutoff, moved.cancelCutoff], [moved.startsAt, moved.startsAt]);
  });

  test('capacity upwards moves the waiting list', async () => {
    const { event, waitingGuest } = await setUpFullEvent();
    await submitEditor(getPath(event, 'edit'), { capacity: '4' });
    assert.equal((await waitingGuest.listBookings())[0].status, 'confirmed');
  });

  test('capacity below the places sold is refused', async () => {
    const { event } = await setUpFullEvent();
    const response = await submitEditor(getPath(event, 'edit'), { capacity: '1' });
    assertRejected(response, 422, /Capacity: 2 places are already booked/);
  });

  test("does not overwrite another editor's change", async () => {
    const event = await publishEvent(service);
    const staleEditor = await staff.openEditor(getPath(event, 'edit'));
    await submitEditor(getPath(event, 'edit'), { title: 'First edit' });
    assertRejected(await staleEditor.submit({ title: 'Second edit' }), 409, /Someone else changed/);
    assert.equal((await fetchListedEvent(service, event)).title, 'First edit');
  });

  test('does not conflict with a booking made meanwhile', async () => {
    const event = await publishEvent(service);
    const editor = await staff.openEditor(getPath(event, 'edit'));
    await (await createGuest(service)).bookEvent(event, 2).expect(201);
    assert.equal((await fetchSavedEvent(await editor.submit({ capacity: '30' }))).placesLeft, 28);
  });
});

describe('moving', () => {
  test('keeps the wall-clock end and cutoffs across a clock change', async () => {
    const event = await publishEvent(service, JULY_TIMES);
    const response = await submitEditor(getPath(event, 'move'), { startsAt: '2027-11-01T19:00' });
    assert.deepEqual(await fetchSavedEvent(response), {
      ...event,
      startsAt: '2027-11-01T19:00:00+00:00',
      endsAt: '2027-11-01T22:30:00+00:00',
      bookingCutoff: '2027-10-31T12:00:00+00:00',
      cancelCutoff: '2027-10-30T12:00:00+01:00',
    });
  });

  test('mails the guests', async () => {
    const { event, guest } = await setUpFullEvent();
    await submitEditor(getPath(event, 'move'), { venue: 'The Terrace' });
    assert.match(
      (await service.waitForMail(guest.email, /^Event moved/)).text,
      /Where: The Terrace/,
    );
  });

  test('to the same time and venue is refused', async () => {
    const response = await submitEditor(getPath(await publishEvent(service), 'move'));
    assertRejected(response, 422, /Choose a new time or venue/);
  });
});

describe('a duplicate', () => {
  test('has the same details, new dates and no bookings', async () => {
    const { event } = await setUpFullEvent();
    const copy = await fetchSavedEvent(
      await submitEditor(getPath(event, 'duplicate'), { startsAt: '2027-07-17T19:00' }),
    );
    assert.notEqual(copy.id, event.id);
    assert.deepEqual(
      [copy.description, copy.endsAt, copy.placesLeft],
      [event.description, '2027-07-17T22:30:00+01:00', 2],
    );
  });

  test('of a cancelled event is open', async () => {
    const event = await publishEvent(service, { status: 'cancelled' });
    const response = await submitEditor(getPath(event, 'duplicate'), {
      startsAt: '2027-07-17T19:00',
    });
    assert.equal((await fetchSavedEvent(response)).status, 'open');
  });
});

describe('cancelling', () => {
  test('mails the reason to the guests', async () => {
    const { event, guest } = await setUpFullEvent();
    const response = await submitEditor(getPath(event, 'cancel'), {
      reason: 'The kitchen has flooded.',
      isConfirmed: 'yes',
    });
    assert.equal((await fetchSavedEvent(response)).status, 'cancelled');
    assert.match((await service.waitForMail(guest.email, /^Event cancelled/)).text, /has flooded/);
  });

  test('needs the confirmation ticked', async () => {
    const event = await publishEvent(service);
    assertRejected(await submitEditor(getPath(event, 'cancel')), 422, /Tick this to go ahead/);
    assert.equal((await fetchListedEvent(service, event)).status, 'open');
  });
});

describe('deleting', () => {
  test('removes an event that has no bookings', async () => {
    const event = await publishEvent(service);
    await staff.postForm(getPath(event, 'delete')).expect(303);
    assert.equal(await fetchListedEvent(service, event), undefined);
  });

  test('is refused for an event with bookings', async () => {
    const { event } = await setUpFullEvent();
    assertRejected(await staff.postForm(getPath(event, 'delete')), 409, /has bookings/);
    assert.ok(await fetchListedEvent(service, event));
  });
});

for (const [includesWaitingList, expectedCounts] of [
  ['', [1, 0]],
  ['yes', [1, 1]],
]) {
  test(`a message with includesWaitingList="${includesWaitingList}" reaches only its audience`, async () => {
    const { event, guest, waitingGuest } = await setUpFullEvent();
    await submitEditor(getPath(event, 'message'), {
      subject: 'Parking',
      body: 'Use the north gate.',
      includesWaitingList,
    });
    await waitForEmptyOutbox(service);
    const counts = [guest, waitingGuest].map(
      ({ email }) => service.listMail(email, /Parking/).length,
    );
    assert.deepEqual(counts, expectedCounts);
  });
}

describe('announcing', () => {
  test('twice mails a subscriber once', async () => {
    const event = await publishEvent(service);
    const guest = await createGuest(service);
    await guest.http.put('/profile').send({ notifyEvents: true }).expect(200);
    await staff.postForm(getPath(event, 'announce')).expect(303);
    assertRejected(await staff.postForm(getPath(event, 'announce')), 409, /already been announced/);
    await waitForEmptyOutbox(service);
    assert.equal(service.listMail(guest.email, /^New event/).length, 1);
  });

  test('a cancelled event is refused', async () => {
    const event = await publishEvent(service, { status: 'cancelled' });
    assertRejected(await staff.postForm(getPath(event, 'announce')), 409, /cannot be announced/);
  });
});
