import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertProblem } from '../../support/assertProblem.js';
import {
  assertPlacesConsistent,
  countConfirmedBookings,
  countRows,
  waitForEmptyOutbox,
} from '../../support/databaseState.js';
import { publishEvent } from '../../support/publishEvent.js';
import { createTestCluster } from '../../support/serverProcess.js';
import { createGuest } from '../../support/signInGuest.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createSessions, retryUndecided, runRush } from './support/rush.js';

const CAPACITY = 100;
const GUEST_COUNT = 150;
const FAULT_AFTER_RESPONSES = 30;

const cluster = await createTestCluster();
after(cluster.stop);
// The test that kills it starts its replacement.
let server = await cluster.startServer();

const waitForHealthStatus = (expectedStatus) =>
  waitUntil(async () => (await server.http.get('/health')).status === expectedStatus);

async function prepareRush() {
  return {
    event: await publishEvent(cluster, { capacity: CAPACITY }),
    sessions: await createSessions(cluster, GUEST_COUNT),
    concurrency: 32,
  };
}

const runRushWithFault = (rush, injectFault) =>
  runRush({
    ...rush,
    servers: [server],
    onProgress: (responseCount) => responseCount === FAULT_AFTER_RESPONSES && injectFault(),
  });

async function assertNothingLost(event, results) {
  const confirmations = results.filter(({ status }) => status === 201);
  const bookingIds = confirmations.map(({ body }) => body.id);
  assert.equal(await countRows(cluster, 'bookings WHERE id = ANY($1)', [bookingIds]), CAPACITY);
  assert.equal(confirmations.length, CAPACITY);
  assert.equal(await countConfirmedBookings(cluster, event), CAPACITY);
  await assertPlacesConsistent(server, event.id);

  await waitForEmptyOutbox(cluster);
  for (const { session, body } of confirmations) {
    const [mail] = cluster.listMail(session.email);
    assert.ok(mail?.text.includes(body.reference), `No mail for ${body.reference}`);
  }
}

test('a server killed mid-rush loses no confirmed booking or its mail', async () => {
  const rush = await prepareRush();
  const results = await runRushWithFault(rush, () => server.kill('SIGKILL'));
  assert.ok(results.some(({ status }) => status === null));

  server = await cluster.startServer();
  const finalResults = await retryUndecided({ ...rush, servers: [server] }, results);
  await assertNothingLost(rush.event, finalResults);
});

test('database connections dropped mid-rush lose nothing, and the process recovers', async () => {
  const rush = await prepareRush();
  const results = await runRushWithFault(rush, cluster.database.terminateConnections);
  assert.deepEqual(
    results.filter(({ status }) => ![201, 409, 503].includes(status)),
    [],
  );

  await waitForHealthStatus(200);
  const finalResults = await retryUndecided({ ...rush, servers: [server] }, results);
  await assertNothingLost(rush.event, finalResults);
});

test('bookings made while the mail server is down are mailed when it returns', async () => {
  const rush = await prepareRush();
  const results = await cluster.runWithMailboxDown(async () => {
    const rushResults = await runRush({ ...rush, servers: [server] });
    await waitUntil(() => countRows(cluster, 'outbox WHERE last_error IS NOT NULL'));
    return rushResults;
  });
  await assertNothingLost(rush.event, results);
});

test('the service responds 503 while the database is away, then books again', async () => {
  const event = await publishEvent(cluster);
  const guest = await createGuest(server);
  await cluster.database.runWhileUnavailable(async () => {
    await waitForHealthStatus(503);
    assertProblem(await server.http.get('/events'), 503, 'service_unavailable');
    assertProblem(await guest.bookEvent(event), 503, 'service_unavailable');
    const codeResponse = await server.http.post('/auth/code').send({ email: guest.email });
    assertProblem(codeResponse, 503, 'service_unavailable');
  });
  await guest.bookEvent(event).expect(201);
});
