import { useIsFetching } from '@tanstack/react-query';
import { getBookingsCacheName } from '../../services/bookings.store.js';
import { getFreshCopyKey } from '../../services/cache.store.js';
import useGuest from '../profile/useGuest.js';
import useBookings from './useBookings.js';

const useBooking = (bookingId) => {
  const query = useBookings();
  const queryKey = getFreshCopyKey(getBookingsCacheName(useGuest().profile.userId));
  const isFetching = useIsFetching({ queryKey }) > 0;
  const booking = query.data?.find(({ id }) => id === bookingId);
  // A link can name a booking that is newer than the cached list.
  const isLoading = query.isLoading || (!booking && isFetching && !query.failure);
  return { query: { ...query, isLoading }, booking };
};

export default useBooking;
