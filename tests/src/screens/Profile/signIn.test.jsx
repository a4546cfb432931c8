import { screen } from '@testing-library/react-native';
import {
  ALEX,
  createScenario,
  fillField,
  pressLabel,
  pressText,
} from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';

let scenario;
beforeEach(async () => {
  scenario = createScenario();
  await scenario.launchApp('events/supper');
});

async function requestCode() {
  await pressText('Book 1 place');
  await fillField('E-mail', ' Alex@Example.com ');
  await pressText('Send code');
  return scenario.codesByEmail.get(ALEX.email);
}

test('signing in keeps the party size and note, and does not ask a known name again', async () => {
  const guest = await scenario.createAccount(ALEX);
  await pressLabel('More guests');
  await fillField('Note for the club (optional)', 'Window table');
  await pressText('Book 2 places');
  await scenario.completeSignIn(ALEX);
  expect(await guest.listBookings()).toMatchObject([{ partySize: 2, note: 'Window table' }]);
});

test("a new guest's name reaches the service before the booking does", async () => {
  const { clubService } = scenario.capabilities;
  const updateProfile = jest.spyOn(clubService, 'updateProfile');
  const createBooking = jest.spyOn(clubService, 'createBooking');
  await fillField('Sign-in code', await requestCode());
  await fillField('Name', ALEX.name);
  await pressText('Continue');
  expect(updateProfile).toHaveBeenCalledWith(expect.any(String), { name: ALEX.name });
  expect(updateProfile.mock.invocationCallOrder[0]).toBeLessThan(
    createBooking.mock.invocationCallOrder[0],
  );
});

test('a malformed address is refused beside its field', async () => {
  await pressText('Book 1 place');
  await fillField('E-mail', 'alex@');
  await pressText('Send code');
  expect(screen.getByText('Enter an e-mail address like name@example.com')).toBeOnTheScreen();
});

test('a code pasted with spaces and words is accepted', async () => {
  const code = await requestCode();
  await fillField('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)} is your code`);
  expect(screen.getByText("What's your name?")).toBeOnTheScreen();
});

test('a wrong code is explained', async () => {
  const code = await requestCode();
  await fillField('Sign-in code', code === '000000' ? '111111' : '000000');
  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
});

test('resend counts down a minute, then sends another code', async () => {
  const requestCodeSpy = jest.spyOn(scenario.capabilities.clubService, 'requestCode');
  await requestCode();
  await advanceTime(18_000);
  expect(screen.getByText('Send a new code in 42 s')).toBeDisabled();
  await advanceTime(42_000);
  await pressText('Send a new code');
  expect(requestCodeSpy).toHaveBeenCalledTimes(2);
});

test('a code sent just before a restart can still be entered', async () => {
  const code = await requestCode();
  await scenario.relaunchApp('events/supper');
  await requestCode();
  await fillField('Sign-in code', code);
  expect(screen.getByText("What's your name?")).toBeOnTheScreen();
});

test('the hourly limit says how long to wait', async () => {
  scenario.failRequests('requestCode', 'rate_limited', { retryAfterSeconds: 1500 });
  await requestCode();
  expect(screen.getByText('Too many tries. Try again in 25 minutes.')).toBeOnTheScreen();
});

test('a used code is not needed again when loading the account fails', async () => {
  const getProfile = scenario.failRequests('getProfile', 'timeout');
  await fillField('Sign-in code', await requestCode());
  getProfile.mockRestore();
  await pressText('Continue');
  expect(screen.getByText("What's your name?")).toBeOnTheScreen();
});

test('closing the dialog keeps the typed address', async () => {
  await pressText('Book 1 place');
  await fillField('E-mail', 'alex@exa');
  await pressText('Not now');
  await pressText('Book 1 place');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@exa');
});
