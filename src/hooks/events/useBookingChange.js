import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { getChangeRange } from '../../helpers/booking.helper.js';
import { bookingFormSchema } from '../../helpers/guestForms.schema.js';
import { omitEqualFields } from '../../helpers/record.helper.js';
import useGuestStores from '../profile/useGuestStores.js';
import useCapabilities from '../useCapabilities.js';
import useServiceAction from '../useServiceAction.js';
import useToast from '../useToast.js';

/** The form that changes `booking`. It sends only edited fields, as the others can be stale. */
const useBookingChange = (booking, now, onSaved) => {
  const { haptics } = useCapabilities();
  const { bookingsStore } = useGuestStores();
  const { showSuccess } = useToast();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(bookingFormSchema),
    mode: 'onChange',
    values: { partySize: booking.partySize, note: booking.note },
    resetOptions: { keepDirtyValues: true },
  });
  const { partySize, note } = useWatch({ control });
  const { runAction, isBusy, failure } = useServiceAction(async (values) => {
    await bookingsStore.changeBooking(booking.id, omitEqualFields(values, booking));
    showSuccess('Booking updated');
    onSaved();
  });

  const isDirty = partySize !== booking.partySize || note.trim() !== booking.note;
  return {
    control,
    partySize,
    range: getChangeRange(booking, now),
    isDirty,
    isBusy,
    // A request that timed out has succeeded if the refreshed booking matches the form.
    failure: isDirty ? failure : null,
    setPartySize(value) {
      haptics.playSelection();
      setValue('partySize', value, { shouldDirty: true });
    },
    saveChanges: () => handleSubmit(runAction)(),
  };
};

export default useBookingChange;
