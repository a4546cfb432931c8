import { screen } from '@testing-library/react-native';
import { buildEvent, formatHoursFrom } from '../../../fixtures/clubContent.js';
import { createScenario, NOW, pressText } from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';

const getCard = (name) => screen.getByRole('button', { name });

test('an empty list says "No upcoming events"', async () => {
  await createScenario([]).launchApp('events');
  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

test("a card shows the club's wall clock, the price and the places left", async () => {
  const times = { startsAt: '2027-07-10T00:30:00+12:00', endsAt: '2027-07-10T02:00:00+12:00' };
  await createScenario([buildEvent(times, NOW)]).launchApp('events');
  expect(getCard(/Harvest Supper/)).toHaveTextContent(
    /^Sat10JulHarvest Supper00:30 · £40 per person24 places left/,
  );
});

test('an event turns Closed when its cutoff passes, with no refresh', async () => {
  await createScenario([buildEvent({ bookingCutoff: formatHoursFrom(NOW, 0.003) }, NOW)]).launchApp(
    'events',
  );
  expect(screen.queryByText('Closed')).toBeNull();
  await advanceTime(16_000);
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

describe('an event published since the last visit', () => {
  beforeEach(async () => {
    const scenario = createScenario();
    await scenario.launchApp('events');
    scenario.content.events.push(buildEvent({ id: 'quiz', title: 'Quiz Night' }));
    await scenario.relaunchApp('events');
  });

  test('is the only one marked New', () => {
    expect(getCard(/Quiz Night/)).toHaveTextContent(/New/);
    expect(getCard(/Harvest Supper/)).not.toHaveTextContent(/New/);
  });

  test('loses its mark on the next visit', async () => {
    await pressText('Home');
    await pressText('Events');
    expect(getCard(/Quiz Night/)).not.toHaveTextContent(/New/);
  });
});
