import { useMemo, useState } from 'react';
import { summariseSeason } from '../../golf/season/index.js';
import useRoundYears from '../round/useRoundYears.js';
import useCurrentYear from './useCurrentYear.js';
import useSeasonCards from './useSeasonCards.js';

/** The season on the Scores tab: the current year, until another of `years` is selected. */
const useSeason = () => {
  const currentYear = useCurrentYear();
  const { years: storedYears } = useRoundYears();
  const [selectedYear, selectYear] = useState(null);
  const years = [...new Set([currentYear, ...storedYears])].sort((first, second) => second - first);
  // Deleting the last round of the selected year removes it from `years`.
  const year = years.includes(selectedYear) ? selectedYear : currentYear;

  const { cards, ...status } = useSeasonCards(year);
  const summary = useMemo(() => summariseSeason(cards), [cards]);
  const earlierYear = storedYears.find((storedYear) => storedYear < year) ?? null;
  return { year, years, earlierYear, selectYear, cards, summary, ...status };
};

export default useSeason;
