import { randomUUID } from 'node:crypto';
import { createClubServiceStandIn } from '../../dev/standIns/clubService/index.js';
import { createClock } from '../../src/device/clock.js';
import { createClubApi } from '../../src/services/club.api.js';
import { buildClubContent, buildEvent } from '../fixtures/clubContent.js';
import { publishContent } from '../support/publishContent.js';
import { publishEvent } from '../support/publishEvent.js';
import { waitForSignInCode } from '../support/signInGuest.js';
import { startTestService } from '../support/testService.js';

// A target is a `clubService` and the controls that a test needs around it.

async function startServerTarget() {
  const service = await startTestService();
  await publishContent(service, buildClubContent());
  return {
    clubService: createClubApi({ serviceUrl: service.url, clock: createClock() }),
    addEvent: (overrides) => publishEvent(service, overrides),
    readCode: (email) => waitForSignInCode(service, email),
    setTime: service.clock.setTime,
    stop: service.stop,
  };
}

async function startStandInTarget() {
  const content = buildClubContent();
  const codesByEmail = new Map();
  let now = Date.now();
  return {
    clubService: createClubServiceStandIn({
      content,
      clock: createClock(() => now),
      onCode: ({ email, code }) => codesByEmail.set(email, code),
    }),
    async addEvent(overrides) {
      const event = buildEvent({ id: randomUUID(), ...overrides }, now);
      content.events.push(event);
      return event;
    },
    readCode: async (email) => codesByEmail.get(email),
    setTime(instant) {
      now = new Date(instant).getTime();
    },
    stop: async () => {},
  };
}

export const TARGETS = {
  'the real server': startServerTarget,
  'the in-memory stand-in': startStandInTarget,
};
