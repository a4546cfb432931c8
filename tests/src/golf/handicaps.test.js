import {
  formatHandicapIndex,
  parseHandicapIndex,
  scoreStoredRound,
  sumBy,
} from '../../../src/golf/index.js';
import {
  getCourseRatedHandicap,
  getPlayingHandicap,
  getStrokesReceived,
} from '../../../src/golf/playingHandicap.js';
import { buildRatedCourse, buildRound } from '../../fixtures/rounds.js';

const STROKE_INDEXES = Array.from({ length: 18 }, (_, index) => index + 1);
const listPlayingHandicaps = (options) =>
  scoreStoredRound(buildRound({ course: buildRatedCourse(), ...options })).players.map(
    (card) => card.playingHandicap,
  );

describe('parseHandicapIndex', () => {
  test.each([
    ['19,4', 19.4],
    ['+2.4', -2.4],
    ['-2.4', -2.4],
    ['−2.4', -2.4],
    [' 7 ', 7],
    ['19.', 19],
    ['.5', 0.5],
    ['+0', 0],
    ['54', 54],
    ['+10.0', -10],
    ['', null],
  ])('reads %j as %p', (text, expected) => {
    expect(parseHandicapIndex(text)).toBe(expected);
  });

  test.each(['54.1', '+10.1', '19.45', '1e1', 'ten', '+', '.', '1.2.3', '0x10'])(
    'rejects %j',
    (text) => {
      expect(parseHandicapIndex(text)).toBeNaN();
    },
  );
});

test.each([
  [-2.4, '+2.4'],
  [19, '19.0'],
  [0, '0.0'],
  [null, ''],
])('formatHandicapIndex writes %p as %j', (index, expected) => {
  expect(formatHandicapIndex(index)).toBe(expected);
});

test.each([
  [12.5, 13],
  [12.4, 12],
  [-2.5, -2],
  [-2.6, -3],
  [-0.5, 0],
  [54.6, 54],
  [null, 0],
])('index %p plays off %p', (index, expected) => {
  expect(getPlayingHandicap(index)).toBe(expected);
});

describe('getStrokesReceived', () => {
  test('sums to the playing handicap for every handicap from -10 to 54', () => {
    for (let handicap = -10; handicap <= 54; handicap += 1) {
      expect(sumBy(STROKE_INDEXES, (index) => getStrokesReceived(handicap, index))).toBe(handicap);
    }
  });

  test('a handicap of -2 gives a stroke back on stroke indexes 17 and 18', () => {
    expect(STROKE_INDEXES.map((index) => getStrokesReceived(-2, index))).toEqual([
      ...Array(16).fill(0),
      -1,
      -1,
    ]);
  });
});

describe('course-rated handicaps', () => {
  test.each([
    [27.7, 129, 71.1, 72, 18, 95, 29],
    [5.2, 113, 70.3, 72, 18, 100, 4],
    [8.7, 121, 35.3, 36, 9, 100, 4],
    [null, 129, 74, 72, 18, 100, 0],
  ])(
    'index %p, slope %p, rating %p, par %p, %p holes at %p%% is %p',
    (handicapIndex, slopeRating, courseRating, par, holeCount, allowancePercent, expected) => {
      const rating = { slopeRating, courseRating };
      expect(
        getCourseRatedHandicap({ handicapIndex, rating, par, holeCount, allowancePercent }),
      ).toBe(expected);
    },
  );

  test.each([
    ['stroke', 2, 29],
    ['stableford', 4, 29],
    ['match', 2, 31],
    ['match', 4, 28],
  ])('%s with %p players applies its allowance', (format, playerCount, expected) => {
    const players = Array(playerCount).fill({ handicapIndex: 27.7 });
    expect(listPlayingHandicaps({ format, players, options: { isCourseRated: true } })[0]).toBe(
      expected,
    );
  });

  test('a nine-hole handicap falls on the hardest holes of that nine', () => {
    const round = buildRound({
      course: buildRatedCourse(),
      holeSet: 'front',
      options: { isCourseRated: true },
      players: [{ handicapIndex: 8.7 }],
    });
    const { holes } = scoreStoredRound(round).players[0];
    expect(
      holes.filter((hole) => hole.strokesReceived === 1).map((hole) => hole.strokeIndex),
    ).toEqual([5, 7, 1, 3]);
  });

  test('a match always plays off the lowest', () => {
    const round = buildRound({
      course: buildRatedCourse(),
      format: 'match',
      options: { isCourseRated: true },
      players: [{}, {}],
    });
    expect(round.options.isOffLowest).toBe(true);
  });

  test('the option is dropped when a tee has no rating', () => {
    expect(buildRound({ options: { isCourseRated: true } }).options.isCourseRated).toBe(false);
  });
});

describe('a tee with its own pars', () => {
  const players = [{ handicapIndex: 10 }, { handicapIndex: 10, tee: 'red' }];

  test.each([
    ['stroke', [10, 11]],
    ['match', [10, 11]],
    ['stableford', [10, 10]],
  ])('in %s gives playing handicaps %j', (format, expected) => {
    expect(listPlayingHandicaps({ format, players })).toEqual(expected);
  });

  test("scores a player against their own tee's par", () => {
    const round = buildRound({
      course: buildRatedCourse(),
      startHole: 5,
      players: [{ strokes: [5] }, { tee: 'red', strokes: [5] }],
    });
    expect(scoreStoredRound(round).players.map((card) => card.points)).toEqual([1, 2]);
  });
});
