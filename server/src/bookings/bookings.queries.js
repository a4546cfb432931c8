const SELECT_WITH_POSITION = `
  SELECT id, event_id AS "eventId", guest_id AS "guestId", party_size AS "partySize", note,
    reference, status, idempotency_key AS "idempotencyKey", request_hash AS "requestHash",
    created_at AS "createdAt",
    CASE WHEN booking.status = 'pending' THEN (
      SELECT count(*)::integer FROM bookings
      WHERE event_id = booking.event_id AND status = 'pending'
        AND sequence_number <= booking.sequence_number
    ) END AS "waitingPosition"
  FROM bookings booking`;

export async function findBooking(db, bookingId) {
  const { rows } = await db.query(`${SELECT_WITH_POSITION} WHERE id = $1`, [bookingId]);
  return rows[0];
}

export async function findBookingByKey(db, guestId, idempotencyKey) {
  const { rows } = await db.query(
    `${SELECT_WITH_POSITION} WHERE guest_id = $1 AND idempotency_key = $2`,
    [guestId, idempotencyKey],
  );
  return rows[0];
}

export async function findLiveBookingId(db, guestId, eventId) {
  const { rows } = await db.query(
    `SELECT id FROM bookings
     WHERE guest_id = $1 AND event_id = $2 AND status IN ('pending', 'confirmed')`,
    [guestId, eventId],
  );
  return rows[0]?.id;
}

/** Newest first. */
export async function listGuestBookings(db, guestId) {
  const { rows } = await db.query(
    `${SELECT_WITH_POSITION} WHERE guest_id = $1 ORDER BY created_at DESC, sequence_number DESC`,
    [guestId],
  );
  return rows;
}

export async function listLiveBookings(db, eventId) {
  const { rows } = await db.query(
    `SELECT id, status FROM bookings WHERE event_id = $1 AND status IN ('pending', 'confirmed')`,
    [eventId],
  );
  return rows;
}

/** In the order in which the parties joined. */
export async function listWaitingBookings(db, eventId) {
  const { rows } = await db.query(
    `SELECT id, party_size AS "partySize" FROM bookings
     WHERE event_id = $1 AND status = 'pending' ORDER BY sequence_number`,
    [eventId],
  );
  return rows;
}

export async function listEventIdsWithWaitingList(db) {
  const { rows } = await db.query(
    `SELECT DISTINCT event_id FROM bookings WHERE status = 'pending'`,
  );
  return rows.map((row) => row.event_id);
}

/** Returns the new booking's id, or undefined if the guest has already used `idempotencyKey`. */
export async function insertBooking(transaction, booking) {
  const { rows } = await transaction.query(
    `INSERT INTO bookings (event_id, guest_id, guest_name, party_size, note, reference, status,
                           idempotency_key, request_hash, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (guest_id, idempotency_key) DO NOTHING
     RETURNING id`,
    [
      booking.eventId,
      booking.guestId,
      booking.guestName,
      booking.partySize,
      booking.note,
      booking.reference,
      booking.status,
      booking.idempotencyKey,
      booking.requestHash,
      booking.createdAt,
    ],
  );
  return rows[0]?.id;
}

export async function updateBooking(transaction, bookingId, { partySize, note }) {
  await transaction.query('UPDATE bookings SET party_size = $2, note = $3 WHERE id = $1', [
    bookingId,
    partySize,
    note,
  ]);
}

/** Updates only live bookings, and returns how many there were. */
export async function setBookingStatus(transaction, bookingIds, status) {
  const { rowCount } = await transaction.query(
    `UPDATE bookings SET status = $2 WHERE id = ANY($1) AND status IN ('pending', 'confirmed')`,
    [bookingIds, status],
  );
  return rowCount;
}

export async function anonymiseGuestBookings(transaction, guestId) {
  await transaction.query(
    `UPDATE bookings SET guest_id = NULL, note = '', idempotency_key = NULL, request_hash = NULL
     WHERE guest_id = $1`,
    [guestId],
  );
}
