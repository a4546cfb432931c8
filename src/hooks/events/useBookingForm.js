import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getBookingOffer } from '../../helpers/bookingOffer.helper.js';
import { bookingFormSchema } from '../../helpers/guestForms.schema.js';
import { describeFailure } from '../../helpers/refusal.helper.js';
import { findAttempt } from '../../reducers/attempts.reducer.js';
import useGuest from '../profile/useGuest.js';
import useGuestStores from '../profile/useGuestStores.js';
import useSignIn from '../profile/useSignIn.js';
import useCapabilities from '../useCapabilities.js';
import useServiceAction from '../useServiceAction.js';
import useToast from '../useToast.js';
import useConfirmationRedirect from './useConfirmationRedirect.js';

/** Party size, note and the request to book `event`, with sign-in on the way when it is needed. */
const useBookingForm = (event, booking, now) => {
  const { haptics } = useCapabilities();
  const { bookingsStore, guestStore } = useGuestStores();
  const attempt = findAttempt(useGuest().attempts, event.id);
  const [sentKey, setSentKey] = useState(attempt?.idempotencyKey);
  useConfirmationRedirect(booking, sentKey);

  const signIn = useSignIn();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { runAction, clearFailure, failure } = useServiceAction(async (request) => {
    try {
      setSentKey(await bookingsStore.submitBooking(request));
    } catch (error) {
      // A guest who has left the screen must still hear of a refusal.
      if (!navigation.isFocused()) {
        showError(`${request.eventTitle} wasn't booked. ${describeFailure(error).title}`);
      }
      throw error;
    }
  });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(bookingFormSchema),
    mode: 'onChange',
    defaultValues: {
      partySize: attempt?.partySize ?? 1,
      isWaitingList: attempt?.isWaitingList ?? false,
      note: attempt?.note ?? '',
    },
  });
  const choice = useWatch({ control });
  const offer = getBookingOffer(event, choice, now);

  // An `already_booked` refusal is out of date once that booking is cancelled.
  const hasBooking = booking !== undefined;
  useEffect(() => {
    if (!hasBooking) clearFailure();
  }, [clearFailure, hasBooking]);

  // So is an `event_full` refusal once a full event has places again.
  const isFull = event.placesLeft === 0;
  useEffect(() => {
    if (!isFull) clearFailure();
  }, [clearFailure, isFull]);

  function submitOffer({ note }) {
    const { partySize, isWaitingList } = offer;
    const request = { eventId: event.id, eventTitle: event.title, partySize, isWaitingList, note };
    Keyboard.dismiss();
    signIn.requireSignIn(() => runAction(request));
  }

  function resendAttempt() {
    // The attempt is gone if a different guest has just signed in.
    const ownAttempt = findAttempt(guestStore.getGuest().attempts, event.id);
    if (ownAttempt) runAction(ownAttempt);
  }

  const note = choice.note.trim();
  return {
    control,
    offer,
    attempt,
    signIn,
    refusal: failure,
    hasUnsavedNote: note !== '' && note !== attempt?.note,
    setPartySize(partySize) {
      haptics.playSelection();
      setValue('partySize', partySize);
    },
    setIsWaitingList: (isWaitingList) => setValue('isWaitingList', isWaitingList),
    submitForm: () => handleSubmit(submitOffer)(),
    retryAttempt: () => signIn.requireSignIn(resendAttempt),
  };
};

export default useBookingForm;
