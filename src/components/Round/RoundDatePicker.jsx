import dayjs from 'dayjs';
import PropTypes from 'prop-types';
import { ThemeProvider } from 'react-native-paper';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';
import { colors } from '../../theme/index.js';
import { materialTheme } from '../../theme/libraryThemes.js';

const LOCALE = 'en-GB';
const YEARS_OFFERED = 10;
registerTranslation(LOCALE, enGB);

// The picker fades the month's name, which in the muted ink falls below 4.5:1.
const pickerTheme = {
  ...materialTheme,
  colors: { ...materialTheme.colors, onSurfaceVariant: colors.ink },
};

/** Dates are `YYYY-MM-DD`. The picker's Date is local, so only its calendar fields are read. */
const RoundDatePicker = ({ date, onChange, onDismiss }) => {
  function chooseDate({ date: chosenDate }) {
    if (chosenDate) onChange(dayjs(chosenDate).format('YYYY-MM-DD'));
    onDismiss();
  }

  return (
    <ThemeProvider theme={pickerTheme}>
      <DatePickerModal
        visible
        mode="single"
        locale={LOCALE}
        label="Date of the round"
        date={dayjs(date).toDate()}
        startYear={dayjs(date).year() - YEARS_OFFERED}
        endYear={dayjs(date).year() + 1}
        startWeekOnMonday
        allowEditing={false}
        onConfirm={chooseDate}
        onDismiss={onDismiss}
      />
    </ThemeProvider>
  );
};

RoundDatePicker.propTypes = {
  date: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default RoundDatePicker;
