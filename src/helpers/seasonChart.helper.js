import { formatCardDate } from './seasonText.helper.js';

// Gross and points have separate panels, because they have different units and opposite senses.
export const GROSS_PANEL = { top: 18, height: 84 };
const POINTS_PANEL = { top: 130, height: 50 };
export const POINTS_BASELINE = POINTS_PANEL.top + POINTS_PANEL.height;
export const CHART_HEIGHT = 202;
export const AXIS_WIDTH = 28;

const GROSS_STEPS = [5, 10, 20, 50, 100];
const GROSS_SECTION_RANGE = { min: 2, max: 4 };
const POINTS_AT_HANDICAP = 36;
const MIN_POINTS_MAXIMUM = 40;
const MAX_BAR_WIDTH = 30;
const BAR_RADIUS = 6;
const MIN_VALUE_LABEL_SPACING = 24;
const MIN_DATE_LABEL_SPACING = 56;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

function createAxis(panel, { min, range, tickValues }) {
  const getY = (value) => panel.top + panel.height * (1 - (value - min) / range);
  return { min, range, getY, ticks: tickValues.map((value) => ({ value, y: getY(value) })) };
}

/** It spans ten strokes or more, so that one stroke never looks like a large change. */
function createGrossAxis(values) {
  const scales = GROSS_STEPS.map((step) => {
    const min = Math.floor((Math.min(...values) - 1) / step) * step;
    const sectionCount = Math.ceil((Math.max(...values) - min) / step);
    return { min, step, sectionCount: Math.max(sectionCount, GROSS_SECTION_RANGE.min) };
  });
  const { min, step, sectionCount } = scales.find(
    (scale) => scale.sectionCount <= GROSS_SECTION_RANGE.max,
  );
  const tickValues = Array.from({ length: sectionCount + 1 }, (_, index) => min + index * step);
  return createAxis(GROSS_PANEL, { min, range: step * sectionCount, tickValues });
}

/** It starts at zero, so that bar heights are in proportion. */
function createPointsAxis(values) {
  const range = Math.max(MIN_POINTS_MAXIMUM, ...values);
  return createAxis(POINTS_PANEL, { min: 0, range, tickValues: [0, POINTS_AT_HANDICAP] });
}

/** Evenly spaced dates, counted back from the last one that fits inside `width`. */
function listDateLabels(columns, columnWidth, width) {
  const interval = Math.ceil(MIN_DATE_LABEL_SPACING / columnWidth);
  const lastIndex = columns.findLastIndex(({ x }) => x <= width - MIN_DATE_LABEL_SPACING / 4);
  return columns
    .filter((_, index) => index <= lastIndex && (lastIndex - index) % interval === 0)
    .map(({ card, x }) => ({ x, text: formatCardDate(card, 'D MMM') }));
}

/** The axis and points of one measure. A round with no 18-hole value has no point. */
function plotSeries(columns, measure, createSeriesAxis) {
  const samples = columns
    .map(({ card, x }, index) => ({ index, x, value: card.fullRound[measure] }))
    .filter(({ value }) => value !== null);
  if (samples.length === 0) return { axis: null, points: [] };
  const axis = createSeriesAxis(samples.map(({ value }) => value));
  return { axis, points: samples.map((sample) => ({ ...sample, y: axis.getY(sample.value) })) };
}

/** The geometry of a chart that is `width` wide, with one column for each of `cards`. */
export function layOutChart(cards, width) {
  const columnWidth = (width - AXIS_WIDTH) / cards.length;
  const columns = cards.map((card, index) => ({
    card,
    x: AXIS_WIDTH + (index + 0.5) * columnWidth,
  }));
  const grossSeries = plotSeries(columns, 'gross', createGrossAxis);
  const pointsSeries = plotSeries(columns, 'points', createPointsAxis);
  return {
    width,
    columns,
    columnWidth,
    barWidth: Math.min(columnWidth * 0.8, MAX_BAR_WIDTH),
    markerRadius: clampValue(columnWidth / 4, 0.9, 4),
    lineThickness: clampValue(columnWidth / 5, 0.5, 2.5),
    hasValueLabels: columnWidth >= MIN_VALUE_LABEL_SPACING,
    grossSeries,
    pointsSeries,
    ticks: [grossSeries, pointsSeries].flatMap(({ axis }) => axis?.ticks ?? []),
    dateLabels: listDateLabels(columns, columnWidth, width),
  };
}

export const getColumnIndex = ({ columns, columnWidth }, x) =>
  clampValue(Math.floor((x - AXIS_WIDTH) / columnWidth), 0, columns.length - 1);

// Each series is one SVG path, so a long season adds no native views.

export const buildMarkerPath = (points, radius) =>
  points
    .map(({ x, y }) => {
      const halfCircle = `a${radius},${radius} 0 1 0`;
      return `M${x - radius},${y} ${halfCircle} ${2 * radius},0 ${halfCircle} ${-2 * radius},0`;
    })
    .join(' ');

export function buildBarPath(points, barWidth) {
  const bars = points.map(({ x, y }) => {
    const radius = Math.min(BAR_RADIUS, barWidth / 4, POINTS_BASELINE - y);
    const leftSide = `M${x - barWidth / 2},${POINTS_BASELINE} V${y + radius} q0,${-radius} ${radius},${-radius}`;
    const rightSide = `q${radius},0 ${radius},${radius} V${POINTS_BASELINE}`;
    return `${leftSide} h${barWidth - 2 * radius} ${rightSide} Z`;
  });
  return bars.join(' ');
}

/** `{ left, width }` percentages of horizontal bars from a shared zero; a negative one runs left. */
export function getBarExtents(amounts) {
  const min = Math.min(0, ...amounts);
  const range = Math.max(1, ...amounts) - min;
  const toPercentage = (length) => `${(100 * length) / range}%`;
  return amounts.map((amount) => ({
    left: toPercentage(Math.min(amount, 0) - min),
    width: toPercentage(Math.abs(amount)),
  }));
}
