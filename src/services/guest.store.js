import { createObservable } from '../helpers/observable.helper.js';
import { guestReducer, hasUnsyncedChanges, INITIAL_GUEST } from '../reducers/guest.reducer.js';
import { readJson, writeJson } from './json.store.js';
import { ServiceError } from './serviceError.js';

const STORAGE_KEY = 'guest';

const ignoreFailure = () => null;

/**
 * The guest who holds the phone: session token, profile draft and unanswered booking attempts.
 * `onSessionEnd({ userId, hasExpired })` clears whatever else is cached for that guest.
 */
export function createGuestStore({ clubService, storage, tokenStore }, onSessionEnd) {
  const { getValue: getGuest, setValue: setGuest, subscribe } = createObservable(INITIAL_GUEST);
  let syncQueue = Promise.resolve();

  /** Applies `action` at once, and resolves to whether the result reached the storage. */
  function dispatch(action) {
    setGuest(guestReducer(getGuest(), action));
    const { profile, unsyncedChanges, attempts } = getGuest();
    return writeJson(storage, STORAGE_KEY, { profile, unsyncedChanges, attempts }).then(
      () => true,
      () => false,
    );
  }

  async function loadGuest() {
    const [stored, token] = await Promise.all([
      readJson(storage, STORAGE_KEY),
      tokenStore.getToken().catch(ignoreFailure),
    ]);
    setGuest(guestReducer(getGuest(), { type: 'loaded', stored, token }));
  }

  function endSession({ hasExpired }) {
    const { userId } = getGuest().profile;
    return Promise.all([
      dispatch({ type: hasExpired ? 'sessionExpired' : 'signedOut' }),
      tokenStore.clearToken(),
      onSessionEnd({ userId, hasExpired }),
    ]);
  }

  /** Calls `sendRequest(token)`. A reply that outlives its session is rejected, never applied. */
  async function callWithToken(sendRequest) {
    const { token } = getGuest();
    const isCurrentSession = () => token !== null && token === getGuest().token;
    if (!isCurrentSession()) throw new ServiceError('unauthenticated');

    const reply = await sendRequest(token).catch(async (error) => {
      if (error.code === 'unauthenticated' && isCurrentSession()) {
        await endSession({ hasExpired: true });
      }
      throw error;
    });
    if (!isCurrentSession()) throw new ServiceError('session_ended');
    return reply;
  }

  async function uploadChanges() {
    if (!hasUnsyncedChanges(getGuest())) return;
    const changes = getGuest().unsyncedChanges;
    await callWithToken((token) => clubService.updateProfile(token, changes));
    await dispatch({ type: 'changesSynced', changes });
  }

  // Serial, so that an older edit cannot overtake a newer one. After a failure the changes stay
  // in `unsyncedChanges` for the next sync.
  function enqueueSync(task) {
    syncQueue = syncQueue.then(task).catch(ignoreFailure);
    return syncQueue;
  }

  /** Reads the account before writing to it, which proves that the draft belongs to it. */
  const syncProfile = () =>
    enqueueSync(async () => {
      const account = await callWithToken(clubService.getProfile);
      await dispatch({ type: 'accountFetched', account, token: getGuest().token });
      await uploadChanges();
    });

  async function signIn(token) {
    const account = await clubService.getProfile(token);
    await tokenStore.setToken(token);
    await dispatch({ type: 'accountFetched', account, token });
    await enqueueSync(uploadChanges);
  }

  async function revokeSession(guest) {
    const finalGuest = guestReducer(guest, { type: 'profileEdited', changes: { pushToken: null } });
    if (hasUnsyncedChanges(finalGuest)) {
      await clubService.updateProfile(guest.token, finalGuest.unsyncedChanges).catch(ignoreFailure);
    }
    await clubService.deleteSession(guest.token).catch(ignoreFailure);
  }

  function signOut() {
    // Not awaited: signing out must work with no connection.
    revokeSession(getGuest());
    return endSession({ hasExpired: false });
  }

  async function deleteAccount() {
    await callWithToken(clubService.deleteProfile);
    await endSession({ hasExpired: false });
  }

  return {
    getGuest,
    subscribe,
    dispatch,
    loadGuest,
    callWithToken,
    syncProfile,
    waitForSync: () => syncQueue,
    signIn,
    signOut,
    deleteAccount,
  };
}
