import { menuItemSchema } from '../../dining/dining.schema.js';
import { createReport, quoteText } from '../report.js';
import { reportUnmatchedColumns } from '../sheet/columns.js';
import { readSheet } from '../sheet/readSheet.js';
import {
  createHeadingTest,
  listAbsentFields,
  readLayout,
  readText,
  reportRoleProblems,
} from './layout.js';
import { createPriceReader } from './prices.js';
import { assignSections } from './sections.js';
import { createTagReader } from './tagReader.js';

const FIELD_NOUNS = { priceText: 'price', dietaryTags: 'dietary tags' };
// What a spreadsheet leaves of a broken formula, or of a price such as "4/5" taken for a date.
const SPREADSHEET_ARTEFACT = /^(#(REF!|VALUE!|DIV\/0!|NAME\?|NUM!|N\/A|#+)|\d{4}-\d\d-\d\d)$/;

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
