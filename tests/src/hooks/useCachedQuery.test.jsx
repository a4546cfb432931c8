import { screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/serviceError.js';
import { advanceTime, renderApp } from '../support/renderApp.jsx';
import { createTestCapabilities } from '../support/testCapabilities.js';

async function createCapabilitiesWithCache() {
  jest.setSystemTime(new Date(2027, 4, 29, 16, 20));
  const { capabilities } = await renderApp();
  await screen.findByText('Twilight golf');
  screen.unmount();
  return capabilities;
}

const failRequests = ({ clubService }, code) =>
  jest.spyOn(clubService, 'getContent').mockRejectedValue(new ServiceError(code));

test('shows the stored copy while the request is pending', async () => {
  const capabilities = await createCapabilitiesWithCache();
  jest.spyOn(capabilities.clubService, 'getContent').mockReturnValue(new Promise(() => {}));
  await renderApp({ capabilities });
  expect(await screen.findByText('Twilight golf')).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test.each(['timeout', 'unreachable', 'unexpected_reply', 'service_unavailable'])(
  'shows the stored copy with its time after %s',
  async (code) => {
    const capabilities = await createCapabilitiesWithCache();
    jest.setSystemTime(new Date(2027, 5, 3));
    failRequests(capabilities, code);
    await renderApp({ capabilities });
    expect(await screen.findByText('Last updated 29 May, 16:20')).toBeOnTheScreen();
    expect(screen.getByText('Twilight golf')).toBeOnTheScreen();
  },
);

test('Retry loads the list when there is no stored copy', async () => {
  const capabilities = createTestCapabilities();
  const getContent = failRequests(capabilities, 'unreachable');
  const { user } = await renderApp({ capabilities });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  getContent.mockRestore();
  await user.press(retryButton);
  expect(screen.getByText('Twilight golf')).toBeOnTheScreen();
});

test('reports a failed cache write and still shows the list', async () => {
  const capabilities = createTestCapabilities();
  jest.spyOn(capabilities.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
  await renderApp({ capabilities });
  expect(await screen.findByText('Not saved for offline use')).toBeOnTheScreen();
  expect(screen.getByText('Twilight golf')).toBeOnTheScreen();
});

test('stores lists whose tabs were never opened', async () => {
  const { capabilities } = await renderApp();
  await advanceTime(2000);
  expect(JSON.parse(capabilities.storage.entries.get('cache:v1:holes')).data).toHaveLength(18);
});
