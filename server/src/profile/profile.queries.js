const PROFILE_COLUMNS = `
  id AS "userId", name, email, phone, handicap_index AS "handicapIndex",
  notify_events AS "notifyEvents", push_token AS "pushToken"`;

export async function findProfile(db, guestId) {
  const { rows } = await db.query(`SELECT ${PROFILE_COLUMNS} FROM guests WHERE id = $1`, [guestId]);
  return rows[0];
}

/** Blocks the guest's new bookings, but not the foreign-key checks of other transactions. */
export async function lockProfile(transaction, guestId) {
  const { rows } = await transaction.query(
    `SELECT ${PROFILE_COLUMNS} FROM guests WHERE id = $1 FOR NO KEY UPDATE`,
    [guestId],
  );
  return rows[0];
}

export async function updateProfile(transaction, profile) {
  const { userId, name, phone, handicapIndex, notifyEvents, pushToken } = profile;
  const { rows } = await transaction.query(
    `UPDATE guests
     SET name = $2, phone = nullif($3, ''), handicap_index = $4, notify_events = $5,
         push_token = nullif($6, '')
     WHERE id = $1
     RETURNING ${PROFILE_COLUMNS}`,
    [userId, name, phone, handicapIndex, notifyEvents, pushToken],
  );
  return rows[0];
}

export async function unsubscribeGuest(db, guestId) {
  await db.query('UPDATE guests SET notify_events = false WHERE id = $1', [guestId]);
}

export async function countSubscribers(db) {
  const { rows } = await db.query('SELECT count(*)::integer FROM guests WHERE notify_events');
  return rows[0].count;
}

export async function deleteGuest(transaction, guestId) {
  await transaction.query('DELETE FROM guests WHERE id = $1', [guestId]);
}
