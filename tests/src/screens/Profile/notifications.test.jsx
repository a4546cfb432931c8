import { act, screen } from '@testing-library/react-native';
import { TEST_PUSH_TOKEN } from '../../../../dev/standIns/pushGateway.js';
import { pushGateway as shippedPushGateway } from '../../../../src/device/pushGateway.js';
import { createScenario, flushUpdates, pressText } from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';

const REGISTRATION_DELAY_MS = 2000;

let scenario;
let capabilities;
let guest;
beforeEach(async () => {
  scenario = createScenario();
  capabilities = scenario.capabilities;
  guest = await scenario.createSignedInAccount();
});

async function toggleSwitch() {
  await pressText('Event notifications');
  await advanceTime(REGISTRATION_DELAY_MS);
}

async function launchAndSwitchOn() {
  await scenario.launchApp('profile');
  await toggleSwitch();
}

async function emitNotification() {
  await act(() => capabilities.pushGateway.emitNotification({ eventId: 'supper' }));
  await flushUpdates();
}

test('with the switch on and permission granted, the token reaches the profile', async () => {
  await launchAndSwitchOn();
  expect(await guest.getProfile()).toMatchObject({
    notifyEvents: true,
    pushToken: TEST_PUSH_TOKEN,
  });
});

test('the shipped gateway leaves the token empty', async () => {
  capabilities.pushGateway = shippedPushGateway;
  await launchAndSwitchOn();
  expect(await guest.getProfile()).toMatchObject({ notifyEvents: true, pushToken: null });
});

test('a notification opens its event', async () => {
  await launchAndSwitchOn();
  await emitNotification();
  expect(screen.getByText('Book 1 place')).toBeOnTheScreen();
});

test('a notification is ignored while the switch is off', async () => {
  capabilities.notificationPermission.setStatus('granted');
  await scenario.launchApp('profile');
  await emitNotification();
  expect(screen.queryByText('Book 1 place')).toBeNull();
});

test('a notification is ignored once the permission is revoked', async () => {
  await launchAndSwitchOn();
  capabilities.notificationPermission.setStatus('denied');
  await emitNotification();
  expect(screen.queryByText('Book 1 place')).toBeNull();
});

test('denied permission leaves the switch off and offers Settings', async () => {
  capabilities.notificationPermission.setStatus('denied');
  await launchAndSwitchOn();
  expect(await guest.getProfile()).toMatchObject({ notifyEvents: false, pushToken: null });
  await pressText('Open Settings');
  expect(capabilities.links.openSettings).toHaveBeenCalled();
});

describe('the token is removed and the gateway unregistered', () => {
  beforeEach(launchAndSwitchOn);

  async function expectUnregistered() {
    expect(await guest.getProfile()).toMatchObject({ pushToken: null });
    expect(capabilities.pushGateway.isRegistered()).toBe(false);
  }

  test('when the switch is turned off', async () => {
    await toggleSwitch();
    await expectUnregistered();
  });

  test('when the permission has been revoked', async () => {
    capabilities.notificationPermission.setStatus('denied');
    await scenario.relaunchApp('profile');
    await advanceTime(REGISTRATION_DELAY_MS);
    await expectUnregistered();
  });

  test('on signing out', async () => {
    // Keeps the session valid, so that the test can read the profile afterwards.
    scenario.failRequests('deleteSession', 'timeout');
    await pressText('Sign out');
    await pressText('Yes, sign out');
    await expectUnregistered();
  });
});
