import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { SettingsError } from '../settings.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10_000;

// The runner can connect by itself, but it prints a stack trace when that fails.
async function connectClient(databaseUrl) {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    // A lost connection also rejects the query in progress, which is what reports it.
    client.on('error', () => {});
    await client.connect();
    return client;
  } catch (error) {
    const message = `Cannot connect to DATABASE_URL: ${error.message || error.code}.`;
    throw new SettingsError(message, { cause: error });
  }
}

export async function migrateDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Processes that start together wait for the one that holds the migration lock.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
