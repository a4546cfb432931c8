export async function insertStaffSession(db, { tokenHash, staffId, expiresAt }) {
  await db.query(
    'INSERT INTO staff_sessions (token_hash, staff_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, staffId, expiresAt],
  );
}

export async function findStaffBySession(db, tokenHash, now) {
  const { rows } = await db.query(
    `SELECT staff.id, email, name FROM staff_sessions JOIN staff ON staff.id = staff_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  return rows[0];
}

export async function deleteStaffSession(db, tokenHash) {
  await db.query('DELETE FROM staff_sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredStaffSessions(db, now) {
  await db.query('DELETE FROM staff_sessions WHERE expires_at <= $1', [now]);
}
