import { ImportError, quoteText } from '../report.js';
import { cleanText, splitWords } from '../text.js';

// A role is `{ field, tee?, isWomens? }`. docs/importing.md lists these headings.

const HOLE_HEADING = /^(holes?(no|nr|num|number)?|no|number)$/;
const STROKE_INDEX_HEADING = /^(si|(stroke|handicap|hcp)?index|handicap|hcp|hdcp|hcap|hdcap)$/;
const TEE_WORDS = new Set([
  ...['black', 'blue', 'white', 'yellow', 'red', 'green', 'orange', 'purple'],
  ...['gold', 'silver', 'bronze', 'championship', 'medal', 'back', 'middle', 'forward'],
]);
const TEE_QUALIFIER = /^(alt|combo)$/;
const WOMENS_WORD = /^(womens?|ladies|lady)$/;
const MENS_WORD = /^(mens?|gents)$/;
const LENGTH_WORD = /^(lengths?|distances?)$/;
const UNIT_WORDS = { yards: /^(yards?|yardages?|yds?)$/, metres: /^(metres?|meters?|mtrs?|m)$/ };

// "Slope 128" or "CR 71.2", and "71.2" or "71.2/128".
const LABELLED_RATING = /\b((course )?rating|slope|cr|sr|sss)\W{0,3}\d{2,3}([.,]\d)?\b/gi;
const UNLABELLED_RATING = /\b\d\d[.,]\d(\W{1,3}\d{2,3})?\b/g;

const DEFAULT_TEE_NAME = 'main';
const UNITS = Object.keys(UNIT_WORDS);

const ROLES_BY_NAME = new Map([
  ['hole', { field: 'number' }],
  ['name', { field: 'name' }],
  ['par', { field: 'par' }],
  ['stroke-index', { field: 'strokeIndex' }],
  ['womens-par', { field: 'par', isWomens: true }],
  ['womens-stroke-index', { field: 'strokeIndex', isWomens: true }],
  ['tee', { field: 'length' }],
  ['ignore', { field: 'ignore' }],
]);

export const ROLE_NAMES = [...ROLES_BY_NAME.keys()];

const isWomensWord = (word) => WOMENS_WORD.test(word) || word === 'w' || word === 'l';
const isMensWord = (word) => MENS_WORD.test(word) || word === 'm';

export const mentionsWomen = (heading) => splitWords(heading).some(isWomensWord);
export const mentionsMen = (heading) => splitWords(heading).some(isMensWord);

export const removeRatings = (heading) =>
  heading.replace(LABELLED_RATING, '').replace(UNLABELLED_RATING, '');

const findUnit = (word) => UNITS.find((unit) => UNIT_WORDS[unit].test(word));

/** Lists the units that `text` names, as in "White (m)" or "352yds". */
export const listUnits = (text) =>
  splitWords(text.replace(/\d/g, ' ')).map(findUnit).filter(Boolean);

export const toTeeName = (text) => cleanText(text).toLowerCase();

const isTeeName = (words) =>
  TEE_WORDS.has(words[0]) && words.every((word) => TEE_WORDS.has(word) || TEE_QUALIFIER.test(word));

/** Keeps the heading's own separator, so that "Blue/White" stays a combination of two tees. */
const joinTeeWords = (words, heading) => words.join(heading.match(/[/_]/)?.[0] ?? ' ');

function recogniseScoringHeading(words, heading) {
  const teeWords = words.filter((word) => TEE_WORDS.has(word) || TEE_QUALIFIER.test(word));
  const subject = words
    .filter((word) => !isWomensWord(word) && !isMensWord(word) && !teeWords.includes(word))
    .join('');
  if (subject !== 'par' && !STROKE_INDEX_HEADING.test(subject)) return undefined;
  const field = subject === 'par' ? 'par' : 'strokeIndex';
  if (teeWords.length === 0) return { field, isWomens: words.some(isWomensWord) };
  return isTeeName(teeWords) ? { field, tee: joinTeeWords(teeWords, heading) } : undefined;
}

function recogniseLengthHeading(words, heading) {
  const nameWords = words.filter((word) => !findUnit(word) && !LENGTH_WORD.test(word));
  const teeWords = nameWords.filter((word) => !isWomensWord(word) && !isMensWord(word));
  if (isTeeName(teeWords)) return { field: 'length', tee: joinTeeWords(teeWords, heading) };
  // An initial alone names no tee: "W/L" heads a column for holes won and lost.
  if (!nameWords.every((word) => WOMENS_WORD.test(word) || MENS_WORD.test(word))) return undefined;
  return { field: 'length', tee: nameWords[0] ?? DEFAULT_TEE_NAME };
}

/** Returns the role of a usual heading, or undefined for any other. */
export function recogniseHeading(text) {
  const heading = removeRatings(text);
  if (heading === '#') return { field: 'number' };
  const words = splitWords(heading).filter((word) => word !== 'tee' && word !== 'tees');
  if (words.length === 0) return undefined;
  if (HOLE_HEADING.test(words.join(''))) return { field: 'number' };
  if (words.join('') === 'holename') return { field: 'name' };
  return recogniseScoringHeading(words, heading) ?? recogniseLengthHeading(words, heading);
}

/** Parses a role as the editor gives it: `par`, `par:red`, `tee` or `tee:winter`. */
export function parseRole(text, heading) {
  const [name, ...teeParts] = text.split(':');
  const role = ROLES_BY_NAME.get(name.trim().toLowerCase());
  if (!role) {
    const names = ROLE_NAMES.join(', ');
    throw new ImportError(`${quoteText(text)} is not a part of a scorecard. Use one of: ${names}.`);
  }
  const tee = toTeeName(teeParts.join(':'));
  if (role.field === 'length')
    return { ...role, tee: tee || toTeeName(heading) || DEFAULT_TEE_NAME };
  const takesTee = ['par', 'strokeIndex'].includes(role.field) && !role.isWomens;
  return tee && takesTee ? { ...role, tee } : role;
}

/** The inverse of `parseRole`. */
export function formatRole({ field, tee, isWomens = false }) {
  const [name] = [...ROLES_BY_NAME].find(
    ([, role]) => role.field === field && Boolean(role.isWomens) === isWomens,
  );
  return tee ? `${name}:${tee}` : name;
}

/** Names a role in a message: "par", "women's stroke index", "red length". */
export function describeRole({ field, tee, isWomens }) {
  const noun = field === 'strokeIndex' ? 'stroke index' : field;
  return [isWomens && "women's", tee, noun].filter(Boolean).join(' ');
}
