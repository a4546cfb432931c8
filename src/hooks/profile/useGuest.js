import { useSyncExternalStore } from 'react';
import useGuestStores from './useGuestStores.js';

/** The state of guest.reducer.js, and `isSignedIn`. */
const useGuest = () => {
  const { guestStore } = useGuestStores();
  const guest = useSyncExternalStore(guestStore.subscribe, guestStore.getGuest);
  // The iOS keychain outlives a reinstall, so a token can exist before its account is known.
  return { ...guest, isSignedIn: Boolean(guest.token && guest.profile.userId) };
};

export default useGuest;
