import { createObservable } from '../helpers/observable.helper.js';

// The Date header has whole seconds and arrives late, so a smaller difference is noise.
const TOLERANCE_MS = 5000;

/** The phone's clock, corrected by the service's. Subscribers hear of each correction. */
export function createClock(getDeviceTime = () => Date.now()) {
  const offsetMs = createObservable(0);
  const now = () => getDeviceTime() + offsetMs.getValue();
  return {
    now,
    subscribe: offsetMs.subscribe,
    syncWithServer(serverTime) {
      if (Math.abs(serverTime - now()) > TOLERANCE_MS)
        offsetMs.setValue(serverTime - getDeviceTime());
    },
  };
}
