import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { isLiveBooking } from '../../../common/booking.js';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { ROUTES } from '../../constants/routes.constants.js';
import { BOOKING_BADGES, describeBookingStatus } from '../../helpers/booking.helper.js';
import EventCard from './EventCard.jsx';

const BookingCard = ({ booking, isPast = false }) => {
  const navigation = useNavigation();
  return (
    <EventCard
      event={booking.event}
      detail={`Party of ${booking.partySize}`}
      badges={[BOOKING_BADGES[booking.status]]}
      caption={describeBookingStatus(booking)}
      isDimmed={isPast || !isLiveBooking(booking)}
      onPress={() => navigation.navigate(ROUTES.BOOKING, { bookingId: booking.id })}
    />
  );
};

BookingCard.propTypes = { booking: bookingPropType.isRequired, isPast: PropTypes.bool };

export default BookingCard;
