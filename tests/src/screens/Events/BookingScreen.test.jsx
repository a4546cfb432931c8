import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ServiceError } from '../../../../src/services/serviceError.js';
import { buildEvent, formatHoursFrom } from '../../../fixtures/clubContent.js';
import {
  ALEX,
  createScenario,
  fillField,
  NOW,
  pressLabel,
  pressText,
} from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';

const NOTE_LABEL = 'Note for the club (optional)';

async function openBooking(overrides) {
  const event = buildEvent(overrides, NOW);
  const scenario = createScenario([event]);
  const guest = await scenario.createSignedInAccount();
  const booking = await guest.bookEvent(2);
  await scenario.launchApp(`bookings/${booking.id}`);
  return { scenario, event, guest, booking };
}

test('the party size and note can be changed', async () => {
  const { guest } = await openBooking();
  await pressText('Change booking');
  await pressLabel('More guests');
  await fillField(NOTE_LABEL, 'High chair');
  await pressText('Save changes');
  expect(screen.getByText('Party of 3')).toBeOnTheScreen();
  expect(await guest.listBookings()).toMatchObject([{ partySize: 3, note: 'High chair' }]);
});

test('a refused change is explained and keeps the typed note', async () => {
  const { event } = await openBooking();
  await pressText('Change booking');
  await pressLabel('More guests');
  await fillField(NOTE_LABEL, 'High chair');
  event.placesLeft = 0;
  await pressText('Save changes');
  expect(screen.getByText('This event is now full')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('High chair');
});

test('changing the note keeps a party size that was changed on another phone', async () => {
  const { scenario, guest, booking } = await openBooking();
  await scenario.club.changeBooking(guest.token, booking.id, { partySize: 4 });
  await pressText('Change booking');
  await fillField(NOTE_LABEL, 'High chair');
  await pressText('Save changes');
  expect(await guest.listBookings()).toMatchObject([{ partySize: 4, note: 'High chair' }]);
});

test('a change whose reply is lost is not reported as failed once the refresh finds it', async () => {
  const { scenario } = await openBooking();
  scenario.capabilities.clubService.changeBooking = async (...args) => {
    await scenario.club.changeBooking(...args);
    throw new ServiceError('timeout');
  };
  await pressText('Change booking');
  await pressLabel('More guests');
  await pressText('Save changes');
  expect(screen.queryByText("The club didn't answer")).toBeNull();
  await pressText('Close');
  expect(screen.queryByText('Your booking will stay as it was.')).toBeNull();
});

test('a refresh of the booking keeps the note that is being typed', async () => {
  const { scenario, guest, booking } = await openBooking();
  await scenario.club.changeBooking(guest.token, booking.id, { partySize: 4 });
  scenario.failRequests('changeBooking', 'timeout');
  await pressText('Change booking');
  await fillField(NOTE_LABEL, 'High chair');
  await pressText('Save changes');
  expect(screen.getByLabelText('Party of 4')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('High chair');
});

test('the change dialog stays open for the answer to a request in flight', async () => {
  const { scenario, event } = await openBooking();
  scenario.delayReplies('changeBooking', 500);
  await pressText('Change booking');
  await pressLabel('More guests');
  event.placesLeft = 0;
  await pressText('Save changes');
  await pressText('Close');
  await advanceTime(500);
  expect(screen.getByText('This event is now full')).toBeOnTheScreen();
});

test('closing the change dialog with edits asks first', async () => {
  await openBooking();
  await pressText('Change booking');
  await fillField(NOTE_LABEL, 'High chair');
  await pressText('Close');
  await pressText('Keep editing');
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('High chair');
});

test('the cancel confirmation shows the deadline', async () => {
  await openBooking();
  await pressText('Cancel booking');
  expect(screen.getByText(/You can cancel until Thursday 17 June, 12:00/)).toBeOnTheScreen();
});

test('a cancellation that gets no answer is reported', async () => {
  const { scenario } = await openBooking();
  scenario.failRequests('cancelBooking', 'timeout');
  await pressText('Cancel booking');
  await pressText('Yes, cancel booking');
  expect(screen.getByText("The club didn't answer")).toBeOnTheScreen();
});

test('"Keep booking" is disabled while the cancellation is in flight', async () => {
  const { scenario } = await openBooking();
  scenario.delayReplies('cancelBooking', 500);
  await pressText('Cancel booking');
  await pressText('Yes, cancel booking');
  expect(screen.getByText('Keep booking')).toBeDisabled();
  await advanceTime(500);
});

test("Android's back button closes the dialog and stays on the booking", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openBooking();
  await pressText('Cancel booking');
  // Android calls the newest listener first, and stops at one that returns true.
  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => expect(handleBackPress()).toBe(true));
  expect(screen.queryByText('Cancel this booking?')).toBeNull();
});

test('a double tap on Add to calendar opens one form', async () => {
  const { calendar } = (await openBooking()).scenario.capabilities;
  fireEvent.press(screen.getByText('Add to calendar'));
  await pressText('Add to calendar');
  expect(calendar.addEvent).toHaveBeenCalledTimes(1);
});

test('Cancel is hidden after cancelCutoff', async () => {
  await openBooking({ cancelCutoff: formatHoursFrom(NOW, -1) });
  expect(screen.getByText('Cancelling closed Monday 14 June, 11:00')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel booking')).toBeNull();
});

test('denied calendar access is explained, with Settings', async () => {
  const { capabilities } = (await openBooking()).scenario;
  capabilities.calendar.addEvent.mockResolvedValue('denied');
  await pressText('Add to calendar');
  await pressText('Open Settings');
  expect(capabilities.links.openSettings).toHaveBeenCalled();
});

test('a link to a booking leads through sign-in to that booking', async () => {
  const scenario = createScenario();
  const booking = await (await scenario.createAccount(ALEX)).bookEvent(2);
  await scenario.launchApp(`bookings/${booking.id}`);
  await pressText('Sign in');
  await scenario.completeSignIn(ALEX);
  expect(screen.getByText(booking.reference)).toBeOnTheScreen();
});

test('an offline launch keeps the guest signed in and shows the reference', async () => {
  const { scenario, booking } = await openBooking();
  await scenario.relaunchOffline('bookings');
  expect(screen.getByText(booking.reference)).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('a booking moves to Past when its event ends', async () => {
  const { scenario, event, booking } = await openBooking();
  jest.setSystemTime(Date.parse(event.endsAt));
  await scenario.relaunchApp('bookings');
  expect(screen.getByText('No upcoming bookings')).toBeOnTheScreen();
  await pressText('Past');
  expect(screen.getByText(booking.reference)).toBeOnTheScreen();
});

test("Home's next booking opens its page", async () => {
  const { booking } = await openBooking();
  await pressText('Done');
  await pressText(booking.reference);
  expect(screen.getByText('Give this reference at the door.')).toBeOnTheScreen();
});
