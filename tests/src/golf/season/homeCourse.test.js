import { filterHomeCards } from '../../../../src/golf/season/index.js';
import { toSeasonCard } from '../../../../src/golf/season/seasonCard.js';
import { buildClubContent } from '../../../fixtures/clubContent.js';
import { PARS } from '../../../fixtures/rounds.js';
import { buildAwayRound, buildGrossRound } from '../../../fixtures/season.js';

const { club, holes } = buildClubContent();
const awayCard = toSeasonCard(buildAwayRound('2027-06-01', PARS));
const homeCard = toSeasonCard(buildGrossRound('2027-06-02', 80));
const reindexedHoles = holes.map((hole) => ({ ...hole, strokeIndex: hole.number }));

test.each([
  ['is unchanged', { clubName: club.name, holes }],
  ['has been renamed', { clubName: 'Royal Test Links', holes }],
  ['has new stroke indexes', { clubName: club.name, holes: reindexedHoles }],
  ['has not loaded', {}],
  ['has published nothing', { clubName: '', holes: [] }],
])("filterHomeCards keeps only this club's round when the club %s", (_state, course) => {
  expect(filterHomeCards([awayCard, homeCard], course)).toEqual([homeCard]);
});
