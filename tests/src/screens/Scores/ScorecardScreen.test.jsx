import { screen } from '@testing-library/react-native';
import { createStorageStandIn } from '../../../../dev/standIns/storage.js';
import { buildRound, buildSinglesMatch, PARS } from '../../../fixtures/rounds.js';
import { fillField } from '../../support/guestScenario.js';
import { launchWithRounds, pressControl, readStoredRounds } from '../../support/roundScreens.js';

const IN_PROGRESS = { status: 'inProgress' };
const buildLiveRound = (options) => buildRound({ ...IN_PROGRESS, players: [{}, {}], ...options });
const openScorecard = (round = buildLiveRound()) => launchWithRounds(`rounds/${round.id}`, [round]);

async function readOwnerStrokes(capabilities) {
  const [round] = await readStoredRounds(capabilities);
  return round.players[0].strokes;
}

describe('entering a score', () => {
  test.each([
    ['4, par, Ann Lee', 4],
    ['One fewer, Ann Lee', 3],
    ['One more, Ann Lee', 5],
    ['Pick up, Ann Lee', null],
  ])('one tap on %p stores %p', async (control, strokes) => {
    const capabilities = await openScorecard();
    await pressControl(control);
    expect(await readOwnerStrokes(capabilities)).toEqual({ 1: strokes });
  });

  test('a tap plays haptic feedback', async () => {
    const { haptics } = await openScorecard();
    await pressControl('One more, Ann Lee');
    expect(haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test('moving to the next hole enters no score', async () => {
    const capabilities = await openScorecard();
    await pressControl('Next hole');
    expect(await readOwnerStrokes(capabilities)).toEqual({});
  });

  test('a score can be cleared', async () => {
    const capabilities = await openScorecard(buildLiveRound({ players: [{ strokes: [6] }] }));
    await pressControl('Ann Lee, 6 strokes');
    await pressControl('Clear');
    expect(await readOwnerStrokes(capabilities)).toEqual({});
  });

  test('Undo reverts the last tap on the hole where it was made', async () => {
    await openScorecard();
    for (const name of ['One more, Ann Lee', 'One more, Ann Lee', 'Next hole', 'Undo'])
      await pressControl(name);
    expect(screen.getByText('Hole 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ann Lee, 5 strokes')).toBeOnTheScreen();
  });

  test("a tap re-renders neither another player's card nor the header", async () => {
    await openScorecard(buildLiveRound({ players: [{ strokes: [4] }, { strokes: [4] }] }));
    // A host element receives a new props object each time its parent renders.
    const readProps = () => ['Ann', 'Ben', 'Hole 1'].map((text) => screen.getByText(text).props);
    const propsBefore = readProps();
    await pressControl('One more, Ann Lee');
    expect(readProps().map((props, index) => props !== propsBefore[index])).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('a failed write is shown until Retry stores the score', async () => {
    const capabilities = await openScorecard();
    jest.spyOn(capabilities.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('One more, Ann Lee');
    expect(screen.getByText('Scores not saved yet')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(screen.queryByText('Scores not saved yet')).toBeNull();
    expect(await readOwnerStrokes(capabilities)).toEqual({ 1: 5 });
  });
});

test.each([
  [36, '2 shots'],
  [-10, 'gives 1'],
])('the stroke dots of index %p are captioned %p', async (handicapIndex, caption) => {
  await openScorecard(buildLiveRound({ players: [{ handicapIndex, strokes: [4] }] }));
  expect(screen.getByText(caption, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('running totals that omit an earlier hole say how many they cover', async () => {
  await openScorecard(
    buildLiveRound({ currentHole: 3, players: [{ strokes: [4, undefined, 3] }] }),
  );
  expect(screen.getByText('7 · net 7 · 4 pts thru 2')).toBeOnTheScreen();
});

describe('corrections', () => {
  test('changing a cell of the full card recomputes the match', async () => {
    await openScorecard(buildSinglesMatch('AAAAAAAAAAHHHHHHHH', IN_PROGRESS));
    for (const name of ['Full card', 'Ben Cole, hole 10, 5 strokes', '4']) await pressControl(name);
    expect(screen.getByText('Ann wins 9&8')).toBeOnTheScreen();
  });

  test('changing a handicap recomputes the totals', async () => {
    await openScorecard(buildLiveRound({ players: [{ strokes: [5] }] }));
    await pressControl('Round options');
    await pressControl('Index 0.0 · Plays off 0');
    await fillField('Handicap index', '18');
    await pressControl('Save');
    expect(screen.getByText('5 · net 4 · 2 pts')).toBeOnTheScreen();
  });
});

describe('concessions', () => {
  test.each([
    ['conceding a hole', ['Ann concedes'], 'Ben 1 up thru 1'],
    ['conceding the match', ['The match', 'Ann concedes'], 'Ben wins by concession'],
    ['taking a concession back', ['Ann concedes', 'Concede', 'Take it back'], 'All square'],
  ])('%s updates the standing', async (_, controls, expected) => {
    await openScorecard(buildSinglesMatch('', IN_PROGRESS));
    for (const name of ['Concede', ...controls]) await pressControl(name);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  test('a complete card goes straight to the summary', async () => {
    await openScorecard(buildLiveRound({ players: [{ strokes: PARS }] }));
    await pressControl('Finish');
    expect(screen.getByText('Round summary')).toBeOnTheScreen();
  });

  test('the review leads to a missing hole', async () => {
    await openScorecard(
      buildLiveRound({ players: [{ strokes: PARS }, { strokes: PARS.slice(0, 17) }] }),
    );
    await pressControl('Finish');
    await pressControl('No score for Ben');
    expect(screen.getByText('Hole 18')).toBeOnTheScreen();
    expect(screen.getByText('Tap for par')).toBeOnTheScreen();
  });

  test('a match hole that one side has not scored needs an answer, which counts', async () => {
    await openScorecard(
      buildLiveRound({
        format: 'match',
        players: [{ strokes: [4, 4] }, { strokes: [undefined, 5] }],
      }),
    );
    await pressControl('Finish');
    expect(screen.getByRole('button', { name: 'Finish anyway' })).toBeDisabled();
    await pressControl('Halved');
    await pressControl('Finish anyway');
    expect(screen.getByText('Ann 1 up thru 2')).toBeOnTheScreen();
  });

  test('abandoning deletes the round only after a confirmation', async () => {
    const capabilities = await openScorecard();
    await pressControl('Round options');
    await pressControl('Abandon round');
    expect(await readStoredRounds(capabilities)).toHaveLength(1);
    await pressControl('Abandon round');
    expect(await readStoredRounds(capabilities)).toEqual([]);
  });
});

test('the screen stays awake until the scorecard is left', async () => {
  const { keepAwake } = await openScorecard();
  const [[tag]] = keepAwake.activate.mock.calls;
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
  await pressControl('Back');
  expect(keepAwake.deactivate).toHaveBeenCalledWith(tag);
});

test("Home's resume card shows scores entered since it was last visible", async () => {
  await launchWithRounds('', [buildLiveRound({ players: [{}] })]);
  for (const name of ['Resume round', '4, par, Ann Lee', 'Back']) await pressControl(name);
  expect(screen.getByText('2 pts thru 1')).toBeOnTheScreen();
});

test('a skeleton is shown while the round is read', async () => {
  const storage = createStorageStandIn();
  jest.spyOn(storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
  await launchWithRounds('rounds/round-1', [], { storage });
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an unknown round id says so', async () => {
  await launchWithRounds('rounds/unknown');
  expect(screen.getByText("This round isn't on this phone")).toBeOnTheScreen();
});

test('an unreadable round says so', async () => {
  const storage = createStorageStandIn(new Map([['round:inProgress:newer', '{"version":2}']]));
  await launchWithRounds('rounds/newer', [], { storage });
  expect(screen.getByText("This round can't be opened")).toBeOnTheScreen();
});
