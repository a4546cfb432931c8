import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import pino from 'pino';
import { SMTPServer } from 'smtp-server';
import { deleteExpiredSignInData } from '../../../server/src/auth/auth.queries.js';
import { encryptText, hashToken } from '../../../server/src/auth/secrets.js';
import { startSession } from '../../../server/src/auth/sessions.service.js';
import { cancelBooking } from '../../../server/src/bookings/bookings.service.js';
import { createBooking } from '../../../server/src/bookings/newBooking.service.js';
import {
  claimDueMail,
  listFailingMail,
  retryRejectedMail,
} from '../../../server/src/mail/delivery.queries.js';
import { createMailer } from '../../../server/src/mail/mailer.js';
import { startMailWorker } from '../../../server/src/mail/mailWorker.js';
import { queueAnnouncement, queueSignInCode } from '../../../server/src/mail/outbox.queries.js';
import { readSettings } from '../../../server/src/settings.js';
import { countRows, waitForEmptyOutbox } from '../../support/databaseState.js';
import { publishEvent } from '../../support/publishEvent.js';
import { createTestCluster } from '../../support/serverProcess.js';
import { waitUntil } from '../../support/waitUntil.js';

const cluster = await createTestCluster();
const { clock, db } = cluster;
const settings = readSettings(cluster.environment);
after(cluster.stop);
beforeEach(() => db.query('DELETE FROM outbox; DELETE FROM bookings; DELETE FROM guests'));

function queueCode(recipient, code = '123456') {
  const encryptedCode = encryptText(settings.secretKey, code);
  return queueSignInCode(db, recipient, { audience: 'guest', encryptedCode });
}

/** Returns the announced event. */
async function queueAnnouncementFor(recipient) {
  const event = await publishEvent(cluster);
  await db.query('INSERT INTO guests (email, notify_events) VALUES ($1, true)', [recipient]);
  await queueAnnouncement(db, event.id);
  return event;
}

/** Returns the booking. */
async function queueConfirmation() {
  const event = await publishEvent(cluster);
  const tokenHash = hashToken(await startSession(cluster, 'booked@example.com'));
  const request = { eventId: event.id, partySize: 1, note: '' };
  return (await createBooking(db, tokenHash, request, new Date())).booking;
}

async function queueConfirmationAndCancellation() {
  const { guestId, id } = await queueConfirmation();
  await cancelBooking(db, { guestId, bookingId: id }, new Date());
}

async function claimKinds() {
  const mails = await claimDueMail(db, { limit: 10, leaseSeconds: 600 });
  return mails.map(({ kind }) => kind);
}

async function claimRecipients({ limit = 10, leaseSeconds = 600 } = {}) {
  const mails = await claimDueMail(db, { limit, leaseSeconds });
  return mails.map(({ recipient }) => recipient);
}

/** Returns the array that collects the worker's log lines. */
function startWorker(testContext, smtpUrl = settings.smtpUrl) {
  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const mailer = createMailer({ smtpUrl });
  const worker = startMailWorker({ db, mailer, clock, settings, logger });
  testContext.after(async () => {
    await worker.stop();
    mailer.close();
  });
  return logLines;
}

/** Returns the URL of an SMTP server that answers every recipient with `responseCode`. */
async function startRefusingServer(testContext, responseCode) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: ({ address }, session, callback) =>
      callback(Object.assign(new Error(`Mailbox unavailable: ${address}`), { responseCode })),
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  testContext.after(() => smtpServer.close());
  return `smtp://127.0.0.1:${server.address().port}`;
}

const waitForFailingMail = () => waitUntil(async () => (await listFailingMail(db, 1))[0]);

test('a leased mail is not claimed again', async () => {
  await queueCode('leased@example.com');
  const claims = await Promise.all(Array.from({ length: 5 }, () => claimRecipients()));
  assert.deepEqual(claims.flat(), ['leased@example.com']);
});

test('a mail is claimed again once its lease has ended', async () => {
  await queueCode('abandoned@example.com');
  await claimRecipients({ leaseSeconds: 0 });
  assert.deepEqual(await claimRecipients(), ['abandoned@example.com']);
});

