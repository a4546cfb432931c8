import { getHoleFigures } from '../golf/course/courseCard.js';
import { formatLength } from './length.helper.js';
import { joinDetails } from './text.helper.js';

/** "Hole 7 · Saltings". */
export const formatHoleTitle = ({ number, name }) => joinDetails([`Hole ${number}`, name]);

/** "Par 4 · SI 3 · 404 yd". */
export function formatHoleFigures(hole, teeName, unit) {
  const { par, strokeIndex, yards } = getHoleFigures(hole, teeName);
  return joinDetails([`Par ${par}`, `SI ${strokeIndex}`, yards && formatLength(yards, unit)]);
}

/** "Par 72 · 6,428 yd". */
export const formatTotals = ({ par, yards }, unit) =>
  joinDetails([`Par ${par}`, yards && formatLength(yards, unit)]);
