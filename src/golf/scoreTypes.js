export const SCORE_TYPES = ['birdie', 'par', 'bogey', 'double'];

const SCORE_NAMES = {
  [-3]: 'Albatross',
  [-2]: 'Eagle',
  [-1]: 'Birdie',
  0: 'Par',
  1: 'Bogey',
  2: 'Double',
  3: 'Triple',
};

/** 'birdie' includes anything better, and 'double' anything worse. */
export function getScoreType(toPar) {
  if (toPar < 0) return 'birdie';
  if (toPar === 0) return 'par';
  return toPar === 1 ? 'bogey' : 'double';
}

export function getScoreName(strokes, par) {
  if (strokes === 1) return 'Ace';
  return SCORE_NAMES[strokes - par] ?? `${strokes - par} over`;
}

/** `{ birdie, par, bogey, double }` over the holed-out holes among `holes`. */
export function countScoreTypes(holes) {
  const counts = Object.fromEntries(SCORE_TYPES.map((type) => [type, 0]));
  for (const { toPar } of holes) {
    if (toPar !== null) counts[getScoreType(toPar)] += 1;
  }
  return counts;
}
