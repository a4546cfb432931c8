import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS } from '../../../../common/limits.js';
import { findMaxBy } from '../collections.js';
import { createSizeError, formatList, ImportError, quoteText } from '../report.js';
import { cleanText, decodeText, toKey } from '../text.js';
import { findHeader, HEADER_SEARCH_ROWS } from './columns.js';
import { isZipArchive, readWorkbook } from './readWorkbook.js';

// In order of preference: a comma also occurs in prices and descriptions.
const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_COLUMNS = 200;
const MAX_CELL_LENGTH = 10_000;
// Spreadsheets export formatted but empty rows, which do not count towards the row limit.
const MAX_RECORDS = LIMITS.spreadsheetRows * 4;

const createRowLimitError = () =>
  new ImportError(
    `The sheet is longer than the limit of ${LIMITS.spreadsheetRows.toLocaleString('en-GB')} rows.`,
  );

/** Prefers the delimiter that reveals the most headings, then the one on the most lines. */
function chooseDelimiter(text, isHeading) {
  const lines = text.split(/[\r\n]+/, HEADER_SEARCH_ROWS);
  return findMaxBy(DELIMITERS, (delimiter) => {
    const rows = lines.map((line) => ({ cells: line.split(delimiter, MAX_COLUMNS) }));
    const splitRows = rows.filter(({ cells }) => cells.length > 1);
    return findHeader(splitRows, isHeading).headingCount * HEADER_SEARCH_ROWS + splitRows.length;
  });
}

function parseDelimitedText(bytes, isHeading) {
  const text = decodeText(bytes, 'Save it as "CSV UTF-8" or .xlsx, or paste its cells.');
  try {
    return parse(text, {
      delimiter: chooseDelimiter(text, isHeading),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      to: MAX_RECORDS + 1,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError(`Row ${error.records + 1}: a quotation mark is not closed.`);
  }
}

function toRows(records) {
  if (records.length > MAX_RECORDS) throw createRowLimitError();
  const rows = records
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cleanText) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (rows.length - 1 > LIMITS.spreadsheetRows) throw createRowLimitError();
  if (rows.some(({ cells }) => cells.findLastIndex(Boolean) >= MAX_COLUMNS)) {
    throw new ImportError(`The sheet is wider than the limit of ${MAX_COLUMNS} columns.`);
  }
  const longRow = rows.find(({ cells }) => cells.some(({ length }) => length > MAX_CELL_LENGTH));
  if (longRow) {
    throw new ImportError(`Row ${longRow.number}: a cell has over ${MAX_CELL_LENGTH} characters.`);
  }
  return rows.map(({ number, cells }) => ({ number, cells: cells.slice(0, MAX_COLUMNS) }));
}

function chooseWorksheet(worksheets, { sheetName, isHeading }, report) {
  const names = formatList(worksheets.map(({ name }) => quoteText(name)));
  if (sheetName) {
    const named = worksheets.find(({ name }) => toKey(name) === toKey(sheetName));
    if (named) return named;
    throw new ImportError(`The workbook has no sheet ${quoteText(sheetName)}, only ${names}.`);
  }
  const chosen = findMaxBy(worksheets, ({ records }) => {
    const rows = records.slice(0, HEADER_SEARCH_ROWS).map((cells) => ({ cells }));
    return findHeader(rows, isHeading).headingCount;
  });
  if (worksheets.length > 1) {
    report.addWarning(
      `The workbook has the sheets ${names}. Only ${quoteText(chosen.name)} was read.`,
      '--sheet NAME',
    );
  }
  return chosen;
}

/**
 * Reads CSV, pasted cells or an xlsx workbook into its non-empty `rows`, each `{ number, cells }`
 * with the row number that a spreadsheet shows. `sheetName` is set only for a workbook.
 */
export async function readSheet(bytes, options, report) {
  if (bytes.length > LIMITS.spreadsheetBytes) throw createSizeError(LIMITS.spreadsheetBytes);
  const isWorkbook = isZipArchive(bytes);
  const worksheets = isWorkbook ? await readWorkbook(bytes) : [];
  const sheet = isWorkbook
    ? chooseWorksheet(worksheets, options, report)
    : { records: parseDelimitedText(bytes, options.isHeading) };
  const rows = toRows(sheet?.records ?? []);
  if (rows.length === 0) throw new ImportError('The file is empty.');
  return { rows, sheetName: sheet.name, sheetNames: worksheets.map(({ name }) => name) };
}
