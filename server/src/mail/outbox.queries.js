// Queues mail. `kind` is a key of the builders in messages/; delivery.queries.js dequeues it.
import { SIGN_IN_CODE } from '../../../common/limits.js';

const PRIORITY = { signInCode: 0, announcement: 2 };

/** A booking mail's payload, from relations aliased `booking` and `guest`. */
export const BOOKING_MAIL_PAYLOAD = `
  jsonb_build_object(
    'guestName', guest.name, 'bookingId', booking.id, 'reference', booking.reference,
    'partySize', booking.party_size, 'note', booking.note, 'status', booking.status,
    'revision', booking.revision)`;

/** Queues one mail for each booking that has a guest account, and returns how many. */
export async function queueBookingMail(transaction, kind, bookingIds, extraPayload = {}) {
  const { rowCount } = await transaction.query(
    `WITH booking AS (
       UPDATE bookings SET revision = revision + 1 WHERE id = ANY($2) RETURNING *
     )
     INSERT INTO outbox (kind, recipient, event_id, payload)
     SELECT $1, guest.email, booking.event_id, ${BOOKING_MAIL_PAYLOAD} || $3::jsonb
     FROM booking JOIN guests guest ON guest.id = booking.guest_id`,
    [kind, bookingIds, extraPayload],
  );
  return rowCount;
}

export async function queueAnnouncement(transaction, eventId) {
  const { rowCount } = await transaction.query(
    `INSERT INTO outbox (kind, recipient, event_id, payload, priority)
     SELECT 'announcement', email, $1, jsonb_build_object('guestId', id, 'guestName', name), $2
     FROM guests WHERE notify_events`,
    [eventId, PRIORITY.announcement],
  );
  return rowCount;
}

/** Replaces any unsent code for the same recipient and audience, which is no longer valid. */
export async function queueSignInCode(transaction, recipient, { audience, encryptedCode }) {
  await transaction.query(
    `WITH superseded AS (
       DELETE FROM outbox WHERE priority = $3 AND recipient = $1 AND payload->>'audience' = $5
     )
     INSERT INTO outbox (kind, recipient, payload, priority, expires_at)
     VALUES ('sign_in_code', $1, $2, $3, now() + make_interval(mins => $4))`,
    [
      recipient,
      { audience, encryptedCode },
      PRIORITY.signInCode,
      SIGN_IN_CODE.lifetimeMinutes,
      audience,
    ],
  );
}

export async function deleteEventMail(transaction, eventId) {
  await transaction.query('DELETE FROM outbox WHERE event_id = $1', [eventId]);
}

export async function deleteRecipientMail(transaction, recipient) {
  await transaction.query('DELETE FROM outbox WHERE recipient = $1', [recipient]);
}
