import { screen } from '@testing-library/react-native';
import { buildRound, buildStrokes, PARS } from '../../../fixtures/rounds.js';
import { buildAwayRound, buildDailyRounds, SMALL_SEASON } from '../../../fixtures/season.js';
import { launchWithRounds } from '../../support/roundScreens.js';

test('shows each figure with the rounds that it rests on', async () => {
  await launchWithRounds('seasons/2027', SMALL_SEASON);

  for (const text of [
    '83.8',
    '1.4 better',
    '6 Jun · from 7 rounds',
    '135 holes from 8 rounds',
    '1 under par',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const label of [
    'Bogey: 73, 54%',
    'Par 3s: 3.3, from 8 rounds',
    'Front nine: 42.7, 6.7 over par',
    'Best hole: 16th, level par',
    'Hardest hole: 5th, 2 over par',
    'Hole 5: +2.0, 7 rounds',
    'Best on hole 9: 3',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('compares with the latest earlier season that has rounds', async () => {
  await launchWithRounds('seasons/2027', [
    ...SMALL_SEASON,
    ...buildDailyRounds([88, 90, 92], 2025),
  ]);

  expect(screen.getByLabelText('Average gross, 2025: 90.0, 3 rounds')).toBeOnTheScreen();
  expect(screen.getByText('4.8 better')).toBeOnTheScreen();
});

test('shows the match record by opponent', async () => {
  const players = [{ strokes: PARS }, { strokes: buildStrokes(90) }];

  await launchWithRounds('seasons/2027', [buildRound({ format: 'match', players })]);

  expect(screen.getByLabelText('v Ben Cole, Won: 1')).toBeOnTheScreen();
});

test('after one round, says what each missing figure needs', async () => {
  await launchWithRounds('seasons/2027', SMALL_SEASON.slice(0, 1));

  expect(screen.getByText('After 5 complete rounds')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Par 3s|Hole 1|Front nine|Best on hole 1):/)).toBeNull();
});

test('a link with a malformed year opens the current season', async () => {
  jest.setSystemTime(new Date('2027-10-01T12:00:00Z'));

  await launchWithRounds('seasons/latest');

  expect(screen.getByText('Season 2027')).toBeOnTheScreen();
});

describe('with a round from another club', () => {
  const rounds = [...SMALL_SEASON, buildAwayRound('2027-07-01', Array(18).fill(2))];

  test('leaves it out of the hole averages and the eclectic, and says so', async () => {
    await launchWithRounds('seasons/2027', rounds);

    expect(screen.getByLabelText('Hole 5: +2.0, 7 rounds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best on hole 9: 3')).toBeOnTheScreen();
    expect(screen.getByText(/leave out 1 round played at another club/)).toBeOnTheScreen();
  });

  test("counts it among the season's bests", async () => {
    await launchWithRounds('seasons/2027', rounds);

    expect(screen.getByText('1 Jul · from 8 rounds')).toBeOnTheScreen();
  });
});
