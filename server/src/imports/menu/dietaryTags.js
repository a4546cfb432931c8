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

/** Splits "V, GF", "V/GF", "(V) (GF)" or "V GF" into lower-case marks. */
export function splitMarks(text) {
  if (NO_VALUE.test(text)) return [];
  return text
    .toLowerCase()
    .split(/[,;/|&+]|(?<=\)) ?(?=\()/)
    .map((mark) => mark.trim().replace(/^\((.*)\)$/, '$1'))
    .flatMap((mark) => {
      const words = mark.split(' ');
      const isList = words.every((word) => recogniseTag(word) || word === 'vg' || word === 'n');
      return isList ? words : [mark];
    })
    .filter(Boolean);
}

/** In a column of allergens, "milk" means that the dish contains it. */
export const recogniseAllergen = (mark) => (ALLERGENS.has(mark) ? `contains ${mark}` : undefined);

/** Reads a cell of a column that is headed by `tag`. Returns undefined if it is not yes or no. */
export function parseFlag(text, tag) {
  if (YES.test(text) || recogniseTag(text) === tag) return true;
  return NO.test(text) || NO_VALUE.test(text) ? false : undefined;
}
