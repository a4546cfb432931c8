import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CONTENT } from '../constants/content.constants.js';
import { createFreshCopyQuery } from '../services/cache.store.js';
import useCapabilities from './useCapabilities.js';
import useIsAppActive from './useIsAppActive.js';
import useIsOnline from './useIsOnline.js';

// Leaves the first screen its turn on the network and the JavaScript thread.
const PREFETCH_DELAY_MS = 1000;

/** Stores every list while there is a signal, so that tabs never opened work without one. */
const useContentPrefetch = () => {
  const capabilities = useCapabilities();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isOnline || !isAppActive) return undefined;
    const timer = setTimeout(() => {
      for (const name of Object.keys(CONTENT)) {
        const fetchData = () => capabilities.clubService.getContent(name);
        queryClient.prefetchQuery(createFreshCopyQuery(capabilities, name, fetchData));
      }
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [capabilities, isAppActive, isOnline, queryClient]);
};

export default useContentPrefetch;
