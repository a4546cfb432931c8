import { NavigationContext } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useState } from 'react';
import {
  createFreshCopyQuery,
  createStoredCopyQuery,
  getFreshCopyKey,
} from '../services/cache.store.js';
import useCapabilities from './useCapabilities.js';
import useIsOnline from './useIsOnline.js';

function findFailure({ isOnline, hasRequestFailed, copy }) {
  if (!isOnline) return 'offline';
  if (hasRequestFailed) return 'unavailable';
  return copy?.isSaved === false ? 'notSaved' : null;
}

/** Screens stay mounted under the stack, so coming back to one must refresh it too. */
function useRefreshOnScreenFocus(name) {
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const filters = { queryKey: getFreshCopyKey(name), stale: true };
    return navigation?.addListener('focus', () =>
      queryClient.refetchQueries(filters, { cancelRefetch: false }),
    );
  }, [name, navigation, queryClient]);
}

/**
 * Everything read from the club goes through here: the stored copy at once, then what
 * `fetchData` returns. A failed request leaves the last good copy in place.
 */
const useCachedQuery = (name, fetchData, { enabled = true } = {}) => {
  const capabilities = useCapabilities();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const stored = useQuery({ ...createStoredCopyQuery(capabilities, name), enabled });
  const fresh = useQuery({ ...createFreshCopyQuery(capabilities, name, fetchData), enabled });
  useRefreshOnScreenFocus(name);

  async function refresh() {
    setIsRefreshing(true);
    capabilities.network.recheck();
    await fresh.refetch();
    setIsRefreshing(false);
  }

  const copy = fresh.data ?? stored.data;
  // `isError` resets while a query with no data is retried; the failure should stay on screen.
  const hasRequestFailed = fresh.isError || (!fresh.data && fresh.errorUpdateCount > 0);
  const failure = findFailure({ isOnline, hasRequestFailed, copy });
  return {
    data: copy?.data,
    updatedAt: copy?.updatedAt,
    isLoading: enabled && !copy && (stored.isPending || !failure),
    isRefreshing,
    failure,
    refresh,
  };
};

export default useCachedQuery;
