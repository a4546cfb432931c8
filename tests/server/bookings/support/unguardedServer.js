// The race test's control: it counts, then inserts, with neither the lock nor the constraint.
import express from 'express';
import pino from 'pino';
import { insertBooking } from '../../../../server/src/bookings/bookings.queries.js';
import { createReference } from '../../../../server/src/bookings/reference.js';
import { createDatabase } from '../../../../server/src/db/database.js';

const logger = pino();
const db = createDatabase({ databaseUrl: process.env.DATABASE_URL, logger });
const app = express();

app.post('/events/:id/bookings', express.json(), async (request, response) => {
  const eventId = request.params.id;
  const { partySize } = request.body;
  const { rows } = await db.query(
    `SELECT capacity - (SELECT coalesce(sum(party_size), 0)::integer FROM bookings WHERE event_id = $1)
       AS "placesLeft"
     FROM events WHERE id = $1`,
    [eventId],
  );
  if (rows[0].placesLeft < partySize) return response.status(409).json({ code: 'event_full' });
  const id = await insertBooking(db, {
    eventId,
    partySize,
    note: '',
    reference: createReference(),
    status: 'confirmed',
    createdAt: new Date(),
  });
  response.status(201).json({ id });
});

const server = app.listen(0, '127.0.0.1', () => logger.info({ port: server.address().port }));
