import { listUnique } from '../collections.js';
import { quoteText } from '../report.js';
import { cleanText } from '../text.js';
import {
  DIETARY_TAGS,
  parseFlag,
  recogniseAllergen,
  recogniseTag,
  splitMarks,
} from './dietaryTags.js';

/** Standard tags first, so that the order of the columns does not matter. */
const sortTags = (tags) => [
  ...DIETARY_TAGS.filter((tag) => tags.includes(tag)),
  ...listUnique(tags.filter((tag) => !DIETARY_TAGS.includes(tag))).sort(),
];

/**
 * Reads each row's dietary tags. `tagMapping` lists `[mark, tag or "ignore"]` from the editor.
 * `customMarks` collects the marks that are not standard, each with the meaning given to it.
 */
export function createTagReader({ columns, tagMapping }, report) {
  const meanings = new Map(
    tagMapping.map((entry) => entry.map((text) => cleanText(text).toLowerCase())),
  );
  const customMarks = new Map();

  function readMark(mark, { role }, row) {
    const tag = recogniseTag(mark) ?? (role === 'allergens' ? recogniseAllergen(mark) : undefined);
    if (tag && !meanings.has(mark)) return tag;
    if (!meanings.has(mark) && !customMarks.has(mark)) {
      report.addWarning(
        `Row ${row.number}: the dietary mark ${quoteText(mark)} is shown as it is written, ` +
          'unless you say what it means.',
        `--tag "${mark}=TAG"`,
      );
    }
    const meaning = meanings.get(mark) || mark;
    customMarks.set(mark, meaning);
    return recogniseTag(meaning) ?? meaning;
  }

  // An "x" is a tick on some menus and a cross on others, so the editor says which.
  function readFlag(text, { role: tag, heading }, row) {
    const mark = `${tag}: ${text.toLowerCase()}`;
    const isSet = parseFlag(text, tag);
    if (isSet !== undefined) return isSet ? [tag] : [];
    if (!meanings.has(mark) && !customMarks.has(mark)) {
      report.addWarning(
        `Row ${row.number}: ${quoteText(text)} under ${quoteText(heading)} is neither yes nor no. ` +
          'It is left out, unless you say what it means.',
        `--tag "${mark}=${tag}"`,
      );
    }
    customMarks.set(mark, meanings.get(mark) || 'ignore');
    return [customMarks.get(mark)];
  }

  function readTags(row) {
    const tags = columns.flatMap((column) => {
      const text = row.cells[column.index] ?? '';
      if (DIETARY_TAGS.includes(column.role)) return readFlag(text, column, row);
      if (column.role !== 'tags' && column.role !== 'allergens') return [];
      return splitMarks(text).map((mark) => readMark(mark, column, row));
    });
    return sortTags(tags.filter((tag) => tag !== 'ignore'));
  }

  return { readTags, customMarks };
}
