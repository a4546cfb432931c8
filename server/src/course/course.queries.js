import { getTeeKey } from './scorecardRules.js';

/** All 18 holes, including those that have no par or lengths yet. */
export async function listHoles(db) {
  const { rows } = await db.query(`
    SELECT number, name, par, stroke_index AS "strokeIndex", lengths_by_tee AS "lengthsByTee",
           pars_by_tee AS "parsByTee", stroke_indexes_by_tee AS "strokeIndexesByTee",
           tee, green, hazards, outlines,
           flyover_url AS "flyoverUrl", flyover_poster_url AS "flyoverPosterUrl"
    FROM holes ORDER BY number`);
  return rows;
}

export async function saveHoleCard(db, hole) {
  const { number, par, strokeIndex, lengthsByTee, parsByTee, strokeIndexesByTee } = hole;
  await db.query(
    `UPDATE holes SET par = $2, stroke_index = $3, lengths_by_tee = $4, pars_by_tee = $5,
                      stroke_indexes_by_tee = $6
     WHERE number = $1`,
    [number, par, strokeIndex, lengthsByTee, parsByTee, strokeIndexesByTee],
  );
}

export async function saveHoleMap(db, { number, tee, green, hazards, outlines }) {
  await db.query(
    'UPDATE holes SET tee = $2, green = $3, hazards = $4, outlines = $5 WHERE number = $1',
    [number, tee, green, JSON.stringify(hazards), outlines],
  );
}

export async function saveHoleDetails(db, { number, name, flyoverUrl, flyoverPosterUrl }) {
  await db.query(
    'UPDATE holes SET name = $2, flyover_url = $3, flyover_poster_url = $4 WHERE number = $1',
    [number, name, flyoverUrl, flyoverPosterUrl],
  );
}

/** A Map from hole number to its unexpired pin. */
export async function getPinsByHole(db, now) {
  const { rows } = await db.query(
    `SELECT hole_number AS "holeNumber", lat, lng, expires_at AS "expiresAt"
     FROM pins WHERE expires_at > $1`,
    [now],
  );
  return new Map(rows.map(({ holeNumber, ...pin }) => [holeNumber, pin]));
}

/** A null `pin` removes the hole's pin. */
export async function savePin(db, holeNumber, pin) {
  await db.query('DELETE FROM pins WHERE hole_number = $1', [holeNumber]);
  if (!pin) return;
  await db.query('INSERT INTO pins (hole_number, lat, lng, expires_at) VALUES ($1, $2, $3, $4)', [
    holeNumber,
    pin.lat,
    pin.lng,
    pin.expiresAt,
  ]);
}

/** A Map from `getTeeKey(name)` to that tee's ratings. */
export async function getRatingsByTee(db) {
  const { rows } = await db.query(`
    SELECT tee_key AS "teeKey", course_rating AS "courseRating", slope_rating AS "slopeRating",
           front_nine AS "frontNine", back_nine AS "backNine"
    FROM tee_ratings`);
  return new Map(rows.map(({ teeKey, ...ratings }) => [teeKey, ratings]));
}

export async function saveTeeRatings(db, { name, courseRating, slopeRating, frontNine, backNine }) {
  await db.query(
    `INSERT INTO tee_ratings (tee_key, course_rating, slope_rating, front_nine, back_nine)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (tee_key) DO UPDATE
     SET course_rating = $2, slope_rating = $3, front_nine = $4, back_nine = $5`,
    [getTeeKey(name), courseRating, slopeRating, frontNine, backNine],
  );
}

export async function deleteTeeRatings(db, teeName) {
  await db.query('DELETE FROM tee_ratings WHERE tee_key = $1', [getTeeKey(teeName)]);
}
