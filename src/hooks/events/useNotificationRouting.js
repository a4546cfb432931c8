import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import useGuestStores from '../profile/useGuestStores.js';
import useProfile from '../profile/useProfile.js';
import useCapabilities from '../useCapabilities.js';

/** Opens a notification's event, if the switch is on and the permission is granted. */
const useNotificationRouting = () => {
  const { notificationPermission, pushGateway } = useCapabilities();
  const { notifyEvents } = useProfile().profile;
  const navigation = useNavigation();
  const { bookingsStore } = useGuestStores();

  useEffect(() => {
    if (!notifyEvents) return undefined;
    return pushGateway.onNotification(async ({ eventId }) => {
      if (!eventId || (await notificationPermission.getStatus()) !== 'granted') return;
      bookingsStore.refreshEventsAndBookings();
      navigation.push(ROUTES.EVENT, { eventId });
    });
  }, [bookingsStore, navigation, notificationPermission, notifyEvents, pushGateway]);
};

export default useNotificationRouting;
