export const FORMATS = ['stroke', 'stableford', 'match'];

export const FORMAT_NAMES = {
  stroke: 'Stroke play',
  stableford: 'Stableford',
  match: 'Match play',
};

export const SIDES = ['A', 'B'];
export const OPPOSING_SIDE = { A: 'B', B: 'A' };

export const HOLES_PER_NINE = 9;

export const HOLE_SETS = {
  all: { firstHole: 1, holeCount: 18, name: '18 holes' },
  front: { firstHole: 1, holeCount: HOLES_PER_NINE, name: 'Front nine' },
  back: { firstHole: 10, holeCount: HOLES_PER_NINE, name: 'Back nine' },
};

export const MAX_PLAYER_COUNT = 4;
export const MAX_NAME_LENGTH = 30;
export const STROKE_RANGE = { min: 1, max: 15 };

/** Raise it when the stored round changes, and keep reading every earlier version. */
export const ROUND_VERSION = 1;
