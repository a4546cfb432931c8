import { useMemo } from 'react';
import { getHoleAverage } from '../../golf/season/index.js';
import useCurrentYear from './useCurrentYear.js';
import useHomeCards from './useHomeCards.js';
import useSeasonCards from './useSeasonCards.js';

/** This season's `{ average, toPar, roundCount }` on a hole; null until it has three scores. */
const useHoleAverage = (holeNumber) => {
  const { cards } = useSeasonCards(useCurrentYear());
  const homeCards = useHomeCards(cards);
  return useMemo(() => getHoleAverage(homeCards, holeNumber), [homeCards, holeNumber]);
};

export default useHoleAverage;
