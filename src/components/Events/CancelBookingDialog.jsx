import PropTypes from 'prop-types';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import { formatClubDayAndTime } from '../../helpers/eventTime.helper.js';
import { formatCount } from '../../helpers/text.helper.js';
import useBookingCancellation from '../../hooks/events/useBookingCancellation.js';
import ConfirmDialog from '../ConfirmDialog.jsx';
import FailureNotice from '../FailureNotice.jsx';

function getDialogText({ status, partySize, event }) {
  if (status === 'pending') {
    return {
      title: 'Leave the waiting list?',
      message: "If you join again, you'll start from the end.",
      confirmLabel: 'Yes, leave the list',
      dismissLabel: 'Keep waiting',
    };
  }
  const places = formatCount(partySize, 'place');
  const cutoff = formatClubDayAndTime(event.cancelCutoff);
  return {
    title: 'Cancel this booking?',
    message: `You'll give up ${places}. You can cancel until ${cutoff}.`,
    confirmLabel: 'Yes, cancel booking',
    dismissLabel: 'Keep booking',
  };
}

const CancelBookingDialog = ({ booking, onClose }) => {
  const { runAction, isBusy, failure } = useBookingCancellation(booking);
  return (
    <ConfirmDialog
      {...getDialogText(booking)}
      isBusy={isBusy}
      onConfirm={runAction}
      onDismiss={onClose}
    >
      <FailureNotice failure={failure} />
    </ConfirmDialog>
  );
};

CancelBookingDialog.propTypes = {
  booking: bookingPropType.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default CancelBookingDialog;
