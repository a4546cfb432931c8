import { createObservable } from '../../src/helpers/observable.helper.js';

export function createNetworkStandIn() {
  const { getValue, setValue, subscribe } = createObservable(true);
  return { isOnline: getValue, setOnline: setValue, subscribe, recheck: async () => {} };
}
