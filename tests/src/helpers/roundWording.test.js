import { listLengthRows } from '../../../src/helpers/cardTable.helper.js';
import { buildRoundHtml, getRoundPdfName } from '../../../src/helpers/pdf/roundPdf.helper.js';
import { getGridName, getShortName } from '../../../src/helpers/playerNames.helper.js';
import { describeResult, listResultNotes } from '../../../src/helpers/roundResult.helper.js';
import { describeStanding } from '../../../src/helpers/roundStanding.helper.js';
import {
  buildRatedCourse,
  buildRound,
  buildSinglesMatch,
  buildStrokes,
  PARS,
} from '../../fixtures/rounds.js';

const buildNamedRound = (names) => buildRound({ players: names.map((name) => ({ name })) });
const buildScoredRound = (format, strokeLists, options) =>
  buildRound({ format, players: strokeLists.map((strokes) => ({ strokes })), ...options });

test.each([
  [['Ann Lee', 'Ben Cole'], 'Ann', 'Ann'],
  [['Ann Lee', 'Ann Cole'], 'Ann L', 'Ann L'],
  [['Alexander Lee', 'Alexandra Cole'], 'Alexander', 'AL'],
  [['John Smith', 'John Smyth'], 'John Smith', 'JS 1'],
])('the first of %j is %p in a sentence and %p in the grid', (names, shortName, gridName) => {
  const round = buildNamedRound(names);
  expect([getShortName(round, 'p1'), getGridName(round, 'p1')]).toEqual([shortName, gridName]);
});

describe('describeStanding', () => {
  test.each([
    ['', 'All square'],
    ['AB', 'All square thru 2'],
    ['BBH', 'Ben 2 up thru 3'],
    ['AAAAAAAAA', 'Dormie: Ann 9 up'],
    ['AAAAAAAAAA', 'Ann wins 10&8'],
  ])('match %j reads %p', (outcomes, expected) => {
    expect(describeStanding(buildSinglesMatch(outcomes, { status: 'inProgress' }))).toBe(expected);
  });

  test('a won match has no margin while an earlier hole is pending', () => {
    const strokeLists = [4, 5].map((strokes) => [undefined, ...Array(10).fill(strokes)]);
    const round = buildScoredRound('match', strokeLists, { status: 'inProgress' });
    expect(describeStanding(round)).toBe('Ann wins');
  });

  test.each([
    ['stableford', [[]], 'No scores yet'],
    ['stableford', [[4, 4, 3]], '6 pts thru 3'],
    ['stableford', [[4], [4]], 'All level: 2 pts thru 1'],
    ['stroke', [[5], [4]], 'Ben leads: 4 net thru 1'],
    ['stroke', [[null]], 'No return'],
  ])('%s %j reads %p', (format, strokeLists, expected) => {
    expect(describeStanding(buildScoredRound(format, strokeLists, { status: 'inProgress' }))).toBe(
      expected,
    );
  });
});

describe('describeResult', () => {
  test.each([
    [
      'a won match',
      buildSinglesMatch('AAAHHHHHHHHHHHHH'),
      { title: 'Ann', detail: 'beat Ben on the 16th', figure: '3&2' },
    ],
    [
      'a halved match',
      buildSinglesMatch('H'.repeat(18)),
      { eyebrow: 'Match halved', title: 'All square' },
    ],
    [
      'a stopped match',
      buildSinglesMatch('AAHHHHHHHHHH'),
      { eyebrow: 'Match not finished', title: 'Ann 2 up thru 12' },
    ],
    [
      'a conceded match',
      buildSinglesMatch('', { matchConcession: { side: 'A', holeCount: 0 } }),
      { title: 'Ben', detail: 'Ann conceded the match' },
    ],
    [
      'a stroke-play win',
      buildScoredRound('stroke', [PARS, buildStrokes(75)]),
      { title: 'Ann Lee', detail: 'beat Ben by 3 shots', figure: '72' },
    ],
    [
      'a tie',
      buildScoredRound('stableford', [PARS, PARS]),
      { eyebrow: 'Stableford tie', title: 'Ann & Ben', figure: '36' },
    ],
    [
      'a solo part round',
      buildScoredRound('stroke', [[5, 5, 3]]),
      { detail: '13 gross, 2 over par thru 3' },
    ],
    ['a solo no return', buildScoredRound('stroke', [[null]]), { title: 'No return' }],
  ])('describes %s', (_, round, expected) => {
    expect(describeResult(round)).toMatchObject(expected);
  });
});

test('the notes name the holes of a countback', () => {
  const round = buildScoredRound('stableford', [buildStrokes(73), [...PARS.slice(0, 17), 5]]);
  expect(listResultNotes(round)).toEqual(['Ann is ahead of Ben on countback over holes 10–18.']);
});

test('the notes account for conceded holes', () => {
  const round = buildSinglesMatch('HHH', { concededHoles: { 1: 'B', 2: 'both', 3: 'B' } });
  expect(listResultNotes(round)).toEqual([
    'Ben conceded the 1st and 3rd.',
    'A half was agreed on the 2nd.',
  ]);
});

test('a length total is blank if one of its holes has no length', () => {
  const round = buildRound();
  const [tee] = round.tees;
  const tees = [{ ...tee, yards: [null, ...tee.yards.slice(1)] }];
  const [{ totals }] = listLengthRows({ ...round, tees }, 'yards');
  expect(totals).toEqual({ frontNine: '', backNine: '3110', total: '' });
});

describe('the PDF', () => {
  test('marks the totals of an incomplete card', () => {
    const html = buildRoundHtml(buildScoredRound('stroke', [PARS, PARS.slice(0, 12)]));
    expect(html).toMatch(/<th>Ben Cole.*thru\s12/);
  });

  test('names the options used', () => {
    const html = buildRoundHtml(
      buildSinglesMatch('A', { course: buildRatedCourse(), options: { isCourseRated: true } }),
    );
    expect(html).toContain('Course-rated handicaps at 100%. The match is off the lowest handicap');
  });

  test('escapes the names of the club, the tee and the players', () => {
    const name = '<img>';
    const round = buildRound({ clubName: name, players: [{ name, strokes: [null] }] });
    const renamedTeeRound = JSON.parse(JSON.stringify(round).replaceAll('yellow', name));
    expect(buildRoundHtml(renamedTeeRound)).not.toContain(name);
  });

  test.each([
    ['St. Anne\'s Old/New "Links"', "St Anne's Old New Links 2027-06-12.pdf"],
    ['../..', 'Scorecard 2027-06-12.pdf'],
  ])('for %j is named %j', (clubName, expected) => {
    expect(getRoundPdfName({ clubName, date: '2027-06-12' })).toBe(expected);
  });
});
