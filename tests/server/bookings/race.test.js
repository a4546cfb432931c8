import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { POOL_SIZE } from '../../../server/src/db/database.js';
import {
  countConfirmedBookings,
  runContended,
  waitForEmptyOutbox,
} from '../../support/databaseState.js';
import { fetchListedEvent, publishEvent } from '../../support/publishEvent.js';
import { createTestCluster } from '../../support/serverProcess.js';
import { createGuest } from '../../support/signInGuest.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createSessions, retryUndecided, runRush } from './support/rush.js';

const UNGUARDED_SERVER_PATH = 'tests/server/bookings/support/unguardedServer.js';

const cluster = await createTestCluster();
after(cluster.stop);
const sessions = await createSessions(cluster, 1000);

const startTwoServers = (scriptPath) =>
  Promise.all([cluster.startServer(scriptPath), cluster.startServer(scriptPath)]);

function countOutcomes(results) {
  const counts = {};
  for (const { body, failure } of results) {
    const outcome = failure ?? body.code ?? body.status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function raceForHundredPlaces(servers) {
  const event = await publishEvent(cluster, { capacity: 100 });
  const firstResults = await runContended(cluster, event, {
    sendRequests: () => runRush({ servers, event, sessions, concurrency: 240 }),
    blockedCount: servers.length * POOL_SIZE,
  });
  // On a slow machine, a request can time out in the pool's queue and get a 503.
  const results = await retryUndecided({ servers, event }, firstResults);
  return { results, soldCount: await countConfirmedBookings(cluster, event) };
}

describe('two server processes', () => {
  let servers;
  before(async () => {
    servers = await startTwoServers();
  });
  after(cluster.killServers);

  test('1,000 guests racing over two processes buy exactly 100 places, each mailed once', async () => {
    const { results, soldCount } = await raceForHundredPlaces(servers);
    const winners = results.filter(({ status }) => status === 201);
    assert.equal(soldCount, 100);
    assert.deepEqual(countOutcomes(results), { confirmed: 100, event_full: 900 });

    await waitForEmptyOutbox(cluster);
    const recipients = cluster.mailbox.messages.flatMap((message) => message.recipients);
    assert.deepEqual(recipients.sort(), winners.map(({ session }) => session.email).sort());
  });

  test("a booking in one process invalidates the other's snapshot", async () => {
    const event = await publishEvent(cluster, { capacity: 2 });
    const [writer, reader] = servers;
    assert.equal((await fetchListedEvent(reader, event)).status, 'open');
    await (await createGuest(writer)).bookEvent(event, 2).expect(201);
    await waitUntil(async () => (await fetchListedEvent(reader, event)).status === 'full');
  });
});

test('control: the same race oversells on servers that have no guard', async () => {
  const { soldCount } = await raceForHundredPlaces(await startTwoServers(UNGUARDED_SERVER_PATH));
  assert.ok(soldCount > 100, `soldCount is ${soldCount}`);
});
