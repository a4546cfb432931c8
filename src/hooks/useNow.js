import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import useCapabilities from './useCapabilities.js';

/** Server-corrected epoch milliseconds, updated every `intervalMs` and on return to the app. */
const useNow = (intervalMs = 15_000) => {
  const { clock } = useCapabilities();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    const unsubscribeFromClock = clock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromClock();
    };
  }, [clock, intervalMs]);
  return now;
};

export default useNow;
