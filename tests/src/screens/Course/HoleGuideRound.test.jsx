import { screen } from '@testing-library/react-native';
import { createLocationStandIn } from '../../../../dev/standIns/location.js';
import { createStorageStandIn } from '../../../../dev/standIns/storage.js';
import { buildHole, formatHoursFrom } from '../../../fixtures/clubContent.js';
import { buildRound, buildRoundEntries, PARS } from '../../../fixtures/rounds.js';
import { renderGuide } from './renderGuide.js';

const storeRounds = (rounds) => createStorageStandIn(buildRoundEntries(rounds));

async function renderScorecard(overrides) {
  const storage = storeRounds([buildRound({ status: 'inProgress', players: [{}] })]);
  const result = await renderGuide({ path: 'rounds/round-1', storage, ...overrides });
  await screen.findByText('Guide');
  return result;
}

test("the scorecard's strip shows live distances", async () => {
  const { moveTo } = await renderScorecard();

  await moveTo(160);
  await moveTo(152);

  expect(screen.getByText('137')).toBeVisible();
  expect(screen.getByText('152 yd')).toBeVisible();
  expect(screen.getByText('167')).toBeVisible();
});

test("the scorecard's strip shows the distance to today's pin", async () => {
  const pin = { ...buildHole(1).green.back, expiresAt: formatHoursFrom(Date.now(), 5) };
  const { moveTo } = await renderScorecard({ hole: { pin } });

  await moveTo(152);

  expect(screen.getByLabelText('Centre 152 yd · Pin 167 yd')).toHaveTextContent('152 ydPin 167');
});

test('one GPS watch runs while the guide covers the scorecard', async () => {
  const { capabilities, user } = await renderScorecard();

  await user.press(screen.getByText('Guide'));
  await screen.findByText('Card');

  expect(capabilities.location.countWatches()).toBe(1);
});

test("the scorecard's strip offers Settings when permission is denied", async () => {
  const location = createLocationStandIn({ access: 'denied' });
  const { capabilities, user } = await renderScorecard({ location });

  await user.press(await screen.findByText('Settings'));

  expect(capabilities.links.openSettings).toHaveBeenCalled();
});

test('Card returns from the guide to the scorecard', async () => {
  const { user } = await renderScorecard();
  await user.press(screen.getByText('Guide'));

  await user.press(await screen.findByText('Card'));

  expect(screen.getByText('Guide')).toBeVisible();
  expect(screen.queryByLabelText('Map of hole 1', { includeHiddenElements: true })).toBeNull();
});

test("the guide shows the guest's average on the hole", async () => {
  jest.setSystemTime(new Date('2027-07-01T12:00:00Z'));
  const rounds = [4, 6, 6].map((strokes, index) =>
    buildRound({ id: `round-${index}`, players: [{ strokes: [strokes, ...PARS.slice(1)] }] }),
  );

  await renderGuide({ storage: storeRounds(rounds) });

  expect(await screen.findByText('5.3')).toBeVisible();
  expect(screen.getByText('From 3 rounds this season')).toBeVisible();
});
