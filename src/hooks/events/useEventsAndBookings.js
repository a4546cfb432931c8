import useGuest from '../profile/useGuest.js';
import useClubContent from '../useClubContent.js';
import useBookings from './useBookings.js';

/** The events query, whose `refresh` also refreshes the guest's `bookings`. */
const useEventsAndBookings = () => {
  const eventsQuery = useClubContent('events');
  const bookingsQuery = useBookings();
  const { isSignedIn } = useGuest();
  const refresh = () => Promise.all([eventsQuery.refresh(), isSignedIn && bookingsQuery.refresh()]);
  return { query: { ...eventsQuery, refresh }, bookings: bookingsQuery.data ?? [] };
};

export default useEventsAndBookings;
