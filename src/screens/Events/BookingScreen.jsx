import { useRoute } from '@react-navigation/native';
import BookingPage from '../../components/Events/BookingPage.jsx';
import SignInGate from '../../components/Profile/SignInGate.jsx';
import RecordGate from '../../components/RecordGate.jsx';
import useBooking from '../../hooks/events/useBooking.js';

const MISSING_STATE = {
  title: "Couldn't find that booking",
  message: 'It may have been made with another e-mail address.',
};

const BookingScreen = () => {
  const { bookingId } = useRoute().params;
  const { query, booking } = useBooking(bookingId);
  return (
    <SignInGate barTitle="Booking">
      {booking ? (
        <BookingPage query={query} booking={booking} />
      ) : (
        <RecordGate
          barTitle="Booking"
          query={query}
          subject="your booking"
          illustration="club"
          missingState={MISSING_STATE}
        />
      )}
    </SignInGate>
  );
};

export default BookingScreen;
