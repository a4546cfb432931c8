import { useCallback } from 'react';
import { hasUnsyncedChanges } from '../../reducers/guest.reducer.js';
import useToast from '../useToast.js';
import useGuest from './useGuest.js';
import useGuestStores from './useGuestStores.js';

/**
 * The profile draft on the device, signed in or not. `name` and `email` are '' and the optional
 * fields null until set. `saveProfile(changes)` resolves to whether the device stored them.
 */
const useProfile = () => {
  const { guestStore } = useGuestStores();
  const { showError } = useToast();
  const guest = useGuest();

  const saveProfile = useCallback(
    async (changes) => {
      const isStored = await guestStore.dispatch({ type: 'profileEdited', changes });
      if (!isStored) showError("Couldn't save your details on this phone");
      if (hasUnsyncedChanges(guestStore.getGuest())) guestStore.syncProfile();
      return isStored;
    },
    [guestStore, showError],
  );

  return {
    profile: guest.profile,
    isLoading: guest.isLoading,
    isSignedIn: guest.isSignedIn,
    isSynced: !hasUnsyncedChanges(guest),
    saveProfile,
  };
};

export default useProfile;
