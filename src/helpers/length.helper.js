import { METRES_PER_YARD } from '../../common/geometry.js';

export const UNIT_SYMBOLS = { yards: 'yd', metres: 'm' };

export const convertYards = (yards, unit) =>
  Math.round(unit === 'metres' ? yards * METRES_PER_YARD : yards);

/** "6,428 yd". */
export const formatLength = (yards, unit) =>
  `${convertYards(yards, unit).toLocaleString('en-GB')} ${UNIT_SYMBOLS[unit]}`;
