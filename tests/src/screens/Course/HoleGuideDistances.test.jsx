import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createLocationStandIn } from '../../../../dev/standIns/location.js';
import RoughLayer from '../../../../src/components/Course/map/RoughLayer.jsx';
import { buildHole, formatHoursFrom } from '../../../fixtures/clubContent.js';
import { offsetPosition } from '../../../fixtures/holePositions.js';
import { advanceTime } from '../../support/renderApp.jsx';
import { renderGuide } from './renderGuide.js';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const renderWithAccess = (access) => renderGuide({ location: createLocationStandIn({ access }) });

const buildPin = (hoursLeft) => ({
  ...offsetPosition(buildHole(1).green.centre, { north: 6 }),
  expiresAt: formatHoursFrom(Date.now(), hoursLeft),
});

function touchMap({ swipeDistance = 0 } = {}) {
  const map = screen.getByLabelText(/^Map of hole/);
  const touch = { locationX: 430, locationY: 400, pageX: 430, pageY: 500 };
  fireEvent(map, 'responderGrant', { nativeEvent: touch });
  fireEvent(map, 'responderRelease', {
    nativeEvent: { ...touch, pageX: touch.pageX + swipeDistance },
  });
}

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

test('shows the distances to the front, centre and back', async () => {
  const { moveTo } = await renderGuide();

  await moveTo(152);

  expect(screen.getByLabelText('Front 137 yd')).toHaveTextContent('Front137');
  expect(screen.getByLabelText('Centre 152 yd')).toHaveTextContent('Centre152yd');
  expect(screen.getByLabelText('Back 167 yd')).toHaveTextContent('Back167');
});

test('shows metres when they are preferred', async () => {
  const { moveTo, user } = await renderGuide();

  await user.press(screen.getByText('Metres'));
  await moveTo(100);

  expect(screen.getByLabelText('Centre 91 m')).toBeVisible();
});

test('does not render the ground again when the player moves', async () => {
  const { moveTo } = await renderGuide();
  await moveTo(152);
  const { props } = screen.UNSAFE_getByType(RoughLayer);

  await moveTo(140);

  expect(screen.getByLabelText('Centre 140 yd')).toBeVisible();
  expect(screen.UNSAFE_getByType(RoughLayer).props).toBe(props);
});

test.each([
  ['precise', 'Finding GPS…'],
  ['denied', 'Location denied'],
  ['switchedOff', 'Location is off'],
  ['approximate', 'Rough location'],
])('shows dashes with %s access and no fix, and says "%s"', async (access, expectedTitle) => {
  await renderWithAccess(access);

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getAllByText('—')).toHaveLength(3);
});

test('explains the permission prompt while it is open', async () => {
  const promptResult = new Promise(() => {});
  await renderGuide({ location: createLocationStandIn({ access: 'undetermined', promptResult }) });

  expect(screen.getByText('Allow location')).toBeVisible();
});

test("opens the app's settings when permission is denied", async () => {
  const { capabilities, user } = await renderWithAccess('denied');

  await user.press(screen.getByText('Settings'));

  expect(capabilities.links.openSettings).toHaveBeenCalled();
});

test("opens the phone's location settings when location is off", async () => {
  const { capabilities, user } = await renderWithAccess('switchedOff');
  const openServiceSettings = jest.spyOn(capabilities.location, 'openServiceSettings');

  await user.press(screen.getByText('Settings'));

  expect(openServiceSettings).toHaveBeenCalled();
});

test('recovers on return from Settings', async () => {
  const { capabilities, moveTo } = await renderWithAccess('denied');

  await setAppState('background');
  capabilities.location.setAccess('precise');
  await setAppState('active');
  await moveTo(152);

  expect(screen.getByLabelText('Centre 152 yd')).toBeVisible();
});

test('shows no earlier distance on return from the background', async () => {
  const { moveTo } = await renderGuide();
  await moveTo(152);

  await setAppState('background');
  await setAppState('active');

  expect(screen.getAllByText('—')).toHaveLength(3);
});

test('stops the GPS in the background', async () => {
  const { capabilities } = await renderGuide();

  await setAppState('background');

  expect(capabilities.location.countWatches()).toBe(0);
});

test('stops the GPS when another screen covers the guide', async () => {
  const { capabilities, user } = await renderGuide();
  expect(capabilities.location.countWatches()).toBe(1);

  await user.press(screen.getByText('Pro tips'));

  expect(capabilities.location.countWatches()).toBe(0);
});

test("removes the distances and the player's dot when the signal is lost", async () => {
  const { moveTo } = await renderGuide();
  await moveTo(152);
  expect(screen.getByTestId('player-dot', INCLUDE_HIDDEN)).toBeOnTheScreen();

  await advanceTime(9000);

  expect(screen.getByText('GPS signal lost')).toBeVisible();
  expect(screen.getAllByText('—')).toHaveLength(3);
  expect(screen.queryByTestId('player-dot', INCLUDE_HIDDEN)).toBeNull();
});

test.each([
  [152, 80, 'Weak GPS signal'],
  [1001, 3, 'Not on course'],
])('at %i yards, accurate to %i m, says "%s"', async (yards, accuracyMetres, expectedTitle) => {
  const { moveTo } = await renderGuide();

  await moveTo(yards, accuracyMetres);

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getAllByText('—')).toHaveLength(3);
});

test("measures hazards from the round's tee while there is no fix", async () => {
  await renderGuide({ path: 'course/1?teeName=red' });

  expect(screen.getAllByText('From the red tee')[0]).toBeVisible();
  expect(within(screen.getByTestId('hazard-list')).getByText('310 yd')).toBeVisible();
});

test("shows the distance to today's pin", async () => {
  const { moveTo } = await renderGuide({ hole: { pin: buildPin(5) } });

  await moveTo(152);

  expect(screen.getByLabelText('Pin 158 yd')).toBeVisible();
});

test("does not show yesterday's pin", async () => {
  const { moveTo } = await renderGuide({ hole: { pin: buildPin(-5) } });

  await moveTo(152);

  expect(screen.queryByText(/\bpin\b/i)).toBeNull();
});

test('does not measure on a swipe across the map', async () => {
  await renderGuide();

  touchMap({ swipeDistance: 80 });

  expect(screen.queryByLabelText('Clear measurement')).toBeNull();
});

test('clears a measurement on request', async () => {
  const { user } = await renderGuide();
  touchMap();

  await user.press(screen.getByLabelText('Clear measurement'));

  expect(screen.queryByText('To here', INCLUDE_HIDDEN)).toBeNull();
});

test('does not carry a measurement to the next hole', async () => {
  const { user } = await renderGuide();
  touchMap();
  expect(screen.getByLabelText('Clear measurement')).toBeVisible();

  await user.press(screen.getByLabelText('Next: Hole 2'));

  expect(screen.queryByLabelText('Clear measurement')).toBeNull();
});
