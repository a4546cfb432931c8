import { createAccounts } from './accounts.js';
import { createBookings } from './bookings.js';

const cloneAsJson = (value) => value && JSON.parse(JSON.stringify(value));

/** Like an HTTP call, the result is asynchronous and shares no object with the service. */
const toAsyncMethod =
  (method) =>
  async (...args) =>
    cloneAsJson(method(...args));

/**
 * The club service in memory, with the interface of src/services/club.api.js. `content` has the
 * keys of CONTENT, in the API's record shapes, and is read on every call.
 * `onCode({ email, code })` receives each sign-in code instead of a mailbox.
 */
export function createClubServiceStandIn({ content, clock, mediaOrigin = '', onCode = () => {} }) {
  const accounts = createAccounts({ clock, onCode });
  const bookings = createBookings({ content, clock });
  const getUserId = (token) => accounts.getProfile(token).userId;

  const methods = {
    ...accounts,
    getContent: (name) => (name === 'events' ? bookings.listEvents() : content[name]),
    deleteProfile(token) {
      bookings.cancelGuestBookings(getUserId(token));
      accounts.deleteProfile(token);
    },
    getBookings: (token) => bookings.listBookings(getUserId(token)),
    createBooking: (token, request) => bookings.addBooking(getUserId(token), request),
    joinWaitingList: (token, request) =>
      bookings.addBooking(getUserId(token), { ...request, acceptsWaiting: true }),
    changeBooking: (token, bookingId, changes) =>
      bookings.changeBooking(getUserId(token), bookingId, changes),
    cancelBooking: (token, bookingId) => bookings.cancelBooking(getUserId(token), bookingId),
  };

  return {
    ...Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [name, toAsyncMethod(method)]),
    ),
    resolveMediaUrl: (url) => (url.startsWith('/') ? mediaOrigin + url : url),
  };
}
