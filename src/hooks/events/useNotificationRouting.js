import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import { getFreshCopyKey } from '../../services/cache.store.js';
import useProfile from '../profile/useProfile.js';
import useCapabilities from '../useCapabilities.js';

/** Opens a notification's event, if the switch is on and the permission is granted. */
const useNotificationRouting = () => {
  const { notificationPermission, pushGateway } = useCapabilities();
  const { notifyEvents } = useProfile().profile;
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!notifyEvents) return undefined;
    return pushGateway.onNotification(async ({ eventId }) => {
      if (!eventId || (await notificationPermission.getStatus()) !== 'granted') return;
      queryClient.invalidateQueries({ queryKey: getFreshCopyKey('events') });
      navigation.push(ROUTES.EVENT, { eventId });
    });
  }, [navigation, notificationPermission, notifyEvents, pushGateway, queryClient]);
};

export default useNotificationRouting;
