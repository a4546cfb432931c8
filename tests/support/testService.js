import pino from 'pino';
import supertest from 'supertest';
import { startService } from '../../server/src/service.js';
import { readSettings } from '../../server/src/settings.js';
import { createTestResources } from './testResources.js';

/** A running clock that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant) - Date.now();
    },
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
  };
}

/** Starts the real service, in this process, on the resources of `createTestResources`. */
export async function startTestService() {
  const { dispose, ...resources } = await createTestResources();
  const settings = readSettings(resources.environment);
  const clock = createTestClock();
  const service = await startService({ settings, clock, logger: pino({ level: 'error' }) });

  return {
    ...resources,
    url: settings.publicUrl,
    http: supertest(settings.publicUrl),
    db: service.db,
    changeListener: service.changeListener,
    clock,
    settings,

    async stop() {
      await service.stop();
      await dispose();
    },
  };
}
