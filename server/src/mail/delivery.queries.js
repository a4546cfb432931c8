// An expired code, or an announcement whose guest has unsubscribed or whose event is cancelled.
const IS_OBSOLETE = `
  expires_at <= now() OR (kind = 'announcement' AND NOT EXISTS (
    SELECT FROM guests, events
    WHERE guests.email = outbox.recipient AND guests.notify_events
      AND events.id = outbox.event_id AND NOT events.is_cancelled
  ))`;

// A guest's mails about one event leave in order, so a confirmation never follows its cancellation.
// Unlike EXISTS, the aggregate leaves the planner only the recipient index, whatever its statistics.
const HAS_UNSENT_PREDECESSOR = `
  SELECT bool_or(other.id < outbox.id AND other.event_id = outbox.event_id
                 AND other.priority = outbox.priority AND other.next_attempt_at IS NOT NULL)
  FROM outbox other WHERE other.recipient = outbox.recipient`;

// These describe a live booking, so they are wrong once its status or party size has changed.
const LIVE_BOOKING_MAIL_KINDS = [
  'booking_confirmed',
  'booking_changed',
  'waiting_list_joined',
  'waiting_list_promoted',
  'event_moved',
];

/** Leases up to `limit` due mails. If the worker dies, they are due again when the lease ends. */
export async function claimDueMail(db, { limit, leaseSeconds }) {
  const { rows } = await db.query(
    `WITH due AS MATERIALIZED (
       SELECT id FROM outbox WHERE next_attempt_at <= now() AND NOT (${HAS_UNSENT_PREDECESSOR})
       ORDER BY priority, next_attempt_at LIMIT $1
       FOR UPDATE SKIP LOCKED
     )
     UPDATE outbox
     SET attempt_count = attempt_count + 1, next_attempt_at = now() + make_interval(secs => $2)
     WHERE id IN (SELECT id FROM due)
     RETURNING id, kind, recipient, event_id AS "eventId", payload, created_at AS "createdAt",
               attempt_count AS "attemptCount", (${IS_OBSOLETE}) AS "isObsolete"`,
    [limit, leaseSeconds],
  );
  return rows;
}

export async function renewLease(db, mailId, leaseSeconds) {
  await db.query(
    'UPDATE outbox SET next_attempt_at = now() + make_interval(secs => $2) WHERE id = $1',
    [mailId, leaseSeconds],
  );
}

export async function deleteMail(db, mailId) {
  await db.query('DELETE FROM outbox WHERE id = $1', [mailId]);
}

/** A null `retrySeconds` suspends the mail until staff retry it. */
export async function recordMailFailure(db, mailId, { message, retrySeconds }) {
  await db.query(
    `UPDATE outbox SET last_error = $2, next_attempt_at = now() + make_interval(secs => $3)
     WHERE id = $1`,
    [mailId, message, retrySeconds],
  );
}

/** Up to `limit` mails whose last attempt failed, rejected ones first; each row carries the `totalCount`. */
export async function listFailingMail(db, limit) {
  const { rows } = await db.query(
    `SELECT recipient, events.title AS "eventTitle", last_error AS "lastError",
            created_at AS "createdAt", next_attempt_at IS NULL AS "isRejected",
            count(*) OVER ()::integer AS "totalCount"
     FROM outbox LEFT JOIN events ON events.id = outbox.event_id
     WHERE last_error IS NOT NULL
     ORDER BY "isRejected" DESC, outbox.id LIMIT $1`,
    [limit],
  );
  return rows;
}

/** Later mails overtake a rejected one, so it is discarded if its booking has changed since. */
export async function retryRejectedMail(db) {
  await db.query(
    `DELETE FROM outbox USING bookings
     WHERE next_attempt_at IS NULL AND kind = ANY($1) AND bookings.id = (payload->>'bookingId')::uuid
       AND NOT payload @> jsonb_build_object('status', status, 'partySize', party_size)`,
    [LIVE_BOOKING_MAIL_KINDS],
  );
  await db.query('UPDATE outbox SET next_attempt_at = now() WHERE next_attempt_at IS NULL');
}

export async function deleteRejectedMail(db) {
  await db.query('DELETE FROM outbox WHERE next_attempt_at IS NULL');
}
