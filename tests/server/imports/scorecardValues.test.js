import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readScorecard } from '../../../server/src/imports/scorecard/readScorecard.js';
import {
  buildCardRows,
  CARD,
  joinTexts,
  replaceCell,
  toCsv,
  transposeRows,
} from './support/sheets.js';

const ROWS = buildCardRows();
const readRows = (rows, options) => readScorecard(toCsv(rows), options);
const reverseIndex = ({ strokeIndex }) => 19 - strokeIndex;

describe('columns that are not recognised', () => {
  const rows = buildCardRows({ Tiger: () => 400 });

  test('are left out and named', async () => {
    const { holes, warnings } = await readRows(rows);
    assert.deepEqual(holes, CARD);
    assert.match(joinTexts(warnings), /Column F \("Tiger"\) was not recognised/);
  });

  test('get the option for a tee only if they hold lengths', async () => {
    const { warnings } = await readRows(buildCardRows({ Tiger: () => 400, Putts: () => 2 }), {
      unit: 'yards',
    });
    assert.deepEqual(
      warnings.map(({ option }) => option),
      ['--map "Tiger=tee"', '--map "Putts=ROLE"'],
    );
  });

  test('include a heading that only starts with a colour', async () => {
    assert.deepEqual((await readRows(buildCardRows({ 'Green depth': () => 35 }))).holes, CARD);
  });

  test('can be mapped by heading', async () => {
    const { holes } = await readRows(rows, { mapping: [['TIGER', 'tee']] });
    assert.equal(holes[0].lengthsByTee.tiger, 400);
  });

  test('can be mapped by row, under a new tee name', async () => {
    const { holes } = await readRows(transposeRows(rows), { mapping: [['row 6', 'tee:Winter']] });
    assert.equal(holes[0].lengthsByTee.winter, 400);
  });

  test('cannot be mapped by a heading that the sheet lacks', async () => {
    const { errors } = await readRows(rows, { mapping: [['Lion', 'tee']] });
    assert.equal(joinTexts(errors), 'The sheet has no heading "Lion".');
  });
});

