import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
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
  const { showSuccess } = useToast();

  useQuery({
    queryKey: ['attemptLookup'],
    queryFn: bookingsStore.lookUpAttempts,
    enabled: isSignedIn && isOnline && attempts.some(({ status }) => status === 'unconfirmed'),
    staleTime: 0,
    refetchInterval: LOOKUP_INTERVAL_MS,
  });

  useEffect(() => {
    for (const { idempotencyKey } of attempts.filter(({ status }) => status !== 'sending')) {
      const booking = bookings?.find((candidate) => candidate.idempotencyKey === idempotencyKey);
      if (!booking) continue;
      bookingsStore.removeAttempt(idempotencyKey);
      const { title } = booking.event;
      if (booking.status === 'confirmed') showSuccess(`Your booking for ${title} is confirmed`);
      if (booking.status === 'pending') showSuccess(`You're on the waiting list for ${title}`);
    }
  }, [attempts, bookings, bookingsStore, showSuccess]);
};

export default useAttemptResolution;
