import { ROUND_VERSION } from './constants.js';
import { getHoleFigures, listTeeNames } from './course/courseCard.js';

/** The `{ courseRating, slopeRating }` that `club` has published for these holes, or null. */
function findRating(club, teeName, holeSet) {
  const tee = club.tees.find(({ name }) => name === teeName);
  const rating = { all: tee, front: tee?.frontNine, back: tee?.backNine }[holeSet];
  if (!rating?.courseRating || !rating.slopeRating) return null;
  return { courseRating: rating.courseRating, slopeRating: rating.slopeRating };
}

function copyTee(name, holeSet, course) {
  const holes = course.holes.map((hole) => getHoleFigures(hole, name));
  return {
    name,
    pars: holes.map((hole) => hole.par),
    strokeIndexes: holes.map((hole) => hole.strokeIndex),
    yards: holes.map((hole) => hole.yards),
    rating: findRating(course.club, name, holeSet),
  };
}

/**
 * A new round record. `course` is `{ club, holes }` as published, holes 1 to 18 in order; the round
 * copies what it needs, so a later edit by the club changes no card. An option that does not apply
 * to the format or the tees is stored as false.
 */
export function createRound(setup, course) {
  const { id, createdAt, date, format, holeSet, startHole, options } = setup;
  const isMatch = format === 'match';
  const publishedTeeNames = listTeeNames(course.holes);
  const players = setup.players.map((player, index) => ({
    id: `p${index + 1}`,
    name: player.name,
    handicapIndex: player.handicapIndex,
    tee: publishedTeeNames.includes(player.tee) ? player.tee : setup.tee,
    side: isMatch ? player.side : null,
    isOwner: player.isOwner,
    strokes: {},
  }));
  const teeNames = [...new Set(players.map((player) => player.tee))];
  const tees = teeNames.map((name) => copyTee(name, holeSet, course));
  const isCourseRated = options.isCourseRated && tees.every((tee) => tee.rating !== null);
  return {
    version: ROUND_VERSION,
    id,
    createdAt,
    date,
    status: 'inProgress',
    clubName: course.club.name,
    format,
    tee: teeNames.includes(setup.tee) ? setup.tee : teeNames[0],
    tees,
    holeSet,
    startHole,
    currentHole: startHole,
    options: { isCourseRated, isOffLowest: isMatch && (options.isOffLowest || isCourseRated) },
    players,
    concededHoles: {},
    matchConcession: null,
  };
}
