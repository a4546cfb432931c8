import { after, beforeEach } from 'node:test';
import { buildClubContent } from '../fixtures/clubContent.js';
import { publishContent } from './publishContent.js';
import { startTestService } from './testService.js';

/** 13:00 at a club in London. */
const SUMMER_NOON = new Date('2027-07-10T12:00:00Z');

/** Returns the published content, events included, to that of a new database. */
async function resetContent({ db, changeListener }) {
  await db.query(`
    DELETE FROM outbox; DELETE FROM bookings; DELETE FROM events;
    DELETE FROM promotions; DELETE FROM restaurants; DELETE FROM course_status;
    DELETE FROM tips; DELETE FROM pins; DELETE FROM tee_ratings; DELETE FROM holes; DELETE FROM club;
    INSERT INTO holes (number) SELECT generate_series(1, 18);
    INSERT INTO club DEFAULT VALUES`);
  changeListener.emit('reset');
}

/** A service for one test file. Each test starts at SUMMER_NOON with no content. */
export async function startContentFixture() {
  const service = await startTestService();
  service.clock.setTime(SUMMER_NOON);
  after(service.stop);
  beforeEach(async () => {
    service.clock.setTime(SUMMER_NOON);
    await resetContent(service);
  });

  const content = buildClubContent({}, SUMMER_NOON);
  return {
    service,
    content,
    publishRecords: (records, sourceDirectory) => publishContent(service, records, sourceDirectory),
    fetchBody: async (path) => (await service.http.get(path).expect(200)).body,
  };
}
