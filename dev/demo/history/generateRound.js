import { HOLE_COUNT } from '../../../common/limits.js';
import { createRound, HOLE_SETS, listRoundHoles } from '../../../src/golf/index.js';

const OWNER_NAME = 'Ann Fraser';

// A club golfer averages about three strokes more than their handicap.
const STROKES_OVER_HANDICAP = 3;
const MIDDLE_STROKE_INDEX = 9.5;

function generateStrokes({ par, strokeIndex }, handicapIndex, getRandom) {
  const difficulty = (MIDDLE_STROKE_INDEX - strokeIndex) * 0.04;
  const expectedOverPar = (handicapIndex + STROKES_OVER_HANDICAP) / HOLE_COUNT + difficulty;
  // Three uniform samples approximate a normal distribution.
  const noise = (getRandom() + getRandom() + getRandom() - 1.5) * 1.7;
  return par + Math.max(-1, Math.round(expectedOverPar + noise));
}

/** A finished round. `outing` is an entry of OUTINGS, and `handicapIndex` is the owner's. */
export function generateRound({ id, date, outing, handicapIndex, course, getRandom }) {
  const { format, partners, holeSet = 'all', teeIndex = 1, hasPickUp = false } = outing;
  const golfers = [{ name: OWNER_NAME, handicapIndex }, ...partners];
  const { tees } = course.club;
  const setup = {
    id,
    createdAt: `${date}T00:00:00.000Z`,
    date,
    format,
    tee: (tees[teeIndex] ?? tees[0]).name,
    holeSet,
    startHole: HOLE_SETS[holeSet].firstHole,
    options: { isCourseRated: false, isOffLowest: false },
    players: golfers.map((golfer, index) => ({
      ...golfer,
      side: index < golfers.length / 2 ? 'A' : 'B',
      isOwner: index === 0,
    })),
  };
  const round = createRound(setup, course);
  const holes = listRoundHoles(round);

  const players = round.players.map((player) => {
    const entries = holes.map((hole) => {
      const isPickUp = hasPickUp && player.isOwner && hole.strokeIndex === 1;
      const strokes = isPickUp ? null : generateStrokes(hole, player.handicapIndex, getRandom);
      return [hole.number, strokes];
    });
    return { ...player, strokes: Object.fromEntries(entries) };
  });
  return { ...round, status: 'finished', currentHole: holes.at(-1).number, players };
}
