import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { announceEvent } from '../../../server/src/events/events.service.js';
import { waitForEmptyOutbox } from '../../support/databaseState.js';
import { publishEvent } from '../../support/publishEvent.js';
import { createGuest } from '../../support/signInGuest.js';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);

const fetchProfile = async (guest) => (await guest.http.get('/profile').expect(200)).body;

async function createSubscriber() {
  const guest = await createGuest(service);
  await guest.http.put('/profile').send({ notifyEvents: true }).expect(200);
  return guest;
}

async function announceToSubscriber() {
  const guest = await createSubscriber();
  const event = await publishEvent(service);
  await service.db.runTransaction((transaction) =>
    announceEvent(transaction, event.id, service.clock.now()),
  );
  const mail = await service.waitForMail(guest.email, /^New event/);
  const [unsubscribePath] = /\/unsubscribe\?\S+/.exec(mail.text);
  return { guest, mail, unsubscribePath };
}

test('an announcement goes only to guests with notifyEvents on', async () => {
  const otherGuest = await createGuest(service);
  const { guest } = await announceToSubscriber();
  await waitForEmptyOutbox(service);
  assert.equal(service.listMail(guest.email).length, 1);
  assert.equal(service.listMail(otherGuest.email).length, 0);
});

test('an announcement has the one-click unsubscribe headers', async () => {
  const { mail, unsubscribePath } = await announceToSubscriber();
  const headerLines = mail.headerLines.map(({ line }) => line);
  assert.ok(headerLines.includes(`List-Unsubscribe: <${service.url}${unsubscribePath}>`));
  assert.ok(headerLines.includes('List-Unsubscribe-Post: List-Unsubscribe=One-Click'));
});

test('a GET of the link shows a form and does not unsubscribe', async () => {
  const { guest, unsubscribePath } = await announceToSubscriber();
  await service.http.get(unsubscribePath).expect(200, /<form method="post"/);
  assert.equal((await fetchProfile(guest)).notifyEvents, true);
});

test('a one-click POST unsubscribes', async () => {
  const { guest, unsubscribePath } = await announceToSubscriber();
  await service.http.post(unsubscribePath).send('List-Unsubscribe=One-Click').expect(200);
  assert.equal((await fetchProfile(guest)).notifyEvents, false);
});

test("one guest's signature does not unsubscribe another", async () => {
  const { unsubscribePath } = await announceToSubscriber();
  const otherGuest = await createSubscriber();
  const { userId } = await fetchProfile(otherGuest);
  await service.http.post(unsubscribePath.replace(/guest=[^&]+/, `guest=${userId}`)).expect(404);
  assert.equal((await fetchProfile(otherGuest)).notifyEvents, true);
});

test('a truncated link gets a page that says what to do', async () => {
  const { unsubscribePath } = await announceToSubscriber();
  await service.http.get(unsubscribePath.slice(0, -5)).expect(404, /Open the whole link/);
});
