import { sumBy } from '../arithmetic.js';

/** The fewest rounds that each figure must rest on before it is shown. */
export const MINIMUM_ROUNDS = { eclectic: 2, breakdown: 3, comparison: 3, form: 5 };

export const getMean = (items, getValue) => sumBy(items, getValue) / items.length;

/** The cards that have an 18-hole `measure`: `gross`, `net` or `points`. */
export const filterCardsWith = (cards, measure) =>
  cards.filter((card) => card.fullRound[measure] !== null);

/** `{ value, roundCount }`, or null when no card has an 18-hole `measure`. */
export function getAverage(cards, measure) {
  const countedCards = filterCardsWith(cards, measure);
  if (countedCards.length === 0) return null;
  const value = getMean(countedCards, (card) => card.fullRound[measure]);
  return { value, roundCount: countedCards.length };
}

export const isBetter = (measure, value, otherValue) =>
  measure === 'points' ? value > otherValue : value < otherValue;

/** `{ value, card, roundCount }`, or null. On a tie the earlier card keeps the record. */
export function getBest(cards, measure) {
  const candidates = filterCardsWith(cards, measure);
  if (candidates.length === 0) return null;
  const card = candidates.reduce((best, candidate) =>
    isBetter(measure, candidate.fullRound[measure], best.fullRound[measure]) ? candidate : best,
  );
  return { value: card.fullRound[measure], card, roundCount: candidates.length };
}
