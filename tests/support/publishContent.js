import { loadContent } from '../../server/src/content/loadContent.js';

/** Loads `content` as `club load` does, with media paths relative to `sourceDirectory`. */
export async function publishContent(service, content, sourceDirectory) {
  const { db, settings, clock } = service;
  const context = { db, mediaDirectory: settings.mediaDirectory, now: clock.now() };
  await loadContent(context, content, sourceDirectory);
  // NOTIFY is asynchronous, so the test's next request could otherwise get an old snapshot.
  service.changeListener.emit('reset');
}
