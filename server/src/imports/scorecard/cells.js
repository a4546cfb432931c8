import { HOLE_COUNT } from '../../../../common/limits.js';
import { toKey } from '../text.js';

export const NINE_HOLES = HOLE_COUNT / 2;

const TOTALS = [
  { label: /^(out|front(9|nine)?)(total)?$/, first: 1, last: NINE_HOLES },
  { label: /^(in|back(9|nine)?)(total)?$/, first: NINE_HOLES + 1, last: HOLE_COUNT },
  { label: /^(tot|totals?)$/, first: 1, last: HOLE_COUNT },
];

/** Parses "4", "4.0" or "4,0". Returns undefined for anything that is not a plain number. */
export function parseNumber(text) {
  const digits = text.normalize('NFKC').replace(',', '.');
  return /^\d+(\.\d*)?(e[+-]?\d+)?$/i.test(digits) ? Number(digits) : undefined;
}

/** Parses "7", "Hole 7", "#7" or "7th", whether or not a course has such a hole. */
export function parseHoleNumber(text) {
  const number = parseNumber(text.replace(/^(hole|h|no\.?)?[ _#]*|(st|nd|rd|th)$/gi, ''));
  return Number.isInteger(number) ? number : undefined;
}

export const parseLength = (text) =>
  parseNumber(text.replace(/ ?(yards|yds?|metres|meters|m)\.?$/i, ''));

/** A total may have a thousands separator: "3,223", "3.223" or "3 223". */
export const parseTotal = (text) => parseLength(text.replace(/^(\d)[,. ](\d{3})\b/, '$1$2'));

/** Returns the `first` and `last` hole that an Out, In or Total label covers. */
export const findTotalRange = (text) => TOTALS.find(({ label }) => label.test(toKey(text)));

/** Cards print a dash where there is no value. */
export const isBlank = (text) => /^[-–—]*$/.test(text);
