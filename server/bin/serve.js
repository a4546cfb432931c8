import { existsSync } from 'node:fs';
import pino from 'pino';
import { startService } from '../src/service.js';
import { readSettings } from '../src/settings.js';

if (existsSync('.env')) process.loadEnvFile();

try {
  const logger = pino();
  const service = await startService({ settings: readSettings(process.env), logger });
  logger.info({ port: service.port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, service.stop);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
