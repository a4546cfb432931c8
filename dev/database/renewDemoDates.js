import { formatNextMidnight, TIME_ZONE } from '../demo/clubCalendar.js';
import { buildEvents } from '../demo/events.js';
import { buildPromotions } from '../demo/promotions.js';

const DAY_MS = 86_400_000;
const PROMOTION_COLUMNS = { startsAt: 'starts_at', endsAt: 'ends_at' };
const EVENT_COLUMNS = {
  ...PROMOTION_COLUMNS,
  bookingCutoff: 'booking_cutoff',
  cancelCutoff: 'cancel_cutoff',
};

/**
 * A stored time has expired if it has passed while the same time in `freshRecord` has not.
 * All the record's times then move by the same whole days, which keeps any edited time of day.
 */
async function renewRecord(tx, { table, columns, now }, freshRecord) {
  const { rows } = await tx.query(`SELECT * FROM ${table} WHERE id = $1`, [freshRecord.id]);
  if (rows.length === 0) return;

  const dayCounts = Object.entries(columns)
    .map(([field, column]) => ({ stored: rows[0][column], fresh: new Date(freshRecord[field]) }))
    .filter(({ stored, fresh }) => stored <= now && now < fresh)
    .map(({ stored, fresh }) => Math.max(1, Math.round((fresh - stored) / DAY_MS)));
  if (dayCounts.length === 0) return;

  const assignments = Object.values(columns).map(
    (column) => `${column} = ${column} + make_interval(days => $2)`,
  );
  await tx.query(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = $1`, [
    freshRecord.id,
    Math.max(...dayCounts),
  ]);
}

/** Moves the demo club's expired dates forward and changes nothing else. */
export const renewDemoDates = (db, now) =>
  db.runTransaction(async (tx) => {
    // Adding days in the club's zone keeps the time of day across a clock change.
    await tx.query("SELECT set_config('TimeZone', $1, true)", [TIME_ZONE]);
    for (const promotion of buildPromotions(now)) {
      await renewRecord(tx, { table: 'promotions', columns: PROMOTION_COLUMNS, now }, promotion);
    }
    for (const event of buildEvents(now)) {
      await renewRecord(tx, { table: 'events', columns: EVENT_COLUMNS, now }, event);
    }
    for (const table of ['course_status', 'pins']) {
      await tx.query(`UPDATE ${table} SET expires_at = $2 WHERE expires_at <= $1`, [
        now,
        formatNextMidnight(now),
      ]);
    }
  });
