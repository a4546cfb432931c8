import { useMemo } from 'react';
import { filterHomeCards } from '../../golf/season/index.js';
import useClubContent from '../useClubContent.js';

/** Those of `cards` that were played at this club, for the figures that name a hole. */
const useHomeCards = (cards) => {
  const clubName = useClubContent('club').data?.name;
  const holes = useClubContent('holes').data;
  return useMemo(() => filterHomeCards(cards, { clubName, holes }), [cards, clubName, holes]);
};

export default useHomeCards;
