import fc from 'fast-check';
import { OPPOSING_SIDE, reviewRound, scoreStoredRound } from '../../../src/golf/index.js';
import { buildRound, buildSinglesMatch } from '../../fixtures/rounds.js';

const IN_PROGRESS = { status: 'inProgress' };
const PROPERTY_OPTIONS = { seed: 18, numRuns: 150 };

const scoreSingles = (outcomes, options) =>
  scoreStoredRound(buildSinglesMatch(outcomes, options)).match;
const buildMatch = (strokeLists, options) =>
  buildRound({ format: 'match', players: strokeLists.map((strokes) => ({ strokes })), ...options });
const scoreMatch = (strokeLists, options) =>
  scoreStoredRound(buildMatch(strokeLists, options)).match;

describe('the result', () => {
  test.each([
    ['AAAAAAAAAAHHHHHHHH', 'A', '10&8'],
    ['AAAAAAAAAHHHHHHHHH', 'A', '9&8'],
    ['BBBHHHHHHHHHHHHHAA', 'B', '3&2'],
    ['HHHHHHHHHHHHHHHHHA', 'A', '1 up'],
    ['HHHHHHHHHHHHHHHHAA', 'A', '2 up'],
    ['AHHHHHHHHHHHHHHHHB', null, 'All square'],
    ['AAHHHHHHHHHH', null, '2 up thru 12'],
  ])('%s has winner %p and reads %p', (outcomes, winner, text) => {
    expect(scoreSingles(outcomes)).toMatchObject({ winner, text });
  });

  test('holes count in playing order', () => {
    expect(scoreSingles('AAAAAAAAAABBBBBBBB', { startHole: 10 }).text).toBe('10&8');
  });

  test('a lead equal to the holes left is dormie', () => {
    expect(scoreSingles('AAAAAAAAA', IN_PROGRESS)).toMatchObject({
      isDormie: true,
      leader: 'A',
      winner: null,
    });
  });

  test('a conceded match goes to the other side, whoever leads', () => {
    expect(scoreSingles('AA', { matchConcession: { side: 'A', holeCount: 2 } })).toMatchObject({
      winner: 'B',
      text: 'Conceded',
    });
  });
});

describe('a skipped hole', () => {
  const skipFirstHole = (strokeLists) => strokeLists.map((strokes) => [undefined, ...strokes]);
  const tenWins = skipFirstHole([Array(10).fill(4), Array(10).fill(5)]);

  test('leaves a certain winner without a final margin while it is pending', () => {
    expect(scoreMatch(tenWins, IN_PROGRESS)).toMatchObject({ winner: 'A', text: '10 up thru 10' });
  });

  test('counts as a half in the final margin', () => {
    expect(scoreMatch(tenWins).text).toBe('9&8');
  });

  test('does not overturn a concession when it is halved', () => {
    const seventeenHalves = skipFirstHole([Array(17).fill(4), Array(17).fill(4)]);
    const matchConcession = { side: 'A', holeCount: 18 };
    expect(scoreMatch(seventeenHalves, { matchConcession }).winner).toBe('B');
  });
});

describe('a hole', () => {
  test.each([
    ['a pick-up loses', [[null], [9]], 'B'],
    ['two pick-ups halve', [[null], [null]], 'halved'],
    ["a partner's score covers a pick-up", [[null], [4], [5], [5]], 'A'],
    ["a side's lower score counts", [[7], [4], [4], [4]], 'halved'],
    ["a partner's missing score leaves it pending", [[4], [], [5], [5]], null],
    ['a later score settles it', [[4, 4], [], [5], [5]], 'A'],
    [
      'a side with no score leaves it pending',
      [
        [4, 4],
        [undefined, 4],
      ],
      null,
    ],
  ])('in progress: %s', (_, strokeLists, expected) => {
    expect(scoreMatch(strokeLists, IN_PROGRESS).holes[0].outcome).toBe(expected);
  });

  test.each([
    ['moving to the next hole', { ...IN_PROGRESS, currentHole: 2 }],
    ['finishing', {}],
  ])('%s makes a side play the score it has', (_, options) => {
    expect(scoreMatch([[4], [], [5], []], options).holes[0].outcome).toBe('A');
  });

  test('a concession overrides the scores', () => {
    expect(scoreSingles('A', { concededHoles: { 1: 'A' } }).leader).toBe('B');
  });

  test('a skipped hole is halved once the round is finished', () => {
    expect(
      scoreMatch([
        [undefined, 4],
        [undefined, 5],
      ]).text,
    ).toBe('1 up thru 2');
  });
});

