import pg from 'pg';

/**
 * Runs `work` in a transaction that holds the content lock. Edits are rare, so serialising them
 * all is the simplest way to make each read-check-write atomic. Readers and bookings never wait.
 */
export function runContentTransaction(db, work) {
  return db.runTransaction(async (tx) => {
    await tx.query(`SELECT pg_advisory_xact_lock(hashtext('content'))`);
    return work(tx);
  });
}

/** Puts the rows in the order of `ids` by permuting their own sort_order values; others stay put. */
export async function reorderRows(db, tableName, ids) {
  const table = pg.escapeIdentifier(tableName);
  await db.query(
    `UPDATE ${table} AS target SET sort_order = slots.sort_order
     FROM (SELECT sort_order, row_number() OVER (ORDER BY sort_order) AS rank
           FROM ${table} WHERE id = ANY($1)) AS slots
     JOIN unnest($1::text[]) WITH ORDINALITY AS requested (id, rank) USING (rank)
     WHERE target.id = requested.id AND target.sort_order <> slots.sort_order`,
    [ids],
  );
}
