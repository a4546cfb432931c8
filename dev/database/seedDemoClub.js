import { join } from 'node:path';
import { createReference } from '../../server/src/bookings/reference.js';
import { getClub } from '../../server/src/club/club.queries.js';
import { addStaff } from '../../server/src/console/staff/staff.queries.js';
import { loadContent } from '../../server/src/content/loadContent.js';
import { DEMO_BOOKINGS } from '../demo/bookings.js';
import { buildDemoContent } from '../demo/content.js';
import { TEST_LOGINS } from '../testLogins.js';
import { renewDemoDates } from './renewDemoDates.js';

export const DEMO_DIRECTORY = join(import.meta.dirname, '../demo');

// The API would refuse these for closed and cancelled events, and would mail every guest.
async function insertDemoBooking(tx, { eventId, name, email, partySize, note, status }) {
  await tx.query(
    `WITH guest AS (
       INSERT INTO guests (email, name, notify_events) VALUES ($1, $2, true)
       ON CONFLICT (email) DO UPDATE SET name = $2
       RETURNING id
     )
     INSERT INTO bookings (event_id, guest_id, party_size, note, reference, status)
     SELECT $3, id, $4, $5, $6, $7 FROM guest`,
    [email, name, eventId, partySize, note, createReference(), status],
  );
  if (status !== 'confirmed') return;
  await tx.query('UPDATE events SET places_sold = places_sold + $2 WHERE id = $1', [
    eventId,
    partySize,
  ]);
}

/** 'demo' if this module seeded the database, 'empty' if no club is set up, else 'other'. */
export async function identifyDatabase(db) {
  if ((await getClub(db)).name === '') return 'empty';
  const { rows } = await db.query("SELECT to_regclass('demo_marker') AS marker");
  return rows[0].marker ? 'demo' : 'other';
}

/** Fills an empty database, renews a demo one, and leaves any other club's untouched. */
export async function seedDemoClub({ db, mediaDirectory, now }) {
  const databaseKind = await identifyDatabase(db);
  if (databaseKind === 'demo') await renewDemoDates(db, now);
  if (databaseKind !== 'empty') return;

  await db.query('CREATE TABLE IF NOT EXISTS demo_marker ()');
  await loadContent({ db, mediaDirectory, now }, buildDemoContent(now), DEMO_DIRECTORY);
  await db.runTransaction(async (tx) => {
    await addStaff(tx, TEST_LOGINS.staff);
    for (const booking of DEMO_BOOKINGS) await insertDemoBooking(tx, booking);
  });
}
