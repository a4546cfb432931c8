import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertProblem } from '../../support/assertProblem.js';
import { publishEvent } from '../../support/publishEvent.js';
import { createGuest } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const BOOKING_PATH = '/bookings/00000000-0000-0000-0000-000000000000';

const service = await startTestService();
after(service.stop);
const event = await publishEvent(service, { id: 'supper' });
const guest = await createGuest(service);

// [method, path, body, the field that the problem must name]
const INVALID_REQUESTS = [
  ...[undefined, null, 0, -1, 1.5, '2', [2], 1e12].map((partySize) => [
    'post',
    '/events/supper/bookings',
    { partySize },
    'partySize',
  ]),
  ...['a\0b', '\ud800', 'x'.repeat(501), 7].map((note) => [
    'post',
    '/events/supper/waiting-list',
    { partySize: 1, note },
    'note',
  ]),
  ['post', '/events/supper/bookings', undefined, 'body'],
  ['post', '/events/supper/bookings', [], 'body'],
  ['post', '/events/a%00b/bookings', { partySize: 1 }, 'id'],
  ['get', "/events/a'b", undefined, 'id'],
  ['delete', '/bookings/12', undefined, 'id'],
  ['patch', '/bookings/%00', { partySize: 1 }, 'id'],
  ['patch', BOOKING_PATH, { note: '\0' }, 'note'],
  ['put', '/profile', { name: 'a\0b' }, 'name'],
  ['put', '/profile', { phone: 'call me' }, 'phone'],
  ['put', '/profile', { phone: '-----' }, 'phone'],
  ['put', '/profile', { notifyEvents: 'yes' }, 'notifyEvents'],
  ['post', '/auth/code', { email: 'a\0@example.com' }, 'email'],
  ['post', '/auth/code', { email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
  ['post', '/auth/verify', { email: 'a@example.com', code: 123456 }, 'code'],
];

for (const [method, path, body, field] of INVALID_REQUESTS) {
  const bodyText = JSON.stringify(body)?.slice(0, 50) ?? 'no body';
  test(`${method.toUpperCase()} ${path} with ${bodyText} names ${field}`, async () => {
    const response = await guest.http[method](path).send(body);
    assertProblem(response, 422, 'invalid_input');
    assert.equal(response.body.errors[0].field, field);
  });
}

test('a body sent without the JSON content type is told so', async () => {
  const response = await service.http.post('/auth/code').type('form').send('{"email":"a@b.co"}');
  assertProblem(response, 422, 'invalid_input');
  assert.match(response.body.detail, /Content-Type: application\/json/);
});

test('an over-long Idempotency-Key is named', async () => {
  const response = await guest.bookEvent(event).set('Idempotency-Key', 'k'.repeat(256));
  assertProblem(response, 422, 'invalid_input');
  assert.match(response.body.detail, /^idempotency-key/);
});

test('invalid percent-encoding in an id is a malformed_request', async () => {
  assertProblem(await guest.http.delete('/bookings/%E0%A4%A'), 400, 'malformed_request');
});

test('a well-formed id of no booking is not_found', async () => {
  assertProblem(await guest.http.delete(BOOKING_PATH), 404, 'not_found');
});

test('a 500-character note with quotes, markup and emoji is stored unchanged', async () => {
  const note = `O'Neill "<b>" \\ $1 ⛳🏌️\n`.padEnd(500, 'x');
  await guest.bookEvent(event, 1, note).expect(201);
  assert.equal((await guest.listBookings())[0].note, note);
});
