import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatHoursFrom } from '../../fixtures/clubContent.js';
import { assertProblem } from '../../support/assertProblem.js';
import { fetchListedEvent, publishEvent } from '../../support/publishEvent.js';
import { createGuest, createGuests } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);

test('GET /events is sorted by start', async () => {
  const later = await publishEvent(service);
  const earlier = await publishEvent(service, {
    startsAt: formatHoursFrom(service.clock.now(), 100),
  });
  const ids = (await service.http.get('/events')).body.map(({ id }) => id);
  assert.ok(ids.indexOf(earlier.id) < ids.indexOf(later.id));
});

test("each time carries the club's offset at that moment, across a clock change", async () => {
  service.clock.setTime('2027-10-01T12:00:00Z');
  const event = await publishEvent(service, {
    startsAt: '2027-10-30T19:00:00Z',
    endsAt: '2027-10-31T02:00:00Z',
  });
  const { startsAt, endsAt } = await fetchListedEvent(service, event);
  assert.deepEqual([startsAt, endsAt], ['2027-10-30T20:00:00+01:00', '2027-10-31T02:00:00+00:00']);
});

test('the cached list reports closed as soon as bookingCutoff passes', async () => {
  const event = await publishEvent(service);
  assert.equal((await fetchListedEvent(service, event)).status, 'open');
  service.clock.setTime(event.bookingCutoff);
  assert.equal((await fetchListedEvent(service, event)).status, 'closed');
});

test('an event that has ended leaves the list but keeps its own URL', async () => {
  const event = await publishEvent(service);
  service.clock.setTime(event.startsAt);
  assert.ok(await fetchListedEvent(service, event));
  service.clock.setTime(event.endsAt);
  assert.equal(await fetchListedEvent(service, event), undefined);
  await service.http.get(`/events/${event.id}`).expect(200);
});

test('an unknown event is not_found', async () => {
  assertProblem(await service.http.get('/events/unknown'), 404, 'not_found');
});

test('capacity can be lowered to the places sold and no further', async () => {
  const event = await publishEvent(service);
  await (await createGuest(service)).bookEvent(event, 3).expect(201);
  await assert.rejects(
    publishEvent(service, { ...event, capacity: 2 }),
    /3 places are already booked/,
  );
  assert.equal((await publishEvent(service, { ...event, capacity: 3 })).status, 'full');
});

test('cancelling an event cancels its confirmed and waiting bookings', async () => {
  const event = await publishEvent(service, { capacity: 1 });
  const guests = await createGuests(service, 2);
  await guests[0].bookEvent(event).expect(201);
  await guests[1].joinWaitingList(event).expect(201);
  await publishEvent(service, { ...event, status: 'cancelled' });
  for (const guest of guests) {
    const [booking] = await guest.listBookings();
    assert.deepEqual([booking.status, booking.event.status], ['cancelled', 'cancelled']);
  }
});

test('saving a cancelled event does not reopen it', async () => {
  const event = await publishEvent(service, { status: 'cancelled' });
  assert.equal((await publishEvent(service, { ...event, status: 'open' })).status, 'cancelled');
});

test('PostgreSQL itself refuses an oversell', async () => {
  const event = await publishEvent(service);
  await assert.rejects(
    service.db.query('UPDATE events SET places_sold = capacity + 1 WHERE id = $1', [event.id]),
    { constraint: 'events_never_oversold' },
  );
});
