import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { CONTENT_RESPONSE_SCHEMAS } from '../../../server/src/content/responses.schema.js';
import { buildClubContent } from '../../fixtures/clubContent.js';
import { publishContent } from '../../support/publishContent.js';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);

const fetchBody = async (path) => (await service.http.get(path).expect(200)).body;

describe('a published club', () => {
  const content = buildClubContent();
  before(() => publishContent(service, content));

  const LIST_PATHS = {
    promotions: '/promotions',
    events: '/events',
    restaurants: '/restaurants',
    menuItems: '/menu-items',
    holes: '/holes',
    tips: '/tips',
  };
  for (const [listName, path] of Object.entries(LIST_PATHS)) {
    test(`GET ${path} returns the loaded records`, async () => {
      assert.deepEqual(await fetchBody(path), content[listName]);
    });
  }

  test('GET /club returns the loaded club', async () => {
    const club = await fetchBody('/club');
    assert.deepEqual(club, { ...content.club, utcOffsets: club.utcOffsets });
  });

  test('each response matches its documented schema', async () => {
    for (const [path, schema] of Object.entries(CONTENT_RESPONSE_SCHEMAS)) {
      const body = await fetchBody(path);
      assert.deepEqual(schema.parse(body), body);
    }
  });
});
