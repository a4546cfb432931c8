import { sumBy, sumPar } from '../arithmetic.js';
import { HOLES_PER_NINE } from '../constants.js';

/** Par, stroke index and length from `teeName`. `yards` is null if the hole lacks that tee. */
export const getHoleFigures = (hole, teeName) => ({
  par: hole.parsByTee?.[teeName] ?? hole.par,
  strokeIndex: hole.strokeIndexesByTee?.[teeName] ?? hole.strokeIndex,
  yards: hole.lengthsByTee[teeName] ?? null,
});

/** Total par and length. `yards` is null unless every hole has a length from `teeName`. */
export function sumHoleFigures(holes, teeName) {
  const figures = holes.map((hole) => getHoleFigures(hole, teeName));
  const hasAllLengths = figures.every(({ yards }) => yards !== null);
  return {
    par: sumPar(figures),
    yards: hasAllLengths ? sumBy(figures, ({ yards }) => yards) : null,
  };
}

export const splitNines = (holes) => ({
  frontNine: holes.filter(({ number }) => number <= HOLES_PER_NINE),
  backNine: holes.filter(({ number }) => number > HOLES_PER_NINE),
});

/** The names of the course's tees, longest first. */
export function listTeeNames(holes) {
  const teeNames = new Set(holes.flatMap((hole) => Object.keys(hole.lengthsByTee)));
  const sumYards = (teeName) => sumBy(holes, (hole) => hole.lengthsByTee[teeName] ?? 0);
  return [...teeNames].sort((first, second) => sumYards(second) - sumYards(first));
}
