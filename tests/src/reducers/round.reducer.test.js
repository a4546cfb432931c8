import { scoreStoredRound } from '../../../src/golf/index.js';
import { roundReducer } from '../../../src/reducers/round.reducer.js';
import { buildRatedCourse, buildRound, buildSinglesMatch } from '../../fixtures/rounds.js';

test.each([
  [undefined, 0, 4],
  [undefined, -1, 3],
  [undefined, 1, 5],
  [null, 1, 5],
  [6, 1, 7],
  [1, -1, 1],
  [15, 1, 15],
])('on a par 4, %p stepped by %p becomes %p', (strokes, step, expected) => {
  const round = buildRound({ players: [{ strokes: [strokes] }] });
  const { players } = roundReducer(round, { type: 'stepStrokes', playerId: 'p1', hole: 1, step });
  expect(players[0].strokes).toEqual({ 1: expected });
});

test("an empty stepper starts from the par of the player's own tee", () => {
  const round = buildRound({ course: buildRatedCourse(), players: [{}, { tee: 'red' }] });
  const { players } = roundReducer(round, {
    type: 'stepStrokes',
    playerId: 'p2',
    hole: 5,
    step: 0,
  });
  expect(players[1].strokes).toEqual({ 5: 5 });
});

test('scores entered after conceding the match cannot win it back', () => {
  const actions = [
    { type: 'concedeMatch', side: 'A' },
    { type: 'setStrokes', playerId: 'p1', hole: 10, strokes: 3 },
    { type: 'setStrokes', playerId: 'p2', hole: 10, strokes: 6 },
  ];
  const round = actions.reduce(
    roundReducer,
    buildSinglesMatch('AAAAAAAAA', { status: 'inProgress' }),
  );
  expect(scoreStoredRound(round).match.winner).toBe('B');
});

test('restoring scores keeps a name edited since', () => {
  const snapshot = buildRound({ players: [{}] });
  const actions = [
    { type: 'setStrokes', playerId: 'p1', hole: 1, strokes: 4 },
    { type: 'editPlayer', playerId: 'p1', name: 'Anne', handicapIndex: 9 },
    { type: 'restoreScores', snapshot, hole: 1 },
  ];
  expect(actions.reduce(roundReducer, snapshot).players).toEqual([
    { ...snapshot.players[0], name: 'Anne', handicapIndex: 9 },
  ]);
});
