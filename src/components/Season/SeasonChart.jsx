import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { seasonCardPropType } from '../../constants/season.constants.js';
import {
  AXIS_WIDTH,
  buildBarPath,
  buildMarkerPath,
  CHART_HEIGHT,
  getColumnIndex,
  layOutChart,
  POINTS_BASELINE,
} from '../../helpers/seasonChart.helper.js';
import { formatCount } from '../../helpers/text.helper.js';
import { styles } from '../../styles/season/seasonChart.styles.js';
import { colors, spacing } from '../../theme/index.js';
import ChartLabels from './ChartLabels.jsx';
import GrossLine from './GrossLine.jsx';

const SeasonChart = ({ cards, width, selectedIndex, onSelect }) => {
  const layout = useMemo(() => layOutChart(cards, width), [cards, width]);
  const { columns, ticks, grossSeries, pointsSeries, barWidth, markerRadius } = layout;
  const highlightWidth = barWidth + spacing.xs;
  const filledIndex = selectedIndex ?? grossSeries.points.at(-1)?.index;
  const filledPoints = grossSeries.points.filter(({ index }) => index === filledIndex);

  // The round list gives a screen reader the same figures, so the chart is one image to it.
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of gross and points over ${formatCount(cards.length, 'round')}`}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => onSelect(getColumnIndex(layout, event.nativeEvent.locationX))}
      style={[styles.touchArea, { width, height: CHART_HEIGHT }]}
    >
      <Svg width={width} height={CHART_HEIGHT} style={styles.layer}>
        {selectedIndex !== null && (
          <Rect
            x={columns[selectedIndex].x - highlightWidth / 2}
            width={highlightWidth}
            height={POINTS_BASELINE}
            rx={spacing.xs}
            fill={colors.accentTint}
          />
        )}
        {ticks.map(({ y }) => (
          <Line key={y} x1={AXIS_WIDTH} x2={width} y1={y} y2={y} stroke={colors.divider} />
        ))}
        <Path d={buildBarPath(pointsSeries.points, barWidth)} fill={colors.sandStrong} />
      </Svg>
      {grossSeries.points.length > 1 && <GrossLine layout={layout} />}
      {/* Wider than the plot, so that the last marker is not clipped. */}
      <Svg width={width + spacing.sm} height={CHART_HEIGHT} style={styles.layer}>
        <Path
          d={buildMarkerPath(grossSeries.points, markerRadius)}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={Math.min(2, markerRadius * 2)}
        />
        <Path
          d={buildMarkerPath(filledPoints, Math.max(markerRadius + 1, 4))}
          fill={colors.accent}
        />
      </Svg>
      <ChartLabels layout={layout} />
    </View>
  );
};

SeasonChart.propTypes = {
  cards: PropTypes.arrayOf(seasonCardPropType).isRequired,
  width: PropTypes.number.isRequired,
  selectedIndex: PropTypes.number,
  onSelect: PropTypes.func.isRequired,
};

export default SeasonChart;
