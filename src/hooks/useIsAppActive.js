import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// iOS reports 'inactive' under a system prompt, while the app is still on screen.
const isAppActive = () => AppState.currentState !== 'background';

const useIsAppActive = () => useSyncExternalStore(subscribe, isAppActive);

export default useIsAppActive;
