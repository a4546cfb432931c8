import { existsSync } from 'node:fs';
import { SettingsError } from '../../server/src/settings.js';
import { SetupError } from '../setupError.js';

/**
 * Runs `startAll(track)`, where `track(part)` registers anything with a `stop` method. Every part
 * is stopped, newest first, on a signal or when `startAll` settles.
 */
export async function runUntilInterrupted(startAll) {
  if (existsSync('.env')) process.loadEnvFile();
  const parts = [];
  function track(part) {
    parts.unshift(part);
    return part;
  }
  const interruption = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });

  try {
    await Promise.race([startAll(track), interruption]);
  } catch (error) {
    const isExpected = error instanceof SetupError || error instanceof SettingsError;
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  }
  for (const part of parts) await part.stop();
  process.exit();
}
