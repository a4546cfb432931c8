import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.jsx';

test('pressing a tab selects it', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Food & Drink' }));
  expect(screen.getByRole('tab', { name: 'Food & Drink' })).toBeSelected();
});

test('a deep link selects its tab', async () => {
  await renderApp({ path: 'course' });
  expect(screen.getByRole('tab', { name: 'Course' })).toBeSelected();
});
