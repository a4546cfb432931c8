import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { ROUTES } from '../../constants/routes.constants.js';
import { BOOKING_BADGES } from '../../helpers/booking.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { styles, THUMBNAIL_WIDTH } from '../../styles/events/bookingPage.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Badge from '../Badge.jsx';
import ClubImage from '../ClubImage.jsx';
import Touchable from '../Touchable.jsx';

/** A booking's event and status. It opens the event. */
const BookingEventRow = ({ booking }) => {
  const navigation = useNavigation();
  const { isLargeText } = useLayoutSize();
  const { event } = booking;
  const openEvent = () => navigation.navigate(ROUTES.EVENT, { eventId: event.id }, { pop: true });
  return (
    <Touchable onPress={openEvent} style={styles.eventRow}>
      {!isLargeText && (
        <ClubImage
          url={event.imageUrl}
          width={THUMBNAIL_WIDTH}
          fallback="club"
          style={styles.thumbnail}
        />
      )}
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <View style={styles.eventText}>
          <AppText variant="bodyStrong">{event.title}</AppText>
          {event.venue ? (
            <AppText variant="small" color="inkSecondary">
              {event.venue}
            </AppText>
          ) : null}
        </View>
        <Badge {...BOOKING_BADGES[booking.status]} />
      </View>
    </Touchable>
  );
};

BookingEventRow.propTypes = { booking: bookingPropType.isRequired };

export default BookingEventRow;
