import NetInfo from '@react-native-community/netinfo';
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

  return {
    isOnline: isOnline.getValue,
    subscribe: isOnline.subscribe,
    recheck: () => NetInfo.refresh(),
  };
}
