import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { replaceDatabaseName } from '../../dev/database/localPostgres.js';
import { runContended } from '../support/databaseState.js';
import { publishEvent } from '../support/publishEvent.js';
import { createTestCluster, spawnServer } from '../support/serverProcess.js';
import { createGuest, waitForSignInCode } from '../support/signInGuest.js';
import { waitUntil } from '../support/waitUntil.js';

const cluster = await createTestCluster();
after(cluster.stop);

const START_FAILURES = [
  {
    cause: 'a missing setting',
    overrides: { SECRET_KEY: '' },
    expectedOutput: /^SECRET_KEY is not set: expected 32 characters or more\.\n$/,
  },
  {
    cause: 'a database that does not exist',
    overrides: { DATABASE_URL: replaceDatabaseName(cluster.database.url, 'marram_test_missing') },
    expectedOutput: /^Cannot connect to DATABASE_URL: .*marram_test_missing.*\n$/,
  },
  {
    cause: 'a port that is in use',
    overrides: { PORT: String(cluster.mailbox.port) },
    expectedOutput: /^Cannot listen on HOST 127\.0\.0\.1, PORT \d+: EADDRINUSE\.\n$/,
  },
];

for (const { cause, overrides, expectedOutput } of START_FAILURES) {
  test(`${cause} stops the start with one line`, async () => {
    const server = spawnServer({ ...cluster.environment, ...overrides });
    assert.equal(await server.waitForExit(), 1);
    assert.match(server.output.stdout + server.output.stderr, expectedOutput);
  });
}

test('SIGTERM lets a booking in progress finish, then exits with 0', async () => {
  const event = await publishEvent(cluster);
  const server = await cluster.startServer();
  const guest = await createGuest(server);
  const response = await runContended(cluster, event, {
    sendRequests: () => guest.bookEvent(event),
    blockedCount: 1,
    async whileBlocked() {
      server.kill('SIGTERM');
      await waitUntil(() => server.output.stdout.includes('shutting down'));
    },
  });
  assert.equal(response.status, 201);
  assert.equal(await server.waitForExit(), 0);
});

test('the log of a sign-in holds no code, token or address', async () => {
  const email = 'logged@example.com';
  const server = await cluster.startServer();
  await server.http.post('/auth/code').send({ email }).expect(204);
  const code = await waitForSignInCode(cluster, email);
  const { body } = await server.http.post('/auth/verify').send({ email, code }).expect(200);
  await server.http.get('/profile').auth(body.token, { type: 'bearer' }).expect(200);
  await server.kill('SIGTERM');

  const log = server.output.stdout + server.output.stderr;
  assert.match(log, /"path":"\/profile"/);
  assert.doesNotMatch(log, new RegExp(`\\b${code}\\b|${body.token}|${email}`));
});
