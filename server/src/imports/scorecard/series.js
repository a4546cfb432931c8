import { HOLE_COUNT } from '../../../../common/limits.js';
import { groupBy, listUnique } from '../collections.js';
import { capitalise, formatHoles, formatList, quoteText } from '../report.js';
import { describeColumn } from '../sheet/columns.js';
import { findTotalRange, isBlank, NINE_HOLES, parseHoleNumber, parseNumber } from './cells.js';
import { describeRole, formatRole } from './headings.js';

const MIN_PAR_FOR_NINE = 27;

const isNumberColumn = ({ role }) => role?.field === 'number';
const isValueColumn = ({ role }) => role && !['number', 'ignore'].includes(role.field);

/** Builds the missing column of hole numbers by counting the pars that are not totals. */
function numberHolesInOrder(columns, report) {
  const parColumn = columns.find(({ role }) => role?.field === 'par');
  let holeCount = 0;
  const cells = parColumn?.cells.map(({ rowAddress, text }) => {
    if (isBlank(text) || parseNumber(text) >= MIN_PAR_FOR_NINE) return { rowAddress, text: '' };
    holeCount += 1;
    return { rowAddress, text: String(holeCount) };
  });
  if (![NINE_HOLES, HOLE_COUNT].includes(holeCount)) {
    report.addError('The hole numbers were not found. Say where they are.', '--map HEADING=hole');
    return undefined;
  }
  report.addWarning(`The sheet has no hole numbers, so it was read as holes 1 to ${holeCount}.`);
  return { cells };
}

/** Each column of hole numbers starts a block, as when the two nines are printed apart. */
function splitBlocks(columns, report) {
  const firstNumberColumn = columns.find(isNumberColumn) ?? numberHolesInOrder(columns, report);
  if (!firstNumberColumn) return [];
  const blocks = [{ labels: firstNumberColumn.cells, columns: [] }];
  for (const column of columns) {
    if (isNumberColumn(column) && column !== firstNumberColumn) {
      blocks.push({ labels: column.cells, columns: [] });
    } else if (isValueColumn(column)) {
      blocks.at(-1).columns.push(column);
    }
  }
  return blocks;
}

/** Sorts a block's rows into `holeRows`, `totalRows` and `strayRows` (other rows with numbers). */
function classifyRows({ labels, columns }, report) {
  const holeRows = new Map();
  const totalRows = [];
  const strayRows = [];
  labels.forEach(({ rowAddress, text }, index) => {
    const number = parseHoleNumber(text);
    const range = findTotalRange(text);
    if (range) {
      totalRows.push({ ...range, label: text, index });
    } else if (number === undefined) {
      const hasNumbers = columns.some(({ cells }) => /^\d/.test(cells[index].text));
      if (hasNumbers) strayRows.push({ rowAddress, text });
    } else if (number < 1 || number > HOLE_COUNT) {
      report.addError(`${capitalise(rowAddress)}: hole ${number} is not from 1 to ${HOLE_COUNT}.`);
    } else if (holeRows.has(number)) {
      report.addError(
        `${capitalise(rowAddress)}: hole ${number} is already in ` +
          `${holeRows.get(number).rowAddress}. List each hole once, with all its tees.`,
      );
    } else {
      holeRows.set(number, { number, rowAddress, index });
    }
  });
  return { columns, holeRows: [...holeRows.values()], totalRows, strayRows };
}

/** A stray row is probably a hole when one is missing, and a rating or a note when none is. */
function reportGaps(holeNumbers, strayRows, report) {
  const gaps = [];
  for (let number = holeNumbers[0]; number < holeNumbers.at(-1); number += 1) {
    if (!holeNumbers.includes(number)) gaps.push(number);
  }
  if (gaps.length > 0) report.addError(`The card skips ${formatHoles(gaps)}.`);
  if (strayRows.length === 0) return;
  if ([NINE_HOLES, HOLE_COUNT].includes(holeNumbers.length)) {
    const addresses = listUnique(strayRows.map(({ rowAddress }) => rowAddress));
    report.addWarning(`Left out for having no hole number: ${formatList(addresses)}.`);
    return;
  }
  for (const { rowAddress, text } of strayRows) {
    const cause = text ? `${quoteText(text)} is not a hole number` : 'the hole number is missing';
    report.addError(`${capitalise(rowAddress)}: ${cause}.`);
  }
}

/** A "Total" that is a block's only total covers that block's holes, which may be one nine. */
function narrowTotalRows(totalRows, holeRows) {
  if (totalRows.length !== 1) return totalRows;
  const [total] = totalRows;
  const numbers = holeRows.map(({ number }) => number);
  const first = Math.max(total.first, Math.min(...numbers));
  return [{ ...total, first, last: Math.min(total.last, Math.max(...numbers)) }];
}

function readColumn(column, { holeRows, totalRows }) {
  const readCell = (index) => {
    const { rowAddress, text } = column.cells[index];
    // "row" sorts after "column", so the row comes first in either orientation.
    const address = [rowAddress, column.address].sort().reverse().join(', ');
    return { address: capitalise(address), text: isBlank(text) ? '' : text };
  };
  return {
    column,
    cells: holeRows.map(({ number, index }) => ({ number, ...readCell(index) })),
    totals: narrowTotalRows(totalRows, holeRows).map(({ index, ...total }) => ({
      ...total,
      ...readCell(index),
    })),
  };
}

/** Joins columns that have one role. They may cover different holes, but must not disagree. */
function mergeColumns(parts, report) {
  const { role } = parts[0].column;
  const cellsByHole = groupBy(
    parts.flatMap(({ cells }) => cells),
    ({ number }) => number,
  );
  const groups = [...cellsByHole.values()];
  if (groups.some((cells) => cells.some(({ text }) => text !== cells[0].text))) {
    const names = formatList(parts.map(({ column }) => describeColumn(column)));
    report.addError(
      `${capitalise(names)} each give a different ${describeRole(role)}. Say what each one holds.`,
      `--map "${parts.at(-1).column.address}=ROLE"`,
    );
  }
  return {
    role,
    cells: groups.map(([cell]) => cell),
    totals: parts.flatMap(({ totals }) => totals),
  };
}

/**
 * Returns the card's `holeNumbers` and a `seriesList` with one `{ role, cells, totals }` for each
 * role. A cell is `{ number, address, text }`.
 */
export function readSeries(columns, report) {
  const blocks = splitBlocks(columns, report).map((block) => classifyRows(block, report));
  const holeRows = blocks.flatMap((block) => block.holeRows);
  const holeNumbers = listUnique(holeRows.map(({ number }) => number)).sort((a, b) => a - b);
  const strayRows = blocks.flatMap((block) => block.strayRows);
  reportGaps(holeNumbers, strayRows, report);
  if (holeNumbers.length === 0) {
    if (blocks.length > 0) report.addError('The sheet has headings but no holes.');
    return { holeNumbers, seriesList: [] };
  }

  const parts = [];
  for (const block of blocks) {
    for (const column of block.columns) {
      const part = readColumn(column, block);
      if (part.cells.some(({ text }) => text)) parts.push(part);
      else report.addWarning(`${capitalise(describeColumn(column))} is empty.`);
    }
  }
  const partsByRole = groupBy(parts, ({ column }) => formatRole(column.role));
  const seriesList = [...partsByRole.values()].map((group) => mergeColumns(group, report));
  return { holeNumbers, seriesList };
}
