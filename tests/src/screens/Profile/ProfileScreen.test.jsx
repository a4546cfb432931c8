import { screen } from '@testing-library/react-native';
import {
  ALEX,
  createScenario,
  fillField,
  pressLabel,
  pressText,
  PRIYA,
} from '../../support/guestScenario.js';
import { advanceTime } from '../../support/renderApp.jsx';

const HANDICAP_LABEL = 'Handicap index (optional)';
const PHONE_LABEL = 'Phone (optional)';
const PHONE = '01632 960001';

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

const dumpStorage = () => JSON.stringify([...scenario.capabilities.storage.entries]);

async function openSignedIn() {
  const guest = await scenario.createSignedInAccount();
  const booking = await guest.bookEvent(2);
  await scenario.launchApp('profile');
  return { guest, booking };
}

async function saveFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  await pressText('Save');
}

describe('signed out', () => {
  beforeEach(() => scenario.launchApp('profile'));

  test('the draft survives a restart', async () => {
    await saveFields({ Name: ALEX.name, [HANDICAP_LABEL]: '19,4' });
    await scenario.relaunchApp('profile');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(ALEX.name);
    expect(screen.getByLabelText(HANDICAP_LABEL)).toHaveDisplayValue('19.4');
  });

  test('a handicap index out of range is refused beside its field', async () => {
    await saveFields({ Name: ALEX.name, [HANDICAP_LABEL]: '54.1' });
    expect(screen.getByText('Enter a handicap index from +10.0 to 54.0')).toBeOnTheScreen();
  });

  test('leaving with unsaved edits asks first', async () => {
    await fillField('Name', 'Al');
    await pressLabel('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('signing in uploads what was typed', async () => {
    await fillField('Name', ALEX.name);
    await fillField(HANDICAP_LABEL, '+2.4');
    await pressText('Sign in');
    await scenario.completeSignIn(ALEX);
    expect(await scenario.getSignedInProfile()).toMatchObject({ ...ALEX, handicapIndex: -2.4 });
  });

  test("a guest who is not the draft's owner inherits none of it", async () => {
    await saveFields({ Name: ALEX.name, [PHONE_LABEL]: PHONE });
    await pressText('Sign in');
    await pressText(`I'm ${ALEX.name}`);
    await scenario.completeSignIn(PRIYA);
    expect(await scenario.getSignedInProfile()).toMatchObject({ name: '', phone: null });
  });

  test('the distance unit is stored', async () => {
    await pressText('Metres');
    await scenario.relaunchApp('profile');
    expect(screen.getByRole('radio', { name: 'Metres' })).toBeChecked();
  });
});

describe('signed in', () => {
  test('an edit that fails to upload is retried', async () => {
    const { guest } = await openSignedIn();
    const updateProfile = scenario.failRequests('updateProfile', 'timeout');
    await saveFields({ [PHONE_LABEL]: PHONE });
    expect(screen.getByText('Saved here, and waiting to reach the club')).toBeOnTheScreen();

    updateProfile.mockRestore();
    await advanceTime(30_000);
    expect(await guest.getProfile()).toMatchObject({ phone: PHONE });
  });

  test('an edit does not undo a change made elsewhere', async () => {
    const { guest } = await openSignedIn();
    await scenario.club.updateProfile(guest.token, { handicapIndex: 12 });
    await saveFields({ [PHONE_LABEL]: PHONE });
    expect(await guest.getProfile()).toMatchObject({ phone: PHONE, handicapIndex: 12 });
    expect(screen.getByLabelText(HANDICAP_LABEL)).toHaveDisplayValue('12.0');
  });

  test("signing out offline clears the guest's token, details and bookings", async () => {
    const { booking } = await openSignedIn();
    expect(dumpStorage()).toContain(booking.reference);
    await scenario.relaunchOffline('profile');
    await pressText('Sign out');
    await pressText('Yes, sign out');

    expect(await scenario.capabilities.tokenStore.getToken()).toBeNull();
    expect(dumpStorage()).not.toMatch(new RegExp(`${booking.reference}|alex`, 'i'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('signing out revokes the session', async () => {
    const { guest } = await openSignedIn();
    await pressText('Sign out');
    await pressText('Yes, sign out');
    await expect(guest.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a failing service signs nobody out', async () => {
    await openSignedIn();
    scenario.failRequests('getProfile', 'service_unavailable');
    await scenario.relaunchApp('profile');
    expect(screen.getByText("You're signed in")).toBeOnTheScreen();
  });

  test("after a session expires, a second guest gets none of the first one's edits or bookings", async () => {
    const { guest, booking } = await openSignedIn();
    const secondGuest = await scenario.createAccount(PRIYA);
    const updateProfile = scenario.failRequests('updateProfile', 'timeout');
    await saveFields({ Name: 'Alexandra Morgan', [PHONE_LABEL]: PHONE });
    await scenario.club.deleteSession(guest.token);
    updateProfile.mockRestore();

    await scenario.relaunchApp('profile');
    await pressText('Sign in');
    await scenario.completeSignIn(PRIYA);
    expect(await secondGuest.getProfile()).toMatchObject({ ...PRIYA, phone: null });
    expect(screen.getByLabelText(PHONE_LABEL)).toHaveDisplayValue('');
    expect(dumpStorage()).not.toContain(booking.reference);
  });

  test('deleting the account frees its places and clears the phone', async () => {
    await openSignedIn();
    await pressText('Delete account');
    await pressText('Yes, delete account');
    expect(scenario.content.events[0].placesLeft).toBe(24);
    expect(dumpStorage()).not.toMatch(/alex/i);
  });

  test('a failed deletion is reported and keeps the session', async () => {
    const { guest } = await openSignedIn();
    scenario.failRequests('deleteProfile', 'unreachable');
    await pressText('Delete account');
    await pressText('Yes, delete account');
    expect(screen.getByText("The club didn't answer")).toBeOnTheScreen();
    expect(await scenario.capabilities.tokenStore.getToken()).toBe(guest.token);
  });
});
