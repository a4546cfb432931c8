import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readScorecard } from '../../../server/src/imports/scorecard/readScorecard.js';
import {
  buildCardRows,
  CARD,
  replaceCell,
  toCsv,
  toWorkbook,
  transposeRows,
} from './support/sheets.js';

const ROWS = buildCardRows();
const [HEADER, ...HOLE_ROWS] = ROWS;
const [FRONT_NINE, BACK_NINE] = [HOLE_ROWS.slice(0, 9), HOLE_ROWS.slice(9)];

const LAYOUTS = {
  'a plain card': ROWS,
  'Out, In and Total': [
    HEADER,
    ...FRONT_NINE,
    ['OUT', 36, '', '3,096', '2,556'],
    ...BACK_NINE,
    ['In', 36, '', '3,177', '2,637'],
    ['Total', 72, '', '6,273', '5,193'],
  ],
  'a header before each nine': [HEADER, ...FRONT_NINE, HEADER, ...BACK_NINE],
  'two separate nines': [
    [...HEADER, '', ...HEADER],
    ...FRONT_NINE.map((row, index) => [...row, '', ...BACK_NINE[index]]),
  ],
  'holes out of order': [HEADER, ...BACK_NINE, ...FRONT_NINE],
  'headings in reverse order': ROWS.map((row) => row.toReversed()),
  'no hole numbers': ROWS.map((row) => row.slice(1)),
  'an empty corner cell': replaceCell(ROWS, 0, 0, ''),
  'ordinal hole numbers': replaceCell(replaceCell(ROWS, 1, 0, '1st'), 2, 0, 'Hole 2'),
  'longer headings': [
    ['Hole No.', "Men's Par", 'Stroke Index', 'White Tees (yds)', 'redYards'],
    ...HOLE_ROWS,
  ],
  'tee names above the headings': [
    ['', '', '', 'White', 'Red'],
    ['Hole', 'Par', 'S.I.', 'Yards', 'Yards'],
    ...HOLE_ROWS,
  ],
  'a rating beside a tee': replaceCell(ROWS, 0, 3, 'White 71.2/128'),
  "men's and women's ratings": ROWS.with(0, [
    'Hole',
    'Par',
    'SI',
    'White M 71.2/128',
    'Red W: 69.4 - 118',
  ]),
  'a rating for men only': replaceCell(ROWS, 0, 3, 'White (M) 71.2/128'),
  'labelled ratings': ROWS.with(0, [
    'Hole',
    'Par',
    'SI',
    'White CR 71.2 Slope 128',
    'Red (SSS 70)',
  ]),
  'initials for men and ladies': ROWS.with(0, ['Hole', 'Par', 'SI', 'White (M)', 'Red (L)']),
  'a column for holes won and lost': buildCardRows({ 'W/L': () => '+' }),
  'nines headed Front and Back': [
    [...HEADER.with(0, 'Front'), ...HEADER.with(0, 'Back')],
    ...FRONT_NINE.map((row, index) => [...row, ...BACK_NINE[index]]),
  ],
  'a row of units': [HEADER, ['', '', '', 'yards', 'yards'], ...HOLE_ROWS],
};

async function assertReadsCard(bytes) {
  const { holes, errors } = await readScorecard(bytes);
  assert.deepEqual({ holes, errors }, { holes: CARD, errors: [] });
}

for (const [name, rows] of Object.entries(LAYOUTS)) {
  test(`reads holes in rows with ${name}`, () => assertReadsCard(toCsv(rows)));
  test(`reads holes in columns with ${name}`, () => assertReadsCard(toCsv(transposeRows(rows))));
}

test('reads a workbook', async () => assertReadsCard(await toWorkbook({ Card: ROWS })));

test('reads the same card however it is saved', async () => {
  const savingStyles = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    decimals: fc.constantFrom('', '.0', ',00'),
    changeCase: fc.constantFrom('toUpperCase', 'toLowerCase'),
    titleRows: fc.constantFrom([], [['Seaton Links, summer; medal card'], []]),
    emptyRowIndex: fc.nat(5),
    isTransposed: fc.boolean(),
  });
  const property = fc.asyncProperty(savingStyles, (style) => {
    const formatCell = (cell) =>
      typeof cell === 'number' ? `${cell}${style.decimals}` : cell[style.changeCase]();
    const rows = (style.isTransposed ? transposeRows(ROWS) : ROWS)
      .map((row) => row.map(formatCell))
      .toSpliced(style.emptyRowIndex, 0, []);
    const options = { delimiter: style.delimiter, record_delimiter: style.lineEnd };
    return assertReadsCard(toCsv([...style.titleRows, ...rows], options));
  });
  await fc.assert(property, { seed: 8, numRuns: 150 });
});
