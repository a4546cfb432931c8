import { useQueries } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { createStoredCopyQuery } from '../services/cache.store.js';
import { fontAssets } from '../theme/fontAssets.js';
import useCapabilities from './useCapabilities.js';

const HOME_CONTENT_NAMES = ['club', 'promotions'];

/** Reads Home's stored content while the fonts load, so its first frame needs no skeleton. */
const useIsLaunchReady = () => {
  const capabilities = useCapabilities();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const storedCopies = useQueries({
    queries: HOME_CONTENT_NAMES.map((name) => createStoredCopyQuery(capabilities, name)),
  });
  // If a font fails to load, the app opens in the system font.
  return (areFontsLoaded || Boolean(fontError)) && storedCopies.every((copy) => !copy.isPending);
};

export default useIsLaunchReady;
