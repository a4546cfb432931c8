import pg from 'pg';

// Bookings contend for one row, where more connections lower the throughput.
export const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 8000;

// SQLSTATE classes 08 and 57 (connection lost, statement timeout, shutdown), then socket errors.
const UNAVAILABLE_CODE = /^(08...|57...|53300|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered)/;

export function isDatabaseUnavailable(error) {
  return (
    error.syscall === 'connect' ||
    error.severity === 'FATAL' ||
    UNAVAILABLE_CODE.test(error.code) ||
    UNAVAILABLE_MESSAGE.test(error.message)
  );
}

const tryRollback = (client) =>
  client.query('ROLLBACK').then(
    () => true,
    () => false,
  );

const buildTimeoutOptions = (statementTimeoutMs) => ({
  // A booking that waits for a lock must not commit long after the app has stopped looking for it.
  statement_timeout: statementTimeoutMs,
  // Enforced by the client, for a server that stops responding but keeps the connection open.
  query_timeout: statementTimeoutMs * 1.5,
  // A process that hangs inside a transaction would otherwise hold an event's lock indefinitely.
  idle_in_transaction_session_timeout: statementTimeoutMs * 3,
});

/**
 * Query functions take either this object or the client that `runTransaction` passes in.
 * Without `statementTimeoutMs`, statements and transactions have no time limit.
 */
export function createDatabase({ databaseUrl, logger, statementTimeoutMs }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...(statementTimeoutMs && buildTimeoutOptions(statementTimeoutMs)),
  });
  // An unhandled 'error' event on the pool or on a checked-out client ends the process.
  const logConnectionError = (error) => logger.warn(`database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function runTransaction(work) {
    const client = await pool.connect();
    let isReusable = true;
    try {
      await client.query('BEGIN');
      const result = await work(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      // A stalled connection would not answer ROLLBACK. Closing it also rolls back.
      isReusable = !isDatabaseUnavailable(error) && (await tryRollback(client));
      throw error;
    } finally {
      client.release(!isReusable);
    }
  }

  return {
    query: (statement, values) => pool.query(statement, values),
    runTransaction,
    close: () => pool.end(),
  };
}
