import {
  getEclectic,
  getHoleAverage,
  getHoleAverages,
  getParAverages,
  getScoreDistribution,
} from '../../../../src/golf/season/index.js';
import { toSeasonCard } from '../../../../src/golf/season/seasonCard.js';
import { buildClubContent } from '../../../fixtures/clubContent.js';
import {
  buildDailyRounds,
  buildNineHoleRound,
  buildSoloRound,
  SMALL_SEASON,
} from '../../../fixtures/season.js';

const CARDS = SMALL_SEASON.map(toSeasonCard);
const buildCards = (grosses) => buildDailyRounds(grosses).map(toSeasonCard);
const listNumbers = (holes) => holes.map((hole) => hole.number);

test('getScoreDistribution counts every hole played', () => {
  expect(getScoreDistribution(CARDS)).toEqual({
    counts: { birdie: 3, par: 44, bogey: 73, double: 14, pickUp: 1 },
    holeCount: 135,
    roundCount: 8,
  });
});

test('getParAverages averages the holed-out scores for each par', () => {
  expect(getParAverages(CARDS)).toMatchObject([
    { par: 3, average: 99 / 30, roundCount: 8 },
    { par: 4, average: 366 / 74, roundCount: 8 },
    { par: 5, average: 169 / 30, roundCount: 8 },
  ]);
});

describe('hole averages', () => {
  test('each hole rests on the rounds in which it was holed out', () => {
    const strokeTotals = [37, 39, 27, 45, 42, 35, 40, 27, 44, 33, 24, 37, 40, 34, 32, 21, 40, 37];
    const roundCounts = [8, 8, 8, 8, 7, 8, 8, 8, 8, 7, 7, 7, 7, 7, 7, 7, 7, 7];

    expect(getHoleAverages(CARDS).holes).toMatchObject(
      roundCounts.map((roundCount, index) => ({
        number: index + 1,
        average: strokeTotals[index] / roundCount,
        roundCount,
      })),
    );
  });

  test('the best and hardest holes are judged against par', () => {
    expect(getHoleAverages(CARDS)).toMatchObject({
      best: [{ number: 16, toPar: 0 }],
      hardest: [{ number: 5, toPar: 2 }],
    });
  });

  test('tied holes are all listed', () => {
    expect(listNumbers(getHoleAverages(buildCards([74, 74, 74])).hardest)).toEqual([1, 2]);
  });

  test('no hole is best when more than three tie', () => {
    expect(getHoleAverages(buildCards([74, 74, 74])).best).toEqual([]);
  });

  test("a score is measured against the par of the owner's tee in that round", () => {
    const course = buildClubContent();
    course.holes[0].parsByTee = { red: 5 };
    const rounds = ['red', 'red', 'yellow'].map((tee) =>
      buildSoloRound('2027-06-01', [5], { course, tee }),
    );

    expect(getHoleAverage(rounds.map(toSeasonCard), 1)).toEqual({
      average: 5,
      toPar: 1 / 3,
      roundCount: 3,
    });
  });

  test('a pick-up does not count towards the minimum', () => {
    expect(getHoleAverage(buildCards([80, 80, null]), 1)).toBeNull();
  });
});

describe('getEclectic', () => {
  test('takes the lowest score on each hole', () => {
    const { holes, total, roundCount } = getEclectic(CARDS);

    expect(holes.map((hole) => hole.strokes)).toEqual([
      4, 4, 3, 5, 5, 4, 4, 3, 3, 4, 3, 5, 4, 4, 4, 2, 5, 5,
    ]);
    expect(total).toEqual({ gross: 71, toPar: -1 });
    expect(roundCount).toBe(8);
  });

  test('has no total until every hole has a score', () => {
    const rounds = [buildNineHoleRound('2027-06-01', 41), buildNineHoleRound('2027-06-02', 44)];

    expect(getEclectic(rounds.map(toSeasonCard)).total).toBeNull();
  });
});

test.each([
  ['getEclectic', 2, getEclectic],
  ['getScoreDistribution', 3, getScoreDistribution],
  ['getParAverages', 3, getParAverages],
  ['getHoleAverages', 3, getHoleAverages],
])('%s is null below %d rounds', (_name, minimum, getFigure) => {
  expect(getFigure(CARDS.slice(0, minimum - 1))).toBeNull();
  expect(getFigure(CARDS.slice(0, minimum))).not.toBeNull();
});
