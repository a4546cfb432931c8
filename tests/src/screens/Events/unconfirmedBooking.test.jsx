import { screen } from '@testing-library/react-native';
import {
  createScenario,
  fillField,
  flushUpdates,
  pressLabel,
  pressText,
  PRIYA,
} from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';

const NOTE_LABEL = 'Note for the club (optional)';

let scenario;
let guest;
beforeEach(async () => {
  scenario = createScenario();
  guest = await scenario.createSignedInAccount();
  await scenario.launchApp('events/supper');
});

async function bookWithFailure(code = 'timeout') {
  const createBooking = scenario.failRequests('createBooking', code);
  await pressText('Book 1 place');
  return createBooking;
}

const listSentKeys = ({ mock }) => mock.calls.map(([, request]) => request.idempotencyKey);

test.each(['timeout', 'internal_error'])(
  '%s leaves the booking unconfirmed in My Bookings',
  async (code) => {
    await bookWithFailure(code);
    await pressText('Check My Bookings');
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
    expect(screen.getByText('Your booking is unconfirmed')).toBeOnTheScreen();
  },
);

test('a request that reaches the service late is found with no second request', async () => {
  const createBooking = await bookWithFailure();
  await scenario.club.createBooking(...createBooking.mock.calls[0]);
  await advanceTime(5000);
  await flushUpdates();
  expect(screen.getByText("You're booked, Alex")).toBeOnTheScreen();
  expect(createBooking).toHaveBeenCalledTimes(1);
});

test('a booking that succeeded while the app was closed is announced at launch', async () => {
  const createBooking = await bookWithFailure();
  await scenario.club.createBooking(...createBooking.mock.calls[0]);
  await scenario.relaunchApp();
  expect(await screen.findByText('Your booking for Harvest Supper is confirmed')).toBeOnTheScreen();
});

test('Try again repeats the key and books once', async () => {
  const createBooking = await bookWithFailure();
  createBooking.mockImplementation(scenario.club.createBooking);
  await pressText('Try again');
  expect(listSentKeys(createBooking)).toEqual(['id-1', 'id-1']);
  expect(await guest.listBookings()).toHaveLength(1);
});

test('a request that the service never received is reported, and keeps its note over a restart', async () => {
  await fillField(NOTE_LABEL, 'Window table');
  await bookWithFailure();
  await advanceTime(20_000);
  await scenario.relaunchApp('events/supper');
  expect(screen.getByText("Your booking didn't go through")).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Window table');
});

test('a changed request gets a new key', async () => {
  const createBooking = await bookWithFailure();
  await advanceTime(20_000);
  await pressLabel('More guests');
  await pressText('Book 2 places');
  expect(listSentKeys(createBooking)).toEqual(['id-1', 'id-2']);
});

test('a first request that arrives late resolves the changed one, with its own party size', async () => {
  const createBooking = await bookWithFailure();
  await advanceTime(20_000);
  await scenario.club.createBooking(...createBooking.mock.calls[0]);
  await pressLabel('More guests');
  await pressText('Book 2 places');
  expect(
    await screen.findByText("You're already booked for Harvest Supper, as a party of 1"),
  ).toBeOnTheScreen();
});

test('a guest who has left the event is told that the booking did not go through', async () => {
  await bookWithFailure();
  await pressLabel('Back');
  await advanceTime(15_000);
  expect(
    await screen.findByText("Your booking for Harvest Supper didn't go through"),
  ).toBeOnTheScreen();
});

test('failed lookups never turn an unconfirmed booking into a failed one', async () => {
  scenario.failRequests('getBookings', 'unreachable');
  await bookWithFailure();
  await advanceTime(60_000);
  expect(screen.getByText('Your booking is unconfirmed')).toBeOnTheScreen();
});

test('a retry refused for an expired session stays unconfirmed', async () => {
  await bookWithFailure();
  scenario.failRequests('createBooking', 'unauthenticated');
  await pressText('Try again');
  expect(screen.getByText('Check My Bookings')).toBeOnTheScreen();
});

test("a second guest who signs in from Try again does not send the first one's request", async () => {
  const secondGuest = await scenario.createAccount(PRIYA);
  (await bookWithFailure()).mockRestore();
  await scenario.club.deleteSession(guest.token);
  await scenario.relaunchApp('events/supper');
  await pressText('Try again');
  await scenario.completeSignIn(PRIYA);
  expect(await secondGuest.listBookings()).toEqual([]);
});

test('nothing is sent when the key cannot be stored', async () => {
  jest.spyOn(scenario.capabilities.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await pressText('Book 1 place');
  expect(screen.getByText('Nothing was sent')).toBeOnTheScreen();
  expect(await guest.listBookings()).toEqual([]);
});
