import { getHoleFigures } from '../course/courseCard.js';

const matchesHoles = (tee, holes) =>
  holes.length > 0 &&
  holes.every((hole, index) => {
    const { par, strokeIndex } = getHoleFigures(hole, tee.name);
    return tee.pars[index] === par && tee.strokeIndexes[index] === strokeIndex;
  });

/**
 * The cards played at this club; a restored backup can hold rounds from another. A round qualifies
 * by `clubName`, or by the pars and stroke indexes of `holes`, since the club may change either.
 * Without a `clubName` (not loaded or not published), the latest card's club is assumed.
 */
export function filterHomeCards(cards, { clubName, holes = [] }) {
  const homeName = clubName || cards.at(-1)?.round.clubName;
  return cards.filter(
    ({ round }) => round.clubName === homeName || matchesHoles(round.tees[0], holes),
  );
}
