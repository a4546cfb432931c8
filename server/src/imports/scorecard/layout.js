import { HOLE_COUNT } from '../../../../common/limits.js';
import { findMaxBy } from '../collections.js';
import { ImportError } from '../report.js';
import {
  findColumnRole,
  findHeader,
  findMappedRole,
  listColumnAddresses,
  listSamples,
} from '../sheet/columns.js';
import { toKey } from '../text.js';
import { NINE_HOLES, parseHoleNumber } from './cells.js';
import { parseRole, recogniseHeading } from './headings.js';

export const createHeadingTest = (mapping) => (text) =>
  Boolean(recogniseHeading(text) ?? findMappedRole(mapping, text));

/** Returns the sheet as it is and transposed. Addresses always refer to the sheet as it is. */
function listOrientations(sheetRows) {
  const columnAddresses = listColumnAddresses(sheetRows);
  const rows = sheetRows.map(({ number, cells }) => ({
    address: `row ${number}`,
    cells: columnAddresses.map((_, index) => cells[index] ?? ''),
  }));
  const transposedRows = columnAddresses.map((address, index) => ({
    address,
    cells: rows.map(({ cells }) => cells[index]),
  }));
  return [
    { rows, columnAddresses },
    { rows: transposedRows, columnAddresses: rows.map(({ address }) => address) },
  ];
}

/** Prefixes a repeated heading with the merged cell above it: "Ladies" over "Par". */
function qualifyHeadings(headings, groupCells = []) {
  const keys = headings.map(toKey);
  let group = '';
  return headings.map((heading, index) => {
    group = groupCells[index] || group;
    const isRepeated = keys.indexOf(keys[index]) !== keys.lastIndexOf(keys[index]);
    if (heading && !isRepeated) return heading;
    const qualified = heading ? `${group} ${heading}`.trim() : (groupCells[index] ?? '');
    return recogniseHeading(qualified) ? qualified : heading;
  });
}

function countsHoles({ cells }) {
  const numbers = cells.map(({ text }) => parseHoleNumber(text)).filter(Boolean);
  return (
    [NINE_HOLES, HOLE_COUNT].includes(numbers.length) &&
    [1, NINE_HOLES + 1].includes(numbers[0]) &&
    numbers.every((number, index) => number === numbers[0] + index)
  );
}

/**
 * Finds the card in a sheet, with holes in rows or in columns, and returns it with holes in rows:
 * `columns`, each with its `address`, `heading`, `role` and `cells`, and the `titles` around them.
 */
export function readLayout(sheetRows, mapping) {
  const orientations = listOrientations(sheetRows).map((orientation) => ({
    ...orientation,
    header: findHeader(orientation.rows, createHeadingTest(mapping)),
  }));
  const { rows, columnAddresses, header } = findMaxBy(
    orientations,
    (orientation) => orientation.header.headingCount,
  );
  if (header.headingCount === 0) {
    throw new ImportError(
      'No scorecard headings were found. Label the rows or columns Hole, Par, SI and the name of ' +
        'each tee, with one value in each cell.',
    );
  }

  const headings = qualifyHeadings(rows[header.index].cells, rows[header.index - 1]?.cells);
  const bodyRows = rows.slice(header.index + 1);
  const columns = columnAddresses.map((address, index) => {
    const heading = headings[index];
    const mappedRole = findColumnRole(mapping, { address, heading });
    const cells = bodyRows.map((row) => ({ rowAddress: row.address, text: row.cells[index] }));
    return {
      address,
      heading,
      isRecognised: Boolean(recogniseHeading(heading)),
      role: mappedRole ? parseRole(mappedRole, heading) : recogniseHeading(heading),
      cells,
      samples: listSamples(cells.map(({ text }) => text)),
    };
  });

  // The corner of a card may be empty, or hold the course's name or "Back" for the second nine.
  const hasHoleHeading = columns.some(({ role }) => role?.field === 'number');
  const isCandidate = ({ role }) => (role ? role.field === 'length' : !hasHoleHeading);
  for (const column of columns.filter(isCandidate).filter(countsHoles)) {
    column.role = { field: 'number' };
  }
  return { columns, titles: rows.slice(0, header.index).flatMap(({ cells }) => cells) };
}
