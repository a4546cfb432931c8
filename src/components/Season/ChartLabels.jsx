import PropTypes from 'prop-types';
import { memo } from 'react';
import { sumBy } from '../../golf/index.js';
import { AXIS_WIDTH, POINTS_BASELINE } from '../../helpers/seasonChart.helper.js';
import { styles } from '../../styles/season/seasonChart.styles.js';
import AppText from '../AppText.jsx';

const AXIS_LABEL_X = AXIS_WIDTH / 2 - 4;
const MARKER_LABEL_OFFSET = 14;
const BAR_LABEL_OFFSET = 11;
const POINTS_UNIT_Y = POINTS_BASELINE - 21;
const DATE_LABEL_Y = POINTS_BASELINE + 14;

/** Below a marker that is lower than its neighbours, so that the line does not cross the label. */
function getMarkerLabelY({ index, y }, points) {
  const neighbours = points.filter((point) => Math.abs(point.index - index) === 1);
  const isBelowNeighbours = sumBy(neighbours, (neighbour) => y - neighbour.y) > 0;
  return isBelowNeighbours ? y + MARKER_LABEL_OFFSET : y - MARKER_LABEL_OFFSET;
}

function listLabels({ ticks, dateLabels, hasValueLabels, grossSeries, pointsSeries }) {
  const axisLabels = [
    ...ticks.map(({ value, y }) => ({ text: value, x: AXIS_LABEL_X, y })),
    { text: 'pts', x: AXIS_LABEL_X, y: POINTS_UNIT_Y },
    ...dateLabels.map(({ text, x }) => ({ text, x, y: DATE_LABEL_Y })),
  ];
  if (!hasValueLabels) return axisLabels;

  const grossLabels = grossSeries.points.map((point) => ({
    text: point.value,
    x: point.x,
    y: getMarkerLabelY(point, grossSeries.points),
    variant: 'captionStrong',
    color: 'accent',
  }));
  const pointsLabels = pointsSeries.points.map(({ value, x, y }) => ({
    text: value,
    x,
    y: Math.min(y + BAR_LABEL_OFFSET, POINTS_BASELINE - BAR_LABEL_OFFSET),
    variant: 'captionStrong',
    color: 'ink',
  }));
  return [...axisLabels, ...grossLabels, ...pointsLabels];
}

/** Labels keep their size to fit the plot; the selected round below it follows the text size. */
const ChartLabels = ({ layout }) =>
  listLabels(layout).map(({ text, x, y, variant = 'caption', color = 'inkMuted' }) => (
    <AppText
      key={`${x},${y}`}
      variant={variant}
      color={color}
      align="center"
      allowFontScaling={false}
      style={[styles.label, { left: x, top: y }]}
    >
      {text}
    </AppText>
  ));

ChartLabels.propTypes = { layout: PropTypes.object.isRequired };

export default memo(ChartLabels);
