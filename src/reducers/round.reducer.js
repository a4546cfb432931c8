import { listRoundHoles, scoreStoredRound, STROKE_RANGE } from '../golf/index.js';

/** A copy of `object` with `key` set to `value`, or removed when `value` is undefined. */
function setKey(object, key, value) {
  const { [key]: previousValue, ...otherEntries } = object;
  return value === undefined ? otherEntries : { ...otherEntries, [key]: value };
}

const findPlayer = (round, playerId) => round.players.find((player) => player.id === playerId);

const updatePlayer = (round, playerId, changes) => ({
  ...round,
  players: round.players.map((player) =>
    player.id === playerId ? { ...player, ...changes } : player,
  ),
});

/** `strokes` is a number, null for a pick-up, or undefined to clear the score. */
function setStrokes(round, { playerId, hole, strokes }) {
  const player = findPlayer(round, playerId);
  if (player.strokes[hole] === strokes) return round;
  return updatePlayer(round, playerId, { strokes: setKey(player.strokes, hole, strokes) });
}

/** With no strokes entered, `step` counts from the player's par. */
function stepStrokes(round, { playerId, hole, step }) {
  const player = findPlayer(round, playerId);
  const { par } = listRoundHoles(round, player.tee).find(({ number }) => number === hole);
  const strokes = (player.strokes[hole] ?? par) + step;
  if (strokes < STROKE_RANGE.min || strokes > STROKE_RANGE.max) return round;
  return setStrokes(round, { playerId, hole, strokes });
}

/** `holeCount` closes the match where it stands, so scores entered afterwards do not count in it. */
function concedeMatch(round, { side }) {
  if (!side) return { ...round, matchConcession: null };
  const { holes } = scoreStoredRound(round).match;
  const holeCount = holes.findLastIndex((hole) => hole.outcome) + 1;
  return { ...round, matchConcession: { side, holeCount } };
}

/** Restores the scores and concessions of `snapshot`, but not names or handicaps edited since. */
const restoreScores = (round, { snapshot, hole }) => ({
  ...round,
  currentHole: hole,
  concededHoles: snapshot.concededHoles,
  matchConcession: snapshot.matchConcession,
  players: round.players.map((player) => ({
    ...player,
    strokes: findPlayer(snapshot, player.id).strokes,
  })),
});

const HANDLERS = {
  setStrokes,
  stepStrokes,
  concedeMatch,
  restoreScores,
  concedeHole: (round, { hole, side }) => ({
    ...round,
    concededHoles: setKey(round.concededHoles, hole, side),
  }),
  editPlayer: (round, { playerId, name, handicapIndex }) =>
    updatePlayer(round, playerId, { name, handicapIndex }),
  goToHole: (round, { hole }) => ({ ...round, currentHole: hole }),
  finishRound: (round, { concededHoles }) => ({
    ...round,
    status: 'finished',
    concededHoles: { ...round.concededHoles, ...concededHoles },
  }),
  reopenRound: (round) => ({ ...round, status: 'inProgress' }),
};

export const roundReducer = (round, action) => HANDLERS[action.type](round, action);
