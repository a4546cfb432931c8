import { isDefiniteRefusal } from '../helpers/refusal.helper.js';
import { findAttempt } from '../reducers/attempts.reducer.js';
import {
  createFreshCopyQuery,
  createStoredCopyQuery,
  getFreshCopyKey,
  removeStoredCopy,
  storeCopy,
} from './cache.store.js';
import { ServiceError } from './serviceError.js';

// The service sends these before it reads the Idempotency-Key, so they say nothing about an
// earlier request with that key.
const CODES_BEFORE_KEY_LOOKUP = ['unauthenticated', 'rate_limited'];

const isSameRequest = (first, second) =>
  ['isWaitingList', 'partySize', 'note'].every((field) => first[field] === second[field]);

export const getBookingsCacheName = (userId) => `bookings:${userId}`;

export async function clearCachedBookings(capabilities, queryClient, userId) {
  const cacheName = getBookingsCacheName(userId);
  const filters = { predicate: ({ queryKey }) => queryKey.includes(cacheName) };
  await queryClient.cancelQueries(filters);
  queryClient.removeQueries(filters);
  await removeStoredCopy(capabilities, cacheName);
}

/** The signed-in guest's booking requests, and the cached list that their replies update. */
export function createBookingsStore(capabilities, queryClient, guestStore) {
  const { clubService, ids } = capabilities;
  const { callWithToken, dispatch, getGuest } = guestStore;
  const getCacheName = () => getBookingsCacheName(getGuest().profile.userId);
  const fetchBookings = () => callWithToken(clubService.getBookings);
  const removeAttempt = (idempotencyKey) => dispatch({ type: 'attemptRemoved', idempotencyKey });

  async function cacheBooking(booking) {
    const cacheName = getCacheName();
    const queryKey = getFreshCopyKey(cacheName);
    await queryClient.cancelQueries({ queryKey });
    const copy =
      queryClient.getQueryData(queryKey) ??
      (await queryClient.ensureQueryData(createStoredCopyQuery(capabilities, cacheName)));
    const bookings = [booking, ...(copy?.data ?? []).filter(({ id }) => id !== booking.id)];
    queryClient.setQueryData(queryKey, await storeCopy(capabilities, cacheName, bookings));
  }

  function refreshEventsAndBookings() {
    queryClient.invalidateQueries({ queryKey: getFreshCopyKey('events') });
    queryClient.invalidateQueries({ queryKey: getFreshCopyKey(getCacheName()) });
  }

  /** Caches the booking that `sendRequest` returns. Whatever the outcome, both lists refresh. */
  async function writeBooking(sendRequest) {
    try {
      await cacheBooking(await callWithToken(sendRequest));
    } finally {
      refreshEventsAndBookings();
    }
  }

  /**
   * `request` is `{ eventId, eventTitle, partySize, note, isWaitingList }`. Resolves to its
   * idempotency key. Rejects only when the request certainly booked nothing; an unknown outcome
   * leaves an `unconfirmed` attempt.
   */
  async function submitBooking(request) {
    const previous = findAttempt(getGuest().attempts, request.eventId);
    if (previous?.status === 'sending') return previous.idempotencyKey;

    const isRetry = previous !== undefined && isSameRequest(previous, request);
    const idempotencyKey = isRetry ? previous.idempotencyKey : ids.createId();
    const keyedRequest = { ...request, idempotencyKey };
    const isKeyStored = await dispatch({ type: 'attemptStarted', request: keyedRequest });
    if (!isKeyStored && !isRetry) {
      await removeAttempt(idempotencyKey);
      throw new ServiceError('storage_failed');
    }

    const send = request.isWaitingList ? clubService.joinWaitingList : clubService.createBooking;
    try {
      await writeBooking((token) => send(token, keyedRequest));
      await removeAttempt(idempotencyKey);
    } catch (error) {
      const isRefused = isDefiniteRefusal(error);
      const isAnswered = isRefused && !(isRetry && CODES_BEFORE_KEY_LOOKUP.includes(error.code));
      await dispatch({ type: isAnswered ? 'attemptRemoved' : 'attemptUnanswered', idempotencyKey });
      if (isRefused) throw error;
    }
    return idempotencyKey;
  }

  /**
   * Fetches the list, and counts a miss for each unconfirmed attempt that it does not contain.
   * Resolves to the attempts that this lookup has made `notReceived`.
   */
  async function lookUpAttempts() {
    const attempts = getGuest().attempts.filter(({ status }) => status === 'unconfirmed');
    const query = createFreshCopyQuery(capabilities, getCacheName(), fetchBookings);
    const { data: bookings } = await queryClient.fetchQuery({ ...query, staleTime: 0 });
    for (const { idempotencyKey } of attempts) {
      const isListed = bookings.some((booking) => booking.idempotencyKey === idempotencyKey);
      if (!isListed) await dispatch({ type: 'attemptLookupMissed', idempotencyKey });
    }
    queryClient.invalidateQueries({ queryKey: getFreshCopyKey('events') });
    return getGuest().attempts.filter(
      ({ eventId, status }) => status === 'notReceived' && findAttempt(attempts, eventId),
    );
  }

  return {
    fetchBookings,
    refreshEventsAndBookings,
    submitBooking,
    lookUpAttempts,
    removeAttempt,
    changeBooking: (bookingId, changes) =>
      writeBooking((token) => clubService.changeBooking(token, bookingId, changes)),
    cancelBooking: (bookingId) =>
      writeBooking((token) => clubService.cancelBooking(token, bookingId)),
  };
}
