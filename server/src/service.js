import { once } from 'node:events';
import { createServer } from 'node:http';
import { createTransport } from 'nodemailer';
import { createApp } from './app.js';
import { ChangeListener } from './db/changeListener.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';

export const systemClock = { now: () => new Date() };

/** Migrates the database, then serves HTTP until `stop` is called. */
export async function startService({ settings, logger, clock = systemClock }) {
  const { databaseUrl } = settings;
  await migrateDatabase(databaseUrl);
  const db = createDatabase({ databaseUrl, logger });
  const changeListener = new ChangeListener({ databaseUrl, logger });
  await changeListener.connect();
  const mailer = createTransport(settings.smtpUrl, { from: settings.mailFrom });

  const server = createServer(createApp({ db, changeListener, mailer, clock, settings, logger }));
  await once(server.listen(settings.port, settings.host), 'listening');

  async function stop() {
    server.close();
    server.closeAllConnections();
    await changeListener.close();
    await db.close();
  }
  return { port: server.address().port, db, stop };
}
