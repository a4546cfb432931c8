// `status` here is only 'cancelled' or 'open'; getEventStatus derives the rest from the time.
export const EVENT_COLUMNS = `
  id, title, description, venue, image_url AS "imageUrl",
  starts_at AS "startsAt", ends_at AS "endsAt",
  capacity, capacity - places_sold AS "placesLeft", places_sold AS "placesSold",
  max_party_size AS "maxPartySize", price_text AS "priceText",
  booking_cutoff AS "bookingCutoff", cancel_cutoff AS "cancelCutoff",
  CASE WHEN is_cancelled THEN 'cancelled' ELSE 'open' END AS status,
  announced_at AS "announcedAt", version, (SELECT time_zone FROM club) AS "timeZone"`;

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

/** Inserts or updates by `event.id`. An update that changes nothing keeps `version`. */
export async function upsertEvent(transaction, event) {
  const values = {
    title: event.title,
    description: event.description,
    venue: event.venue,
    image_url: event.imageUrl,
    starts_at: event.startsAt,
    ends_at: event.endsAt,
    capacity: event.capacity,
    max_party_size: event.maxPartySize,
    price_text: event.priceText,
    booking_cutoff: event.bookingCutoff,
    cancel_cutoff: event.cancelCutoff,
  };
  const columns = Object.keys(values);
  const qualifyColumns = (table) => columns.map((column) => `${table}.${column}`).join();
  await transaction.query(
    `INSERT INTO events (id, ${columns.join()})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE
     SET (${columns.join()}) = (${qualifyColumns('excluded')}), version = events.version + 1
     WHERE (${qualifyColumns('events')}) IS DISTINCT FROM (${qualifyColumns('excluded')})`,
    [event.id, ...Object.values(values)],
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
  await transaction.query(
    'UPDATE events SET is_cancelled = true, places_sold = 0, version = version + 1 WHERE id = $1',
    [eventId],
  );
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
