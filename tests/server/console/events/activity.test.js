import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { countRows, waitForEmptyOutbox } from '../../../support/databaseState.js';
import { publishEvent } from '../../../support/publishEvent.js';
import { createGuest } from '../../../support/signInGuest.js';
import { getPageText, signInStaff } from '../../../support/signInStaff.js';
import { startTestService } from '../../../support/testService.js';
import { waitUntil } from '../../../support/waitUntil.js';

const service = await startTestService();
after(service.stop);
const staff = await signInStaff(service);
const event = await publishEvent(service);

const fetchFirstPageText = async () => getPageText(await staff.http.get('/console').expect(200));

const insertRejectedMail = (recipient) =>
  service.db.query(
    `INSERT INTO outbox (kind, recipient, event_id, payload, next_attempt_at, last_error)
     VALUES ('waiting_list_lapsed', $1, $2, '{}', NULL, '550 Relaying denied')`,
    [recipient, event.id],
  );

test('the first page shows recent bookings with their notes, newest first', async () => {
  await (await createGuest(service, { name: 'Tom Ellis' })).bookEvent(event, 2, 'Two vegans');
  await (await createGuest(service, { name: 'Isla Reid' })).bookEvent(event, 1, 'Arriving late');
  assert.match(await fetchFirstPageText(), /Isla Reid .*Arriving late.* Tom Ellis .*Two vegans/);
});

test('the first page shows failing mail until it has been sent', async () => {
  const guest = await createGuest(service);
  await waitForEmptyOutbox(service);
  await service.runWithMailboxDown(async () => {
    await guest.bookEvent(event).expect(201);
    await waitUntil(() => countRows(service, 'outbox WHERE last_error IS NOT NULL'));
    assert.match(
      await fetchFirstPageText(),
      new RegExp(`1 e-mail has not gone out.*${guest.email}.*Retrying`),
    );
  });
  await waitForEmptyOutbox(service);
  assert.doesNotMatch(await fetchFirstPageText(), /not gone out/);
});

test('staff can retry rejected mail', async () => {
  await insertRejectedMail('retried@example.com');
  await staff.postForm('/console/rejected-mail/retry').expect(303);
  await waitForEmptyOutbox(service);
  assert.equal(service.listMail('retried@example.com').length, 1);
});

test('staff can discard rejected mail', async () => {
  await insertRejectedMail('discarded@example.com');
  await staff.postForm('/console/rejected-mail/discard').expect(303);
  assert.equal(await countRows(service, 'outbox'), 0);
});
