import pg from 'pg';

// Bookings contend for one row, where more connections lower the throughput.
export const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 8000;

// SQLSTATE classes 08 and 57P (connection lost, server shutting down), then socket errors.
const UNAVAILABLE_CODE = /^(08...|57P0.|53300|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

export function isDatabaseUnavailable(error) {
  return (
    error.syscall === 'connect' ||
    error.severity === 'FATAL' ||
    UNAVAILABLE_CODE.test(error.code) ||
    UNAVAILABLE_MESSAGE.test(error.message)
  );
}

/** Query functions take either this object or the client that `runTransaction` passes in. */
export function createDatabase({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // An unhandled 'error' event on the pool or on a checked-out client ends the process.
  const logConnectionError = (error) => logger.warn(`database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  async function runTransaction(work) {
    const client = await pool.connect();
    let rollbackError;
    try {
      await client.query('BEGIN');
      const result = await work(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((cause) => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  return {
    query: (statement, values) => pool.query(statement, values),
    runTransaction,
    close: () => pool.end(),
  };
}
