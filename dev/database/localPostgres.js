import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../setupError.js';

// Where psql looks for the socket: Debian and Red Hat builds, then Homebrew and source builds.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const REFUSED_LOGIN_CODES = ['28000', '28P01'];
const UNKNOWN_DATABASE_CODE = '3D000';
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** DATABASE_URL from the environment or .env, else the OS user on the local socket. */
export function resolveDatabaseUrl() {
  if (existsSync('.env')) process.loadEnvFile();
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = encodeURIComponent(PGHOST ?? socketDirectory ?? 'localhost');
  return `postgres://${encodeURIComponent(PGUSER)}@${host}:${PGPORT}/marram_dev`;
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

const getDatabaseName = (databaseUrl) => new pg.Client(databaseUrl).database;
const quoteDatabaseName = (databaseUrl) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

function explainFailure(error, { host, port, user }) {
  const startCommand = '  sudo service postgresql start';
  const roleCommand = `  sudo -u postgres createuser --createdb ${user}`;
  const alternative = 'To use another server or login, set DATABASE_URL in .env.';
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE) {
    const grantCommand = `  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
    return [`PostgreSQL refused: ${error.message}. To allow it:`, grantCommand, alternative];
  }
  if (REFUSED_LOGIN_CODES.includes(error.code) || error.message.startsWith('SASL')) {
    const cause = `PostgreSQL refused the login "${user}" (${error.message}). To create the role:`;
    return [cause, roleCommand, alternative];
  }
  const cause = `PostgreSQL is not answering at ${host}:${port} (${error.code ?? error.message}).`;
  return [`${cause} On Debian or Ubuntu:`, startCommand, roleCommand, alternative];
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new SetupError(explainFailure(error, client).join('\n'), { cause: error });
  } finally {
    await client.end();
  }
}

const runMaintenanceStatement = (databaseUrl, statement) =>
  runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE_CODE) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl) {
  // DROP ... WITH (FORCE) is refused when an autovacuum worker, which is not ours, is connected.
  await runMaintenanceStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE usename = current_user AND datname = ${pg.escapeLiteral(getDatabaseName(databaseUrl))}`,
  );
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)}`,
  );
}
