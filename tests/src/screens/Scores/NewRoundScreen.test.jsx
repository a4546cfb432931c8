import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStorageStandIn } from '../../../../dev/standIns/storage.js';
import { buildClubContent } from '../../../fixtures/clubContent.js';
import { buildRatedCourse, buildRound } from '../../../fixtures/rounds.js';
import { fillField } from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';
import { launchWithRounds, pressControl, readStoredRounds } from '../../support/roundScreens.js';

beforeEach(() => jest.setSystemTime(new Date('2027-06-12T12:00:00Z')));

async function savePlayer(openingControl, name, handicapIndex = '') {
  await pressControl(openingControl);
  await fillField('Name', name);
  await fillField('Handicap index', handicapIndex);
  await pressControl('Save');
}

async function openWithPlayers([ownerName, ...partnerNames], rounds, overrides) {
  const capabilities = await launchWithRounds('new-round', rounds, overrides);
  await savePlayer('Add your name', ownerName, '27.7');
  for (const name of partnerNames) await savePlayer('Add player', name);
  return capabilities;
}

test('Start round stores the chosen tee, format and holes', async () => {
  const capabilities = await openWithPlayers(['Ann']);
  for (const name of ['Red', 'Stroke play', 'Holes', 'Back nine', '14', 'Done', 'Start round'])
    await pressControl(name);
  expect(screen.getByText('Hole 14')).toBeOnTheScreen();
  expect(await readStoredRounds(capabilities)).toMatchObject([
    { date: '2027-06-12', tee: 'red', format: 'stroke', holeSet: 'back', startHole: 14 },
  ]);
});

test.each([
  [['Friday 11 June 2027'], '2027-06-11'],
  [['Previous month', 'Monday 31 May 2027'], '2027-05-31'],
  [['Next month', 'Cancel'], '2027-06-12'],
  [['Friday 11 June 2027', 'Date', 'Today'], '2027-06-12'],
])('pressing %j in the date picker stores %s', async (controls, date) => {
  const capabilities = await openWithPlayers(['Ann']);
  for (const name of ['Date', ...controls, 'Start round']) await pressControl(name);
  expect(await readStoredRounds(capabilities)).toMatchObject([{ date }]);
});

test('a double tap on Start round stores one round', async () => {
  const capabilities = await openWithPlayers(['Ann']);
  const button = screen.getByText('Start round');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(10);
  expect(await readStoredRounds(capabilities)).toHaveLength(1);
});

test("the owner comes from the profile, cut to a player's name length", async () => {
  const profile = { name: 'Wilhelmina Montgomery-Wallaces the Third', handicapIndex: 12.5 };
  const storage = createStorageStandIn(new Map([['guest', JSON.stringify({ profile })]]));
  await launchWithRounds('new-round', [], { storage });
  expect(screen.getByText('Wilhelmina Montgomery-Wallaces')).toBeOnTheScreen();
  expect(screen.getByText('Index 12.5 · Plays off 13')).toBeOnTheScreen();
});

