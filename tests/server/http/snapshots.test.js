import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { fetchListedEvent, publishEvent } from '../../support/publishEvent.js';
import { startTestService } from '../../support/testService.js';
import { waitUntil } from '../../support/waitUntil.js';

const service = await startTestService();
after(service.stop);

const fetchTitle = async (event) => (await fetchListedEvent(service, event)).title;
const updateTitle = (db, event, title) =>
  db.query('UPDATE events SET title = $2 WHERE id = $1', [event.id, title]);

/** Returns once the event is in the snapshot and its notification has been handled. */
async function publishCachedEvent() {
  const event = await publishEvent(service, { title: 'Original' });
  const tables = [];
  const recordTable = (table) => tables.push(table);
  service.changeListener.on('change', recordTable);
  // Notifications arrive in commit order, so this one follows the event's.
  await service.db.query(`NOTIFY table_changed, 'marker'`);
  await waitUntil(() => tables.includes('marker'));
  service.changeListener.off('change', recordTable);
  await fetchTitle(event);
  return event;
}

const updateTitleWithoutNotifying = (event, title) =>
  service.db.runTransaction(async (transaction) => {
    await transaction.query('ALTER TABLE events DISABLE TRIGGER notify_changed');
    await updateTitle(transaction, event, title);
    await transaction.query('ALTER TABLE events ENABLE TRIGGER notify_changed');
  });

async function dropListenConnection() {
  const resetPromise = once(service.changeListener, 'reset');
  await service.db.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  await resetPromise;
}

const waitForReconnect = () => waitUntil(() => service.changeListener.isListening);

test('a snapshot is served without reading the table', async () => {
  const event = await publishCachedEvent();
  await updateTitleWithoutNotifying(event, 'Changed');
  assert.equal(await fetchTitle(event), 'Original');
});

test('a write from another connection invalidates the snapshot', async () => {
  const event = await publishCachedEvent();
  const notificationPromise = once(service.changeListener, 'change');
  await updateTitle(service.db, event, 'Changed');
  await notificationPromise;
  assert.equal(await fetchTitle(event), 'Changed');
});

test('an edit made while LISTEN is down is served after the reconnect', async () => {
  const event = await publishCachedEvent();
  await dropListenConnection();
  await fetchTitle(event);
  await updateTitle(service.db, event, 'Changed');
  await waitForReconnect();
  await waitUntil(async () => (await fetchTitle(event)) === 'Changed');
});

test('notifications resume after a reconnect', async () => {
  await dropListenConnection();
  await waitForReconnect();
  const event = await publishCachedEvent();
  await updateTitle(service.db, event, 'Changed');
  await waitUntil(async () => (await fetchTitle(event)) === 'Changed');
});

test('a matching ETag gets 304 until the list changes', async () => {
  await publishCachedEvent();
  const { etag } = (await service.http.get('/events')).headers;
  await service.http.get('/events').set('If-None-Match', etag).expect(304);
  await publishEvent(service);
  await service.http.get('/events').set('If-None-Match', etag).expect(200);
});

test('the body is gzipped only for a client that accepts gzip', async () => {
  const gzipped = await service.http.get('/events').set('Accept-Encoding', 'gzip');
  const plain = await service.http.get('/events').set('Accept-Encoding', 'identity');
  assert.equal(gzipped.headers['content-encoding'], 'gzip');
  assert.equal(plain.headers['content-encoding'], undefined);
  assert.deepEqual(gzipped.body, plain.body);
});
