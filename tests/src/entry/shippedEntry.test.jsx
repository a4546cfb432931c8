import { render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import { CONTENT } from '../../../src/constants/content.constants.js';
import { buildClubContent } from '../../fixtures/clubContent.js';
import { advanceTime } from '../support/renderApp.jsx';

// Runs under both the iOS and the Android preset, on the real src/device. Only the native
// modules that jest-expo does not mock, and the network, are replaced.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-video', () => ({}));
jest.mock('axios', () => ({ request: jest.fn() }));

const content = buildClubContent();
axios.request.mockImplementation(async ({ url }) => {
  const name = Object.keys(CONTENT).find(
    (key) => url === `https://club.example${CONTENT[key].path}`,
  );
  return { status: 200, headers: {}, data: content[name] };
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index.js');
const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
const RootComponent = getRootComponent();

test.each([
  ['Home', 'Twilight golf'],
  ['Events', 'Harvest Supper'],
  ['Food & Drink', 'The Bar'],
  ['Course', /^Front nine$/i],
  ['Scores', /No rounds yet/],
])('the shipped entry renders the %s tab', async (tabName, expectedText) => {
  render(<RootComponent />);
  const tab = await screen.findByRole('tab', { name: tabName });
  await userEvent.setup({ advanceTimers: advanceTime }).press(tab);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
