import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { prefetchContent } from '../services/prefetch.api.js';
import useCapabilities from './useCapabilities.js';
import useIsAppActive from './useIsAppActive.js';
import useIsOnline from './useIsOnline.js';

// Lets the first screen load and render before the rest competes with it.
const PREFETCH_DELAY_MS = 1000;

/** Stores the club's content while there is a signal, so that tabs never opened work without one. */
const useContentPrefetch = () => {
  const capabilities = useCapabilities();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const { width, scale } = useWindowDimensions();
  const pixelWidth = width * scale;

  useEffect(() => {
    if (!isOnline || !isAppActive) return undefined;
    const timer = setTimeout(
      () => prefetchContent({ capabilities, queryClient, pixelWidth }),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [capabilities, isAppActive, isOnline, pixelWidth, queryClient]);
};

export default useContentPrefetch;
