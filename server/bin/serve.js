import { existsSync } from 'node:fs';
import pino from 'pino';
import { startService } from '../src/service.js';
import { readSettings } from '../src/settings.js';

if (existsSync('.env')) process.loadEnvFile();

// Asynchronous, so that a request does not wait for its log line. pino flushes on exit.
const logger = pino(pino.destination({ sync: false }));

function waitForSignal() {
  return new Promise((resolve) => {
    // The handlers stay installed, because npm forwards a signal that the terminal also sends.
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

try {
  const service = await startService({ settings: readSettings(process.env), logger });
  const signalPromise = waitForSignal();
  logger.info({ port: service.port }, 'listening');
  logger.info({ signal: await signalPromise }, 'shutting down');
  await service.stop();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
