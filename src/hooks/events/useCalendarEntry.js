import { useState } from 'react';
import { buildCalendarEntry } from '../../helpers/booking.helper.js';
import useCapabilities from '../useCapabilities.js';
import useClubContent from '../useClubContent.js';
import useServiceAction from '../useServiceAction.js';
import useToast from '../useToast.js';

const useCalendarEntry = (booking) => {
  const { calendar } = useCapabilities();
  const club = useClubContent('club').data;
  const { showError, showSuccess } = useToast();
  const [isDenied, setIsDenied] = useState(false);

  // iOS rejects a second call while its form is open.
  const { runAction: addToCalendar } = useServiceAction(async () => {
    try {
      const result = await calendar.addEvent(buildCalendarEntry(booking, club));
      setIsDenied(result === 'denied');
      if (result === 'saved') showSuccess('Added to your calendar');
    } catch {
      showError("Couldn't open a calendar on this phone");
    }
  });

  return { addToCalendar, isDenied, dismissDenial: () => setIsDenied(false) };
};

export default useCalendarEntry;