test('a sign-in code is claimed before an older announcement', async () => {
  await queueAnnouncementFor('news@example.com');
  await queueCode('urgent@example.com');
  assert.deepEqual(await claimRecipients({ limit: 1 }), ['urgent@example.com']);
});

test('only the newest unsent code for an address is mailed', async (t) => {
  await queueCode('resent@example.com', '111111');
  await queueCode('resent@example.com', '222222');
  startWorker(t);
  await waitForEmptyOutbox(cluster);
  const subjects = cluster.listMail('resent@example.com').map(({ subject }) => subject);
  assert.deepEqual(subjects, ['222222 is your sign-in code']);
});

test('a code that expired in the outbox is discarded', async (t) => {
  await queueCode('expired@example.com');
  await db.query('UPDATE outbox SET expires_at = now()');
  startWorker(t);
  await waitForEmptyOutbox(cluster);
  assert.deepEqual(cluster.listMail('expired@example.com'), []);
});

test('an unsent announcement is discarded once its guest has unsubscribed', async (t) => {
  await queueAnnouncementFor('unsubscribed@example.com');
  await db.query('UPDATE guests SET notify_events = false');
  startWorker(t);
  await waitForEmptyOutbox(cluster);
  assert.deepEqual(cluster.listMail('unsubscribed@example.com'), []);
});

test('an unsent announcement is discarded once its event is cancelled', async (t) => {
  const event = await queueAnnouncementFor('subscribed@example.com');
  await publishEvent(cluster, { ...event, status: 'cancelled' });
  startWorker(t);
  await waitForEmptyOutbox(cluster);
  assert.deepEqual(cluster.listMail('subscribed@example.com'), []);
});

test('a 4xx reply is recorded and the mail is scheduled again', async (t) => {
  await queueCode('greylisted@example.com');
  startWorker(t, await startRefusingServer(t, 451));
  const { isRejected, lastError } = await waitForFailingMail();
  assert.equal(isRejected, false);
  assert.match(lastError, /451 Mailbox unavailable/);
});

test('a 5xx reply suspends the mail and keeps it for staff', async (t) => {
  await queueCode('unknown@example.com');
  startWorker(t, await startRefusingServer(t, 550));
  assert.equal((await waitForFailingMail()).isRejected, true);
});

test('the log of a rejection holds the reply code but not the address', async (t) => {
  await queueCode('private@example.com');
  const logLines = startWorker(t, await startRefusingServer(t, 550));
  await waitForFailingMail();
  assert.match(logLines.join(), /550 to RCPT TO/);
  assert.doesNotMatch(logLines.join(), /private@example/);
});

test('a rejected sign-in code is deleted once it has expired', async () => {
  await queueCode('mistyped@example.com');
  await db.query('UPDATE outbox SET next_attempt_at = NULL, expires_at = now()');
  await deleteExpiredSignInData(db, new Date());
  assert.equal(await countRows(cluster, 'outbox'), 0);
});

test("a booking's next mail is not claimed while its previous one is unsent", async () => {
  await queueConfirmationAndCancellation();
  assert.deepEqual(await claimKinds(), ['booking_confirmed']);
  assert.deepEqual(await claimKinds(), []);
});

test("a rejected mail does not block its booking's next one", async () => {
  await queueConfirmationAndCancellation();
  await db.query(`UPDATE outbox SET next_attempt_at = NULL WHERE kind = 'booking_confirmed'`);
  assert.deepEqual(await claimKinds(), ['booking_cancelled']);
});

test('a retry by staff discards the confirmation of a booking that is now cancelled', async () => {
  await queueConfirmationAndCancellation();
  await db.query('UPDATE outbox SET next_attempt_at = NULL');
  await retryRejectedMail(db);
  assert.deepEqual(await claimKinds(), ['booking_cancelled']);
});

test('a retry by staff resends the confirmation of a booking that is unchanged', async () => {
  await queueConfirmation();
  await db.query('UPDATE outbox SET next_attempt_at = NULL');
  await retryRejectedMail(db);
  assert.deepEqual(await claimKinds(), ['booking_confirmed']);
});
