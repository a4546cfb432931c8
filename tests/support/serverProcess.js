import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import pino from 'pino';
import supertest from 'supertest';
import { createDatabase } from '../../server/src/db/database.js';
import { migrateDatabase } from '../../server/src/db/migrate.js';
import { createTestResources } from './testResources.js';
import { waitUntil } from './waitUntil.js';

const START_TIMEOUT_MS = 60_000;

/** Runs `scriptPath` with only `environment`, in a directory that has no .env file. */
export function spawnServer(environment, scriptPath = 'server/bin/serve.js') {
  const child = spawn(process.execPath, [resolve(scriptPath)], {
    cwd: environment.MEDIA_DIR,
    env: environment,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);

  return {
    output,
    waitForExit: () => exitCodePromise,
    kill(signal) {
      child.kill(signal);
      return exitCodePromise;
    },
  };
}

/** Like startTestService, but `startServer` runs each server as a process of its own. */
export async function createTestCluster() {
  const { dispose, ...resources } = await createTestResources();
  const databaseUrl = resources.database.url;
  await migrateDatabase(databaseUrl);
  const db = createDatabase({ databaseUrl, logger: pino({ level: 'error' }) });
  const shared = { ...resources, db, clock: { now: () => new Date() } };

  const servers = [];
  const killServers = () => Promise.all(servers.splice(0).map(({ kill }) => kill('SIGKILL')));

  async function startServer(scriptPath) {
    const server = spawnServer({ ...resources.environment, PORT: '0' }, scriptPath);
    servers.push(server);
    const [, port] = await waitUntil(() => /"port":(\d+)/.exec(server.output.stdout), {
      timeoutMs: START_TIMEOUT_MS,
    });
    const url = `http://127.0.0.1:${port}`;
    return { ...shared, ...server, url, http: supertest(url) };
  }

  async function stop() {
    await killServers();
    await db.close();
    await dispose();
  }

  return { ...shared, startServer, killServers, stop };
}
