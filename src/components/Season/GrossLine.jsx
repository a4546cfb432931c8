import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { AXIS_WIDTH, GROSS_PANEL } from '../../helpers/seasonChart.helper.js';
import { styles } from '../../styles/season/seasonChart.styles.js';
import { colors } from '../../theme/index.js';

// LineChart draws `maxValue` this far below its own top edge.
const LINE_CHART_TOP_INSET = -1;

/** The line through the gross markers. It breaks at a round that has no 18-hole gross. */
const GrossLine = ({ layout }) => {
  const { width, columns, columnWidth, lineThickness, grossSeries } = layout;
  // With `yAxisOffset` a missing value becomes negative and LineChart extends the axis downwards.
  const data = columns.map(({ card }) => ({
    value: card.fullRound.gross === null ? undefined : card.fullRound.gross - grossSeries.axis.min,
  }));
  return (
    <View style={[styles.line, { left: AXIS_WIDTH, top: GROSS_PANEL.top - LINE_CHART_TOP_INSET }]}>
      <LineChart
        data={data}
        interpolateMissingValues={false}
        maxValue={grossSeries.axis.range}
        width={width - AXIS_WIDTH}
        height={GROSS_PANEL.height}
        spacing={columnWidth}
        initialSpacing={columnWidth / 2}
        endSpacing={0}
        color={colors.accent}
        thickness={lineThickness}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
};

GrossLine.propTypes = { layout: PropTypes.object.isRequired };

export default memo(GrossLine);
