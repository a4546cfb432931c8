import { roundHalfUp, sumBy } from '../arithmetic.js';

/** The fewest rounds that each figure must rest on before it is shown. */
export const MINIMUM_ROUNDS = { eclectic: 2, breakdown: 3, comparison: 3, form: 5 };

export const getMean = (items, getValue) => sumBy(items, getValue) / items.length;

// The epsilon keeps an exact half, such as 85.35, from being lost to floating point.
export const roundToTenth = (value) => roundHalfUp(value * 10 + 1e-9) / 10;

/** The cards that have an 18-hole `measure`: `gross`, `net` or `points`. */
export const filterCardsWith = (cards, measure) =>
  cards.filter((card) => card.fullRound[measure] !== null);

/**
 * `{ value, roundCount }`, or null when no card has an 18-hole `measure`. `value` is rounded as it
 * is shown, so a difference between two averages agrees with them.
 */
export function getAverage(cards, measure) {
  const countedCards = filterCardsWith(cards, measure);
  if (countedCards.length === 0) return null;
  const mean = getMean(countedCards, (card) => card.fullRound[measure]);
  return { value: roundToTenth(mean), roundCount: countedCards.length };
}

const isBetter = (measure, value, otherValue) =>
  measure === 'points' ? value > otherValue : value < otherValue;

export const getChange = (measure, value, baseline) => ({
  size: roundToTenth(Math.abs(value - baseline)),
  isImprovement: isBetter(measure, value, baseline),
});

/** `{ value, card, roundCount }`, or null. On a tie the earlier card keeps the record. */
export function getBest(cards, measure) {
  const candidates = filterCardsWith(cards, measure);
  if (candidates.length === 0) return null;
  const card = candidates.reduce((best, candidate) =>
    isBetter(measure, candidate.fullRound[measure], best.fullRound[measure]) ? candidate : best,
  );
  return { value: card.fullRound[measure], card, roundCount: candidates.length };
}
