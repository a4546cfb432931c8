import { parse } from 'csv-parse/sync';
import { buildSeasonCsv } from '../../../src/helpers/seasonCsv.helper.js';
import { buildRound, buildStrokes, PARS } from '../../fixtures/rounds.js';
import { SMALL_SEASON } from '../../fixtures/season.js';

const exportRows = (rounds) => parse(buildSeasonCsv(rounds), { bom: true, columns: true });
const exportPlayerRow = (player) => exportRows([buildRound({ players: [player] })])[0];

test('a complete card has its totals and every hole', () => {
  expect(exportRows(SMALL_SEASON)[0]).toMatchObject({
    Round: '1',
    Date: '2027-06-01',
    Format: 'Stableford',
    Player: 'Ann Lee',
    You: 'Yes',
    'Playing handicap': '18',
    Gross: '92',
    Net: '74',
    Points: '34',
    Out: '46',
    In: '46',
    'Hole 1': '5',
    'Hole 18': '6',
  });
});

test('a pick-up is NR on its hole, its nine and the total', () => {
  expect(exportRows(SMALL_SEASON)[1]).toMatchObject({
    'Hole 5': 'NR',
    Out: 'NR',
    In: '43',
    Gross: 'NR',
    Points: '37',
  });
});

test('holes not played are empty', () => {
  expect(exportRows(SMALL_SEASON)[3]).toMatchObject({ 'Holes played': '9', In: '', 'Hole 10': '' });
});

test("a match result is given from each player's side", () => {
  const players = [{ strokes: PARS }, { strokes: buildStrokes(90) }];
  const rows = exportRows([buildRound({ format: 'match', players })]);

  expect(rows.map((row) => row.Match)).toEqual(['Won 10&8', 'Lost 10&8']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nAnn'])(
  'the name %j stays text',
  (name) => {
    expect(exportPlayerRow({ name }).Player).toBe(`'${name}`);
  },
);

test('quotes, commas and accents survive', () => {
  expect(exportPlayerRow({ name: 'O\'Neil, "Søn"' }).Player).toBe('O\'Neil, "Søn"');
});

test('a plus handicap stays a number', () => {
  expect(exportPlayerRow({ handicapIndex: -2.4 })['Handicap index']).toBe('-2.4');
});
