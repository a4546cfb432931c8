import { LOCK_SESSION_GUEST } from '../auth/auth.queries.js';
import { EVENT_COLUMNS } from '../events/events.queries.js';
import { BOOKING_MAIL_PAYLOAD } from '../mail/outbox.queries.js';

const UNIQUE_VIOLATION = '23505';

// The UPDATE's conditions are findBookingRefusal's. PostgreSQL evaluates them again on the newest
// version of the row after waiting for its lock, so concurrent statements cannot oversell.
const BOOK_PLACES = `
  WITH guest AS (${LOCK_SESSION_GUEST}),
  event AS (
    UPDATE events SET places_sold = places_sold + $4
    WHERE id = $3 AND EXISTS (SELECT FROM guest) AND NOT is_cancelled AND booking_cutoff > $2
      AND $4 <= max_party_size AND $4 <= capacity - places_sold
    RETURNING *
  ),
  booking AS (
    INSERT INTO bookings (event_id, guest_id, party_size, note, reference, status,
                          idempotency_key, request_hash, created_at)
    SELECT event.id, guest.id, $4, $5, $6, 'confirmed', $7, $8, $2 FROM event, guest
    RETURNING *
  ),
  mail AS (
    INSERT INTO outbox (kind, recipient, event_id, payload)
    SELECT 'booking_confirmed', guest.email, booking.event_id, ${BOOKING_MAIL_PAYLOAD}
    FROM booking, guest
  )
  SELECT (SELECT id FROM booking) AS "bookingId", (SELECT id FROM guest) AS "guestId",
         ${EVENT_COLUMNS}
  FROM event`;

/**
 * Authenticates, takes the places, inserts the booking and queues its mail in one prepared
 * statement. Returns `{ booking, event }`, or null if any of that was refused.
 */
export async function tryBookPlaces(db, tokenHash, draft) {
  const { createdAt, eventId, partySize, note, reference, idempotencyKey, requestHash } = draft;
  try {
    const { rows } = await db.query({
      name: 'book-places',
      text: BOOK_PLACES,
      values: [
        tokenHash,
        createdAt,
        eventId,
        partySize,
        note,
        reference,
        idempotencyKey,
        requestHash,
      ],
    });
    if (rows.length === 0) return null;
    const { bookingId, guestId, ...event } = rows[0];
    const booking = {
      ...draft,
      id: bookingId,
      guestId,
      status: 'confirmed',
      waitingPosition: null,
    };
    return { booking, event };
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION) return null;
    throw error;
  }
}

/**
 * The event, but only if the session is valid and its guest has no booking for that event or
 * idempotency key. One statement, so both facts come from the same snapshot.
 */
export async function findEventIfNeverBooked(
  db,
  tokenHash,
  { createdAt, eventId, idempotencyKey },
) {
  const { rows } = await db.query({
    name: 'find-event-if-never-booked',
    text: `
      SELECT ${EVENT_COLUMNS} FROM events, guest_sessions
      WHERE id = $3 AND token_hash = $1 AND expires_at > $2 AND NOT EXISTS (
        SELECT FROM bookings
        WHERE guest_id = guest_sessions.guest_id AND (event_id = $3 OR idempotency_key = $4)
      )`,
    values: [tokenHash, createdAt, eventId, idempotencyKey],
  });
  return rows[0];
}
