import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { seedDemoClub } from '../../../dev/database/seedDemoClub.js';
import { buildClubContent } from '../../fixtures/clubContent.js';
import { publishContent } from '../../support/publishContent.js';
import { startTestService } from '../../support/testService.js';

const DAY_MS = 86_400_000;

const seedService = ({ db, settings }, now) =>
  seedDemoClub({ db, mediaDirectory: settings.mediaDirectory, now });

describe('a demo database started again after 170 days', async () => {
  const service = await startTestService();
  const getBody = async (path) => (await service.http.get(path)).body;
  const summariseEvent = ({ id, status, placesLeft, startsAt }) => [
    id,
    status,
    placesLeft,
    startsAt.slice(11, 16),
  ];
  let firstEvents;

  before(async () => {
    await seedService(service, new Date());
    firstEvents = await getBody('/events');
    await service.db.query("UPDATE promotions SET title = 'Edited' WHERE id = 'twilight-golf'");
    await service.db.query("DELETE FROM promotions WHERE id = 'club-hire'");
    const later = new Date(Date.now() + 170 * DAY_MS);
    await seedService(service, later);
    service.clock.setTime(later);
  });
  after(service.stop);

  test('has each event in the same state, at the same time of day', async () => {
    assert.deepEqual(
      (await getBody('/events')).map(summariseEvent),
      firstEvents.map(summariseEvent),
    );
  });

  test("keeps the developer's edit and deletion", async () => {
    const promotions = await getBody('/promotions');
    assert.equal(promotions[0].title, 'Edited');
    assert.equal(promotions.length, 4);
  });

  test("has today's course status and pins", async () => {
    assert.equal((await getBody('/club')).courseStatus.condition, 'open');
    assert.notEqual((await getBody('/holes'))[0].pin, null);
  });
});

test("another club's database is left untouched", async (context) => {
  const service = await startTestService();
  context.after(service.stop);
  await publishContent(service, buildClubContent());
  await seedService(service, new Date());
  assert.equal((await service.http.get('/club')).body.name, 'Test Links Golf Club');
  assert.equal((await service.db.query('SELECT FROM staff')).rowCount, 0);
});
