import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { buildClubContent } from '../fixtures/clubContent.js';
import { publishContent } from '../support/publishContent.js';
import { publishEvent } from '../support/publishEvent.js';
import { createEmailAddress, createGuest, waitForSignInCode } from '../support/signInGuest.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertAccessible } from './support/accessibility.js';
import { startEnvironment } from './support/environment.js';
import { openSignedInPhone } from './support/guestPhone.js';

const REFERENCE_PATTERN = /^\w{4}-\w{4}$/;

const environment = await startEnvironment();
const { service } = environment;
afterEach(environment.closePhones);
after(environment.stop);
await publishContent(service, buildClubContent({ events: [] }));

const fetchPlacesLeft = async ({ id }) => (await service.http.get(`/events/${id}`)).body.placesLeft;

const getEventCard = ({ page }, { title }) => page.getByRole('button', { name: title });

const fillField = ({ page }, label, text) => page.getByLabel(label, { exact: true }).fill(text);

async function openEventAsNewGuest(event) {
  const guest = await createGuest(service, { name: 'Alex Morgan' });
  const phone = await openSignedInPhone(environment, { guest, path: `events/${event.id}` });
  await phone.getText('Party size').waitFor();
  return { guest, phone };
}

test('a guest signs in with a code sent by SMTP, books, sees a reference and cancels', async () => {
  const event = await publishEvent(service, { title: 'Quiz Night', capacity: 10 });
  const email = createEmailAddress();
  const phone = await environment.openPhone();
  await phone.openTab('Events');
  await getEventCard(phone, event).click();
  await phone.getButton('More guests').click();
  await fillField(phone, 'Note for the club (optional)', 'One vegetarian');
  await phone.getButton('Book 2 places').click();

  await fillField(phone, 'E-mail', email);
  await phone.getButton('Send code').click();
  await fillField(phone, 'Sign-in code', await waitForSignInCode(service, email));
  await fillField(phone, 'Name', 'Alex Morgan');
  await phone.getButton('Continue').click();

  await phone.getText("You're booked, Alex").waitFor();
  await phone.getText('One vegetarian').waitFor();
  const reference = await phone.getText(REFERENCE_PATTERN).textContent();
  assert.ok((await service.waitForMail(email, /Quiz Night/)).text.includes(reference));
  assert.equal(await fetchPlacesLeft(event), 8);

  await phone.getButton('Cancel booking').click();
  await phone.getButton('Yes, cancel booking').click();
  await phone.getText('Booking cancelled').waitFor();
  assert.equal(await fetchPlacesLeft(event), 10);
});

test('acceptance check 2: with 2 places left the party stops at 2, and booking them shows Full', async () => {
  const event = await publishEvent(service, { title: 'Clinic', capacity: 6, maxPartySize: 4 });
  await (await createGuest(service)).bookEvent(event, 4);
  const { phone } = await openEventAsNewGuest(event);

  await phone.getButton('More guests').click();
  await phone.getButton('Book 2 places').waitFor();
  assert.equal(await phone.getButton('More guests').isDisabled(), true);
  await phone.getButton('Book 2 places').click();
  await phone.getText('Booking reference').waitFor();
  assert.equal(await phone.getText(REFERENCE_PATTERN).count(), 1);

  await phone.getButton('Done').click();
  await phone.openTab('Events');
  await getEventCard(phone, event).getByText('Full', { exact: true }).waitFor();
});

test('acceptance check 3: of two devices booking the last place, one sees "This event is now full"', async () => {
  const event = await publishEvent(service, { title: 'Lesson', capacity: 1 });
  const sessions = await Promise.all([openEventAsNewGuest(event), openEventAsNewGuest(event)]);

  const outcomes = await Promise.all(
    sessions.map(async ({ phone }) => {
      await phone.getButton('Book 1 place').click();
      return phone.getText(/^(Booking reference|This event is now full)$/).textContent();
    }),
  );
  assert.deepEqual(outcomes.sort(), ['Booking reference', 'This event is now full']);
  assert.equal(await fetchPlacesLeft(event), 0);
});

