import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from '../../dev/database/localPostgres.js';

/** Creates an empty, unmigrated database with a random name on the developer's server. */
export async function createTestDatabase() {
  const databaseName = `marram_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(resolveDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url);

  async function runMaintenanceQuery(statement, values) {
    const client = new pg.Client(replaceDatabaseName(url, 'postgres'));
    await client.connect();
    try {
      await client.query(statement, values);
    } finally {
      await client.end();
    }
  }

  const terminateConnections = () =>
    runMaintenanceQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND backend_type = 'client backend'`,
      [databaseName],
    );

  /** Runs `work` while this database, and no other on the server, refuses connections. */
  async function runWhileUnavailable(work) {
    await runMaintenanceQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    try {
      await terminateConnections();
      return await work();
    } finally {
      await runMaintenanceQuery(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
    }
  }

  return { url, terminateConnections, runWhileUnavailable, drop: () => dropDatabase(url) };
}
