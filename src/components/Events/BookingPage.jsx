import { useNavigation } from '@react-navigation/native';
import { isLiveBooking } from '../../../common/booking.js';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { cachedQueryPropType } from '../../constants/propTypes.constants.js';
import { formatClubDay, formatEventHours, hasEventEnded } from '../../helpers/eventTime.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import useNow from '../../hooks/useNow.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import ActionButton from '../ActionButton.jsx';
import DetailRow from '../DetailRow.jsx';
import FreshnessNotice from '../FreshnessNotice.jsx';
import Page from '../Page.jsx';
import PageScroll from '../PageScroll.jsx';
import PinnedBar from '../PinnedBar.jsx';
import BookingActions from './BookingActions.jsx';
import BookingEventRow from './BookingEventRow.jsx';
import BookingFacts from './BookingFacts.jsx';
import BookingOutcome from './BookingOutcome.jsx';
import BookingTicket from './BookingTicket.jsx';
import CalendarButton from './CalendarButton.jsx';

/** The success view after booking, and the booking's own page from then on. */
const BookingPage = ({ query, booking }) => {
  const navigation = useNavigation();
  const now = useNow();
  const { isLargeText } = useLayoutSize();
  const { event } = booking;
  const isLive = isLiveBooking(booking);
  const canAddToCalendar = booking.status === 'confirmed' && !hasEventEnded(event, now);

  return (
    <Page>
      <PageScroll endsAt="pinnedBar" query={query}>
        <BookingOutcome booking={booking} now={now} />
        {isLive && <BookingTicket booking={booking} />}
        <FreshnessNotice query={query} />
        <BookingFacts booking={booking} now={now}>
          <BookingEventRow booking={booking} />
          <DetailRow
            icon="calendar-blank-outline"
            title={formatClubDay(event.startsAt)}
            caption={formatEventHours(event)}
          />
          {!isLive && (
            <DetailRow
              icon="ticket-confirmation-outline"
              title={booking.reference}
              caption="Booking reference"
            />
          )}
        </BookingFacts>
        {canAddToCalendar && isLargeText && <CalendarButton booking={booking} />}
        {isLive && <BookingActions booking={booking} now={now} />}
      </PageScroll>
      <PinnedBar>
        {canAddToCalendar && !isLargeText && <CalendarButton booking={booking} />}
        <ActionButton label="Done" style={layoutStyles.fill} onPress={() => navigation.goBack()} />
      </PinnedBar>
    </Page>
  );
};

BookingPage.propTypes = {
  query: cachedQueryPropType.isRequired,
  booking: bookingPropType.isRequired,
};

export default BookingPage;
