import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { getChangeRange } from '../../helpers/booking.helper.js';
import { bookingFormSchema } from '../../helpers/guestForms.schema.js';
import useGuestStores from '../profile/useGuestStores.js';
import useCapabilities from '../useCapabilities.js';
import useServiceAction from '../useServiceAction.js';
import useToast from '../useToast.js';

/** The form that changes the party size or note of `booking`. */
const useBookingChange = (booking, now, onSaved) => {
  const { haptics } = useCapabilities();
  const { bookingsStore } = useGuestStores();
  const { showSuccess } = useToast();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(bookingFormSchema),
    mode: 'onChange',
    defaultValues: { partySize: booking.partySize, note: booking.note },
  });
  const { runAction, isBusy, failure } = useServiceAction(async (changes) => {
    await bookingsStore.changeBooking(booking.id, changes);
    showSuccess('Booking updated');
    onSaved();
  });

  return {
    control,
    partySize: useWatch({ control, name: 'partySize' }),
    range: getChangeRange(booking, now),
    isDirty: formState.isDirty,
    isBusy,
    failure,
    setPartySize(partySize) {
      haptics.playSelection();
      setValue('partySize', partySize, { shouldDirty: true });
    },
    saveChanges: () => handleSubmit(runAction)(),
  };
};

export default useBookingChange;
