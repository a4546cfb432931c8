import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import onHeaders from 'on-headers';

const compress = promisify(gzip);

async function buildSnapshot(load, now) {
  const { body, expiresAt } = await load(now);
  const json = Buffer.from(JSON.stringify(body));
  return {
    json,
    gzipped: await compress(json),
    etag: `W/"${createHash('sha1').update(json).digest('base64url')}"`,
    expiresAt: expiresAt ?? Infinity,
  };
}

function sendSnapshot(request, response, { json, gzipped, etag }) {
  response.setHeader('ETag', etag);
  response.setHeader('Cache-Control', 'no-cache');
  response.setHeader('Vary', 'Accept-Encoding');
  if (request.fresh) return response.status(304).end();
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (!request.acceptsEncodings('gzip')) return response.end(json);
  response.setHeader('Content-Encoding', 'gzip');
  response.end(gzipped);
}

/**
 * Caches public GET responses, serialised and compressed once. A snapshot is dropped when one
 * of its tables changes or its `expiresAt` passes, and none is kept while LISTEN is down.
 */
export function createSnapshots({ changeListener, clock }) {
  const entries = [];

  function invalidate(table) {
    for (const entry of entries) {
      if (table === undefined || entry.tables.includes(table)) entry.snapshotPromise = null;
    }
  }
  changeListener.on('change', invalidate);
  changeListener.on('reset', invalidate);

  async function getSnapshot(entry) {
    const now = clock.now();
    if (!changeListener.isListening) return buildSnapshot(entry.load, now);
    const cachedPromise = entry.snapshotPromise;
    const cached = await cachedPromise?.catch(() => null);
    if (cached && now < cached.expiresAt) return cached;
    // Concurrent requests share one load: only the first to get here replaces the promise.
    if (!entry.snapshotPromise || entry.snapshotPromise === cachedPromise) {
      entry.snapshotPromise = buildSnapshot(entry.load, clock.now());
    }
    return entry.snapshotPromise;
  }

  return {
    /** A GET handler. `load(now)` resolves to `{ body, expiresAt? }` and reads only `tables`. */
    createHandler({ tables, load }) {
      const entry = { tables, load, snapshotPromise: null };
      entries.push(entry);
      return async (request, response) => sendSnapshot(request, response, await getSnapshot(entry));
    },

    /**
     * Middleware for routes that write `table` (any table if omitted). NOTIFY is asynchronous,
     * so the writing process invalidates before it responds.
     */
    invalidateOnWrite(table) {
      return (request, response, next) => {
        if (request.method !== 'GET') onHeaders(response, () => invalidate(table));
        next();
      };
    },
  };
}
