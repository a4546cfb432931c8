import { MEDIA_URL_PREFIX } from './mediaFiles.js';

/** The names of the files that records refer to. The cleanup deletes any other stored file. */
export async function listReferencedMedia(db) {
  const { rows } = await db.query(`
    SELECT image_url AS url FROM club
    UNION SELECT image_url FROM promotions
    UNION SELECT image_url FROM events
    UNION SELECT image_url FROM restaurants
    UNION SELECT flyover_url FROM holes
    UNION SELECT flyover_poster_url FROM holes`);
  return rows
    .filter(({ url }) => url?.startsWith(MEDIA_URL_PREFIX))
    .map(({ url }) => url.slice(MEDIA_URL_PREFIX.length));
}

/** Makes `fileNames` the set of unreferenced files. Resolves to each one's `{ fileName, foundAt }`. */
export async function saveUnreferencedMedia(db, fileNames, now) {
  await db.query('DELETE FROM unreferenced_media WHERE file_name <> ALL($1)', [fileNames]);
  await db.query(
    `INSERT INTO unreferenced_media (file_name, found_at) SELECT unnest($1::text[]), $2
     ON CONFLICT DO NOTHING`,
    [fileNames, now],
  );
  const { rows } = await db.query(
    'SELECT file_name AS "fileName", found_at AS "foundAt" FROM unreferenced_media',
  );
  return rows;
}
