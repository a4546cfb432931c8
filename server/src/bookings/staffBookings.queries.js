// Bookings as staff see them: with the guest's name and contact details.

const SELECT_WITH_GUEST = `
  SELECT bookings.id, event_id AS "eventId", events.title AS "eventTitle",
    coalesce(nullif(guests.name, ''), guests.email, guest_name, 'Deleted account') AS "guestName",
    guests.email, guests.phone, party_size AS "partySize", note, reference, status,
    checked_in_at AS "checkedInAt", created_at AS "createdAt"
  FROM bookings
  JOIN events ON events.id = event_id
  LEFT JOIN guests ON guests.id = guest_id`;

/** In the order in which they were made. */
export async function listEventBookings(db, eventId) {
  const { rows } = await db.query(
    `${SELECT_WITH_GUEST} WHERE event_id = $1 ORDER BY sequence_number`,
    [eventId],
  );
  return rows;
}

export async function findEventBooking(db, { eventId, bookingId }) {
  const { rows } = await db.query(`${SELECT_WITH_GUEST} WHERE event_id = $1 AND bookings.id = $2`, [
    eventId,
    bookingId,
  ]);
  return rows[0];
}

export async function listRecentBookings(db, limit) {
  const { rows } = await db.query(`${SELECT_WITH_GUEST} ORDER BY sequence_number DESC LIMIT $1`, [
    limit,
  ]);
  return rows;
}

/** A null `checkedInAt` undoes the check-in. Checking in twice keeps the first time. */
export async function setCheckIn(db, bookingId, checkedInAt) {
  await db.query(
    `UPDATE bookings SET checked_in_at = $2::timestamptz
     WHERE id = $1 AND status = 'confirmed' AND (checked_in_at IS NULL OR $2::timestamptz IS NULL)`,
    [bookingId, checkedInAt],
  );
}
