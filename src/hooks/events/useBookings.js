import { getBookingsCacheName } from '../../services/bookings.store.js';
import useGuest from '../profile/useGuest.js';
import useGuestStores from '../profile/useGuestStores.js';
import useCachedQuery from '../useCachedQuery.js';

/** The signed-in guest's bookings as a cached query. `data` is undefined while signed out. */
const useBookings = () => {
  const { bookingsStore } = useGuestStores();
  const { isLoading, isSignedIn, profile } = useGuest();
  const cacheName = getBookingsCacheName(isSignedIn ? profile.userId : null);
  const query = useCachedQuery(cacheName, bookingsStore.fetchBookings, { enabled: isSignedIn });
  return { ...query, isLoading: isLoading || query.isLoading };
};

export default useBookings;
