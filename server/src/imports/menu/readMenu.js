import { menuItemSchema } from '../../dining/dining.schema.js';
import { createReport, formatList, quoteText } from '../report.js';
import { reportUnmatchedColumns } from '../sheet/columns.js';
import { readSheet } from '../sheet/readSheet.js';
import {
  countValues,
  createHeadingTest,
  listAbsentFields,
  readLayout,
  reportRoleProblems,
} from './layout.js';
import { createPriceReader } from './prices.js';
import { createTagReader } from './tagReader.js';

const DEFAULT_SECTION = 'Menu';
const FIELD_NOUNS = { priceText: 'price', dietaryTags: 'dietary tags' };
// What a spreadsheet leaves of a broken formula, or of a price such as "4/5" taken for a date.
const SPREADSHEET_ARTEFACT = /^(#(REF!|VALUE!|DIV\/0!|NAME\?|NUM!|N\/A|#+)|\d{4}-\d\d-\d\d)$/;

function readText({ cells }, columns, role) {
  const texts = columns.filter((column) => column.role === role).map(({ index }) => cells[index]);
  return texts.filter(Boolean).join(' · ');
}

/**
 * Returns the dishes' rows, each with its `section`. A section is named in its own column, where
 * an empty cell continues the one above, or by a row that holds nothing else.
 */
function assignSections({ bodyRows, columns }, report) {
  const hasRole = (role) => columns.some((column) => column.role === role && column.samples[0]);
  const hasSectionColumn = hasRole('section');
  const isHeadingRow = (row) => {
    if (countValues(row) > 1) return false;
    if (hasSectionColumn) return Boolean(readText(row, columns, 'section'));
    return hasRole('price') && Boolean(row.cells[0] || readText(row, columns, 'name'));
  };

  const dishRows = [];
  const headings = [];
  let section = DEFAULT_SECTION;
  bodyRows.forEach((row, index) => {
    if (!isHeadingRow(row)) {
      section = readText(row, columns, 'section') || section;
      dishRows.push({ ...row, section });
      return;
    }
    section = row.cells.find(Boolean);
    const nextRow = bodyRows[index + 1];
    if (nextRow && !isHeadingRow(nextRow)) headings.push(quoteText(section));
    else
      report.addWarning(
        `Row ${row.number}: ${quoteText(section)} has no price and no dishes under it, and is left out.`,
      );
  });
  if (!hasSectionColumn && headings.length > 0) {
    report.addWarning(
      `Read as section names, because they have no price: ${formatList(headings)}.`,
    );
  }
  if (dishRows[0]?.section === DEFAULT_SECTION && dishRows.at(-1).section !== DEFAULT_SECTION) {
    report.addWarning(
      `Row ${dishRows[0].number}: no section is named between the headings and this dish, ` +
        `so the first dishes are under ${quoteText(DEFAULT_SECTION)}.`,
    );
  }
  return dishRows;
}

function findRowProblem(row, { header, columns }) {
  if (header && row.cells.length > header.cells.length) {
    return (
      'it has more cells than there are headings. ' +
      'Put quotation marks round a price or text that contains the separator.'
    );
  }
  const artefact = columns
    .filter(({ role }) => role && role !== 'ignore' && role !== 'section')
    .map(({ index }) => row.cells[index])
    .find((text) => SPREADSHEET_ARTEFACT.test(text));
  if (artefact) return `the spreadsheet has turned a cell into ${quoteText(artefact)}.`;
  return readText(row, columns, 'name') ? undefined : 'the dish has no name.';
}

/** This also catches a broken formula in a workbook, which reads as an empty cell. */
function reportMissingPrices(rows, readPrice, report) {
  const unpricedRows = rows.filter((row) => !readPrice(row));
  if (unpricedRows.length === rows.length) return;
  for (const { number } of unpricedRows) report.addWarning(`Row ${number}: there is no price.`);
}

function readItems(layout, { readPrice, readTags }, report) {
  const { columns } = layout;
  const rows = assignSections(layout, report);
  if (rows.length === 0) report.addError('The sheet has headings but no dishes.');
  reportMissingPrices(rows, readPrice, report);
  return rows.flatMap((row) => {
    const problem = findRowProblem(row, layout);
    if (problem) {
      report.addError(`Row ${row.number}: ${problem}`);
      return [];
    }
    const { data, error } = menuItemSchema.safeParse({
      section: row.section,
      name: readText(row, columns, 'name'),
      description: readText(row, columns, 'description'),
      priceText: readPrice(row),
      dietaryTags: readTags(row),
    });
    for (const { path, message } of error?.issues ?? []) {
      report.addError(`Row ${row.number}, ${FIELD_NOUNS[path[0]] ?? path[0]}: ${message}.`);
    }
    return data ?? [];
  });
}

/**
 * Reads a menu into `menuItems`, with `errors`, `warnings` and the choices that were made.
 * Options: `mapping`, `tagMapping`, `currency` and `sheetName`.
 */
export async function readMenu(bytes, options = {}) {
  const { mapping = [], tagMapping = [], currency, sheetName } = options;
  const report = createReport();
  const isHeading = createHeadingTest(mapping);
  const { rows, ...sheet } = await readSheet(bytes, { sheetName, isHeading }, report);
  const layout = readLayout(rows, mapping);
  const { columns } = layout;
  reportUnmatchedColumns({ columns, mapping }, report);
  reportRoleProblems(columns, report);

  const isWorkbook = sheet.sheetName !== undefined;
  const { readPrice, hasBarePrices } = createPriceReader(
    { ...layout, isWorkbook, currency },
    report,
  );
  const { readTags, customMarks } = createTagReader({ columns, tagMapping }, report);
  const hasUsableColumns = report.errors.length === 0;
  return {
    menuItems: hasUsableColumns ? readItems(layout, { readPrice, readTags }, report) : [],
    errors: report.errors,
    warnings: report.warnings,
    ...sheet,
    columns,
    absentFields: listAbsentFields(columns),
    customMarks,
    hasBarePrices,
  };
}
