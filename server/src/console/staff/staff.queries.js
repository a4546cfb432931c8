export async function listStaff(db) {
  const { rows } = await db.query('SELECT id, email, name FROM staff ORDER BY email');
  return rows;
}

export async function findStaffByEmail(db, email) {
  const { rows } = await db.query('SELECT id, email, name FROM staff WHERE email = $1', [email]);
  return rows[0];
}

/** Adding an address again changes only its name, and only if `name` is not empty. */
export async function addStaff(db, { email, name = '' }) {
  await db.query(
    `INSERT INTO staff (email, name) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET name = $2 WHERE $2 <> ''`,
    [email, name],
  );
}

export async function deleteStaff(db, id) {
  await db.query('DELETE FROM staff WHERE id = $1', [id]);
}
