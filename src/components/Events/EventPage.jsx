import { useNavigation } from '@react-navigation/native';
import { bookingPropType, eventPropType } from '../../constants/eventPropTypes.constants.js';
import { cachedQueryPropType } from '../../constants/propTypes.constants.js';
import { ROUTES } from '../../constants/routes.constants.js';
import useBookingForm from '../../hooks/events/useBookingForm.js';
import useNow from '../../hooks/useNow.js';
import DetailRow from '../DetailRow.jsx';
import DiscardGuard from '../DiscardGuard.jsx';
import FreshnessNotice from '../FreshnessNotice.jsx';
import HeroPage from '../HeroPage.jsx';
import PageTitle from '../PageTitle.jsx';
import Paragraphs from '../Paragraphs.jsx';
import SignInDialog from '../Profile/SignInDialog.jsx';
import RowCard from '../RowCard.jsx';
import SectionHeading from '../SectionHeading.jsx';
import BookingActions from './BookingActions.jsx';
import BookingBar from './BookingBar.jsx';
import BookingFacts from './BookingFacts.jsx';
import BookingForm from './BookingForm.jsx';
import EventFacts from './EventFacts.jsx';

/** An event with the guest's live `booking`, or else with the form that makes one. */
const EventPage = ({ query, event, booking }) => {
  const navigation = useNavigation();
  const now = useNow();
  const form = useBookingForm(event, booking, now);
  const isUnconfirmed = !booking && form.attempt?.status === 'unconfirmed';
  const isFormShown = !booking && !isUnconfirmed && form.offer !== null;

  return (
    <HeroPage
      barTitle="Event"
      imageUrl={event.imageUrl}
      fallback="club"
      query={query}
      footer={<BookingBar event={event} booking={booking} form={form} now={now} />}
    >
      <PageTitle title={event.title} />
      <FreshnessNotice query={query} />
      <Paragraphs text={event.description} />
      <EventFacts event={event} now={now} />
      {booking && (
        <>
          <SectionHeading title="Your booking" />
          <BookingFacts booking={booking} now={now} />
          <BookingActions booking={booking} now={now} />
        </>
      )}
      {isUnconfirmed && (
        <RowCard>
          <DetailRow
            icon="ticket-confirmation-outline"
            title="Check My Bookings"
            caption="Trying again can never book you twice"
            onPress={() => navigation.navigate(ROUTES.MY_BOOKINGS, undefined, { pop: true })}
          />
        </RowCard>
      )}
      {isFormShown && <BookingForm event={event} form={form} now={now} />}
      <SignInDialog signIn={form.signIn} />
      <DiscardGuard
        hasUnsavedInput={isFormShown && form.hasUnsavedNote}
        title="Discard your note?"
        message="You haven't booked yet, so the club won't see it."
      />
    </HeroPage>
  );
};

EventPage.propTypes = {
  query: cachedQueryPropType.isRequired,
  event: eventPropType.isRequired,
  booking: bookingPropType,
};

export default EventPage;
