import useClubContent from '../useClubContent.js';

function matchesFilter({ holeNumber }, filter) {
  if (filter === 'all') return true;
  return filter === 'general' ? !holeNumber : holeNumber === filter;
}

/** The tips that match `filter` ('all', 'general' or a hole number): general first, then by hole. */
const useTips = (filter) => {
  const query = useClubContent('tips');
  const tips = (query.data ?? [])
    .filter((tip) => matchesFilter(tip, filter))
    .sort((first, second) => (first.holeNumber ?? 0) - (second.holeNumber ?? 0));
  return { query, tips };
};

export default useTips;
