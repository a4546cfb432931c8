import { screen } from '@testing-library/react-native';
import { buildClubContent } from '../../fixtures/clubContent.js';
import { renderApp } from '../support/renderApp.jsx';
import { createTestCapabilities } from '../support/testCapabilities.js';

test('a render error in one tab leaves the others usable', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const content = buildClubContent();
  content.restaurants[0].weeklyHours = [{}];
  const { user } = await renderApp({
    path: 'dining',
    capabilities: createTestCapabilities({ content }),
  });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: 'Home' }));
  expect(await screen.findByText('Twilight golf')).toBeOnTheScreen();
});
