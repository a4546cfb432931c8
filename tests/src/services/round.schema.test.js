import { createPlayerFormSchema } from '../../../src/helpers/playerForm.schema.js';
import { validateRound } from '../../../src/services/round.schema.js';
import { buildRatedCourse, buildRound, PARS } from '../../fixtures/rounds.js';

const round = buildRound({
  format: 'match',
  holeSet: 'front',
  players: [{ strokes: [4] }, { strokes: [null] }],
});
const replaceFirstPlayer = (changes) => ({
  players: [{ ...round.players[0], ...changes }, round.players[1]],
});

test('a round with every option survives JSON and validation unchanged', () => {
  const fullRound = buildRound({
    course: buildRatedCourse(),
    format: 'match',
    options: { isCourseRated: true },
    players: [{ strokes: PARS }, { tee: 'red', handicapIndex: null, strokes: [null] }],
    concededHoles: { 2: 'both' },
    matchConcession: { side: 'B', holeCount: 2 },
  });
  expect(validateRound(JSON.parse(JSON.stringify(fullRound)))).toEqual({ round: fullRound });
});

test('the longest name that the player form accepts is valid', () => {
  const values = { name: '🏌'.repeat(30), handicapIndex: '', tee: 'yellow' };
  const { name } = createPlayerFormSchema([]).parse(values);
  expect(validateRound({ ...round, ...replaceFirstPlayer({ name }) })).toHaveProperty('round');
});

test('a later version is reported as newer', () => {
  expect(validateRound({ version: 2 }).problem).toBe('newer');
});

test.each([[null], ['text'], [[]], [{}]])('%j is invalid', (value) => {
  expect(validateRound(value).problem).toBe('invalid');
});

test.each([
  ['an unknown field', { seasonYear: 2027 }],
  ['an impossible date', { date: '2027-02-30' }],
  ['an id that cannot be a storage key', { id: 'a:b' }],
  ['no players', { players: [] }],
  ['a current hole outside the nine', { currentHole: 10 }],
  [
    'a course rating option without ratings',
    { options: { isCourseRated: true, isOffLowest: true } },
  ],
  ['an array for its conceded holes', { concededHoles: [] }],
  ['a score under a reserved key', replaceFirstPlayer({ strokes: { constructor: 4 } })],
  ['16 strokes', replaceFirstPlayer({ strokes: { 1: 16 } })],
  ['a score outside the nine', replaceFirstPlayer({ strokes: { 10: 4 } })],
  ['a 31-character name', replaceFirstPlayer({ name: 'x'.repeat(31) })],
  ['a blank name', replaceFirstPlayer({ name: ' ' })],
  ['an unknown tee', replaceFirstPlayer({ tee: 'black' })],
  ['a duplicate player id', replaceFirstPlayer({ id: 'p2' })],
  ['uneven sides', replaceFirstPlayer({ side: 'B' })],
])('a round with %s is invalid', (_, changes) => {
  expect(validateRound({ ...round, ...changes }).problem).toBe('invalid');
});
