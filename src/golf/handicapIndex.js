import { HANDICAP_INDEX_RANGE } from '../../common/limits.js';

const INDEX_PATTERN = /^([+\-−]?)\s*(\d{1,2}[.,]?|\d{0,2}[.,]\d)$/;

/**
 * The index typed in `text`: null when blank, NaN when malformed or out of range.
 * Golfers write a better-than-scratch index as "+2.4", so either sign gives a negative number.
 */
export function parseHandicapIndex(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  const match = INDEX_PATTERN.exec(trimmedText);
  if (!match) return NaN;
  const [, sign, digits] = match;
  const magnitude = Number(digits.replace(',', '.'));
  const index = sign && magnitude > 0 ? -magnitude : magnitude;
  return index >= HANDICAP_INDEX_RANGE.min && index <= HANDICAP_INDEX_RANGE.max ? index : NaN;
}

/** "19.4" or "+2.4"; an empty string for null. */
export function formatHandicapIndex(index) {
  if (index === null) return '';
  return `${index < 0 ? '+' : ''}${Math.abs(index).toFixed(1)}`;
}

/** "19" or "+2". */
export const formatPlayingHandicap = (handicap) => (handicap < 0 ? `+${-handicap}` : `${handicap}`);
