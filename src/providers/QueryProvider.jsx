import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import useIsAppActive from '../hooks/useIsAppActive.js';
import useIsOnline from '../hooks/useIsOnline.js';

// A request is always attempted, once: the cached copy and Retry cover a failure.
const DEFAULT_OPTIONS = {
  queries: {
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: true,
    staleTime: 30_000,
    gcTime: Infinity,
  },
  mutations: { networkMode: 'always', gcTime: 0 },
};

const QueryProvider = ({ children }) => {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
};

QueryProvider.propTypes = { children: PropTypes.node.isRequired };

export default QueryProvider;
