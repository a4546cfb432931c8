import { View } from 'react-native';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { styles } from '../../styles/events/bookingPage.styles.js';
import AppText from '../AppText.jsx';

// Keeps a reference on one line on a 320-point phone.
const MAX_VALUE_SCALE = 1.1;

/** The reference of a confirmed booking, or the position of a waiting one. */
const BookingTicket = ({ booking }) => {
  const isWaiting = booking.status === 'pending';
  return (
    <View style={styles.ticket}>
      <AppText variant="label" color="sandInk" align="center">
        {isWaiting ? 'Your place on the list' : 'Booking reference'}
      </AppText>
      <AppText
        selectable
        variant="figure"
        maxFontSizeMultiplier={MAX_VALUE_SCALE}
        style={!isWaiting && styles.ticketValue}
      >
        {isWaiting ? `Number ${booking.waitingPosition}` : booking.reference}
      </AppText>
    </View>
  );
};

BookingTicket.propTypes = { booking: bookingPropType.isRequired };

export default BookingTicket;
