import { findMaxBy } from '../collections.js';
import { capitalise, quoteText } from '../report.js';
import { toKey } from '../text.js';

export const HEADER_SEARCH_ROWS = 40;
const MAX_HEADING_LENGTH = 60;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A for 0, Z for 25 and AA for 26. */
export function formatColumnLetters(index) {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatColumnLetters(prefixIndex);
  return prefix + ALPHABET[index % ALPHABET.length];
}

/** Returns "column A", "column B" and so on, up to the width of the widest row. */
export function listColumnAddresses(rows) {
  const length = Math.max(...rows.map(({ cells }) => cells.length));
  return Array.from({ length }, (_, index) => `column ${formatColumnLetters(index)}`);
}

/** Finds the first row with the most headings. Rows above it are titles. */
export function findHeader(rows, isHeading) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, index) => {
    const labels = cells.filter((cell) => cell && cell.length <= MAX_HEADING_LENGTH);
    return { index, headingCount: labels.filter(isHeading).length };
  });
  return findMaxBy(candidates, ({ headingCount }) => headingCount) ?? { headingCount: 0 };
}

/** `mapping` is a list of `[heading or address, role]`. Returns the last role given for `name`. */
export function findMappedRole(mapping, name) {
  return mapping.findLast(([key]) => toKey(name) && toKey(key) === toKey(name))?.[1];
}

export const findColumnRole = (mapping, { address, heading }) =>
  findMappedRole(mapping, address) ?? findMappedRole(mapping, heading);

export const describeColumn = ({ address, heading }) =>
  heading ? `${address} (${quoteText(heading)})` : address;

/**
 * Reports entries of `mapping` that match no column, and columns with values but no role.
 * `suggestRole(column)` may return a `{ role, description }` for the message to propose.
 */
export function reportUnmatchedColumns({ columns, mapping, suggestRole }, report) {
  for (const entry of mapping) {
    if (!columns.some((column) => findColumnRole([entry], column))) {
      report.addError(`The sheet has no heading ${quoteText(entry[0])}.`);
    }
  }
  for (const column of columns.filter(({ role, samples }) => !role && samples.length > 0)) {
    const suggestion = suggestRole?.(column);
    const remedy = suggestion
      ? `If it holds ${suggestion.description}, say so to include it.`
      : 'Say what it holds to include it.';
    report.addWarning(
      `${capitalise(describeColumn(column))} was not recognised and is left out. ${remedy}`,
      `--map "${column.heading || column.address}=${suggestion?.role ?? 'ROLE'}"`,
    );
  }
}

/** The first few values of a column, to show beside its heading. */
export const listSamples = (texts) => texts.filter(Boolean).slice(0, 3);
