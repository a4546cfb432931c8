import { fireEvent, screen } from '@testing-library/react-native';
import { createClubServiceStandIn } from '../../../dev/standIns/clubService/index.js';
import { ServiceError } from '../../../src/services/serviceError.js';
import { buildClubContent, buildEvent } from '../../fixtures/clubContent.js';
import { advanceTime, renderApp } from './renderApp.jsx';
import { createTestCapabilities } from './testCapabilities.js';

export const NOW = Date.parse('2027-06-14T12:00:00Z');
export const ALEX = { email: 'alex@example.com', name: 'Alex Morgan' };
export const PRIYA = { email: 'priya@example.com', name: 'Priya Shah' };

/** One step for a request's reply and one for the refreshes that it starts. */
export async function flushUpdates() {
  await advanceTime(10);
  await advanceTime(10);
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

export async function pressLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

/** Where a dialog repeats a label of the page under it, the dialog's field is the last. */
export async function fillField(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await flushUpdates();
}

/**
 * A phone and a club at NOW. `club` is the service itself, which tests arrange and inspect;
 * `capabilities.clubService` is the phone's connection to it, which tests can make fail.
 */
export function createScenario(events = [buildEvent({}, NOW)]) {
  jest.setSystemTime(NOW);
  const content = buildClubContent({ events });
  const codesByEmail = new Map();
  const capabilities = createTestCapabilities({ content });
  const club = createClubServiceStandIn({
    content,
    clock: capabilities.clock,
    onCode: ({ email, code }) => codesByEmail.set(email, code),
  });
  capabilities.clubService = { ...club };

  async function createAccount({ email, ...profile }) {
    await club.requestCode(email);
    const { token } = await club.verifyCode(email, codesByEmail.get(email));
    await club.updateProfile(token, profile);
    return {
      token,
      bookEvent: (partySize, eventId = 'supper') =>
        club.createBooking(token, { eventId, partySize }),
      listBookings: () => club.getBookings(token),
      getProfile: () => club.getProfile(token),
    };
  }

  const failRequests = (methodName, code, problem) =>
    jest
      .spyOn(capabilities.clubService, methodName)
      .mockRejectedValue(new ServiceError(code, problem));

  /** The service handles each request at once, but its reply takes `delayMs`. */
  function delayReplies(methodName, delayMs) {
    const sleep = () => new Promise((resolve) => setTimeout(resolve, delayMs));
    capabilities.clubService[methodName] = (...args) => club[methodName](...args).finally(sleep);
  }

  async function launchApp(path) {
    await renderApp({ path, capabilities });
    await flushUpdates();
  }

  return {
    capabilities,
    club,
    content,
    codesByEmail,
    createAccount,
    delayReplies,
    failRequests,
    launchApp,

    async relaunchApp(path) {
      screen.unmount();
      await launchApp(path);
    },

    async createSignedInAccount(profile = ALEX) {
      const account = await createAccount(profile);
      await capabilities.tokenStore.setToken(account.token);
      return account;
    },

    /** Completes the e-mail and code steps of an open sign-in dialog. */
    async completeSignIn({ email }) {
      await fillField('E-mail', email);
      await pressText('Send code');
      await fillField('Sign-in code', codesByEmail.get(email));
    },

    getSignedInProfile: async () => club.getProfile(await capabilities.tokenStore.getToken()),

    async relaunchOffline(path) {
      screen.unmount();
      capabilities.network.setOnline(false);
      for (const methodName of ['getContent', 'getProfile', 'getBookings', 'deleteSession']) {
        failRequests(methodName, 'unreachable');
      }
      await launchApp(path);
    },
  };
}
