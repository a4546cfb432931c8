import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { findCancellationRefusal } from '../../../common/booking.js';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { hasEventEnded } from '../../helpers/eventTime.helper.js';
import { styles } from '../../styles/events/bookingPage.styles.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import ActionButton from '../ActionButton.jsx';
import CancelBookingDialog from './CancelBookingDialog.jsx';
import ChangeBookingDialog from './ChangeBookingDialog.jsx';

/** Change and Cancel for a live booking. Cancel is hidden from the event's `cancelCutoff`. */
const BookingActions = ({ booking, now }) => {
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  if (hasEventEnded(booking.event, now)) return null;

  return (
    <View style={[layoutStyles.wrappingRow, styles.actions]}>
      <ActionButton label="Change booking" mode="text" onPress={() => setOpenDialog('change')} />
      {!findCancellationRefusal(booking.event, booking, now) && (
        <ActionButton
          label={booking.status === 'pending' ? 'Leave waiting list' : 'Cancel booking'}
          mode="dangerText"
          onPress={() => setOpenDialog('cancel')}
        />
      )}
      {openDialog === 'change' && (
        <ChangeBookingDialog booking={booking} now={now} onClose={closeDialog} />
      )}
      {openDialog === 'cancel' && <CancelBookingDialog booking={booking} onClose={closeDialog} />}
    </View>
  );
};

BookingActions.propTypes = {
  booking: bookingPropType.isRequired,
  now: PropTypes.number.isRequired,
};

export default BookingActions;
