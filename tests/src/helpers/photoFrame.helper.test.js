import { describeScoreOnDate } from '../../../src/helpers/photoFrame.helper.js';
import { buildRound, buildStrokes, PARS } from '../../fixtures/rounds.js';

const DATE = '2027-06-12';

test.each([
  ['stroke', [buildStrokes(84)], { figure: '84', label: 'gross' }],
  ['stroke', [[4, 5, 3]], { figure: '12', label: 'gross thru 3' }],
  ['stroke', [[null, ...PARS.slice(1)]], { figure: '34', label: 'points' }],
  ['stableford', [PARS], { figure: '36', label: 'points' }],
  ['match', [PARS, buildStrokes(82)], { figure: '10&8', label: 'match won' }],
  ['stroke', [[]], null],
])('%s round, case %#', (format, cards, expectedScore) => {
  const round = buildRound({ date: DATE, format, players: cards.map((strokes) => ({ strokes })) });
  expect(describeScoreOnDate([round], DATE)).toEqual(expectedScore);
});

test("another day's round gives no score", () => {
  expect(describeScoreOnDate([buildRound({ date: '2027-06-11' })], DATE)).toBeNull();
});
