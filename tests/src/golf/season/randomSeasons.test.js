import fc from 'fast-check';
import * as season from '../../../../src/golf/season/index.js';
import { toSeasonCard } from '../../../../src/golf/season/seasonCard.js';
import { buildClubContent } from '../../../fixtures/clubContent.js';
import { buildRound } from '../../../fixtures/rounds.js';

// Each expected figure is recomputed from the raw strokes, with none of the app's scoring code.

const HOLES = buildClubContent().holes;

const strokesArbitrary = fc.oneof(
  { weight: 60, arbitrary: fc.integer({ min: 1, max: 10 }) },
  { weight: 2, arbitrary: fc.constantFrom(null, undefined) },
);
const playerArbitrary = fc.record({
  handicapIndex: fc.integer({ min: -10, max: 54 }),
  strokes: fc.array(strokesArbitrary, { minLength: 18, maxLength: 18 }),
});
const seasonArbitrary = fc.array(playerArbitrary, { maxLength: 14, size: 'max' });

const getSum = (values) => values.reduce((sum, value) => sum + value, 0);
const getMean = (values) => getSum(values) / values.length;
const getRoundedMean = (values) => Math.round((10 * getSum(values)) / values.length) / 10;
const filterComplete = (players) => players.filter(({ strokes }) => strokes.every(Boolean));
const listGrosses = (players) => filterComplete(players).map(({ strokes }) => getSum(strokes));
const listHoleStrokes = (players, { number }) =>
  players.map(({ strokes }) => strokes[number - 1]).filter(Boolean);

function getPoints({ handicapIndex, strokes }) {
  const holePoints = HOLES.map(({ par, strokeIndex }, index) => {
    const strokesReceived = Math.floor((handicapIndex - strokeIndex) / 18) + 1;
    return strokes[index] ? Math.max(0, par + 2 + strokesReceived - strokes[index]) : 0;
  });
  return getSum(holePoints);
}

function testRandomSeasons(name, assertFigure) {
  test(name, () => {
    const property = fc.property(seasonArbitrary, (players) => {
      const cards = players.map((player) => toSeasonCard(buildRound({ players: [player] })));
      assertFigure(cards, players);
    });
    fc.assert(property, { seed: 2027, numRuns: 40 });
  });
}

testRandomSeasons('gross and net figures use complete rounds', (cards, players) => {
  const grosses = listGrosses(players);
  const nets = filterComplete(players).map(
    (player) => getSum(player.strokes) - player.handicapIndex,
  );
  fc.pre(grosses.length > 0);
  expect(season.summariseSeason(cards)).toMatchObject({
    averageGross: { value: getRoundedMean(grosses), roundCount: grosses.length },
    bestGross: { value: Math.min(...grosses) },
    bestNet: { value: Math.min(...nets) },
  });
});

testRandomSeasons('points figures use rounds with every hole entered', (cards, players) => {
  const points = players.filter(({ strokes }) => !strokes.includes(undefined)).map(getPoints);
  fc.pre(points.length > 0);
  expect(season.summariseSeason(cards)).toMatchObject({
    averagePoints: { value: getRoundedMean(points), roundCount: points.length },
    bestPoints: { value: Math.max(...points) },
  });
});

testRandomSeasons('form averages the last five complete rounds', (cards, players) => {
  const grosses = listGrosses(players).slice(-5);
  const expectedAverage = grosses.length === 5 ? getRoundedMean(grosses) : undefined;
  expect(season.getForm(cards)?.average).toBe(expectedAverage);
});

testRandomSeasons('each nine is averaged over complete rounds', (cards, players) => {
  const strokeLists = filterComplete(players).map(({ strokes }) => strokes);
  fc.pre(strokeLists.length >= 3);
  expect(season.compareNines(cards)).toMatchObject({
    front: { average: getMean(strokeLists.map((strokes) => getSum(strokes.slice(0, 9)))) },
    back: { average: getMean(strokeLists.map((strokes) => getSum(strokes.slice(9)))) },
  });
});

testRandomSeasons('a hole average needs three holed-out scores', (cards, players) => {
  for (const hole of HOLES) {
    const strokes = listHoleStrokes(players, hole);
    const expectedAverage = strokes.length >= 3 ? getMean(strokes) : undefined;
    expect(season.getHoleAverage(cards, hole.number)?.average).toBe(expectedAverage);
  }
});

testRandomSeasons('a par average covers every hole of that par', (cards, players) => {
  fc.pre(players.length >= 3);
  const expectedAverages = [3, 4, 5].map((par) => {
    const holes = HOLES.filter((hole) => hole.par === par);
    return { par, average: getMean(holes.flatMap((hole) => listHoleStrokes(players, hole))) };
  });
  expect(season.getParAverages(cards)).toMatchObject(expectedAverages);
});

testRandomSeasons('the distribution counts each score against par', (cards, players) => {
  fc.pre(players.length >= 3);
  const scoresToPar = HOLES.flatMap((hole) =>
    listHoleStrokes(players, hole).map((strokes) => strokes - hole.par),
  );
  expect(season.getScoreDistribution(cards).counts).toEqual({
    birdie: scoresToPar.filter((toPar) => toPar < 0).length,
    par: scoresToPar.filter((toPar) => toPar === 0).length,
    bogey: scoresToPar.filter((toPar) => toPar === 1).length,
    double: scoresToPar.filter((toPar) => toPar > 1).length,
    pickUp: players.flatMap(({ strokes }) => strokes).filter((strokes) => strokes === null).length,
  });
});

testRandomSeasons('the eclectic has the lowest score on each hole', (cards, players) => {
  const strokesByHole = HOLES.map((hole) => listHoleStrokes(players, hole));
  fc.pre(players.length >= 2 && strokesByHole.every((strokes) => strokes.length > 0));
  const expectedGross = getSum(strokesByHole.map((strokes) => Math.min(...strokes)));
  expect(season.getEclectic(cards).total.gross).toBe(expectedGross);
});
