import { screen } from '@testing-library/react-native';
import { buildClubContent, buildHole } from '../../../fixtures/clubContent.js';
import { renderApp } from '../../support/renderApp.jsx';
import { createTestCapabilities } from '../../support/testCapabilities.js';

const renderCourse = (overrides) =>
  renderApp({
    path: 'course',
    capabilities: createTestCapabilities({ content: buildClubContent(overrides) }),
  });

test('lists 18 holes with their par, stroke index and length from the yellow tee', async () => {
  await renderCourse();

  expect(screen.getAllByLabelText(/^Hole \d+,/)).toHaveLength(18);
  expect(screen.getByLabelText('Hole 3, Par 3 · SI 17 · 140 yd')).toBeVisible();
});

test('totals Out, In and the whole course', async () => {
  await renderCourse({ holes: [1, 3, 13].map(buildHole) });

  expect(screen.getByLabelText('Out: Par 7 · 510 yd')).toBeVisible();
  expect(screen.getByLabelText('In: Par 5 · 490 yd')).toBeVisible();
  expect(screen.getByLabelText('Total: Par 12 · 1,000 yd')).toBeVisible();
});

test("shows the chosen tee's own length, par and stroke index", async () => {
  const hole = { ...buildHole(1), parsByTee: { red: 5 }, strokeIndexesByTee: { red: 2 } };
  const { user } = await renderCourse({ holes: [hole] });

  await user.press(screen.getByText('Red'));

  expect(await screen.findByLabelText('Hole 1, Par 5 · SI 2 · 340 yd')).toBeVisible();
});

test('gives no total length for a tee that one hole lacks', async () => {
  await renderCourse({ holes: [buildHole(1), { ...buildHole(2), lengthsByTee: { blue: 300 } }] });

  expect(screen.getByLabelText('Total: Par 8')).toBeVisible();
});

test('offers no choice of tee when the club has only one', async () => {
  await renderCourse({ holes: [{ ...buildHole(1), lengthsByTee: { white: 390 } }] });

  expect(screen.getByText('Start a round')).toBeVisible();
  expect(screen.queryByText('White')).toBeNull();
});

test('converts lengths when metres are chosen', async () => {
  const { user } = await renderCourse({ holes: [buildHole(1)] });

  await user.press(screen.getByText('Metres'));

  expect(await screen.findByLabelText('Hole 1, Par 4 · SI 11 · 338 m')).toBeVisible();
});

test('lists a hole that is not mapped', async () => {
  await renderCourse({ holes: [{ ...buildHole(1), tee: null, green: null }] });

  expect(screen.getByLabelText(/^Hole 1,/)).toBeVisible();
});

test('says so when the club has published no holes', async () => {
  await renderCourse({ holes: [] });

  expect(screen.getByText('No course guide yet')).toBeVisible();
});
