import useGuestStores from '../profile/useGuestStores.js';
import useServiceAction from '../useServiceAction.js';
import useToast from '../useToast.js';

const useBookingCancellation = (booking) => {
  const { bookingsStore } = useGuestStores();
  const { showSuccess } = useToast();
  return useServiceAction(async () => {
    await bookingsStore.cancelBooking(booking.id);
    const wasWaiting = booking.status === 'pending';
    showSuccess(wasWaiting ? "You've left the waiting list" : 'Your booking is cancelled');
  });
};

export default useBookingCancellation;
