export { sumBy, sumPar } from './arithmetic.js';
export * from './constants.js';
export { createRound, findRating } from './createRound.js';
export { formatHandicapIndex, formatPlayingHandicap, parseHandicapIndex } from './handicapIndex.js';
export { getAllowancePercent } from './playingHandicap.js';
export { listHoleNumbers, listRoundHoles } from './roundHoles.js';
export { scoreRound } from './scoreRound.js';
export { getSeasonYear, hasEvenSides, scoreStoredRound } from './storedRound.js';
