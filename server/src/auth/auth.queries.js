export async function replaceSignInCode(db, { addressHmac, codeHmac, expiresAt }) {
  await db.query(
    `INSERT INTO sign_in_codes (address_hmac, code_hmac, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (address_hmac) DO UPDATE
     SET code_hmac = $2, expires_at = $3, guess_count = 0, is_used = false`,
    [addressHmac, codeHmac, expiresAt],
  );
}

/** Returns whether the guess was right. One statement, so parallel guesses are all counted. */
export async function recordGuess(db, { addressHmac, codeHmac, maxGuesses, now }) {
  const { rows } = await db.query(
    `UPDATE sign_in_codes SET guess_count = guess_count + 1, is_used = (code_hmac = $2)
     WHERE address_hmac = $1 AND NOT is_used AND guess_count < $3 AND expires_at > $4
     RETURNING is_used`,
    [addressHmac, codeHmac, maxGuesses, now],
  );
  return rows[0]?.is_used ?? false;
}

/** Also creates the guest, on the first sign-in of `email`. */
export async function insertSession(db, { email, tokenHash, expiresAt }) {
  await db.query(
    `WITH guest AS (
       INSERT INTO guests (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET name = guests.name
       RETURNING id
     )
     INSERT INTO guest_sessions (token_hash, guest_id, expires_at) SELECT $2, id, $3 FROM guest`,
    [email, tokenHash, expiresAt],
  );
}

export async function findSessionGuestId(db, tokenHash, now) {
  const { rows } = await db.query(
    'SELECT guest_id FROM guest_sessions WHERE token_hash = $1 AND expires_at > $2',
    [tokenHash, now],
  );
  return rows[0]?.guest_id;
}

/** Selects and share-locks the guest whose session has the token hash $1 at the time $2. */
export const LOCK_SESSION_GUEST = `
  SELECT guests.id, guests.email, guests.name
  FROM guest_sessions JOIN guests ON guests.id = guest_sessions.guest_id
  WHERE token_hash = $1 AND expires_at > $2
  FOR SHARE OF guests`;

/** Returns the guest's id. The account cannot be deleted until the transaction ends. */
export async function lockSessionGuest(transaction, tokenHash, now) {
  const { rows } = await transaction.query(LOCK_SESSION_GUEST, [tokenHash, now]);
  return rows[0]?.id;
}

export async function deleteSession(db, tokenHash) {
  await db.query('DELETE FROM guest_sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredSignInData(db, now) {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM guest_sessions WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM rate_limits WHERE to_timestamp(expire / 1000.0) < now()');
  // A code that the SMTP server rejected, usually for a mistyped address, is never claimed again.
  await db.query('DELETE FROM outbox WHERE expires_at <= now()');
}
