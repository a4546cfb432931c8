import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import pino from 'pino';
import { createDatabase, isDatabaseUnavailable } from '../../../server/src/db/database.js';
import { createTestDatabase } from '../../support/testDatabase.js';

const TAKE_LOCK = 'SELECT pg_advisory_xact_lock(1)';

const database = await createTestDatabase();
const options = { databaseUrl: database.url, logger: pino({ level: 'error' }) };
const db = createDatabase({ ...options, statementTimeoutMs: 1000 });
const dbWithoutTimeout = createDatabase(options);
after(async () => {
  await Promise.all([db.close(), dbWithoutTimeout.close()]);
  await database.drop();
});

test('a statement that waits for a lock past the timeout is unavailable', async () => {
  await dbWithoutTimeout.runTransaction(async (transaction) => {
    await transaction.query(TAKE_LOCK);
    await assert.rejects(db.query(TAKE_LOCK), isDatabaseUnavailable);
  });
});

test('a connection that stops responding is unavailable, and is closed', async () => {
  let socket;
  const resultPromise = db.runTransaction((transaction) => {
    socket = transaction.connection.stream.pause();
    return transaction.query('SELECT 1');
  });
  await assert.rejects(resultPromise, isDatabaseUnavailable);
  assert.equal(socket.destroyed, true);
});

test('a transaction that is left idle releases its locks and is unavailable', async () => {
  const resultPromise = db.runTransaction(async (transaction) => {
    await transaction.query(TAKE_LOCK);
    await dbWithoutTimeout.query(TAKE_LOCK);
  });
  await assert.rejects(resultPromise, isDatabaseUnavailable);
});

test('an error in a transaction rolls its writes back', async () => {
  await dbWithoutTimeout.query('CREATE TABLE numbers (value integer)');
  const resultPromise = dbWithoutTimeout.runTransaction(async (transaction) => {
    await transaction.query('INSERT INTO numbers VALUES (1)');
    throw new Error('Refused');
  });
  await assert.rejects(resultPromise, /Refused/);
  assert.equal((await dbWithoutTimeout.query('SELECT FROM numbers')).rowCount, 0);
});
