import { HOLE_COUNT } from '../../../common/limits.js';
import { sumBy, sumPar } from '../arithmetic.js';
import { listHoleNumbers } from '../roundHoles.js';
import { countScoreTypes } from '../scoreTypes.js';
import { getMean, MINIMUM_ROUNDS } from './figures.js';

const HOLE_NUMBERS = listHoleNumbers({ holeSet: 'all' });
const PARS = [3, 4, 5];
const MAX_TIED_HOLES = 3;

const isHoledOut = (hole) => !hole.isPickUp;

/** The holes that satisfy `predicate`, and the number of cards that they come from. */
function collectHoles(cards, predicate) {
  const holesByCard = cards
    .map((card) => card.holes.filter(predicate))
    .filter((holes) => holes.length > 0);
  return { holes: holesByCard.flat(), roundCount: holesByCard.length };
}

/** A pick-up has no stroke count, so it is left out. */
function getStrokeAverage(cards, predicate) {
  const { holes, roundCount } = collectHoles(cards, (hole) => isHoledOut(hole) && predicate(hole));
  if (roundCount < MINIMUM_ROUNDS.breakdown) return null;
  return {
    average: getMean(holes, (hole) => hole.strokes),
    toPar: getMean(holes, (hole) => hole.toPar),
    roundCount,
  };
}

/** `{ average, toPar, roundCount }`, or null. */
export const getHoleAverage = (cards, holeNumber) =>
  getStrokeAverage(cards, (hole) => hole.number === holeNumber);

export function getParAverages(cards) {
  const averages = PARS.flatMap((par) => {
    const figure = getStrokeAverage(cards, (hole) => hole.par === par);
    return figure ? [{ par, ...figure }] : [];
  });
  return averages.length > 0 ? averages : null;
}

/** `best` and `hardest` list the holes that tie, and are empty when no hole stands out. */
export function getHoleAverages(cards) {
  const holes = HOLE_NUMBERS.flatMap((number) => {
    const figure = getHoleAverage(cards, number);
    return figure ? [{ number, ...figure }] : [];
  });
  if (holes.length === 0) return null;

  const lowest = Math.min(...holes.map((hole) => hole.toPar));
  const highest = Math.max(...holes.map((hole) => hole.toPar));
  function findHolesAt(toPar) {
    const tiedHoles = holes.filter((hole) => hole.toPar === toPar);
    return lowest < highest && tiedHoles.length <= MAX_TIED_HOLES ? tiedHoles : [];
  }
  return { holes, best: findHolesAt(lowest), hardest: findHolesAt(highest) };
}

/** `counts` has each score type and `pickUp`. */
export function getScoreDistribution(cards) {
  const { holes, roundCount } = collectHoles(cards, () => true);
  if (roundCount < MINIMUM_ROUNDS.breakdown) return null;

  const pickUpCount = holes.filter((hole) => hole.isPickUp).length;
  const counts = { ...countScoreTypes(holes), pickUp: pickUpCount };
  return { counts, holeCount: holes.length, roundCount };
}

/** The lowest score on each hole. `total` is null until all 18 have been holed out. */
export function getEclectic(cards) {
  const { holes, roundCount } = collectHoles(cards, isHoledOut);
  if (roundCount < MINIMUM_ROUNDS.eclectic) return null;

  const bestByNumber = new Map();
  for (const hole of holes) {
    const best = bestByNumber.get(hole.number);
    if (!best || hole.strokes < best.strokes) bestByNumber.set(hole.number, hole);
  }
  const bestHoles = [...bestByNumber.values()];
  const gross = sumBy(bestHoles, (hole) => hole.strokes);
  return {
    holes: HOLE_NUMBERS.map((number) => bestByNumber.get(number) ?? { number }),
    total: bestHoles.length === HOLE_COUNT ? { gross, toPar: gross - sumPar(bestHoles) } : null,
    roundCount,
  };
}