test('acceptance check 4: Cancel before cancelCutoff cancels the booking and frees its places', async () => {
  const event = await publishEvent(service, { title: 'Tasting', capacity: 10 });
  const guest = await createGuest(service, { name: 'Alex Morgan' });
  await guest.bookEvent(event, 3);
  const phone = await openSignedInPhone(environment, { guest, path: `events/${event.id}` });
  await phone.getText('7 places left').waitFor();

  await phone.getButton('Cancel booking').click();
  await phone.getButton('Yes, cancel booking').click();
  await phone.getText('10 places left').waitFor();
  assert.equal((await guest.listBookings())[0].status, 'cancelled');

  await phone.launch('bookings');
  await getEventCard(phone, event).getByText('Cancelled').waitFor();
});

test('a booking whose reply times out is unconfirmed until the app finds it', async () => {
  const event = await publishEvent(service, { title: 'Ceilidh', capacity: 10 });
  const { phone } = await openEventAsNewGuest(event);
  await phone.setNetwork('replyLost');
  await phone.getButton('Book 1 place').click();
  await waitUntil(async () => (await fetchPlacesLeft(event)) === 9);
  // Later requests fail at once, so only the booking waits for its timeout.
  await phone.setNetwork('badGateway');
  await phone.getText('Your booking is unconfirmed').waitFor();

  await phone.setNetwork('online');
  await phone.getText("You're booked, Alex").waitFor();
  assert.equal(await fetchPlacesLeft(event), 9);
});

test('a retry after the app is killed mid-request sends the same Idempotency-Key', async () => {
  const event = await publishEvent(service, { title: 'Barbecue' });
  const { phone } = await openEventAsNewGuest(event);
  const listSentKeys = () =>
    phone.requests
      .filter(({ method }) => method === 'POST')
      .map(({ headers }) => headers['idempotency-key']);
  await phone.setNetwork('stalled');
  await phone.getButton('Book 1 place').click();
  const firstKey = await waitUntil(() => listSentKeys()[0]);

  await phone.setNetwork('captivePortal');
  await phone.launch(`events/${event.id}`);
  await phone.getButton('Try again').click();
  assert.equal(await waitUntil(() => listSentKeys()[1]), firstKey);
});

test("Add to calendar hands over the event's start and the reference", async () => {
  const event = await publishEvent(service, { title: 'Prize Giving' });
  const guest = await createGuest(service, { name: 'Alex Morgan' });
  const { body: booking } = await guest.bookEvent(event);
  const phone = await openSignedInPhone(environment, { guest, path: `bookings/${booking.id}` });

  const download = phone.page.waitForEvent('download');
  await phone.getButton('Add to calendar').click();
  const calendarText = await readFile(await (await download).path(), 'utf8');
  const expectedStart = new Date(event.startsAt).toISOString().replace(/[-:]|\.000/g, '');
  assert.ok(calendarText.includes(`DTSTART:${expectedStart}`));
  assert.ok(calendarText.includes(booking.reference));
});

test('the booking and profile screens are accessible on a small phone with large text', async () => {
  const title = "The Northumberland Seniors' Invitational Presentation Dinner";
  const event = await publishEvent(service, { title });
  const phone = await openSignedInPhone(environment, {
    path: `events/${event.id}`,
    size: 'small',
    fontScale: 2,
  });
  const assertAccessibleWith = async (text) => {
    await phone.getText(text).first().waitFor();
    await assertAccessible(phone.page);
  };

  await assertAccessibleWith('Party size');
  await phone.getButton('Book 1 place').click();
  await assertAccessibleWith('Booking reference');
  await phone.getButton('Done').click();
  await phone.openTab('Events');
  await assertAccessibleWith('Next 7 days');
  await phone.getButton('My Bookings').click();
  await assertAccessibleWith('Upcoming');
  await phone.launch('profile');
  await assertAccessibleWith('Your details');
});
