import { Image } from 'expo-image';

export const imageCache = {
  /** Downloads `uri` to expo-image's disk cache unless it is there. Resolves false on failure. */
  prefetchImage: (uri) => Image.prefetch(uri, 'disk').catch(() => false),
};
