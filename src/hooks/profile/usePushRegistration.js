import { useEffect, useRef } from 'react';
import useCapabilities from '../useCapabilities.js';
import useIsAppActive from '../useIsAppActive.js';
import useProfile from './useProfile.js';

// Reading the permission loads expo-notifications, which must not delay the first screen.
const REGISTRATION_DELAY_MS = 2000;

// A failed registration is repeated on the next return to the app.
const ignoreFailure = () => {};

async function resolvePushToken({ notificationPermission, pushGateway }) {
  if ((await notificationPermission.getStatus()) === 'granted') return pushGateway.register();
  await pushGateway.unregister();
  return null;
}

/** Keeps `profile.pushToken` set only while the switch is on and the permission is granted. */
const usePushRegistration = () => {
  const capabilities = useCapabilities();
  const { profile, saveProfile } = useProfile();
  const isAppActive = useIsAppActive();
  const { notifyEvents, userId } = profile;

  useEffect(() => {
    if (!notifyEvents || !isAppActive) return undefined;
    let isCurrent = true;
    const timer = setTimeout(() => {
      resolvePushToken(capabilities)
        .then((pushToken) => isCurrent && saveProfile({ pushToken }))
        .catch(ignoreFailure);
    }, REGISTRATION_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [capabilities, isAppActive, notifyEvents, saveProfile, userId]);

  // The switch also turns off on sign-out and through the unsubscribe link in an e-mail.
  const wasSwitchOn = useRef(false);
  useEffect(() => {
    if (wasSwitchOn.current && !notifyEvents) {
      capabilities.pushGateway.unregister().catch(ignoreFailure);
      saveProfile({ pushToken: null });
    }
    wasSwitchOn.current = notifyEvents;
  }, [capabilities, notifyEvents, saveProfile]);
};

export default usePushRegistration;
