import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { findStaffByEmail } from '../../../server/src/console/staff/staff.queries.js';
import { startContentFixture } from '../../support/contentFixture.js';
import { createGuest, waitForSignInCode } from '../../support/signInGuest.js';
import { createStaff, getInputValue, getPageText, signInStaff } from '../../support/signInStaff.js';

const { service, fetchBody } = await startContentFixture();
const staff = await signInStaff(service);

const expectSignedOut = (request) => request.expect(303).expect('Location', /^\/console\/sign-in/);
const getRemovalPath = async ({ email }) =>
  `/console/staff/${(await findStaffByEmail(service.db, email)).id}/delete`;

async function openSignIn(email) {
  const http = supertest.agent(service.url);
  const form = { email, _csrf: getInputValue(await http.get('/console/sign-in'), '_csrf') };
  return {
    requestCode: () => http.post('/console/sign-in').type('form').send(form),
    submitCode: (fields) =>
      http
        .post('/console/sign-in/code')
        .type('form')
        .send({ ...form, ...fields }),
  };
}

async function signInWithNextPath(next) {
  const email = await createStaff(service);
  const { requestCode, submitCode } = await openSignIn(email);
  await requestCode();
  return submitCode({ code: await waitForSignInCode(service, email), next }).expect(303);
}

test('every section needs a session', async () => {
  for (const path of [
    '',
    '/club',
    '/events',
    '/menus',
    '/course/holes/1',
    '/staff',
    '/imports/menu',
  ]) {
    await expectSignedOut(service.http.get(`/console${path}`));
    await expectSignedOut(service.http.post(`/console${path}`));
  }
});

test("a guest's token opens nothing, even for a staff address", async () => {
  const { http, token } = await createGuest(service, { email: staff.email });
  await expectSignedOut(http.get('/console').set('Cookie', `marram_console=${token}`));
});

test("a guest's code does not sign the same address in to the console", async () => {
  const email = await createStaff(service);
  await service.http.post('/auth/code').send({ email });
  const { submitCode } = await openSignIn(email);
  const response = await submitCode({ code: await waitForSignInCode(service, email) }).expect(422);
  assert.match(getPageText(response), /That code is wrong or has expired/);
});

test('known and unknown addresses get the same page', async () => {
  async function fetchPageText(email) {
    const response = await (await openSignIn(email)).requestCode().expect(200);
    return getPageText(response).replace(email, '');
  }
  assert.equal(
    await fetchPageText('stranger@example.com'),
    await fetchPageText(await createStaff(service)),
  );
});

test('asking for a second code at once says how long to wait', async () => {
  const { requestCode } = await openSignIn(await createStaff(service));
  await requestCode();
  assert.match(getPageText(await requestCode().expect(429)), /wait 1 minute/);
});

test('sign-in returns to the page that was asked for', async () => {
  assert.equal((await signInWithNextPath('/console/pins')).headers.location, '/console/pins');
});

test('sign-in never redirects outside the console', async () => {
  assert.equal((await signInWithNextPath('//example.com/console/')).headers.location, '/console');
});

test('the session cookie is hidden from scripts and other sites', async () => {
  const [cookie] = (await signInWithNextPath('')).headers['set-cookie'];
  assert.match(cookie, /Path=\/console;.*HttpOnly; SameSite=Lax/);
});

test('a session ends after 30 days', async () => {
  service.clock.advance(31 * 24 * 3_600_000);
  await expectSignedOut(staff.http.get('/console'));
});

test('signing out revokes the cookie on the server', async () => {
  const [cookie] = (await signInWithNextPath('')).headers['set-cookie'][0].split(';');
  const fetchOverview = () => service.http.get('/console').set('Cookie', cookie);
  const form = { _csrf: getInputValue(await fetchOverview().expect(200), '_csrf') };
  await service.http.post('/console/sign-out').set('Cookie', cookie).type('form').send(form);
  await expectSignedOut(fetchOverview());
});

test("a form with another session's CSRF token changes nothing", async () => {
  const { csrfToken } = await signInStaff(service);
  await staff
    .postForm('/console/tips/new', { title: 'Wind', body: 'Low.', _csrf: csrfToken })
    .expect(403);
  assert.deepEqual(await fetchBody('/tips'), []);
});

test('a multipart form needs its CSRF token', async () => {
  await staff.postForm('/console/club', { _csrf: '' }, { image: Buffer.from('x') }).expect(403);
});

test('the sign-in form needs its CSRF token', async () => {
  await service.http.post('/console/sign-in').type('form').send({ email: staff.email }).expect(403);
});

test('pages allow no inline code', async () => {
  const policy = (await staff.http.get('/console')).headers['content-security-policy'];
  assert.match(policy, /^default-src 'none';script-src 'self';style-src 'self';/);
});

test('pages allow no other origin, even when not found', async () => {
  const { headers } = await staff.http
    .get('/console/absent')
    .set('Origin', 'https://example.com')
    .expect(404);
  assert.equal(headers['access-control-allow-origin'], undefined);
});

test('staff can add a colleague', async () => {
  await staff.postForm('/console/staff/new', { email: 'Tom@Example.com', name: 'Tom' }).expect(303);
  assert.equal((await findStaffByEmail(service.db, 'tom@example.com')).name, 'Tom');
});

test('a removed colleague is signed out at once', async () => {
  const colleague = await signInStaff(service);
  await staff.postForm(await getRemovalPath(colleague)).expect(303);
  await expectSignedOut(colleague.http.get('/console'));
});

test('staff cannot remove themselves', async () => {
  await staff.postForm(await getRemovalPath(staff)).expect(422);
  await staff.http.get('/console').expect(200);
});
