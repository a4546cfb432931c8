import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Path } from 'react-native-svg';
import GrossLine from '../../../../src/components/Season/GrossLine.jsx';
import { toSeasonCard } from '../../../../src/golf/season/seasonCard.js';
import { layOutChart } from '../../../../src/helpers/seasonChart.helper.js';
import { colors } from '../../../../src/theme/index.js';
import { buildDailyRounds } from '../../../fixtures/season.js';

/** `[fromIndex, toIndex]` for each visible segment that the chart library drew. */
function listDrawnSegments({ columnWidth }) {
  const visiblePaths = screen
    .UNSAFE_queryAllByType(Path)
    .filter(({ props }) => props.stroke === colors.accent);
  return visiblePaths.flatMap(({ props }) => {
    const indexes = [...props.d.matchAll(/[ML]\s*([\d.]+)/g)].map(([, x]) =>
      Math.floor(x / columnWidth),
    );
    const segments = indexes.slice(1).map((toIndex, position) => [indexes[position], toIndex]);
    return segments.filter(([fromIndex, toIndex]) => fromIndex !== toIndex);
  });
}

test('the line joins adjacent complete rounds and nothing else', () => {
  const grossArbitrary = fc.option(fc.integer({ min: 75, max: 100 }), { freq: 3 });
  const property = fc.property(fc.array(grossArbitrary, { minLength: 2 }), (grosses) => {
    fc.pre(grosses.filter(Boolean).length > 1);
    const layout = layOutChart(buildDailyRounds(grosses).map(toSeasonCard), 326);
    const expectedSegments = grosses.flatMap((gross, index) =>
      gross && grosses[index + 1] ? [[index, index + 1]] : [],
    );

    render(<GrossLine layout={layout} />);

    expect(listDrawnSegments(layout)).toEqual(expectedSegments);
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});
