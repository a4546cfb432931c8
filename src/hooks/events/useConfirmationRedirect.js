import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import useCapabilities from '../useCapabilities.js';

/** Replaces the screen with the page of `booking` if the request `idempotencyKey` created it. */
const useConfirmationRedirect = (booking, idempotencyKey) => {
  const { haptics } = useCapabilities();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const bookingId = booking && booking.idempotencyKey === idempotencyKey ? booking.id : null;

  useEffect(() => {
    if (!bookingId || !isFocused) return;
    haptics.playSuccess();
    navigation.replace(ROUTES.BOOKING, { bookingId });
  }, [bookingId, haptics, isFocused, navigation]);
};

export default useConfirmationRedirect;
