const COLUMNS = `id, title, body, image_url AS "imageUrl",
  starts_at AS "startsAt", ends_at AS "endsAt"`;

/** Every promotion, including future and ended ones. */
export async function listPromotions(db) {
  const { rows } = await db.query(`SELECT ${COLUMNS} FROM promotions ORDER BY ends_at, title, id`);
  return rows;
}

export async function findPromotion(db, id) {
  const { rows } = await db.query(`SELECT ${COLUMNS} FROM promotions WHERE id = $1`, [id]);
  return rows[0];
}

export async function savePromotion(db, { id, title, body, imageUrl, startsAt, endsAt }) {
  await db.query(
    `INSERT INTO promotions (id, title, body, image_url, starts_at, ends_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE
     SET title = $2, body = $3, image_url = $4, starts_at = $5, ends_at = $6`,
    [id, title, body, imageUrl, startsAt, endsAt],
  );
}

export async function deletePromotion(db, id) {
  await db.query('DELETE FROM promotions WHERE id = $1', [id]);
}
