import { HOLE_COUNT } from '../../../common/limits.js';
import { sumBy, sumPar } from '../arithmetic.js';
import { HOLES_PER_NINE } from '../constants.js';

export const HOLE_NUMBERS = Array.from({ length: HOLE_COUNT }, (_, index) => index + 1);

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

/** The visitors' tee: yellow by custom, or else the middle of `teeNames`, which is longest first. */
export function findDefaultTeeName(teeNames) {
  const middleIndex = Math.floor((teeNames.length - 1) / 2);
  return teeNames.find((name) => name.toLowerCase() === 'yellow') ?? teeNames[middleIndex];
}
