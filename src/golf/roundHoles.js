import { HOLE_SETS } from './constants.js';

/** The hole numbers of `holeSet` in playing order, from `startHole` or else its first hole. */
export function listHoleNumbers({ holeSet, startHole }) {
  const { firstHole, holeCount } = HOLE_SETS[holeSet];
  const offset = (startHole ?? firstHole) - firstHole;
  return Array.from(
    { length: holeCount },
    (_, index) => firstHole + ((offset + index) % holeCount),
  );
}

export const findTee = (round, teeName) => round.tees.find((tee) => tee.name === teeName);

/** `[{ number, par, strokeIndex, yards }]` from `teeName`, in playing order. */
export function listRoundHoles(round, teeName = round.tee) {
  const { pars, strokeIndexes, yards } = findTee(round, teeName);
  return listHoleNumbers(round).map((number) => ({
    number,
    par: pars[number - 1],
    strokeIndex: strokeIndexes[number - 1],
    yards: yards[number - 1],
  }));
}
