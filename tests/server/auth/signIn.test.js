import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { createSignInCodes } from '../../../server/src/auth/signInCodes.service.js';
import { assertProblem } from '../../support/assertProblem.js';
import { waitForEmptyOutbox } from '../../support/databaseState.js';
import { createEmailAddress, signInGuest, waitForSignInCode } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const MINUTE_MS = 60_000;

const service = await startTestService();
after(service.stop);
beforeEach(() => service.db.query('DELETE FROM rate_limits; DELETE FROM sign_in_codes'));

const requestCode = (email) => service.http.post('/auth/code').send({ email });
const verifyCode = (email, code) => service.http.post('/auth/verify').send({ email, code });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const sendInParallel = (length, sendRequest) => Promise.all(Array.from({ length }, sendRequest));
const countStatus = (responses, expected) =>
  responses.filter(({ status }) => status === expected).length;

// rate-limiter-flexible reads the system clock, so its stored expiry times are moved instead.
const advanceRateLimits = (milliseconds) =>
  service.db.query('UPDATE rate_limits SET expire = expire - $1', [milliseconds]);

async function receiveCode(email = createEmailAddress()) {
  await requestCode(email).expect(204);
  return { email, code: await waitForSignInCode(service, email) };
}

test('a mailed code is exchanged for a token that opens the profile', async () => {
  const { email, code } = await receiveCode();
  const { body } = await verifyCode(email, code).expect(200);
  const profile = await service.http.get('/profile').auth(body.token, { type: 'bearer' });
  assert.equal(profile.body.email, email);
});

test('addresses are trimmed and case-insensitive', async () => {
  await requestCode('  Mixed.Case@Example.COM ').expect(204);
  const code = await waitForSignInCode(service, 'mixed.case@example.com');
  await verifyCode('MIXED.case@example.com', code).expect(200);
});

test('a second device signs in to the same account', async () => {
  const first = await signInGuest(service, { name: 'Isla Reid' });
  const second = await signInGuest(service, { email: first.email });
  assert.equal((await second.http.get('/profile')).body.name, 'Isla Reid');
});

test('a code sent 20 times at once starts one session', async () => {
  const { email, code } = await receiveCode();
  const responses = await sendInParallel(20, () => verifyCode(email, code));
  assert.deepEqual([countStatus(responses, 200), countStatus(responses, 401)], [1, 19]);
});

test('a code works after 9 minutes', async () => {
  const { email, code } = await receiveCode();
  service.clock.advance(9 * MINUTE_MS);
  await verifyCode(email, code).expect(200);
});

test('a code expires after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  service.clock.advance(10 * MINUTE_MS);
  assertProblem(await verifyCode(email, code), 401, 'code_invalid');
});

test('a code survives four wrong guesses', async () => {
  const { email, code } = await receiveCode();
  await sendInParallel(4, () => verifyCode(email, getWrongCode(code)).expect(401));
  await verifyCode(email, code).expect(200);
});

test('five parallel wrong guesses end a code', async () => {
  const { email, code } = await receiveCode();
  await sendInParallel(5, () => verifyCode(email, getWrongCode(code)).expect(401));
  assertProblem(await verifyCode(email, code), 401, 'code_invalid');
});

test('only five of 50 parallel guesses are compared with the code', async () => {
  const { email, code } = await receiveCode();
  await sendInParallel(50, () => verifyCode(email, getWrongCode(code)).expect(401));
  const { rows } = await service.db.query('SELECT guess_count FROM sign_in_codes');
  assert.deepEqual(rows, [{ guess_count: 5 }]);
});

test("a code does not open another address's account", async () => {
  const { code } = await receiveCode();
  assertProblem(await verifyCode(createEmailAddress(), code), 401, 'code_invalid');
});

test('a resent code replaces the earlier one', async () => {
  const first = await receiveCode();
  await advanceRateLimits(MINUTE_MS);
  const second = await receiveCode(first.email);
  await verifyCode(first.email, first.code).expect(401);
  await verifyCode(first.email, second.code).expect(200);
});

test('20 parallel requests for one address send one code', async () => {
  const email = createEmailAddress();
  const responses = await sendInParallel(20, () => requestCode(email));
  await waitForEmptyOutbox(service);
  assert.equal(countStatus(responses, 429), 19);
  assert.equal(service.listMail(email).length, 1);
});

test('a refused resend says when to retry', async () => {
  const { email } = await receiveCode();
  const response = await requestCode(email);
  assertProblem(response, 429, 'rate_limited');
  assert.ok(response.body.retryAfterSeconds >= 1 && response.body.retryAfterSeconds <= 60);
  assert.equal(response.headers['retry-after'], String(response.body.retryAfterSeconds));
});

test('an address gets five codes an hour', async () => {
  const email = createEmailAddress();
  for (let index = 0; index < 5; index += 1) {
    await requestCode(email).expect(204);
    await advanceRateLimits(MINUTE_MS);
  }
  await requestCode(email).expect(429);
  await advanceRateLimits(55 * MINUTE_MS);
  await requestCode(email).expect(204);
});

test('an IP address gets 300 codes an hour', async () => {
  await requestCode(createEmailAddress()).expect(204);
  await service.db.query(`UPDATE rate_limits SET points = 299 WHERE key LIKE 'ip:%'`);
  await requestCode(createEmailAddress()).expect(204);
  assertProblem(await requestCode(createEmailAddress()), 429, 'rate_limited');
});

test("a guest's code is not valid for staff", async () => {
  const credentials = await receiveCode();
  const staffCodes = createSignInCodes(service, 'staff');
  await assert.rejects(staffCodes.verifyCode(credentials), { code: 'code_invalid' });
});

test('no table holds a readable code, even while its mail is unsent', async () => {
  const email = createEmailAddress();
  const { rows } = await service.runWithMailboxDown(async () => {
    await requestCode(email).expect(204);
    return service.db.query(
      'SELECT code_hmac, payload FROM sign_in_codes, outbox WHERE recipient = $1',
      [email],
    );
  });
  const code = await waitForSignInCode(service, email);
  assert.equal(rows.length, 1);
  assert.ok(!JSON.stringify(rows).includes(code));
});

test('no table holds a readable token', async () => {
  const { token } = await signInGuest(service);
  const { rows } = await service.db.query('SELECT * FROM guest_sessions');
  assert.ok(!JSON.stringify(rows).includes(token));
});

test('signing out ends only that session', async () => {
  const phone = await signInGuest(service);
  const tablet = await signInGuest(service, { email: phone.email });
  await phone.http.delete('/auth/session').expect(204);
  assertProblem(await phone.http.get('/profile'), 401, 'unauthenticated');
  await tablet.http.get('/profile').expect(200);
});

test('a session expires after a year', async () => {
  const guest = await signInGuest(service);
  service.clock.advance(365 * 24 * 60 * MINUTE_MS);
  assertProblem(await guest.http.get('/bookings'), 401, 'unauthenticated');
});
