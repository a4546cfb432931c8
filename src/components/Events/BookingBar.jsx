import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { bookingPropType, eventPropType } from '../../constants/eventPropTypes.constants.js';
import { ROUTES } from '../../constants/routes.constants.js';
import { describeBookingStatus } from '../../helpers/booking.helper.js';
import {
  describeOfferWarning,
  describeUnavailability,
  formatOfferAction,
} from '../../helpers/bookingOffer.helper.js';
import { ATTEMPT_NOTICES } from '../../helpers/refusal.helper.js';
import useIsOnline from '../../hooks/useIsOnline.js';
import SummaryBar from './SummaryBar.jsx';

const OFFLINE_SUMMARY = { title: "You're offline", caption: 'Connect to book' };

/** The bar under an event: its one action, and the answer to the last request. */
const BookingBar = ({ event, booking, form, now }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { attempt, offer, refusal } = form;
  const refusalNotice = refusal && { ...refusal, tone: 'danger', icon: 'alert-circle-outline' };

  if (booking) {
    const title = booking.status === 'pending' ? "You're waiting" : "You're booked";
    const onPress = () =>
      navigation.navigate(ROUTES.BOOKING, { bookingId: booking.id }, { pop: true });
    return (
      <SummaryBar
        notice={refusalNotice}
        summary={{ title, caption: describeBookingStatus(booking) }}
        action={{ label: 'View booking', onPress }}
      />
    );
  }

  const isUnconfirmed = attempt?.status === 'unconfirmed';
  const isBusy = attempt?.status === 'sending';
  if (!offer && !isUnconfirmed && !isBusy) {
    return (
      <SummaryBar
        notice={describeUnavailability(event, now)}
        summary={{ title: 'Any questions?', caption: 'The club can help' }}
        action={{
          label: 'Contact the club',
          mode: 'secondary',
          onPress: () => navigation.navigate(ROUTES.CLUB),
        }}
      />
    );
  }

  const action = isUnconfirmed
    ? { label: 'Try again', onPress: form.retryAttempt }
    : { label: formatOfferAction(isBusy ? attempt : offer), onPress: form.submitForm };
  const { partySize } = isUnconfirmed || isBusy ? attempt : offer;
  const summary = { title: event.priceText, caption: `Party of ${partySize}` };
  return (
    <SummaryBar
      notice={
        refusalNotice ?? ATTEMPT_NOTICES[attempt?.status] ?? describeOfferWarning(event, offer, now)
      }
      summary={isOnline ? summary : OFFLINE_SUMMARY}
      action={{ ...action, isBusy, disabled: !isOnline }}
    />
  );
};

BookingBar.propTypes = {
  event: eventPropType.isRequired,
  booking: bookingPropType,
  form: PropTypes.object.isRequired,
  now: PropTypes.number.isRequired,
};

export default BookingBar;
