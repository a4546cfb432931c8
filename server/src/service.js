import { once } from 'node:events';
import { createApp } from './app.js';
import { deleteExpiredSignInData } from './auth/auth.queries.js';
import { startBackgroundLoop } from './backgroundLoop.js';
import { lapseClosedWaitingLists } from './bookings/waitingList.service.js';
import { ChangeListener } from './db/changeListener.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { closeServer } from './http/closeServer.js';
import { createHttpServer } from './http/createHttpServer.js';
import { createMailer } from './mail/mailer.js';
import { startMailWorker } from './mail/mailWorker.js';
import { startMediaCleanup } from './media/mediaCleanup.js';
import { SettingsError } from './settings.js';

const STATEMENT_TIMEOUT_MS = 10_000;
const WAITING_LIST_SWEEP_INTERVAL_MS = 10_000;
const SIGN_IN_CLEANUP_INTERVAL_MS = 3_600_000;

const HTTP_OPTIONS = {
  // Node's default of 5 minutes is too short to upload a 500 MB video over a slow connection.
  requestTimeout: 30 * 60_000,
  // At Node's default of 5 seconds, a busy process resets connections that a client or proxy has
  // just reused. This is longer than the 60 seconds for which proxies usually keep one idle.
  keepAliveTimeout: 75_000,
};

const systemClock = { now: () => new Date() };

async function startListening(server, { host, port }) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const message = `Cannot listen on HOST ${host}, PORT ${port}: ${error.code}.`;
    throw new SettingsError(message, { cause: error });
  }
}

function startBackgroundLoops(dependencies) {
  const { db, changeListener, clock, logger } = dependencies;
  const mailWorker = startMailWorker(dependencies);
  // Nearly all mail is queued together with a change to an event or a sign-in code.
  changeListener.on('change', mailWorker.wake);
  const waitingListSweep = startBackgroundLoop({
    name: 'waiting list sweep',
    intervalMs: WAITING_LIST_SWEEP_INTERVAL_MS,
    runTask: () => lapseClosedWaitingLists(db, clock.now()),
    logger,
  });
  const signInCleanup = startBackgroundLoop({
    name: 'sign-in cleanup',
    intervalMs: SIGN_IN_CLEANUP_INTERVAL_MS,
    runTask: () => deleteExpiredSignInData(db, clock.now()),
    logger,
  });
  return [mailWorker, waitingListSweep, signInCleanup, startMediaCleanup(dependencies)];
}

/** Migrates the database, then serves HTTP and sends mail until `stop` is called. */
export async function startService({ settings, logger, clock = systemClock }) {
  const { databaseUrl } = settings;
  await migrateDatabase(databaseUrl);
  const db = createDatabase({ databaseUrl, logger, statementTimeoutMs: STATEMENT_TIMEOUT_MS });
  const changeListener = new ChangeListener({ databaseUrl, logger });
  const mailer = createMailer(settings);
  const dependencies = { db, changeListener, mailer, clock, settings, logger };

  // Nothing has connected yet, so a failure to listen leaves nothing open.
  const server = createHttpServer(createApp(dependencies), HTTP_OPTIONS);
  await startListening(server, settings);
  await changeListener.connect();
  const loops = startBackgroundLoops(dependencies);

  async function stop() {
    await Promise.all([closeServer(server), ...loops.map((loop) => loop.stop())]);
    mailer.close();
    await changeListener.close();
    await db.close();
  }
  return { port: server.address().port, db, changeListener, stop };
}
