import { CONTENT } from '../constants/content.constants.js';
import { createFreshCopyQuery } from './cache.store.js';

async function prefetchList({ capabilities, queryClient, pixelWidth }, name) {
  const { clubService, imageCache } = capabilities;
  const query = createFreshCopyQuery(capabilities, name, () => clubService.getContent(name));
  const { data } = await queryClient.fetchQuery(query);
  const imageUrls = [data]
    .flat()
    .map((record) => record.imageUrl ?? record.flyoverPosterUrl)
    .filter(Boolean);
  // One at a time, so that pictures on screen are not queued behind these.
  for (const url of imageUrls) {
    await imageCache.prefetchImage(clubService.resolveMediaUrl(url, pixelWidth));
  }
}

/** Stores every list and its pictures. A failure shows on the screen that needs the list. */
export const prefetchContent = (options) =>
  Promise.allSettled(Object.keys(CONTENT).map((name) => prefetchList(options, name)));
