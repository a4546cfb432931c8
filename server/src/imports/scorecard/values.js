import { HOLE_COUNT } from '../../../../common/limits.js';
import { sumValues } from '../collections.js';
import { formatHoles, quoteText } from '../report.js';
import { parseLength, parseNumber, parseTotal } from './cells.js';
import { describeRole } from './headings.js';

const RANGES = {
  par: { min: 3, max: 5 },
  strokeIndex: { min: 1, max: HOLE_COUNT },
  length: { min: 30, max: 900 },
};
const PAIR = /^(\d+) ?\/ ?(\d+)$/;

export const isScoringRole = ({ field }) => field === 'par' || field === 'strokeIndex';
export const isMainRole = (role) => isScoringRole(role) && !role.tee && !role.isWomens;

export const isLengthText = (text) =>
  parseLength(text) >= RANGES.length.min && parseLength(text) <= RANGES.length.max;

/** Cards print "4/5" where the men's and women's values differ: this makes them two series. */
export function splitPairs(seriesList, report) {
  return seriesList.flatMap((series) => {
    const { role, cells } = series;
    const pair = isMainRole(role) && cells.find(({ text }) => PAIR.test(text));
    const hasWomensSeries = seriesList.some(
      (other) => other.role.field === role.field && other.role.isWomens,
    );
    if (!pair || hasWomensSeries) return [series];
    report.addWarning(
      `${pair.address}: ${quoteText(pair.text)} and others like it were read as the men's ` +
        `${describeRole(role)}, then the women's.`,
    );
    const selectHalf = (group) =>
      cells.map((cell) => ({ ...cell, text: cell.text.replace(PAIR, group) }));
    return [
      { ...series, cells: selectHalf('$1') },
      { role: { ...role, isWomens: true }, cells: selectHalf('$2'), totals: [] },
    ];
  });
}

function parseCell({ number, address, text }, role, report) {
  if (role.field === 'name') return text;
  const { min, max } = RANGES[role.field];
  const isLength = role.field === 'length';
  const value = isLength ? parseLength(text) : parseNumber(text);
  if (value >= min && value <= max && (isLength || Number.isInteger(value))) return value;
  report.addError(
    `${address}: the ${describeRole(role)} of hole ${number} is ${quoteText(text)}. ` +
      `It must be a ${isLength ? 'number' : 'whole number'} from ${min} to ${max}.`,
  );
  return undefined;
}

function reportBlanks({ role, cells }, report) {
  const blanks = cells.filter(({ text }) => !text);
  if (blanks.length === 0 || role.field === 'name') return;
  if (isMainRole(role) || role.field === 'strokeIndex') {
    for (const { address, number } of blanks) {
      report.addError(`${address}: the ${describeRole(role)} of hole ${number} is missing.`);
    }
    return;
  }
  const holes = formatHoles(blanks.map(({ number }) => number));
  report.addWarning(`There is no ${describeRole(role)} for ${holes}.`);
}

function reportRepeatedIndexes({ role, cells }, values, report) {
  const holesByIndex = new Map();
  for (const { number, address } of cells.filter((cell) => values.has(cell.number))) {
    const index = values.get(number);
    if (holesByIndex.has(index)) {
      const holes = formatHoles([holesByIndex.get(index), number]);
      report.addError(`${address}: ${holes} both have ${describeRole(role)} ${index}.`);
    }
    holesByIndex.set(index, number);
  }
}

/** The card's own Out, In and Total reveal a mistyped par or length. */
function reportWrongTotals({ role, totals }, values, report) {
  for (const { address, label, text, first, last } of totals) {
    const covered = [...values].filter(([number]) => number >= first && number <= last);
    const sum = sumValues(covered.map(([, value]) => value));
    if (covered.length > 0 && Math.abs(parseTotal(text) - sum) >= 1) {
      report.addWarning(
        `${address}: the ${describeRole(role)} for ${quoteText(label)} is ${text}, ` +
          `but its holes add up to ${Math.round(sum)}.`,
      );
    }
  }
}

/** Returns the valid values of a series by hole number, and reports the others by row. */
export function parseValues(series, report) {
  const values = new Map();
  for (const cell of series.cells.filter(({ text }) => text)) {
    const value = parseCell(cell, series.role, report);
    if (value !== undefined) values.set(cell.number, value);
  }
  reportBlanks(series, report);
  if (series.role.field === 'strokeIndex') {
    reportRepeatedIndexes(series, values, report);
  } else if (series.role.field !== 'name' && values.size === series.cells.length) {
    reportWrongTotals(series, values, report);
  }
  return values;
}
