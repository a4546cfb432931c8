import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { resolveDatabaseUrl } from '../../../dev/database/localPostgres.js';
import { startHttpServer } from '../../../dev/httpServer.js';

/** Runs `npm run dev`, expects it to exit with 1, and returns what it printed. */
async function runFailingDev(environment, args = []) {
  const ports = { PORT: await getPort(), MAILBOX_PORT: await getPort(), APP_PORT: await getPort() };
  const options = { env: { ...process.env, ...ports, ...environment }, timeout: 120_000 };
  const result = await promisify(execFile)(
    process.execPath,
    ['dev/bin/dev.js', ...args],
    options,
  ).catch((error) => error);
  assert.equal(result.code, 1);
  assert.doesNotMatch(result.stderr, /\n\s+at /, 'expected no stack trace');
  return result.stderr;
}

test('an unreachable database is answered with the two commands to run', async () => {
  const message = await runFailingDev({
    DATABASE_URL: `postgres://ann@127.0.0.1:${await getPort()}/marram`,
  });
  assert.match(
    message,
    /sudo service postgresql start\n\s+sudo -u postgres createuser --createdb ann/,
  );
});

test('a refused login is answered with the command that creates the role', async () => {
  const url = new URL(resolveDatabaseUrl());
  url.searchParams.set('user', 'marram_missing_role');
  assert.match(
    await runFailingDev({ DATABASE_URL: url.href }),
    /refused the login.*createuser --createdb marram_missing_role/s,
  );
});

test('a busy port is answered with the variable to set', async (context) => {
  const server = await startHttpServer(() => {});
  context.after(server.stop);
  const { port } = new URL(server.url);
  assert.match(
    await runFailingDev({ APP_PORT: port }),
    new RegExp(`Port ${port} is in use.*APP_PORT=`),
  );
});

test('an unknown option is answered with the list of options', async () => {
  assert.match(await runFailingDev({}, ['--rest']), /--reset {2,}rebuild/);
});
