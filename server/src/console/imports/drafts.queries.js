/** Stores a file for a day and resolves to its id. Expired drafts are deleted on the way. */
export async function insertDraft(db, { kind, sourceName, content }, now) {
  const { rows } = await db.query(
    `WITH expired AS (DELETE FROM import_drafts WHERE expires_at <= $4)
     INSERT INTO import_drafts (kind, source_name, content, expires_at)
     VALUES ($1, $2, $3, $4::timestamptz + interval '1 day') RETURNING id`,
    [kind, sourceName, content, now],
  );
  return rows[0].id;
}

export async function findDraft(db, { id, kind }, now) {
  const { rows } = await db.query(
    `SELECT id, source_name AS "sourceName", content
     FROM import_drafts WHERE id = $1 AND kind = $2 AND expires_at > $3`,
    [id, kind, now],
  );
  return rows[0];
}

export async function deleteDraft(db, id) {
  await db.query('DELETE FROM import_drafts WHERE id = $1', [id]);
}
