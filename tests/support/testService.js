import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import pino from 'pino';
import supertest from 'supertest';
import { startSmtpMailbox } from '../../dev/mailbox/smtpMailbox.js';
import { startService } from '../../server/src/service.js';
import { readSettings } from '../../server/src/settings.js';
import { createTestDatabase } from './testDatabase.js';
import { waitUntil } from './waitUntil.js';

/** A running clock that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant) - Date.now();
    },
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
  };
}

/** Starts the real service on a throwaway database, media directory and SMTP mailbox. */
export async function startTestService() {
  const database = await createTestDatabase();
  const mailbox = await startSmtpMailbox();
  const port = await getPort({ host: '127.0.0.1' });
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Test Club <club@example.com>',
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: 'test-secret-key-test-secret-key-1234',
    HOST: '127.0.0.1',
    PORT: String(port),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'marram-media-')),
  };
  const settings = readSettings(environment);
  const clock = createTestClock();
  const service = await startService({ settings, clock, logger: pino({ level: 'error' }) });

  return {
    url: settings.publicUrl,
    http: supertest(settings.publicUrl),
    db: service.db,
    changeListener: service.changeListener,
    clock,
    settings,
    environment,
    mailbox,

    /** Resolves to the newest message for `recipient` whose subject matches `subjectPattern`. */
    waitForMail: (recipient, subjectPattern = /./) =>
      waitUntil(() =>
        mailbox.messages.findLast(
          ({ recipients, subject }) =>
            recipients.includes(recipient) && subjectPattern.test(subject),
        ),
      ),

    async stop() {
      await service.stop();
      await mailbox.stop();
      await database.drop();
      await rm(settings.mediaDirectory, { recursive: true, force: true });
    },
  };
}