test.each([
  [false, [11, 12]],
  [true, [1, 2]],
])('10 against 12 with isOffLowest %p differ on stroke indexes %j', (isOffLowest, expected) => {
  const players = [{ handicapIndex: 10 }, { handicapIndex: 12 }].map((player) => ({
    ...player,
    strokes: Array(18).fill(4),
  }));
  const {
    match,
    players: [card],
  } = scoreStoredRound(buildRound({ format: 'match', options: { isOffLowest }, players }));
  const wonHoles = card.holes.filter((_, index) => match.holes[index]?.outcome === 'B');
  expect(wonHoles.map((hole) => hole.strokeIndex)).toEqual(expected);
});

describe('the finish review', () => {
  test('groups consecutive holes that the same players have not scored', () => {
    expect(reviewRound(buildSinglesMatch('AAH', IN_PROGRESS)).gaps).toEqual([
      { firstHole: 4, lastHole: 18, playerIds: ['p1', 'p2'], isHalved: false },
    ]);
  });

  test('marks a skipped hole as halved', () => {
    const [gap] = reviewRound(
      buildMatch(
        [
          [undefined, 4],
          [undefined, 5],
        ],
        IN_PROGRESS,
      ),
    ).gaps;
    expect(gap).toMatchObject({ firstHole: 1, lastHole: 1, isHalved: true });
  });

  test('asks about a hole that one side has not scored', () => {
    expect(
      reviewRound(
        buildMatch(
          [
            [4, 4],
            [undefined, 4],
          ],
          IN_PROGRESS,
        ),
      ).questions,
    ).toEqual([{ hole: 1, unscoredSide: 'B' }]);
  });

  test('asks nothing about holes after the match was won', () => {
    expect(
      reviewRound(buildMatch([Array(18).fill(3), Array(10).fill(6)], IN_PROGRESS)).questions,
    ).toEqual([]);
  });
});

describe('properties', () => {
  const strokesArbitrary = fc.array(fc.constantFrom(3, 4, 4, 5, 5, 6, 7, null, undefined), {
    minLength: 18,
    maxLength: 18,
  });
  const playerArbitrary = fc.record({
    handicapIndex: fc.integer({ min: -10, max: 54 }),
    strokes: strokesArbitrary,
  });
  const setupArbitrary = fc.record({
    format: fc.constant('match'),
    status: fc.constantFrom('inProgress', 'finished'),
    startHole: fc.integer({ min: 1, max: 18 }),
    options: fc.record({ isOffLowest: fc.boolean() }),
    players: fc
      .constantFrom(2, 4)
      .chain((count) => fc.array(playerArbitrary, { minLength: count, maxLength: count })),
  });

  test('swapping sides mirrors the result', () => {
    const property = fc.property(setupArbitrary, (setup) => {
      const round = buildRound(setup);
      const players = round.players.map((player) => ({
        ...player,
        side: OPPOSING_SIDE[player.side],
      }));
      const { winner, text } = scoreStoredRound(round).match;
      expect(scoreStoredRound({ ...round, players }).match).toMatchObject({
        winner: OPPOSING_SIDE[winner] ?? null,
        text,
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('later holes never change a decided match', () => {
    const property = fc.property(setupArbitrary, strokesArbitrary, (setup, laterStrokes) => {
      const { winner, text, holes } = scoreStoredRound(buildRound(setup)).match;
      fc.pre(winner !== null);
      const players = setup.players.map((player) => ({
        ...player,
        strokes: [...player.strokes.slice(0, holes.length), ...laterStrokes.slice(holes.length)],
      }));
      expect(scoreStoredRound(buildRound({ ...setup, players })).match).toMatchObject({
        winner,
        text,
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
