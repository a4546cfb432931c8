import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildEvent, formatHoursFrom } from '../../../fixtures/clubContent.js';
import {
  createScenario,
  fillField,
  flushUpdates,
  NOW,
  pressLabel,
  pressText,
} from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';

const NOTE_LABEL = 'Note for the club (optional)';

async function openEvent(overrides) {
  const event = buildEvent(overrides, NOW);
  const scenario = createScenario([event]);
  const guest = await scenario.createSignedInAccount();
  await scenario.launchApp('events/supper');
  return { scenario, event, guest };
}

test('a signed-in guest books in two taps from the list', async () => {
  const scenario = createScenario();
  const guest = await scenario.createSignedInAccount();
  await scenario.launchApp('events');
  await pressText('Harvest Supper');
  await pressText('Book 1 place');

  const [booking] = await guest.listBookings();
  expect(screen.getByText("You're booked, Alex")).toBeOnTheScreen();
  expect(screen.getByText(booking.reference)).toBeOnTheScreen();
});

test('a double tap sends one request', async () => {
  const { scenario } = await openEvent();
  const createBooking = jest.spyOn(scenario.capabilities.clubService, 'createBooking');
  fireEvent.press(screen.getByText('Book 1 place'));
  await pressText('Book 1 place');
  expect(createBooking).toHaveBeenCalledTimes(1);
});

test('offline, Book is disabled and explained', async () => {
  const { scenario } = await openEvent();
  act(() => scenario.capabilities.network.setOnline(false));
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Book 1 place' })).toBeDisabled();
  expect(screen.getAllByText("You're offline")).not.toHaveLength(0);
});

test('after cancelCutoff, the Book button warns that the booking is final', async () => {
  await openEvent({ cancelCutoff: formatHoursFrom(NOW, -1) });
  expect(screen.getByText('Bookings are now final')).toBeOnTheScreen();
});

test.each([
  [{ placesLeft: 0 }, 'This event is now full', 'Join waiting list'],
  [{ placesLeft: 1 }, 'Only 1 place left', 'Book 1 place'],
  [{ bookingCutoff: formatHoursFrom(NOW, -1) }, 'Booking has closed', 'Closed'],
  [{ status: 'cancelled' }, 'This event is cancelled', 'Cancelled'],
])('a refusal after %j says "%s" and refreshes', async (change, message, refreshedText) => {
  const { event } = await openEvent();
  await pressLabel('More guests');
  Object.assign(event, change);
  await pressText('Book 2 places');
  expect(screen.getAllByText(message)).not.toHaveLength(0);
  expect(screen.getByText(refreshedText)).toBeOnTheScreen();
});

test('a booking made on another phone is explained and shown', async () => {
  const { guest } = await openEvent();
  const booking = await guest.bookEvent(3);
  await pressText('Book 1 place');
  expect(screen.getByText("You've already booked this event")).toBeOnTheScreen();
  expect(screen.getByText(booking.reference)).toBeOnTheScreen();
});

test('a refusal that arrives after the guest has left is still reported', async () => {
  const { scenario, event } = await openEvent();
  scenario.delayReplies('createBooking', 500);
  event.placesLeft = 0;
  await pressText('Book 1 place');
  await pressLabel('Back');
  await advanceTime(500);
  expect(
    await screen.findByText("Harvest Supper wasn't booked. This event is now full"),
  ).toBeOnTheScreen();
});

test('signing out during a booking warns, and does not report the booking as refused', async () => {
  const { scenario } = await openEvent();
  scenario.delayReplies('createBooking', 500);
  await pressText('Book 1 place');
  await pressLabel('Back');
  await pressLabel('Profile');
  await pressText('Sign out');
  expect(screen.getByText('A booking is still unconfirmed')).toBeOnTheScreen();
  await pressText('Yes, sign out');
  await advanceTime(500);
  await flushUpdates();
  expect(screen.queryByText(/wasn't booked/)).toBeNull();
});

test('"This event is now full" is withdrawn when a refresh finds places', async () => {
  const { event } = await openEvent();
  event.placesLeft = 0;
  await pressText('Book 1 place');
  event.placesLeft = 2;
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await flushUpdates();
  expect(screen.getByText('2 places left')).toBeOnTheScreen();
  expect(screen.queryByText('This event is now full')).toBeNull();
});

test('a party that does not fit can choose the waiting list and sees its position', async () => {
  const { guest } = await openEvent({ placesLeft: 2 });
  await pressText("We're more than 2");
  await pressText('Join waiting list');
  expect(screen.getByText('Number 1')).toBeOnTheScreen();
  expect(await guest.listBookings()).toMatchObject([{ status: 'pending', partySize: 3 }]);
});

test('a note over the limit is refused beside its field', async () => {
  const { guest } = await openEvent();
  await fillField(NOTE_LABEL, 'x'.repeat(501));
  await pressText('Book 1 place');
  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
  expect(await guest.listBookings()).toEqual([]);
});

test('leaving with a typed note asks first', async () => {
  await openEvent();
  await fillField(NOTE_LABEL, 'Window table');
  await pressLabel('Back');
  await pressText('Keep editing');
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Window table');
});

test('a link to an unknown event says so', async () => {
  await createScenario().launchApp('events/unknown');
  expect(screen.getByText("This event isn't listed")).toBeOnTheScreen();
});