test("cutting the owner's name splits no character", async () => {
  const expectedName = `${'x'.repeat(29)}🏌`;
  const profile = { name: `${expectedName}y`, handicapIndex: null };
  const storage = createStorageStandIn(new Map([['guest', JSON.stringify({ profile })]]));
  await launchWithRounds('new-round', [], { storage });
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test("Start round asks for the owner's name when there is none", async () => {
  const capabilities = await launchWithRounds('new-round');
  await pressControl('Start round');
  expect(screen.getByText('Your details')).toBeOnTheScreen();
  expect(await readStoredRounds(capabilities)).toEqual([]);
});

test('the playing handicap is shown as the index is typed', async () => {
  await launchWithRounds('new-round');
  await pressControl('Add player');
  await fillField('Handicap index', '+2,6');
  expect(screen.getByText('Plays off +3')).toBeOnTheScreen();
});

test.each([
  [' ', '', 'Enter a name'],
  ['x'.repeat(31), '', 'Use 30 characters or fewer'],
  ['ann', '', 'Another player has this name. Add an initial.'],
  ['Ben', '55', 'Enter a handicap index from +10.0 to 54.0'],
])('name %j with index %j is refused', async (name, handicapIndex, message) => {
  await openWithPlayers(['Ann']);
  await savePlayer('Add player', name, handicapIndex);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a match of three players is explained and cannot start', async () => {
  await openWithPlayers(['Ann', 'Ben', 'Cara']);
  await pressControl('Match play');
  expect(
    screen.getByText('Match play is 1 v 1 or 2 v 2. Add a fourth player, or remove one.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start round' })).toBeDisabled();
});

test('a match keeps the chosen sides and option', async () => {
  const capabilities = await openWithPlayers(['Ann', 'Ben']);
  for (const name of [
    'Match play',
    'Side B, Ann',
    'Side A, Ben',
    'The others get the difference in shots',
    'Start round',
  ])
    await pressControl(name);
  expect(await readStoredRounds(capabilities)).toMatchObject([
    { options: { isOffLowest: true }, players: [{ side: 'B' }, { side: 'A' }] },
  ]);
});

test('a removed player is left off the card', async () => {
  const capabilities = await openWithPlayers(['Ann', 'Ben']);
  for (const name of ['Ben', 'Remove player', 'Start round']) await pressControl(name);
  expect(await readStoredRounds(capabilities)).toMatchObject([{ players: [{ name: 'Ann' }] }]);
});

test('the last group, tee and format are repeated in two taps', async () => {
  const names = ['Ann', 'Ben', 'Cara', 'Dev'];
  const { storage, ids } = await openWithPlayers(names);
  for (const name of ['Red', 'Match play', 'Start round']) await pressControl(name);
  screen.unmount();

  await launchWithRounds('new-round', [], { storage, ids });
  await pressControl('Same group as last time');
  await pressControl('Start round');
  const expected = { tee: 'red', format: 'match', players: names.map((name) => ({ name })) };
  expect(await readStoredRounds({ storage })).toMatchObject([expected, expected]);
});

test('starting a round keeps the one in progress', async () => {
  const liveRound = buildRound({ status: 'inProgress' });
  const capabilities = await openWithPlayers(['Ann'], [liveRound]);
  await pressControl('Start round');
  expect(await readStoredRounds(capabilities)).toEqual([expect.anything(), liveRound]);
});

test('course-rated handicaps are not offered without published ratings', async () => {
  await launchWithRounds('new-round');
  expect(screen.getByText('Format')).toBeOnTheScreen();
  expect(screen.queryByText('Course-rated handicaps')).toBeNull();
});

test('course-rated handicaps change the playing handicap shown', async () => {
  await openWithPlayers(['Ann'], [], { content: buildRatedCourse() });
  await pressControl('From slope and course rating, at 95%');
  expect(screen.getByText('Index 27.7 · Plays off 29')).toBeOnTheScreen();
});

test('a tee with a higher par shows the added stroke', async () => {
  await openWithPlayers(['Ann', 'Ben'], [], { content: buildRatedCourse() });
  for (const name of ['Stroke play', 'Ben', 'Red', 'Save']) await pressControl(name);
  expect(
    screen.getByText('No index · Plays off 1, with 1 for a higher par · Red tees'),
  ).toBeOnTheScreen();
});

test('leaving after typing a partner asks first', async () => {
  await openWithPlayers(['Ann', 'Ben']);
  await pressControl('Back');
  expect(screen.getByText('Discard this round?')).toBeOnTheScreen();
});

test('a round starts offline from the cached course', async () => {
  const { storage, clubService, network } = await launchWithRounds('new-round');
  screen.unmount();
  network.setOnline(false);
  jest.spyOn(clubService, 'getContent').mockRejectedValue(new Error('Network Error'));
  await openWithPlayers(['Ann'], [], {
    storage,
    clubService,
    network,
  });
  await pressControl('Start round');
  expect(screen.getByText('Hole 1')).toBeOnTheScreen();
});

test('a club with no holes has no scorecard', async () => {
  await launchWithRounds('new-round', [], { content: buildClubContent({ holes: [] }) });
  expect(screen.getByText('No scorecard yet')).toBeOnTheScreen();
});
