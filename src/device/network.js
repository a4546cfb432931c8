import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createObservable } from '../helpers/observable.helper.js';

export function createNetwork(serviceUrl) {
  // Must precede the first listener: by default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serviceUrl}/health`,
    // Any reply proves a connection. A failing service is reported by the request that meets it.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });

  // NetInfo reports null until it knows, and an unknown state must not disable booking.
  const isOnline = createObservable(true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    isOnline.setValue(isConnected === null || (isConnected && isInternetReachable !== false));
  });

  // A suspended app misses connectivity events, and a probe cut off by the suspension reads as offline.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh();
  });

  return {
    isOnline: isOnline.getValue,
    subscribe: isOnline.subscribe,
    recheck: () => NetInfo.refresh(),
  };
}
