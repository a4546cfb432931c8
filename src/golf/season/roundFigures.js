import { sumBy } from '../arithmetic.js';
import { HOLES_PER_NINE } from '../constants.js';
import { filterCardsWith, getAverage, getBest, getChange, MINIMUM_ROUNDS } from './figures.js';

export const summariseSeason = (cards) => ({
  roundCount: cards.length,
  averageGross: getAverage(cards, 'gross'),
  averagePoints: getAverage(cards, 'points'),
  bestGross: getBest(cards, 'gross'),
  bestNet: getBest(cards, 'net'),
  bestPoints: getBest(cards, 'points'),
});

/** The last five complete cards. `change` from the season's average is null while they are all of it. */
export function getForm(cards) {
  const completeCards = filterCardsWith(cards, 'gross');
  if (completeCards.length < MINIMUM_ROUNDS.form) return null;

  const recentCards = completeCards.slice(-MINIMUM_ROUNDS.form);
  const average = getAverage(recentCards, 'gross').value;
  const seasonAverage = getAverage(completeCards, 'gross').value;
  const hasEarlierCards = completeCards.length > recentCards.length;
  return {
    cards: recentCards,
    average,
    change: hasEarlierCards ? getChange('gross', average, seasonAverage) : null,
    roundCount: recentCards.length,
  };
}

/** Complete cards only, so that both nines rest on the same rounds. */
export function compareNines(cards) {
  const completeCards = filterCardsWith(cards, 'gross');
  const roundCount = completeCards.length;
  if (roundCount < MINIMUM_ROUNDS.breakdown) return null;

  const getNineAverage = (holes) => ({
    average: sumBy(holes, (hole) => hole.strokes) / roundCount,
    toPar: sumBy(holes, (hole) => hole.toPar) / roundCount,
  });
  const holes = completeCards.flatMap((card) => card.holes);
  return {
    front: getNineAverage(holes.filter((hole) => hole.number <= HOLES_PER_NINE)),
    back: getNineAverage(holes.filter((hole) => hole.number > HOLES_PER_NINE)),
    roundCount,
  };
}

/** Each figure is `{ current, previous, change }`; `change` needs enough rounds on both sides. */
export function compareSeasons(cards, previousCards) {
  function compareFigure(getFigure, measure) {
    const current = getFigure(cards, measure);
    const previous = getFigure(previousCards, measure);
    const isComparable = [current, previous].every(
      (figure) => figure !== null && figure.roundCount >= MINIMUM_ROUNDS.comparison,
    );
    const change = isComparable ? getChange(measure, current.value, previous.value) : null;
    return { current, previous, change };
  }

  if (previousCards.length === 0) return null;
  return {
    roundCount: { current: cards.length, previous: previousCards.length },
    averageGross: compareFigure(getAverage, 'gross'),
    averagePoints: compareFigure(getAverage, 'points'),
    bestGross: compareFigure(getBest, 'gross'),
  };
}
