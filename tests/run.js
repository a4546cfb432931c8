// npm test [-- PATH...]: runs tests/src under Jest and the rest under Node's test runner.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, normalize } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { findChromium } from '../dev/chromium.js';
import { SetupError } from '../dev/setupError.js';
import { exportWebBuild } from './e2e/support/webBuild.js';
import { createTestDatabase } from './support/testDatabase.js';

const JEST_RESULT_PATH = '.cache/jest-result.json';
const FILE_TIMEOUT_MS = 10 * 60_000;
// Each file holds up to 11 of PostgreSQL's default 100 connections.
const CONCURRENCY = Math.min(4, availableParallelism());

const isUnder = (directory) => (file) => file.startsWith(normalize(directory));

function runJest(files) {
  mkdirSync('.cache', { recursive: true });
  rmSync(JEST_RESULT_PATH, { force: true });
  const options = ['--json', `--outputFile=${JEST_RESULT_PATH}`, `--maxWorkers=${CONCURRENCY}`];
  const args = ['node_modules/jest/bin/jest.js', ...options, '--runTestsByPath', ...files];
  spawnSync(process.execPath, args, { stdio: 'inherit' });
  const result = JSON.parse(readFileSync(JEST_RESULT_PATH, 'utf8'));
  return {
    passed: result.numPassedTests,
    failed: result.numFailedTests + result.numRuntimeErrorTestSuites,
  };
}

async function runNodeTests(files) {
  const counts = { passed: 0, failed: 0 };
  const events = run({ files, concurrency: CONCURRENCY, timeout: FILE_TIMEOUT_MS });
  events.on('test:pass', ({ details }) => {
    if (details.type !== 'suite') counts.passed += 1;
  });
  events.on('test:fail', ({ details }) => {
    if (details.error.failureType !== 'subtestsFailed') counts.failed += 1;
  });
  await pipeline(events, new spec(), process.stdout, { end: false });
  return counts;
}

async function runTests(paths) {
  const files = readdirSync('tests', { recursive: true })
    .map((file) => join('tests', file))
    .filter((file) => /\.test\.jsx?$/.test(file) && paths.some((path) => isUnder(path)(file)));
  const jestFiles = files.filter(isUnder('tests/src/'));
  const nodeFiles = files.filter((file) => !jestFiles.includes(file));

  // Fails with one message, before any test, when PostgreSQL or Chromium is missing.
  if (nodeFiles.length > 0) await (await createTestDatabase()).drop();
  if (files.some(isUnder('tests/e2e/'))) {
    findChromium();
    console.log('Exporting the web build…');
    await exportWebBuild();
  }

  const results = [];
  if (jestFiles.length > 0) results.push(runJest(jestFiles));
  if (nodeFiles.length > 0) results.push(await runNodeTests(nodeFiles));
  const sumResults = (key) => results.reduce((total, result) => total + result[key], 0);
  return { passed: sumResults('passed'), failed: sumResults('failed') };
}

try {
  const paths = process.argv.slice(2);
  const { passed, failed } = await runTests(paths.length > 0 ? paths : ['tests']);
  console.log(`\n${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 || passed === 0 ? 1 : 0;
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
