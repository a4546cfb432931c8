import { useMemo } from 'react';
import {
  compareNines,
  compareSeasons,
  getEclectic,
  getForm,
  getHoleAverages,
  getMatchRecord,
  getParAverages,
  getScoreDistribution,
  summariseSeason,
} from '../../golf/season/index.js';
import useRoundYears from '../round/useRoundYears.js';
import useCurrentYear from './useCurrentYear.js';
import useHomeCards from './useHomeCards.js';
import useSeasonCards from './useSeasonCards.js';

/** Every figure of a season, which is compared with the latest earlier year that has a round. */
const useSeasonStats = (requestedYear) => {
  const currentYear = useCurrentYear();
  // A malformed deep link gives NaN.
  const year = Number.isInteger(requestedYear) ? requestedYear : currentYear;
  const { years } = useRoundYears();
  const previousYear = years.find((storedYear) => storedYear < year) ?? year - 1;
  const { cards, isLoading, ...status } = useSeasonCards(year);
  const { cards: previousCards, isLoading: isPreviousLoading } = useSeasonCards(previousYear);
  const homeCards = useHomeCards(cards);

  const stats = useMemo(
    () => ({
      summary: summariseSeason(cards),
      form: getForm(cards),
      comparison: compareSeasons(cards, previousCards),
      distribution: getScoreDistribution(cards),
      parAverages: getParAverages(cards),
      nines: compareNines(cards),
      holeAverages: getHoleAverages(homeCards),
      eclectic: getEclectic(homeCards),
      awayRoundCount: cards.length - homeCards.length,
      matchRecord: getMatchRecord(cards),
    }),
    [cards, homeCards, previousCards],
  );
  return { year, previousYear, stats, isLoading: isLoading || isPreviousLoading, ...status };
};

export default useSeasonStats;
