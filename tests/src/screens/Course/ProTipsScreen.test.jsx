import { screen } from '@testing-library/react-native';
import { buildClubContent } from '../../../fixtures/clubContent.js';
import { renderApp } from '../../support/renderApp.jsx';
import { createTestCapabilities } from '../../support/testCapabilities.js';

const buildTip = (holeNumber, title) => ({ id: title, holeNumber, title, body: 'Swing easy.' });
const TIPS = [buildTip(7, 'Tip C'), buildTip(null, 'Tip A'), buildTip(2, 'Tip B')];

const renderTips = ({ path = 'tips', tips = TIPS } = {}) =>
  renderApp({
    path,
    capabilities: createTestCapabilities({ content: buildClubContent({ tips }) }),
  });

const listTitles = () => screen.getAllByText(/^Tip [A-C]$/).map(({ props }) => props.children);

test('lists general tips first, then the rest by hole', async () => {
  await renderTips();

  expect(listTitles()).toEqual(['Tip A', 'Tip B', 'Tip C']);
});

test('filters to general tips', async () => {
  const { user } = await renderTips();

  await user.press(screen.getByRole('radio', { name: 'General' }));

  expect(listTitles()).toEqual(['Tip A']);
});

test('filters to a chosen hole', async () => {
  const { user } = await renderTips();

  await user.press(screen.getByText('Choose hole'));
  await user.press(await screen.findByText('7'));

  expect(listTitles()).toEqual(['Tip C']);
});

test('opens on the hole that its route names', async () => {
  await renderTips({ path: 'tips?holeNumber=2' });

  expect(listTitles()).toEqual(['Tip B']);
});

test('lists all tips when its route names a hole that does not exist', async () => {
  await renderTips({ path: 'tips?holeNumber=19' });

  expect(listTitles()).toEqual(['Tip A', 'Tip B', 'Tip C']);
});

test("opens a hole's guide from its tip", async () => {
  const { user } = await renderTips();

  await user.press(screen.getByText('Tip C'));

  expect(await screen.findByLabelText('Map of hole 7')).toBeVisible();
});

test('says so when a hole has no tips', async () => {
  await renderTips({ path: 'tips?holeNumber=5' });

  expect(screen.getByText('No tips for hole 5 yet')).toBeVisible();
});

test('says so when the club has no tips', async () => {
  await renderTips({ tips: [] });

  expect(screen.getByText('No tips yet')).toBeVisible();
});
