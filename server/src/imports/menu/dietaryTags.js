import { toKey } from '../text.js';

// "VG" (vegan or vegetarian) and "N" (nuts or nut-free) are absent: menus use them both ways.
const TAG_PATTERNS = [
  ['vegetarian', /^(vegetarian|veggie|veg|v)$/],
  ['vegan', /^(vegan|ve)$/],
  ['gluten-free', /^(glutenfree|gf)$/],
  ['dairy-free', /^(dairyfree|df)$/],
  ['contains nuts', /^containsnuts?$/],
];
// The allergens that UK and EU menus must declare, under their usual names.
const ALLERGENS = new Set([
  ...['celery', 'gluten', 'wheat', 'crustaceans', 'shellfish', 'molluscs', 'egg', 'eggs', 'fish'],
  ...['lupin', 'milk', 'dairy', 'mustard', 'nuts', 'tree nuts', 'peanuts', 'sesame'],
  ...['soy', 'soya', 'sulphites'],
]);
const NO_VALUE = /^([-–—]*|none|n\/a)$/i;
const YES = /^(yes|y|true|1|✓|✔️?|✅)$/i;
const NO = /^(no|n|false|0)$/i;

export const DIETARY_TAGS = TAG_PATTERNS.map(([tag]) => tag);

/** Returns the tag that `text` spells. A qualified mark, such as "GF*" or "vegan?", spells none. */
export function recogniseTag(text) {
  if (/[^\p{L}\s._()–-]/u.test(text)) return undefined;
  return TAG_PATTERNS.find(([, pattern]) => pattern.test(toKey(text)))?.[0];
}

const isKnownMark = (mark) => recogniseTag(mark) || ALLERGENS.has(mark) || /^(vg|n)$/.test(mark);

/** Splits only if every piece is a known mark, so that "GF/DF on request" keeps its condition. */
function splitPhrase(phrase) {
  const lists = [/[/&+()]/, /[/&+() ]/].map((separator) =>
    phrase
      .split(separator)
      .map((piece) => piece.trim())
      .filter(Boolean),
  );
  return lists.find((pieces) => pieces.every(isKnownMark)) ?? [phrase.trim()];
}

/** Splits "V, GF", "V/GF", "(V) (GF)" or "V GF" into lower-case marks. */
export const splitMarks = (text) =>
  NO_VALUE.test(text) ? [] : text.toLowerCase().split(/[,;|]/).flatMap(splitPhrase);

/** In a column of allergens, "milk" means that the dish contains it. */
export const recogniseAllergen = (mark) => (ALLERGENS.has(mark) ? `contains ${mark}` : undefined);

/** Reads a cell of a column that is headed by `tag`. Returns undefined if it is not yes or no. */
export function parseFlag(text, tag) {
  if (YES.test(text) || recogniseTag(text) === tag) return true;
  return NO.test(text) || NO_VALUE.test(text) ? false : undefined;
}
