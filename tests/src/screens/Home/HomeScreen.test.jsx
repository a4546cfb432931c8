import { screen } from '@testing-library/react-native';
import {
  buildClubContent,
  buildPromotion,
  formatHoursFrom,
} from '../../../fixtures/clubContent.js';
import { advanceTime, renderApp } from '../../support/renderApp.jsx';
import { createTestCapabilities } from '../../support/testCapabilities.js';

async function skipHours(hours) {
  jest.setSystemTime(Date.now() + hours * 3_600_000);
  await advanceTime(15_000);
}

test('a promotion disappears when it ends, without a refresh', async () => {
  const promotions = [buildPromotion({ endsAt: formatHoursFrom(Date.now(), 1) })];
  await renderApp({
    capabilities: createTestCapabilities({ content: buildClubContent({ promotions }) }),
  });
  expect(await screen.findByText('Twilight golf')).toBeOnTheScreen();
  await skipHours(1);
  expect(screen.getByText('No promotions right now')).toBeOnTheScreen();
});

test('the course status disappears when it expires', async () => {
  const content = buildClubContent();
  content.club.courseStatus = {
    condition: 'closed',
    note: 'Frost',
    expiresAt: formatHoursFrom(Date.now(), 1),
  };
  await renderApp({ capabilities: createTestCapabilities({ content }) });
  expect(await screen.findByText('Course closed · Frost')).toBeOnTheScreen();
  await skipHours(1);
  expect(screen.queryByText(/Course closed/)).toBeNull();
});

test('a link to an unknown promotion says that it has ended', async () => {
  await renderApp({ path: 'promotions/unknown' });
  expect(await screen.findByText('This offer has ended')).toBeOnTheScreen();
});

test("the club page dials the club's number", async () => {
  const { user, capabilities } = await renderApp({ path: 'club' });
  await user.press(await screen.findByRole('button', { name: 'Call the club' }));
  expect(capabilities.links.openUrl).toHaveBeenCalledWith('tel:01632960123');
});

test('a link that no app can open shows a message', async () => {
  const { user, capabilities } = await renderApp({ path: 'club' });
  capabilities.links.openUrl.mockRejectedValue(new Error('No activity found'));
  await user.press(await screen.findByRole('button', { name: 'Call the club' }));
  expect(await screen.findByText('No app on this phone opens that')).toBeOnTheScreen();
});
