import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import useBookingChange from '../../hooks/events/useBookingChange.js';
import useIsOnline from '../../hooks/useIsOnline.js';
import { styles } from '../../styles/appDialog.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import ConfirmDialog from '../ConfirmDialog.jsx';
import FailureNotice from '../FailureNotice.jsx';
import NoteField from './NoteField.jsx';
import PartySizeStepper from './PartySizeStepper.jsx';

const formatRange = ({ min, max }) => (min === max ? "Can't change now" : `From ${min} to ${max}`);

const ChangeBookingDialog = ({ booking, now, onClose }) => {
  const form = useBookingChange(booking, now, onClose);
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    // A request in flight cannot be discarded, and only this dialog can show its failure.
    if (form.isBusy) return;
    if (form.isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Discard your changes?"
        message="Your booking will stay as it was."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        onConfirm={onClose}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <AppDialog title="Change your booking" onDismiss={requestClose}>
      <PartySizeStepper
        value={form.partySize}
        range={form.range}
        caption={formatRange(form.range)}
        onChange={form.setPartySize}
      />
      <NoteField control={form.control} />
      <FailureNotice failure={form.failure} />
      <View style={styles.actions}>
        <ActionButton
          label="Save changes"
          disabled={!isOnline || !form.isDirty}
          isBusy={form.isBusy}
          onPress={form.saveChanges}
        />
        <ActionButton
          label="Close"
          mode="secondary"
          disabled={form.isBusy}
          onPress={requestClose}
        />
      </View>
    </AppDialog>
  );
};

ChangeBookingDialog.propTypes = {
  booking: bookingPropType.isRequired,
  now: PropTypes.number.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default ChangeBookingDialog;
