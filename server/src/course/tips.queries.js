const COLUMNS = 'id, hole_number AS "holeNumber", title, body, author, author_role AS "authorRole"';

export async function listTips(db) {
  const { rows } = await db.query(`SELECT ${COLUMNS} FROM tips ORDER BY hole_number, sort_order`);
  return rows;
}

export async function findTip(db, id) {
  const { rows } = await db.query(`SELECT ${COLUMNS} FROM tips WHERE id = $1`, [id]);
  return rows[0];
}

export async function saveTip(db, { id, holeNumber, title, body, author, authorRole }) {
  await db.query(
    `INSERT INTO tips (id, hole_number, title, body, author, author_role)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE
     SET hole_number = $2, title = $3, body = $4, author = $5, author_role = $6`,
    [id, holeNumber, title, body, author, authorRole],
  );
}

export async function deleteTip(db, id) {
  await db.query('DELETE FROM tips WHERE id = $1', [id]);
}
