import { useIsFetching } from '@tanstack/react-query';
import { findLiveBooking } from '../../helpers/booking.helper.js';
import { getFreshCopyKey } from '../../services/cache.store.js';
import useGuest from '../profile/useGuest.js';
import useEventsAndBookings from './useEventsAndBookings.js';

/** An event and the guest's live booking for it. An ended event is known only from a booking. */
const useEvent = (eventId) => {
  const { query, bookings } = useEventsAndBookings();
  const isFetching = useIsFetching({ queryKey: getFreshCopyKey('events') }) > 0;
  // The booking form starts from the guest's stored attempt, so it must not mount before that.
  if (useGuest().isLoading) return { query: { ...query, isLoading: true } };

  const event =
    query.data?.find(({ id }) => id === eventId) ??
    bookings.find((booking) => booking.eventId === eventId)?.event;
  // A link can name an event that is newer than the cached list.
  const isLoading = query.isLoading || (!event && isFetching && !query.failure);
  return { query: { ...query, isLoading }, event, booking: findLiveBooking(bookings, eventId) };
};

export default useEvent;
