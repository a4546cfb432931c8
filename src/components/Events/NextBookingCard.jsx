import { findNextBooking } from '../../helpers/booking.helper.js';
import useBookings from '../../hooks/events/useBookings.js';
import useNow from '../../hooks/useNow.js';
import SectionHeading from '../SectionHeading.jsx';
import BookingCard from './BookingCard.jsx';

/** The guest's next booking under its own heading, or nothing. */
const NextBookingCard = () => {
  const bookings = useBookings().data;
  const now = useNow();
  const booking = bookings && findNextBooking(bookings, now);
  if (!booking) return null;
  return (
    <>
      <SectionHeading title="Your next booking" />
      <BookingCard booking={booking} />
    </>
  );
};

export default NextBookingCard;
