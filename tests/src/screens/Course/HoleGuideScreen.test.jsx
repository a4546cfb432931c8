import { fireEvent, screen } from '@testing-library/react-native';
import { buildClubContent } from '../../../fixtures/clubContent.js';
import { renderGuide } from './renderGuide.js';

const { club, tips } = buildClubContent();

test('moves to the next hole', async () => {
  const { user } = await renderGuide();

  await user.press(screen.getByLabelText('Next: Hole 2'));

  expect(screen.getByText('Par 4 · SI 5 · 370 yd')).toBeVisible();
});

test('goes back from the first hole to the last', async () => {
  const { user } = await renderGuide();

  await user.press(screen.getByLabelText('Previous: Hole 3'));

  expect(screen.getByLabelText('Map of hole 3')).toBeVisible();
});

test("shows the hole's tip with its author", async () => {
  const tip = { ...tips[0], author: 'Ann Lee', authorRole: 'Head Professional' };
  await renderGuide({ content: { tips: [tip] } });

  expect(await screen.findByText(tip.body)).toBeVisible();
  expect(screen.getByText('Ann Lee · Head Professional')).toBeVisible();
});

test("keeps the round's tee in a guide opened from Pro tips", async () => {
  const { user } = await renderGuide({ path: 'course/1?teeName=red' });
  await user.press(screen.getByText('Pro tips'));

  await user.press(await screen.findByRole('button', { name: new RegExp(tips[0].title) }));

  expect(await screen.findByText('Par 4 · SI 11 · 340 yd')).toBeVisible();
});

test("shows the club's map credit", async () => {
  const mapCredit = '© OpenStreetMap contributors';
  await renderGuide({ content: { club: { ...club, mapCredit } } });

  expect(await screen.findByText(mapCredit)).toBeVisible();
});

test.each(['0', '19', 'x'])('says that a link to hole %s is not found', async (holeNumber) => {
  await renderGuide({ path: `course/${holeNumber}` });

  expect(screen.getByText('Hole not found')).toBeVisible();
});

describe('a hole that is not mapped', () => {
  const hole = { tee: null, green: null, hazards: [] };

  test('says so and keeps its tip', async () => {
    await renderGuide({ hole });

    expect(screen.getByText('Hole not mapped')).toBeVisible();
    expect(await screen.findByText(tips[0].title)).toBeVisible();
  });

  test('does not start the GPS', async () => {
    const { capabilities } = await renderGuide({ hole });

    expect(capabilities.location.countWatches()).toBe(0);
  });
});

describe('the flyover', () => {
  const hole = { flyoverUrl: '/media/hole-1.mp4' };

  async function playFlyover() {
    const { user } = await renderGuide({ hole });
    await user.press(screen.getByLabelText('Play flyover'));
    return user;
  }

  test('is hidden when the hole has no URL', async () => {
    await renderGuide();

    expect(screen.queryByLabelText('Play flyover')).toBeNull();
  });

  test("plays the hole's video", async () => {
    await playFlyover();

    expect(screen.getByTestId('video-player')).toHaveProp('uri', hole.flyoverUrl);
  });

  test('stops when it is closed', async () => {
    const user = await playFlyover();

    await user.press(screen.getByLabelText('Close video'));

    expect(screen.queryByTestId('video-player')).toBeNull();
  });

  test('stops when another screen opens', async () => {
    const user = await playFlyover();

    await user.press(screen.getByText('Pro tips'));

    expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
  });

  test('can be tried again after "Video unavailable"', async () => {
    const user = await playFlyover();
    fireEvent(screen.getByTestId('video-player'), 'error');

    await user.press(screen.getByText('Video unavailable'));

    expect(screen.getByTestId('video-player')).toBeVisible();
  });
});
