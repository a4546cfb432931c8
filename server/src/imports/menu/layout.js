import { capitalise, formatList, ImportError, quoteText } from '../report.js';
import {
  describeColumn,
  findColumnRole,
  findHeader,
  findMappedRole,
  listColumnAddresses,
  listSamples,
} from '../sheet/columns.js';
import { toKey } from '../text.js';
import { DIETARY_TAGS, recogniseTag } from './dietaryTags.js';

// docs/importing.md lists these headings.
const HEADING_PATTERNS = [
  ['section', /^((menu)?(section|category)(name)?|course|categorie|categoria|kategorie)$/],
  ['name', /^((menu|food)?(item|dish|product)(name)?|name|title|nom|nombre|nome)$/],
  ['description', /^((item)?description|desc|details|descripcion|descrizione|beschreibung)$/],
  ['price', /^((item|unit)?price(text|gbp|eur|usd)?|prix|precio|prezzo|preis)$/],
  ['tags', /^(diet|dietary(tags?|info|information)?|tags?)$/],
  ['allergens', /^(allergens?|contains)$/],
];
export const ROLE_NAMES = [...HEADING_PATTERNS.map(([role]) => role), ...DIETARY_TAGS, 'ignore'];
const ROLES_BY_OPTIONAL_FIELD = {
  description: ['description'],
  priceText: ['price'],
  dietaryTags: ['tags', 'allergens', ...DIETARY_TAGS],
};

function recogniseHeading(heading) {
  // "Price (large)" is still a price, but "Item #" is not a name.
  const key = toKey(heading.replace(/^(price) ?\(.*\)$/i, '$1').replace('#', 'number'));
  const role = HEADING_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
  return role ?? recogniseTag(heading.replace(/\?$/, ''));
}

/** A dietary word is not evidence of a header row, because dishes' rows hold them too. */
export const createHeadingTest = (mapping) => (text) =>
  Boolean(findMappedRole(mapping, text) ?? (recogniseHeading(text) && !recogniseTag(text)));

function parseRole(text) {
  const role = ROLE_NAMES.find((name) => toKey(name) === toKey(text));
  if (role) return role;
  throw new ImportError(
    `${quoteText(text)} is not a part of a menu. Use one of: ${ROLE_NAMES.join(', ')}.`,
  );
}

export const countValues = ({ cells }) => cells.filter(Boolean).length;

export function readText({ cells }, columns, role) {
  const texts = columns.filter((column) => column.role === role).map(({ index }) => cells[index]);
  return texts.filter(Boolean).join(' · ');
}

/** With no known heading, the table's first row is the header unless it holds a figure. */
function findHeaderRow(rows, mapping) {
  const tableRows = rows.filter((row) => countValues(row) > 1);
  const candidates = tableRows.length > 0 ? tableRows : rows;
  const { index, headingCount } = findHeader(candidates, createHeadingTest(mapping));
  if (headingCount > 0) return candidates[index];
  return candidates[0].cells.some((cell) => /\d/.test(cell)) ? undefined : candidates[0];
}

/** Returns the `header` row, if any, the `bodyRows`, and `columns` with their roles. */
export function readLayout(rows, mapping) {
  const header = findHeaderRow(rows, mapping);
  const headerIndex = rows.indexOf(header);
  const headerText = header?.cells.join('').toLowerCase();
  const isHeader = ({ cells }) => cells.join('').toLowerCase() === headerText;
  const bodyRows = rows.slice(headerIndex + 1).filter((row) => !isHeader(row));

  // Where every section repeats the header, the first section's name is above the first header.
  const rowAbove = rows[headerIndex - 1];
  if (rowAbove && countValues(rowAbove) === 1 && rows.filter(isHeader).length > 1) {
    bodyRows.unshift(rowAbove);
  }

  const columns = listColumnAddresses(rows).map((address, index) => {
    const heading = header?.cells[index] ?? '';
    const mappedRole = findColumnRole(mapping, { address, heading });
    return {
      address,
      heading,
      index,
      isRecognised: Boolean(recogniseHeading(heading)),
      role: mappedRole ? parseRole(mappedRole) : recogniseHeading(heading),
      samples: listSamples(bodyRows.map(({ cells }) => cells[index])),
    };
  });
  return { header, bodyRows, columns };
}

/** Lists the optional fields of a menu item that no column supplies. */
export const listAbsentFields = (columns) =>
  Object.keys(ROLES_BY_OPTIONAL_FIELD).filter(
    (field) => !columns.some(({ role }) => ROLES_BY_OPTIONAL_FIELD[field].includes(role)),
  );

export function reportRoleProblems(columns, report) {
  const selectColumns = (role) => columns.filter((column) => column.role === role);
  if (selectColumns('name').length === 0) {
    report.addError(
      "The column of the dishes' names was not found. Say which it is.",
      '--map HEADING=name',
    );
  }
  if (!selectColumns('price').some(({ samples }) => samples.length > 0)) {
    report.addWarning('No column of prices was found.', '--map HEADING=price');
  }
  for (const role of ['name', 'section'].filter((name) => selectColumns(name).length > 1)) {
    const names = formatList(selectColumns(role).map(describeColumn));
    report.addError(
      `${capitalise(names)} could each be the ${role}. Keep one of them.`,
      '--map HEADING=ignore',
    );
  }
}
