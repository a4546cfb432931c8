import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_ROOT } from '../../../dev/expoCli.js';
import { startHttpServer } from '../../../dev/httpServer.js';

const BUILD_DIRECTORY = join(PROJECT_ROOT, 'dev/.expo/web-build');

/** Exports the dev entry for the browser, minified as a release is. */
export async function exportWebBuild() {
  const args = [EXPO_CLI_PATH, 'export', '-p', 'web', '--output-dir', BUILD_DIRECTORY, 'dev'];
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  await promisify(execFile)(process.execPath, args, { cwd: PROJECT_ROOT, env });
}

export async function serveWebBuild(directory = BUILD_DIRECTORY) {
  if (!existsSync(directory))
    throw new Error(`${directory} is missing: run the tests with npm test.`);
  const app = express()
    .use(express.static(directory))
    .use((request, response) => response.sendFile('index.html', { root: directory }));
  return startHttpServer(app);
}
