import { useMemo, useState } from 'react';

/** A longer season opens on this many of its latest rounds. */
export const RECENT_ROUND_COUNT = 30;

/** The cards that the chart shows for `range` ('recent' or 'all'), and the selected one's index. */
const useChartSelection = (cards) => {
  const [range, setRange] = useState('recent');
  const [selectedRoundId, setSelectedRoundId] = useState(null);
  const visibleCards = useMemo(
    () => (range === 'all' ? cards : cards.slice(-RECENT_ROUND_COUNT)),
    [cards, range],
  );
  const index = visibleCards.findIndex((card) => card.round.id === selectedRoundId);
  return {
    range,
    setRange,
    visibleCards,
    selectedIndex: index === -1 ? null : index,
    selectIndex: (nextIndex) => setSelectedRoundId(visibleCards[nextIndex].round.id),
  };
};

export default useChartSelection;
