import { scoreStoredRound } from '../../../src/golf/index.js';
import { buildRound, buildStrokes, PARS } from '../../fixtures/rounds.js';

const scoreCard = (player, options) =>
  scoreStoredRound(buildRound({ players: [player], ...options })).players[0];
const rankPlayers = (format, players, options) =>
  scoreStoredRound(buildRound({ format, players, ...options })).leaderboard;
const listPlayerIds = (leaderboard) => leaderboard.map((row) => row.playerId);
/** Par on every hole but for a bogey on `holeNumbers`. */
const buildBogeys = (...holeNumbers) =>
  PARS.map((par, index) => par + (holeNumbers.includes(index + 1) ? 1 : 0));

describe('a card', () => {
  test('a 5 on a par 4 of stroke index 2 off 20 is net 3 for 3 points', () => {
    const { holes } = scoreCard({ handicapIndex: 20, strokes: [5] }, { startHole: 12 });
    expect(holes[0]).toMatchObject({
      par: 4,
      strokeIndex: 2,
      strokesReceived: 2,
      net: 3,
      points: 3,
    });
  });

  test('points never fall below zero', () => {
    expect(scoreCard({ strokes: [9] }).points).toBe(0);
  });

  test('net over 18 holes is gross less the playing handicap', () => {
    expect(scoreCard({ handicapIndex: 14.2, strokes: buildStrokes(84) })).toMatchObject({
      gross: 84,
      net: 70,
    });
  });

  test('a hole not entered is not a pick-up', () => {
    expect(scoreCard({ strokes: [4, 4, undefined, 5] })).toMatchObject({
      gross: 13,
      holesPlayed: 3,
      isComplete: false,
    });
  });

  test('a pick-up makes its nine and the total NR, and points stand', () => {
    expect(scoreCard({ strokes: [null, ...PARS.slice(1)] })).toMatchObject({
      gross: null,
      net: null,
      points: 34,
      frontNine: { gross: null },
      backNine: { gross: 36 },
    });
  });

  test('net over a nine subtracts only the strokes received on it', () => {
    const player = { handicapIndex: 20, strokes: buildStrokes(43, PARS.slice(0, 9)) };
    expect(scoreCard(player, { holeSet: 'front' }).net).toBe(33);
  });

  test.each([-4, 0, 36])('gross to par ignores a handicap of %p', (handicapIndex) => {
    expect(scoreCard({ handicapIndex, strokes: buildStrokes(80) }).toPar).toBe(8);
  });
});

describe('the leaderboard', () => {
  test.each([
    [10, 1, 10],
    [13, 10, 13],
    [16, 13, 16],
    [18, 16, 18],
  ])(
    'a bogey on %p loses to one on %p over holes %p to 18',
    (laterHole, earlierHole, firstHole) => {
      const [winner] = rankPlayers('stableford', [
        { strokes: buildBogeys(laterHole) },
        { strokes: buildBogeys(earlierHole) },
      ]);
      expect(winner).toEqual({
        playerId: 'p2',
        position: 1,
        isTied: false,
        countback: { firstHole, lastHole: 18 },
      });
    },
  );

  test('countback uses holes 10 to 18 when play started at the 10th', () => {
    const rotateNines = (strokes) => [...strokes.slice(9), ...strokes.slice(0, 9)];
    const players = [
      { strokes: rotateNines(buildBogeys(10)) },
      { strokes: rotateNines(buildBogeys(9)) },
    ];
    expect(listPlayerIds(rankPlayers('stableford', players, { startHole: 10 }))).toEqual([
      'p2',
      'p1',
    ]);
  });

  test('countback on the front nine starts with its last six holes', () => {
    const players = [
      { strokes: buildBogeys(4).slice(0, 9) },
      { strokes: buildBogeys(3).slice(0, 9) },
    ];
    expect(rankPlayers('stableford', players, { holeSet: 'front' })[0]).toMatchObject({
      playerId: 'p2',
      countback: { firstHole: 4, lastHole: 9 },
    });
  });

  test('stroke-play countback takes off half the handicap, not the strokes received', () => {
    const [winner] = rankPlayers('stroke', [
      { strokes: PARS },
      { handicapIndex: 1, strokes: buildBogeys(1) },
    ]);
    expect(winner).toMatchObject({ playerId: 'p2', countback: { firstHole: 10 } });
  });

  test.each(['stroke', 'stableford'])('%s counts back when the group skipped hole 1', (format) => {
    const players = [buildBogeys(10), buildBogeys(2)].map((strokes) => ({
      strokes: [undefined, ...strokes.slice(1)],
    }));
    expect(rankPlayers(format, players)[0]).toMatchObject({ playerId: 'p2', isTied: false });
  });

  test.each(['stroke', 'stableford'])('%s stopped at hole 12 has no countback', (format) => {
    const players = [buildBogeys(10), buildBogeys(2)].map((strokes) => ({
      strokes: strokes.slice(0, 12),
    }));
    expect(rankPlayers(format, players)).toMatchObject([{ isTied: true }, { isTied: true }]);
  });

  test('players still level after countback tie', () => {
    const leaderboard = rankPlayers('stroke', [
      { strokes: PARS },
      { strokes: PARS },
      { strokes: buildBogeys(1) },
    ]);
    expect(leaderboard).toMatchObject([
      { position: 1, isTied: true },
      { position: 1, isTied: true },
      { position: 3, isTied: false },
    ]);
  });

  test('a no return has no position in stroke play', () => {
    const leaderboard = rankPlayers('stroke', [
      { strokes: [null, ...PARS.slice(1)] },
      { strokes: buildStrokes(110) },
    ]);
    expect(leaderboard).toMatchObject([
      { playerId: 'p2', position: 1 },
      { playerId: 'p1', position: null },
    ]);
  });

  test('a short card cannot win a finished stroke-play round', () => {
    expect(
      listPlayerIds(rankPlayers('stroke', [{ strokes: [3, 3] }, { strokes: buildStrokes(90) }])),
    ).toEqual(['p2', 'p1']);
  });

  test('stroke play in progress compares net to par, so an unentered hole gives no lead', () => {
    const leaderboard = rankPlayers('stroke', [{ strokes: [5] }, { strokes: [4, 4] }], {
      status: 'inProgress',
    });
    expect(listPlayerIds(leaderboard)).toEqual(['p2', 'p1']);
  });
});
