export async function listStaff(db) {
  const { rows } = await db.query('SELECT id, email, name FROM staff ORDER BY email');
  return rows;
}

export async function findStaff(db, id) {
  const { rows } = await db.query('SELECT id, email, name FROM staff WHERE id = $1', [id]);
  return rows[0];
}

export async function findStaffByEmail(db, email) {
  const { rows } = await db.query('SELECT id, email, name FROM staff WHERE email = $1', [email]);
  return rows[0];
}

/** Adding an address again changes nothing. */
export async function addStaff(db, { email, name = '' }) {
  await db.query(
    `INSERT INTO staff (email, name) VALUES ($1, $2)
     ON CONFLICT (email) DO NOTHING`,
    [email, name],
  );
}

export async function renameStaff(db, id, name) {
  await db.query('UPDATE staff SET name = $2 WHERE id = $1', [id, name]);
}

export async function deleteStaff(db, id) {
  await db.query('DELETE FROM staff WHERE id = $1', [id]);
}
