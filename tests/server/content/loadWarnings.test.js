import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listLoadWarnings } from '../../../server/src/content/loadWarnings.js';
import { startContentFixture } from '../../support/contentFixture.js';

const { service, content, publishRecords } = await startContentFixture();
const context = { db: service.db, mediaDirectory: service.settings.mediaDirectory };

const CASES = [
  [
    'a misspelt field',
    { club: { timezone: 'America/New_York' } },
    'club: ignored the unknown field "timezone".',
  ],
  [
    'places that the file counts as sold',
    { events: [{ id: 'supper', capacity: 10, placesLeft: 2 }] },
    'events[0]: ignored placesLeft, which only bookings lower.',
  ],
  [
    'a length that the file removes',
    { holes: [{ number: 4, lengthsByTee: { white: 400, yellow: 380 } }] },
    'holes: there is no red length for hole 4.',
  ],
  [
    'a media URL that has no file',
    { club: { imageUrl: '/media/clubhouse.jpg' } },
    'MEDIA_DIR has no file for /media/clubhouse.jpg.',
  ],
];

for (const [description, records, expectedWarning] of CASES) {
  test(`a load warns of ${description}`, async () => {
    await publishRecords(content);
    await publishRecords(records);
    assert.deepEqual(await listLoadWarnings(context, records), [expectedWarning]);
  });
}
