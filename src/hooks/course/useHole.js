import useClubContent from '../useClubContent.js';

/** The published hole and its neighbours, which wrap from the last hole to the first. */
const useHole = (holeNumber) => {
  const query = useClubContent('holes');
  const holes = query.data ?? [];
  const index = holes.findIndex(({ number }) => number === holeNumber);
  const hasNeighbours = index >= 0 && holes.length > 1;
  return {
    query,
    hole: holes[index],
    previousHole: hasNeighbours ? holes.at(index - 1) : undefined,
    nextHole: hasNeighbours ? holes[(index + 1) % holes.length] : undefined,
  };
};

export default useHole;
