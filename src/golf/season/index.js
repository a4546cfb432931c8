export { MINIMUM_ROUNDS, roundToTenth } from './figures.js';
export {
  getEclectic,
  getHoleAverage,
  getHoleAverages,
  getParAverages,
  getScoreDistribution,
} from './holeFigures.js';
export { filterHomeCards } from './homeCourse.js';
export { getMatchRecord } from './matchRecord.js';
export { compareNines, compareSeasons, getForm, summariseSeason } from './roundFigures.js';
export { describeMatch, toSeasonCards } from './seasonCard.js';
