export async function getClub(db) {
  const { rows } = await db.query(`
    SELECT name, time_zone AS "timeZone", address, phone, email,
           visitor_notes AS "visitorNotes", image_url AS "imageUrl", map_credit AS "mapCredit"
    FROM club`);
  return rows[0];
}

export async function saveClub(db, club) {
  const { name, timeZone, address, phone, email, visitorNotes, imageUrl, mapCredit } = club;
  await db.query(
    `UPDATE club SET name = $1, time_zone = $2, address = $3, phone = $4, email = $5,
                     visitor_notes = $6, image_url = $7, map_credit = $8`,
    [name, timeZone, address, phone, email, visitorNotes, imageUrl, mapCredit],
  );
}

export async function saveMapCredit(db, mapCredit) {
  await db.query('UPDATE club SET map_credit = $1', [mapCredit]);
}

export async function getCourseStatus(db, now) {
  const { rows } = await db.query(
    'SELECT condition, note, expires_at AS "expiresAt" FROM course_status WHERE expires_at > $1',
    [now],
  );
  return rows[0] ?? null;
}

/** A null `status` withdraws the posted one. */
export async function saveCourseStatus(db, status) {
  await db.query('DELETE FROM course_status');
  if (!status) return;
  await db.query('INSERT INTO course_status (condition, note, expires_at) VALUES ($1, $2, $3)', [
    status.condition,
    status.note,
    status.expiresAt,
  ]);
}
