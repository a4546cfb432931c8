// npm run dev: the demo club on the real service, a mailbox, and Expo on the dev entry.
import pino from 'pino';
import { createDatabase } from '../../server/src/db/database.js';
import { migrateDatabase } from '../../server/src/db/migrate.js';
import { startService } from '../../server/src/service.js';
import { readSettings } from '../../server/src/settings.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  resolveDatabaseUrl,
} from '../database/localPostgres.js';
import { identifyDatabase, seedDemoClub } from '../database/seedDemoClub.js';
import { printBanner } from '../launcher/banner.js';
import { parseCommandLine } from '../launcher/commandLine.js';
import { startExpoServer } from '../launcher/expoServer.js';
import { runUntilInterrupted } from '../launcher/lifecycle.js';
import { requireFreePort } from '../launcher/ports.js';
import { startMailboxPage } from '../mailbox/mailboxPage.js';
import { startSmtpMailbox } from '../mailbox/smtpMailbox.js';
import { startPrintServer } from '../printServer.js';
import { SetupError } from '../setupError.js';
import { TEST_LOGINS } from '../testLogins.js';

const logger = pino({ level: 'warn' });

async function runWithDatabase(databaseUrl, work) {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const db = createDatabase({ databaseUrl, logger });
  return work(db).finally(db.close);
}

async function deleteDemoClub({ databaseUrl }) {
  if ((await runWithDatabase(databaseUrl, identifyDatabase)) === 'other') {
    throw new SetupError('--reset refused: DATABASE_URL holds a club that is not the demo club.');
  }
  await dropDatabase(databaseUrl);
}

await runUntilInterrupted(async (track) => {
  const { reset, ...appOptions } = parseCommandLine();
  const servicePort = await requireFreePort('PORT', 4000);
  const mailboxPort = await requireFreePort('MAILBOX_PORT', 8025);
  const appPort = await requireFreePort('APP_PORT', 8081);

  // SMTP_URL from .env is ignored on purpose: the demo club must never send real mail.
  const mailbox = track(await startSmtpMailbox());
  const settings = readSettings({
    DATABASE_URL: resolveDatabaseUrl(),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Curlew Point Golf Club <office@curlewpoint.example>',
    PUBLIC_URL: `http://localhost:${servicePort}`,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    PORT: String(servicePort),
    MEDIA_DIR: process.env.MEDIA_DIR,
  });

  if (reset) await deleteDemoClub(settings);
  const { databaseUrl, mediaDirectory } = settings;
  await runWithDatabase(databaseUrl, (db) => seedDemoClub({ db, mediaDirectory, now: new Date() }));

  track(await startService({ settings, logger }));
  const mailboxPage = track(
    await startMailboxPage({ port: mailboxPort, messages: mailbox.messages }),
  );
  const printServer = track(await startPrintServer());
  const devOptions = { ...appOptions, servicePort, printUrl: printServer.url };
  const expoServer = track(startExpoServer({ port: appPort, devOptions }));
  await expoServer.waitUntilReady();

  printBanner(appPort, {
    'Club service': settings.publicUrl,
    'Staff console': `${settings.publicUrl}/console`,
    'Sign-in codes': mailboxPage.url,
    'Guest login': `${TEST_LOGINS.guest.email}, or any other address`,
    'Staff login': TEST_LOGINS.staff.email,
  });
  await expoServer.waitForExit();
});
