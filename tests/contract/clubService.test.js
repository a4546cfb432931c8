import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { CONTENT } from '../../src/constants/content.constants.js';
import { buildClubContent } from '../fixtures/clubContent.js';
import { createEmailAddress } from '../support/signInGuest.js';
import { TARGETS } from './targets.js';

const listFields = (recordOrList) => Object.keys([recordOrList].flat()[0]).sort();

for (const [targetName, startTarget] of Object.entries(TARGETS)) {
  describe(`the club service contract, on ${targetName}`, () => {
    let target;
    let club;
    before(async () => {
      target = await startTarget();
      club = target.clubService;
    });
    after(() => target.stop());

    async function requestCode(email = createEmailAddress()) {
      await club.requestCode(email);
      return { email, code: await target.readCode(email) };
    }

    async function signIn(address) {
      const { email, code } = await requestCode(address);
      return (await club.verifyCode(email, code)).token;
    }

    /** A new event on which a new guest has booked 2 places. */
    async function bookNewEvent(eventOverrides) {
      const event = await target.addEvent(eventOverrides);
      const token = await signIn();
      const request = { eventId: event.id, partySize: 2, note: 'No nuts', idempotencyKey: 'key-1' };
      return { event, token, request, booking: await club.createBooking(token, request) };
    }

    const fetchEvent = async ({ id }) =>
      (await club.getContent('events')).find((event) => event.id === id);

    for (const name of Object.keys(CONTENT)) {
      test(`${name} has its documented fields`, async () => {
        assert.deepEqual(
          listFields(await club.getContent(name)),
          listFields(buildClubContent()[name]),
        );
      });
    }

    test('a new guest has an empty profile', async () => {
      const email = createEmailAddress();
      const { userId, ...profile } = await club.getProfile(await signIn(email));
      assert.deepEqual(profile, {
        name: '',
        email,
        phone: null,
        handicapIndex: null,
        notifyEvents: false,
        pushToken: null,
      });
    });

    test('a wrong code is refused', async () => {
      const { email, code } = await requestCode();
      const wrongCode = code === '000000' ? '111111' : '000000';
      await assert.rejects(club.verifyCode(email, wrongCode), { code: 'code_invalid' });
    });

    test('a code works once', async () => {
      const { email, code } = await requestCode();
      await club.verifyCode(email, code);
      await assert.rejects(club.verifyCode(email, code), { code: 'code_invalid' });
    });

    test('a second code within a minute is refused with the seconds to wait', async () => {
      const { email } = await requestCode();
      const { code, problem } = await club.requestCode(email).catch((error) => error);
      assert.equal(code, 'rate_limited');
      assert.ok(problem.retryAfterSeconds > 0 && problem.retryAfterSeconds <= 60);
    });

    test('a deleted session is unauthenticated', async () => {
      const token = await signIn();
      await club.deleteSession(token);
      await assert.rejects(club.getBookings(token), { code: 'unauthenticated' });
    });

    test('a profile update keeps the fields that it omits', async () => {
      const token = await signIn();
      await club.updateProfile(token, { name: 'Alex' });
      const { name, handicapIndex } = await club.updateProfile(token, { handicapIndex: -2.4 });
      assert.deepEqual([name, handicapIndex], ['Alex', -2.4]);
    });

    test('a handicap index out of range is refused', async () => {
      const update = club.updateProfile(await signIn(), { handicapIndex: 54.1 });
      await assert.rejects(update, { code: 'invalid_input' });
    });

    test('a booking is confirmed with a reference, and listed', async () => {
      const { token, booking } = await bookNewEvent();
      assert.equal(booking.status, 'confirmed');
      assert.match(booking.reference, /^\w{4}-\w{4}$/);
      assert.deepEqual(await club.getBookings(token), [booking]);
    });

    test('a booking has its documented fields', async () => {
      const { booking } = await bookNewEvent();
      const expected =
        'createdAt event eventId id idempotencyKey note partySize reference status userId waitingPosition';
      assert.equal(listFields(booking).join(' '), expected);
    });

    test('booking the last places makes the event full', async () => {
      const { event } = await bookNewEvent({ capacity: 2 });
      const { placesLeft, status } = await fetchEvent(event);
      assert.deepEqual([placesLeft, status], [0, 'full']);
    });

    test('a party larger than placesLeft gets a 409 with placesLeft', async () => {
      const { request } = await bookNewEvent({ capacity: 3 });
      const { problem } = await club.createBooking(await signIn(), request).catch((error) => error);
      assert.deepEqual([problem.status, problem.code, problem.placesLeft], [409, 'event_full', 1]);
    });

    test('a repeated key returns the original booking', async () => {
      const { token, request, booking } = await bookNewEvent({ capacity: 2 });
      assert.deepEqual(await club.createBooking(token, request), booking);
    });

    test('a key reused with another body is refused', async () => {
      const { token, request } = await bookNewEvent();
      const repeat = club.createBooking(token, { ...request, partySize: 3 });
      await assert.rejects(repeat, { code: 'idempotency_key_reused' });
    });

    test('a second booking for one event is refused with the id of the first', async () => {
      const { token, request, booking } = await bookNewEvent();
      const repeat = club.createBooking(token, { ...request, idempotencyKey: 'key-2' });
      const { problem } = await repeat.catch((error) => error);
      assert.deepEqual([problem.code, problem.bookingId], ['already_booked', booking.id]);
    });

    test('growing a party takes more places and keeps the note', async () => {
      const { token, booking } = await bookNewEvent({ capacity: 10 });
      const changed = await club.changeBooking(token, booking.id, { partySize: 4 });
      assert.deepEqual([changed.event.placesLeft, changed.note], [6, 'No nuts']);
    });

    test('cancelling twice frees the places once', async () => {
      const { event, token, booking } = await bookNewEvent({ capacity: 10 });
      await club.cancelBooking(token, booking.id);
      assert.equal((await club.cancelBooking(token, booking.id)).status, 'cancelled');
      assert.equal((await fetchEvent(event)).placesLeft, 10);
    });

    test("another guest's booking is not found", async () => {
      const { booking } = await bookNewEvent();
      await assert.rejects(club.cancelBooking(await signIn(), booking.id), { code: 'not_found' });
    });

    test('freed places go to the first waiting party that fits whole', async () => {
      const { event, token, booking } = await bookNewEvent({ capacity: 3 });
      const [largeParty, smallParty] = [await signIn(), await signIn()];
      await club.joinWaitingList(largeParty, { eventId: event.id, partySize: 3 });
      await club.joinWaitingList(smallParty, { eventId: event.id, partySize: 2 });
      await club.changeBooking(token, booking.id, { partySize: 1 });

      assert.equal((await club.getBookings(largeParty))[0].waitingPosition, 1);
      assert.equal((await club.getBookings(smallParty))[0].status, 'confirmed');
    });

    test('a party that joins the waiting list but fits is booked', async () => {
      const event = await target.addEvent();
      const booking = await club.joinWaitingList(await signIn(), {
        eventId: event.id,
        partySize: 1,
      });
      assert.equal(booking.status, 'confirmed');
    });

    test('deleting an account frees its places', async () => {
      const { event, token } = await bookNewEvent({ capacity: 10 });
      await club.deleteProfile(token);
      assert.equal((await fetchEvent(event)).placesLeft, 10);
    });

    test('cancelling is refused from cancelCutoff', async () => {
      const { event, token, booking } = await bookNewEvent();
      target.setTime(event.cancelCutoff);
      await assert.rejects(club.cancelBooking(token, booking.id), { code: 'cancellation_closed' });
    });

    test('booking is refused from bookingCutoff', async () => {
      const { event, request } = await bookNewEvent();
      target.setTime(event.bookingCutoff);
      await assert.rejects(club.createBooking(await signIn(), request), { code: 'booking_closed' });
    });

    test('a waiting party has failed once the list closes', async () => {
      const { event, request } = await bookNewEvent({ capacity: 2 });
      const token = await signIn();
      await club.joinWaitingList(token, request);
      target.setTime(event.cancelCutoff);
      assert.equal((await club.getBookings(token))[0].status, 'failed');
    });
  });
}
