import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import useCapabilities from '../useCapabilities.js';

/** Replaces the screen with the booking's page when `attempt` becomes `booking` while it is shown. */
const useConfirmationRedirect = (attempt, booking) => {
  const { haptics } = useCapabilities();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const awaitedKey = useRef(null);

  useEffect(() => {
    awaitedKey.current = isFocused ? (attempt?.idempotencyKey ?? awaitedKey.current) : null;
    if (!awaitedKey.current || booking?.idempotencyKey !== awaitedKey.current) return;
    haptics.playSuccess();
    navigation.replace(ROUTES.BOOKING, { bookingId: booking.id });
  }, [attempt, booking, haptics, isFocused, navigation]);
};

export default useConfirmationRedirect;
