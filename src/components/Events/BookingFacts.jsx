import PropTypes from 'prop-types';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { describeBookingDeadline } from '../../helpers/booking.helper.js';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';

/** A booking's party, note and deadline, under the rows in `children`. */
const BookingFacts = ({ booking, now, children }) => {
  const deadline = describeBookingDeadline(booking, now);
  return (
    <RowCard>
      {children}
      <DetailRow
        icon="account-multiple-outline"
        title={`Party of ${booking.partySize}`}
        caption={booking.event.priceText}
      />
      {booking.note ? (
        <DetailRow icon="message-text-outline" title="Your note" caption={booking.note} />
      ) : null}
      {deadline && <DetailRow icon="clock-outline" {...deadline} />}
    </RowCard>
  );
};

BookingFacts.propTypes = {
  booking: bookingPropType.isRequired,
  now: PropTypes.number.isRequired,
  children: PropTypes.node,
};

export default BookingFacts;
