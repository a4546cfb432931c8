import { getPinsByHole, getRatingsByTee, listHoles } from './course.queries.js';
import { getTeeKey, isScorecardComplete, listTeeNames } from './scorecardRules.js';

const NO_RATINGS = { courseRating: null, slopeRating: null, frontNine: null, backNine: null };

/** Every tee that has lengths, longest first, with its ratings. */
export async function listTees(db) {
  const teeNames = listTeeNames(await listHoles(db));
  const ratingsByTee = await getRatingsByTee(db);
  return teeNames.map((name) => ({ name, ...(ratingsByTee.get(getTeeKey(name)) ?? NO_RATINGS) }));
}

/** The 18 holes with today's pins, or none while the scorecard is incomplete. */
export async function listPublishedHoles(db, now) {
  const holes = await listHoles(db);
  if (!isScorecardComplete(holes)) return [];
  const pinsByHole = await getPinsByHole(db, now);
  return holes.map((hole) => ({ ...hole, pin: pinsByHole.get(hole.number) ?? null }));
}