describe("women's pars and stroke indexes", () => {
  const rows = buildCardRows({ "Ladies' SI": reverseIndex });

  test('go to the tees that the editor names', async () => {
    const { holes } = await readRows(rows, { womensTees: ['White', 'red'] });
    assert.deepEqual(holes[0].strokeIndexesByTee, { white: 12, red: 12 });
  });

  test('go to the shortest tee by default, with a warning', async () => {
    const { holes, warnings } = await readRows(rows);
    assert.deepEqual(holes[0].strokeIndexesByTee, { red: 12 });
    assert.match(joinTexts(warnings), /shortest tee, red/);
  });

  test("go to a tee headed as women's in preference to a shorter one", async () => {
    const juniorRows = buildCardRows({ "Ladies' SI": reverseIndex, Blue: () => 90 });
    const { holes } = await readRows(replaceCell(juniorRows, 0, 4, 'Ladies Red'));
    assert.deepEqual(holes[0].strokeIndexesByTee, { red: 12 });
  });

  test("do not replace the men's on a card's only tee", async () => {
    const { holes, warnings } = await readRows(rows.map((row) => row.toSpliced(4, 1)));
    assert.equal(holes[0].strokeIndexesByTee.white, undefined);
    assert.match(joinTexts(warnings), /no tee of their own/);
  });

  test('cannot go to a tee that the card lacks', async () => {
    const { holes, warnings } = await readRows(rows, { womensTees: ['blue'] });
    assert.deepEqual(holes, CARD);
    assert.match(joinTexts(warnings), /cannot go to "blue": the card's tees are white and red/);
  });

  test('serve every tee when the card has no others, with a warning', async () => {
    const { holes, warnings } = await readRows(replaceCell(ROWS, 0, 1, 'Ladies Par'));
    assert.deepEqual(holes, CARD);
    assert.match(joinTexts(warnings), /only a women's par/);
  });

  test('are the second figure of a pair such as 4/5', async () => {
    const [hole] = (await readRows(replaceCell(ROWS, 1, 1, '4/5'))).holes;
    assert.deepEqual([hole.par, hole.parsByTee], [4, { red: 5 }]);
  });

  test('go to the tee that their heading names', async () => {
    const { holes } = await readRows(buildCardRows({ white_hcp: reverseIndex }));
    assert.deepEqual(holes[0].strokeIndexesByTee, { white: 12 });
  });

  test('are not guessed from a second column with the same heading', async () => {
    const { errors } = await readRows(buildCardRows({ SI: reverseIndex }));
    assert.match(
      joinTexts(errors),
      /Column C \("SI"\) and column F \("SI"\) each give a different/,
    );
  });
});

describe('lengths', () => {
  const WHITE_METRES_IN_YARDS = 372;
  const readFirstLength = async (...args) => (await readRows(...args)).holes[0].lengthsByTee.white;

  test('are converted when the editor says metres', async () => {
    assert.equal(await readFirstLength(ROWS, { unit: 'metres' }), WHITE_METRES_IN_YARDS);
  });

  test('are converted when a heading says metres', async () => {
    assert.equal(
      await readFirstLength(replaceCell(ROWS, 0, 3, 'White (m)')),
      WHITE_METRES_IN_YARDS,
    );
  });

  test('get a warning when only an "M" says metres', async () => {
    const { warnings } = await readRows(replaceCell(ROWS, 0, 3, 'White (M)'));
    assert.match(joinTexts(warnings), /read as metres. Say so if it means men/);
  });

  test('are checked against a Total under each nine', async () => {
    const [header, ...holeRows] = ROWS;
    const rows = [
      [...header, ...header],
      ...holeRows.slice(0, 9).map((row, index) => [...row, ...holeRows[index + 9]]),
      ['Total', 36, '', 3096, 2556, 'Total', 36, '', 3177, 2637],
    ];
    assert.deepEqual((await readRows(rows, { unit: 'yards' })).warnings, []);
  });

  test('are converted when a title above holes in columns says metres', async () => {
    const rows = [['All lengths in metres'], ...transposeRows(ROWS)];
    assert.equal(await readFirstLength(rows), WHITE_METRES_IN_YARDS);
  });

  test('are refused in two units at once', async () => {
    const { errors } = await readRows(ROWS.with(0, ['Hole', 'Par', 'SI', 'White m', 'Red yds']));
    assert.match(joinTexts(errors), /Some lengths are in yards and some in metres/);
  });

  test('may be missing from one hole, with a warning', async () => {
    const { holes, warnings } = await readRows(replaceCell(ROWS, 1, 4, '-'));
    assert.deepEqual(holes[0].lengthsByTee, { white: 340 });
    assert.match(joinTexts(warnings), /no red length for hole 1/);
  });

  test("are checked against the card's own total", async () => {
    const { warnings } = await readRows([...ROWS, ['Total', 72, '', '6,283', '5.193']], {
      unit: 'yards',
    });
    assert.equal(
      joinTexts(warnings),
      'Row 20, column D: the white length for "Total" is 6,283, but its holes add up to 6273.',
    );
  });
});

describe('errors', () => {
  const CASES = [
    ['a par of 6', replaceCell(ROWS, 2, 1, 6), /^Row 3, column B: the par of hole 2 is "6"/],
    [
      'a missing par',
      replaceCell(ROWS, 2, 1, ''),
      /^Row 3, column B: the par of hole 2 is missing/,
    ],
    [
      'a repeated stroke index',
      replaceCell(ROWS, 2, 2, 7),
      /holes 1 and 2 both have stroke index 7/,
    ],
    [
      'a length with a letter',
      replaceCell(ROWS, 4, 3, '3O5'),
      /^Row 5, column D: the white length/,
    ],
    ['a repeated hole', replaceCell(ROWS, 18, 0, 17), /^Row 19: hole 17 is already in row 18/],
    ['a nineteenth hole', [...ROWS, [19, 4, 1, 300, 250]], /^Row 20: hole 19 is not from 1 to 18/],
    ['a skipped hole', ROWS.toSpliced(5, 1), /^The card skips hole 5/],
    ['an unreadable hole number', replaceCell(ROWS, 1, 0, 'one'), /^Row 2: "one" is not a hole/],
    ['a header alone', ROWS.slice(0, 1), /headings but no holes/],
    [
      'a bad cell with holes in columns',
      transposeRows(replaceCell(ROWS, 2, 1, 6)),
      /^Row 2, column C:/,
    ],
  ];
  for (const [name, rows, expected] of CASES) {
    test(`name ${name}`, async () =>
      assert.match(joinTexts((await readRows(rows)).errors), expected));
  }

  test('say when the file is not a scorecard', async () => {
    await assert.rejects(readRows([['Dish', 'Price']]), /No scorecard headings/);
  });
});
