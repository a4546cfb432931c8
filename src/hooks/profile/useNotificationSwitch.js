import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import useCapabilities from '../useCapabilities.js';
import useToast from '../useToast.js';
import useProfile from './useProfile.js';

/** The `notifyEvents` switch, which turns on only when the permission is granted. */
const useNotificationSwitch = () => {
  const { notificationPermission } = useCapabilities();
  const { profile, saveProfile } = useProfile();
  const { showError } = useToast();
  const [wasRefused, setWasRefused] = useState(false);
  const needsPermission = profile.notifyEvents || wasRefused;
  // Always stale, so it is read again on return from Settings.
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notificationPermission.getStatus(),
    enabled: needsPermission,
    staleTime: 0,
  });

  async function setSwitch(isOn) {
    try {
      const isGranted = isOn && (await notificationPermission.requestPermission()) === 'granted';
      await saveProfile({ notifyEvents: isGranted });
      await permission.refetch();
      setWasRefused(isOn && !isGranted);
    } catch {
      showError("Couldn't ask for permission to send notifications");
    }
  }

  const isDenied = needsPermission && permission.data === 'denied';
  return { isOn: profile.notifyEvents, isDenied, setSwitch };
};

export default useNotificationSwitch;
