import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isLiveBooking } from '../../../common/booking.js';
import { describeFoundBooking, findAttemptBooking } from '../../helpers/booking.helper.js';
import useGuest from '../profile/useGuest.js';
import useGuestStores from '../profile/useGuestStores.js';
import useIsOnline from '../useIsOnline.js';
import useToast from '../useToast.js';
import useBookings from './useBookings.js';

const LOOKUP_INTERVAL_MS = 5000;

/** Polls the guest's bookings until each unconfirmed attempt is found or known to be missing. */
const useAttemptResolution = () => {
  const { bookingsStore } = useGuestStores();
  const { attempts, isSignedIn } = useGuest();
  const bookings = useBookings().data;
  const isOnline = useIsOnline();
  const { showError, showSuccess } = useToast();

  useQuery({
    queryKey: ['attemptLookup'],
    async queryFn() {
      const failedAttempts = await bookingsStore.lookUpAttempts();
      for (const { eventTitle } of failedAttempts) {
        showError(`Your booking for ${eventTitle} didn't go through`);
      }
      return failedAttempts;
    },
    enabled: isSignedIn && isOnline && attempts.some(({ status }) => status === 'unconfirmed'),
    staleTime: 0,
    refetchInterval: LOOKUP_INTERVAL_MS,
  });

  useEffect(() => {
    for (const attempt of attempts.filter(({ status }) => status !== 'sending')) {
      const booking = findAttemptBooking(bookings ?? [], attempt);
      if (!booking) continue;
      bookingsStore.removeAttempt(attempt.idempotencyKey);
      if (isLiveBooking(booking)) showSuccess(describeFoundBooking(booking, attempt));
    }
  }, [attempts, bookings, bookingsStore, showSuccess]);
};

export default useAttemptResolution;
