import { useQueries } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { getBookingsCacheName } from '../services/bookings.store.js';
import { createStoredCopyQuery } from '../services/cache.store.js';
import { IN_PROGRESS } from '../services/roundRecords.store.js';
import { fontAssets } from '../theme/fontAssets.js';
import useGuest from './profile/useGuest.js';
import useRounds from './round/useRounds.js';
import useCapabilities from './useCapabilities.js';

// After this long, slow storage no longer holds up the launch and Home shows its skeleton.
const STORAGE_TIMEOUT_MS = 1000;

function useIsHomeDataRead() {
  const capabilities = useCapabilities();
  const guest = useGuest();
  const roundsInProgress = useRounds(IN_PROGRESS);
  const cacheNames = ['club', 'promotions'];
  if (guest.isSignedIn) cacheNames.push(getBookingsCacheName(guest.profile.userId));
  const storedCopies = useQueries({
    queries: cacheNames.map((name) => createStoredCopyQuery(capabilities, name)),
  });
  return [guest, roundsInProgress, ...storedCopies].every(({ isLoading }) => !isLoading);
}

/** Reads what Home shows while the fonts load, so that nothing on it moves after the first frame. */
const useIsLaunchReady = () => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isHomeDataRead = useIsHomeDataRead();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), STORAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  // If a font fails to load, the app opens in the system font.
  return (areFontsLoaded || Boolean(fontError)) && (isHomeDataRead || hasTimedOut);
};

export default useIsLaunchReady;
