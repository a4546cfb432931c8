import { useSyncExternalStore } from 'react';
import useCapabilities from './useCapabilities.js';

const useIsOnline = () => {
  const { network } = useCapabilities();
  return useSyncExternalStore(network.subscribe, network.isOnline);
};

export default useIsOnline;
