import { useEffect } from 'react';
import { hasUnsyncedChanges } from '../../reducers/guest.reducer.js';
import useIsAppActive from '../useIsAppActive.js';
import useIsOnline from '../useIsOnline.js';
import useGuest from './useGuest.js';
import useGuestStores from './useGuestStores.js';

const RETRY_INTERVAL_MS = 30_000;

/** Syncs the profile at launch, on reconnecting and on return to the app, and retries an upload. */
const useProfileSync = () => {
  const { guestStore } = useGuestStores();
  const guest = useGuest();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const canSync = guest.token !== null && isOnline && isAppActive;
  const shouldRetry = canSync && hasUnsyncedChanges(guest);

  useEffect(() => {
    if (canSync) guestStore.syncProfile();
  }, [canSync, guestStore]);

  useEffect(() => {
    if (!shouldRetry) return undefined;
    const timer = setInterval(guestStore.syncProfile, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [guestStore, shouldRetry]);
};

export default useProfileSync;
