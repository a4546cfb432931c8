import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { startSmtpMailbox } from '../../dev/mailbox/smtpMailbox.js';
import { createTestDatabase } from './testDatabase.js';
import { waitUntil } from './waitUntil.js';

/** A throwaway database, media directory and SMTP mailbox, and the `environment` that names them. */
export async function createTestResources() {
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
  let runningMailbox = mailbox;

  const listMail = (recipient, subjectPattern = /./) =>
    mailbox.messages.filter(
      ({ recipients, subject }) => recipients.includes(recipient) && subjectPattern.test(subject),
    );

  return {
    database,
    environment,
    mailbox,
    listMail,

    /** Resolves to the newest message for `recipient` whose subject matches `subjectPattern`. */
    waitForMail: (recipient, subjectPattern) =>
      waitUntil(() => listMail(recipient, subjectPattern).at(-1)),

    async runWithMailboxDown(work) {
      await runningMailbox.stop();
      try {
        return await work();
      } finally {
        runningMailbox = await startSmtpMailbox({ port: mailbox.port, messages: mailbox.messages });
      }
    },

    async dispose() {
      await runningMailbox.stop();
      await database.drop();
      await rm(environment.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
