import PropTypes from 'prop-types';
import { View } from 'react-native';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { TONES } from '../../constants/tones.constants.js';
import { BOOKING_BADGES, describeBookingOutcome } from '../../helpers/booking.helper.js';
import useProfile from '../../hooks/profile/useProfile.js';
import { styles } from '../../styles/events/bookingPage.styles.js';
import { colors } from '../../theme/index.js';
import AppText from '../AppText.jsx';
import BackButton from '../BackButton.jsx';
import Icon from '../Icon.jsx';

/** The top of a booking's page: where the booking stands, in a mark and two lines. */
const BookingOutcome = ({ booking, now }) => {
  const { profile } = useProfile();
  const { icon, title, message } = describeBookingOutcome(booking, profile.name, now);
  const { color, backgroundColor } = TONES[BOOKING_BADGES[booking.status].tone];
  return (
    <View style={styles.outcome}>
      <BackButton style={styles.back} />
      <View style={[styles.ring, { backgroundColor }]}>
        <View style={[styles.disc, { backgroundColor: colors[color] }]}>
          <Icon name={icon} size={52} color="onAccent" />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="inkSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
};

BookingOutcome.propTypes = {
  booking: bookingPropType.isRequired,
  now: PropTypes.number.isRequired,
};

export default BookingOutcome;
