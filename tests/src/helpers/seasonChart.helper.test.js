import fc from 'fast-check';
import { toSeasonCard } from '../../../src/golf/season/seasonCard.js';
import {
  getBarExtents,
  getColumnIndex,
  layOutChart,
  POINTS_BASELINE,
} from '../../../src/helpers/seasonChart.helper.js';
import { buildDailyRounds, buildNineHoleRound } from '../../fixtures/season.js';

const WIDTH = 326;
const layOutRounds = (rounds) => layOutChart(rounds.map(toSeasonCard), WIDTH);
const layOutGrosses = (grosses) => layOutRounds(buildDailyRounds(grosses));
const listIndexes = (series) => series.points.map((point) => point.index);

test('a no return has a points bar and no gross point', () => {
  const { grossSeries, pointsSeries } = layOutGrosses([80, null, 90]);

  expect(listIndexes(grossSeries)).toEqual([0, 2]);
  expect(listIndexes(pointsSeries)).toEqual([0, 1, 2]);
});

test('a nine keeps its column and has no point or bar', () => {
  const layout = layOutRounds([...buildDailyRounds([80]), buildNineHoleRound('2027-06-01', 41)]);

  expect(layout.columns).toHaveLength(2);
  expect(listIndexes(layout.grossSeries)).toEqual([0]);
  expect(listIndexes(layout.pointsSeries)).toEqual([0]);
});

test('the gross axis covers every score and spans at least ten strokes', () => {
  const grossesArbitrary = fc.array(fc.integer({ min: 54, max: 250 }), { minLength: 1 });
  const property = fc.property(grossesArbitrary, (grosses) => {
    const { min, range } = layOutGrosses(grosses).grossSeries.axis;

    expect(min).toBeLessThanOrEqual(Math.min(...grosses));
    expect(min + range).toBeGreaterThanOrEqual(Math.max(...grosses));
    expect(range).toBeGreaterThanOrEqual(10);
  });
  fc.assert(property, { seed: 5, numRuns: 50 });
});

test('a bar of 36 points is twice as tall as one of 18', () => {
  const [tallBar, shortBar] = layOutGrosses([72, 90]).pointsSeries.points;

  expect(POINTS_BASELINE - tallBar.y).toBeCloseTo(2 * (POINTS_BASELINE - shortBar.y));
});

test.each([
  [1, 1],
  [2, 2],
  [30, 5],
  [200, 6],
])('%d rounds get %d date labels', (roundCount, labelCount) => {
  expect(layOutGrosses(Array(roundCount).fill(85)).dateLabels).toHaveLength(labelCount);
});

test('a tap outside the plot selects the nearest column', () => {
  const layout = layOutGrosses([80, 85, 90]);

  expect([0, WIDTH].map((x) => getColumnIndex(layout, x))).toEqual([0, 2]);
});

test('a negative horizontal bar ends where the positive ones start', () => {
  expect(getBarExtents([-0.5, 1.5])).toEqual([
    { left: '0%', width: '25%' },
    { left: '25%', width: '75%' },
  ]);
});
