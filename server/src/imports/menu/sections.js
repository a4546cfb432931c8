import { groupBy } from '../collections.js';
import { formatList, quoteText } from '../report.js';
import { countValues, readText } from './layout.js';

const DEFAULT_SECTION = 'Menu';

/** Section names that differ only in letter case take the first one's spelling. */
function normaliseSectionCase(rows) {
  const getSectionKey = ({ section }) => section.toLowerCase();
  const rowsByKey = groupBy(rows, getSectionKey);
  return rows.map((row) => ({ ...row, section: rowsByKey.get(getSectionKey(row))[0].section }));
}

/**
 * Returns the dishes' rows, each with its `section`. A section is named in its own column, where
 * an empty cell continues the one above, or by a row that holds nothing else.
 */
export function assignSections({ bodyRows, columns }, report) {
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
  return normaliseSectionCase(dishRows);
}
