import { bookingPropType } from '../../constants/eventPropTypes.constants.js';
import useCalendarEntry from '../../hooks/events/useCalendarEntry.js';
import useSystemLinks from '../../hooks/useSystemLinks.js';
import ActionButton from '../ActionButton.jsx';
import ConfirmDialog from '../ConfirmDialog.jsx';

const CalendarButton = ({ booking }) => {
  const { addToCalendar, isDenied, dismissDenial } = useCalendarEntry(booking);
  const { openSettings } = useSystemLinks();

  function handleConfirm() {
    dismissDenial();
    openSettings();
  }

  return (
    <>
      <ActionButton
        label="Add to calendar"
        icon="calendar-plus"
        mode="secondary"
        onPress={addToCalendar}
      />
      {isDenied && (
        <ConfirmDialog
          title="Calendar access is off"
          message="Allow it in Settings, or open the calendar file in your confirmation e-mail."
          confirmLabel="Open Settings"
          confirmMode="primary"
          dismissLabel="Not now"
          onConfirm={handleConfirm}
          onDismiss={dismissDenial}
        />
      )}
    </>
  );
};

CalendarButton.propTypes = { booking: bookingPropType.isRequired };

export default CalendarButton;
