import { fireEvent, screen } from '@testing-library/react-native';
import { createStorageStandIn } from '../../../../dev/standIns/storage.js';
// Loaded here so that compiling Reanimated does not count against the first test's timeout.
import '../../../../src/components/Season/SeasonList.jsx';
import { buildRound, buildRoundEntries } from '../../../fixtures/rounds.js';
import { buildDailyRounds, buildGrossRound, buildNineHoleRound } from '../../../fixtures/season.js';
import { launchWithRounds, pressControl, readStoredRounds } from '../../support/roundScreens.js';

const EMPTY_TITLE = 'No rounds yet — start one from Course';
const ROUND_IN_PROGRESS = buildRound({ status: 'inProgress', players: [{ strokes: [4] }] });

async function openScores(rounds, overrides) {
  const capabilities = await launchWithRounds('scores', rounds, overrides);
  await screen.findByText('Season 2027');
  return capabilities;
}

const createStorage = (rounds) => createStorageStandIn(buildRoundEntries(rounds));

const tapChart = (locationX) =>
  fireEvent(screen.getByLabelText(/^Chart of/), 'responderRelease', { nativeEvent: { locationX } });

async function requestDeletion(date) {
  await pressControl('Edit');
  await pressControl(`Delete the round of ${date}`);
}

beforeEach(() => jest.setSystemTime(new Date('2027-10-01T12:00:00Z')));

describe('figures', () => {
  test('80, 90, a no return and a nine are 4 rounds that average 85.0 from 2', async () => {
    await openScores([...buildDailyRounds([80, 90, null]), buildNineHoleRound('2027-06-01', 41)]);

    expect(screen.getByText('4 rounds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average gross: 85.0, from 2 rounds')).toBeOnTheScreen();
    expect(screen.getByText('Best round · 1 January')).toBeOnTheScreen();
  });

  test('a season of one nine has no average, chart or best round', async () => {
    await openScores([buildNineHoleRound('2027-06-01', 41)]);

    expect(screen.getByLabelText('Average gross: —, needs a full card')).toBeOnTheScreen();
    expect(screen.queryByText(/Your form|Best round/)).toBeNull();
  });

  test('a round in progress is not counted', async () => {
    await openScores([ROUND_IN_PROGRESS]);

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('a row opens its Round Summary', async () => {
    await openScores(buildDailyRounds([80, 90]));

    await pressControl('Yellow tees · Net 90');

    expect(await screen.findByText('Send PDF')).toBeOnTheScreen();
    expect(screen.getByText(/2 Jan/)).toBeOnTheScreen();
  });

  test('a year with no rounds leads to the latest earlier season', async () => {
    await openScores([buildGrossRound('2024-05-01', 99), buildGrossRound('2025-05-01', 91)]);

    await pressControl('See season 2025');

    expect(screen.getByLabelText('Average gross: 91.0, from 1 round')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  test('a tap shows the round in that column', async () => {
    await openScores(buildDailyRounds([90, null, 80]));

    tapChart(40);

    expect(screen.getByText('90 gross · 18 points')).toBeOnTheScreen();
  });

  test('the arrow moves to the next round', async () => {
    await openScores(buildDailyRounds([90, null, 80]));
    tapChart(40);

    await pressControl('Next round');

    expect(screen.getByText('No return · 34 points')).toBeOnTheScreen();
  });

  test('a long season opens on 30 rounds and can show them all', async () => {
    await openScores(buildDailyRounds(Array(40).fill(85)));
    expect(screen.getByLabelText(/over 30 rounds$/)).toBeOnTheScreen();

    await pressControl('All 40');

    expect(screen.getByLabelText(/over 40 rounds$/)).toBeOnTheScreen();
  });
});

describe('deleting without a swipe', () => {
  const rounds = buildDailyRounds([80, 90]);

  test('removes the round from storage and from the average', async () => {
    const capabilities = await openScores(rounds);
    await requestDeletion('1 January');

    await pressControl('Delete round');

    expect(screen.getByLabelText('Average gross: 90.0, from 1 round')).toBeOnTheScreen();
    expect(await readStoredRounds(capabilities)).toEqual([rounds[1]]);
  });

  test('keeps the round when the user does not confirm', async () => {
    const capabilities = await openScores(rounds);
    await requestDeletion('1 January');

    await pressControl('Keep round');

    expect(await readStoredRounds(capabilities)).toHaveLength(2);
  });

  test('reports a storage failure and keeps the row', async () => {
    const { storage } = await openScores(rounds);
    jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('Disk I/O error'));
    await requestDeletion('1 January');

    await pressControl('Delete round');

    expect(await screen.findByText(/^Couldn't delete/)).toBeOnTheScreen();
    expect(screen.getByText('2 rounds')).toBeOnTheScreen();
  });

  test("returns to this season after an earlier season's last round", async () => {
    await openScores([...rounds, buildGrossRound('2026-05-01', 91)]);
    await pressControl('2026');
    await requestDeletion('1 May');

    await pressControl('Delete round');

    expect(screen.getByText('Season 2027')).toBeOnTheScreen();
  });
});

describe('storage faults', () => {
  test('an unreadable round is reported and hides no other', async () => {
    const storage = createStorage(buildDailyRounds([80]));
    storage.entries.set('round:2027:damaged', '{"version":1');

    await openScores([], { storage });

    expect(screen.getByText("1 round can't be opened")).toBeOnTheScreen();
    expect(screen.getByLabelText('Average gross: 80.0, from 1 round')).toBeOnTheScreen();
  });

  test('Retry loads the season after the storage recovers', async () => {
    const storage = createStorage(buildDailyRounds([80]));
    const getAllKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Locked'));
    await openScores([], { storage });
    getAllKeys.mockRestore();

    await pressControl('Retry');

    expect(await screen.findByText('1 round')).toBeOnTheScreen();
  });
});

describe('work done', () => {
  test("other seasons' records are not read", async () => {
    const storage = createStorage([...buildDailyRounds([80]), ...buildDailyRounds([90], 2026)]);
    const multiGet = jest.spyOn(storage, 'multiGet');

    await openScores([], { storage });

    expect(multiGet.mock.calls.flat(2)).toEqual(['round:2027:2027-01-01']);
  });

  test('only the first rows of a long season are mounted', async () => {
    await openScores(buildDailyRounds(Array(100).fill(85)));

    expect(screen.getAllByText('Stableford').length).toBeLessThan(20);
  });

  test('a stepper tap on the Scorecard does not re-render the tab under it', async () => {
    await openScores([...buildDailyRounds([80, 90]), ROUND_IN_PROGRESS]);
    await pressControl(/Resume/);
    // A render gives the element a new props object.
    const getTitleProps = () =>
      screen.getByText('Season 2027', { includeHiddenElements: true }).props;
    const propsBeforeTap = getTitleProps();

    await pressControl(/^One more, Ann/);

    expect(getTitleProps()).toBe(propsBeforeTap);
  });
});
