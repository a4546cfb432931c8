import { formatClubTime } from '../club/clubTime.js';

const MAX_CACHE_SIZE = 1000;

const cache = new Map();

/** Memoised formatClubTime: a time-zone look-up is slow, and each booking response has five. */
export function formatCachedClubTime(instant, timeZone) {
  const key = `${Math.floor(instant / 1000)} ${timeZone}`;
  if (!cache.has(key)) {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(key, formatClubTime(instant, timeZone));
  }
  return cache.get(key);
}
