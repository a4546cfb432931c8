// `status` here is only 'cancelled' or 'open'; getEventStatus derives the rest from the time.
export const EVENT_COLUMNS = `
  id, title, description, venue, image_url AS "imageUrl",
  starts_at AS "startsAt", ends_at AS "endsAt",
  capacity, capacity - places_sold AS "placesLeft", places_sold AS "placesSold",
  max_party_size AS "maxPartySize", price_text AS "priceText",
  booking_cutoff AS "bookingCutoff", cancel_cutoff AS "cancelCutoff",
  CASE WHEN is_cancelled THEN 'cancelled' ELSE 'open' END AS status,
  announced_at AS "announcedAt", (SELECT time_zone FROM club) AS "timeZone"`;

export async function listEvents(db) {
  const { rows } = await db.query(`SELECT ${EVENT_COLUMNS} FROM events ORDER BY starts_at, id`);
  return rows;
}

export async function listUpcomingEvents(db, now) {
  const { rows } = await db.query(
    `SELECT ${EVENT_COLUMNS} FROM events WHERE ends_at > $1 ORDER BY starts_at, id`,
    [now],
  );
  return rows;
}

export async function listEventsById(db, eventIds) {
  const { rows } = await db.query(`SELECT ${EVENT_COLUMNS} FROM events WHERE id = ANY($1)`, [
    eventIds,
  ]);
  return rows;
}

export async function findEvent(db, eventId) {
  const [event] = await listEventsById(db, [eventId]);
  return event;
}

/** Locks in id order, so that two transactions that lock several events cannot deadlock. */
export async function lockEvents(transaction, eventIds) {
  const { rows } = await transaction.query(
    `SELECT ${EVENT_COLUMNS} FROM events WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
    [eventIds],
  );
  return rows;
}

export async function upsertEvent(transaction, event) {
  await transaction.query(
    `INSERT INTO events (id, title, description, venue, image_url, starts_at, ends_at, capacity,
                         max_party_size, price_text, booking_cutoff, cancel_cutoff)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE
     SET title = $2, description = $3, venue = $4, image_url = $5, starts_at = $6, ends_at = $7,
         capacity = $8, max_party_size = $9, price_text = $10, booking_cutoff = $11,
         cancel_cutoff = $12`,
    [
      event.id,
      event.title,
      event.description,
      event.venue,
      event.imageUrl,
      event.startsAt,
      event.endsAt,
      event.capacity,
      event.maxPartySize,
      event.priceText,
      event.bookingCutoff,
      event.cancelCutoff,
    ],
  );
}

/** A negative `placeCount` releases places. */
export async function addPlacesSold(transaction, eventId, placeCount) {
  await transaction.query('UPDATE events SET places_sold = places_sold + $2 WHERE id = $1', [
    eventId,
    placeCount,
  ]);
}

export async function markEventCancelled(transaction, eventId) {
  await transaction.query('UPDATE events SET is_cancelled = true, places_sold = 0 WHERE id = $1', [
    eventId,
  ]);
}

export async function markEventAnnounced(transaction, eventId, now) {
  await transaction.query('UPDATE events SET announced_at = $2 WHERE id = $1', [eventId, now]);
}

/** Returns false, and deletes nothing, if the event has a booking in any status. */
export async function deleteUnbookedEvent(transaction, eventId) {
  const { rowCount } = await transaction.query(
    'DELETE FROM events WHERE id = $1 AND NOT EXISTS (SELECT FROM bookings WHERE event_id = $1)',
    [eventId],
  );
  return rowCount > 0;
}
