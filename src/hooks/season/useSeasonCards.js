import { useMemo } from 'react';
import { toSeasonCards } from '../../golf/season/index.js';
import useRounds from '../round/useRounds.js';

/** The finished rounds of `year` as season cards, oldest first, with the status of useRounds. */
const useSeasonCards = (year) => {
  const { rounds, ...status } = useRounds(year);
  const cards = useMemo(() => toSeasonCards(rounds), [rounds]);
  return { cards, ...status };
};

export default useSeasonCards;
