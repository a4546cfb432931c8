import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { waitForEmptyOutbox } from '../../support/databaseState.js';
import { publishEvent } from '../../support/publishEvent.js';
import { createGuest } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const JULY_EVENING = { startsAt: '2027-07-10T19:00:00+01:00', endsAt: '2027-07-10T22:30:00+01:00' };
const NOVEMBER_EVENING = { startsAt: '2027-11-06T19:00:00Z', endsAt: '2027-11-06T22:30:00Z' };

const service = await startTestService();
after(service.stop);
service.clock.setTime('2027-07-01T11:00:00Z');

async function setUpBooking({ name = 'Alex Morgan', note = 'One vegetarian', ...overrides } = {}) {
  const event = await publishEvent(service, { ...JULY_EVENING, capacity: 2, ...overrides });
  const guest = await createGuest(service, { name });
  const { body: booking } = await guest.bookEvent(event, 2, note).expect(201);
  const confirmation = await service.waitForMail(guest.email, /^Booking confirmed/);
  return { event, guest, booking, confirmation };
}

/** The properties of the mail's .ics attachment, by name. */
function readCalendar(mail) {
  const { content } = mail.attachments.find(({ filename }) => filename === 'booking.ics');
  const lines = content.toString().replaceAll('\r\n ', '').trim().split('\r\n');
  return Object.fromEntries(lines.map((line) => /^([A-Z-]+)[;:](.*)$/.exec(line).slice(1)));
}

test('a confirmation gives the booking in both text and HTML', async () => {
  const { booking, confirmation } = await setUpBooking();
  const expectedTexts = [
    booking.reference,
    'Hello Alex Morgan',
    'Harvest Supper',
    'Saturday 10 July 2027',
    '19:00–22:30',
    '2 people',
    'One vegetarian',
    'cancel in the app until Sunday 4 July 2027',
  ];
  for (const expected of expectedTexts) {
    assert.ok(confirmation.text.includes(expected), `text lacks ${expected}`);
    assert.ok(confirmation.html.includes(expected), `html lacks ${expected}`);
  }
});

test('a confirmation sent after cancelCutoff does not offer cancelling in the app', async () => {
  const { confirmation } = await setUpBooking({ cancelCutoff: '2027-06-30T12:00:00Z' });
  assert.match(confirmation.text, /If your plans change, please contact the club/);
});

test('an event that runs past midnight gives both dates', async () => {
  const { confirmation } = await setUpBooking({ endsAt: '2027-07-11T00:30:00+01:00' });
  assert.match(confirmation.text, /Ends: Sunday 11 July 2027, 00:30/);
});

test('19:00 on 10 July in London is 18:00Z in the .ics', async () => {
  const { DTSTART, DTEND } = readCalendar((await setUpBooking()).confirmation);
  assert.deepEqual([DTSTART, DTEND], ['20270710T180000Z', '20270710T213000Z']);
});

test('the .ics carries a reminder', async () => {
  assert.equal(readCalendar((await setUpBooking()).confirmation).TRIGGER, '-PT2H');
});

test('no event property follows the reminder in the .ics', async () => {
  const { attachments } = (await setUpBooking()).confirmation;
  assert.match(attachments.at(-1).content.toString(), /END:VALARM\r\nEND:VEVENT/);
});

test('a change, a move and a cancellation update the same calendar entry', async () => {
  const { event, guest, booking } = await setUpBooking();
  await guest.changeBooking(booking, { partySize: 1 }).expect(200);
  await publishEvent(service, { ...event, ...NOVEMBER_EVENING });
  await guest.cancelBooking(booking).expect(200);

  const subjects = [/^Booking confirmed/, /^Booking changed/, /^Event moved/, /^Booking cancelled/];
  const mails = await Promise.all(
    subjects.map((subject) => service.waitForMail(guest.email, subject)),
  );
  assert.deepEqual(
    mails.map(readCalendar).map(({ UID, SEQUENCE, METHOD }) => [UID, SEQUENCE, METHOD]),
    [
      [booking.id, '0', 'REQUEST'],
      [booking.id, '1', 'REQUEST'],
      [booking.id, '2', 'REQUEST'],
      [booking.id, '3', 'CANCEL'],
    ],
  );
});

test('a move mail gives the old and the new time, across a clock change', async () => {
  const { event, guest } = await setUpBooking();
  await publishEvent(service, { ...event, ...NOVEMBER_EVENING });
  const mail = await service.waitForMail(guest.email, /^Event moved/);
  assert.match(mail.text, /planned for Saturday 10 July 2027, 19:00/);
  assert.match(mail.text, /now on Saturday 6 November 2027, 19:00/);
  assert.equal(readCalendar(mail).DTSTART, '20271106T190000Z');
});

test('a cancelled event is removed from the calendar', async () => {
  const { event, guest, booking } = await setUpBooking();
  await publishEvent(service, { ...event, status: 'cancelled' });
  const { UID, STATUS } = readCalendar(await service.waitForMail(guest.email, /^Event cancelled/));
  assert.deepEqual([UID, STATUS], [booking.id, 'CANCELLED']);
});

test('a waiting party is told of a move and a cancellation, with no calendar entry', async () => {
  const { event } = await setUpBooking();
  const guest = await createGuest(service);
  await guest.joinWaitingList(event).expect(201);
  const movedEvent = await publishEvent(service, { ...event, venue: 'The Terrace' });
  await publishEvent(service, { ...movedEvent, status: 'cancelled' });
  for (const subject of [/^On the waiting list/, /^Event moved/, /^Event cancelled/]) {
    assert.deepEqual((await service.waitForMail(guest.email, subject)).attachments, []);
  }
});

test('an edit that changes neither time nor venue sends no mail', async () => {
  const { event, guest } = await setUpBooking();
  await publishEvent(service, { ...event, description: 'Four courses.', capacity: 30 });
  await waitForEmptyOutbox(service);
  assert.equal(service.listMail(guest.email).length, 1);
});

test('a change that changes nothing sends no mail', async () => {
  const { guest, booking } = await setUpBooking();
  await guest.changeBooking(booking, { partySize: booking.partySize }).expect(200);
  await waitForEmptyOutbox(service);
  assert.equal(service.listMail(guest.email).length, 1);
});

test('markup in a name, note or title stays text in the HTML', async () => {
  const markup = '<script>alert(1)</script>';
  const { confirmation } = await setUpBooking({ name: markup, note: markup, title: markup });
  assert.doesNotMatch(confirmation.html, /<script/);
  assert.equal(confirmation.html.match(/&lt;script&gt;/g).length, 3);
});

test('a line break in a title adds no mail header or calendar property', async () => {
  const { confirmation } = await setUpBooking({ title: 'Supper\r\nX-INJECTED:1\rX-INJECTED:2' });
  assert.equal(confirmation.headers.has('x-injected'), false);
  assert.equal(readCalendar(confirmation)['X-INJECTED'], undefined);
});
