import { toSeasonCard } from '../../../src/golf/season/seasonCard.js';
import {
  describeCard,
  formatAverageToPar,
  formatShare,
} from '../../../src/helpers/seasonText.helper.js';
import { buildRound, PARS } from '../../fixtures/rounds.js';
import { buildNineHoleRound, buildNoReturnRound, buildSoloRound } from '../../fixtures/season.js';

const DATE = '2027-06-01';
const BOGEY_AT_LAST = [...PARS.slice(0, 17), 5];

test.each([
  ['Yellow tees · Net 72', '72', buildSoloRound(DATE, PARS)],
  ['Yellow tees', 'NR', buildNoReturnRound(DATE)],
  ['Front nine · Net 41', '41', buildNineHoleRound(DATE, 41)],
  ['2 holes · Net 9', '9', buildSoloRound(DATE, [4, 5])],
  ['No scores of yours', '—', buildSoloRound(DATE, [])],
  ['You marked the card', '—', buildRound({ players: [{ isOwner: false, strokes: PARS }] })],
])('a row reads "%s" with gross %s', (detail, gross, round) => {
  expect(describeCard(toSeasonCard(round))).toMatchObject({ detail, gross });
});

test.each([
  ['Won 1 up', PARS, BOGEY_AT_LAST],
  ['Lost 1 down', BOGEY_AT_LAST, PARS],
  ['Halved', PARS, PARS],
  ['Undecided', [3], [4]],
])('a match reads "%s"', (expected, ownerStrokes, strokes) => {
  const round = buildRound({ format: 'match', players: [{ strokes: ownerStrokes }, { strokes }] });

  expect(describeCard(toSeasonCard(round)).title).toBe(`Match play · ${expected}`);
});

test.each([
  [1.25, '+1.3'],
  [-1 / 3, '−0.3'],
  [-0.04, 'Level'],
])('an average of %d to par reads %s', (value, expected) => {
  expect(formatAverageToPar(value)).toBe(expected);
});

test('one birdie in 500 holes reads "<1%"', () => {
  expect(formatShare(1, 500)).toBe('<1%');
});
