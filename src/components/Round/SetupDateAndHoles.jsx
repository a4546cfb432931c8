import PropTypes from 'prop-types';
import { useState } from 'react';
import { setupPropType } from '../../constants/round.constants.js';
import { describeHoles, formatRoundDate } from '../../helpers/roundText.helper.js';
import RowCard from '../RowCard.jsx';
import HolesDialog from './HolesDialog.jsx';
import RoundDatePicker from './RoundDatePicker.jsx';
import SetupRow from './SetupRow.jsx';

const SetupDateAndHoles = ({ setup, today, dispatch }) => {
  const [openPicker, setOpenPicker] = useState(null);
  const closePicker = () => setOpenPicker(null);
  const datePattern = setup.date === today ? '[Today], D MMMM YYYY' : 'ddd D MMMM YYYY';
  return (
    <>
      <RowCard>
        <SetupRow
          icon="calendar-blank-outline"
          title="Date"
          value={formatRoundDate(setup.date, datePattern)}
          onPress={() => setOpenPicker('date')}
        />
        <SetupRow
          icon="flag-outline"
          title="Holes"
          value={describeHoles(setup)}
          onPress={() => setOpenPicker('holes')}
        />
      </RowCard>
      {openPicker === 'date' && (
        <RoundDatePicker
          date={setup.date}
          today={today}
          onChange={(date) => dispatch({ type: 'setFields', changes: { date } })}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'holes' && (
        <HolesDialog
          holeSet={setup.holeSet}
          startHole={setup.startHole}
          dispatch={dispatch}
          onDismiss={closePicker}
        />
      )}
    </>
  );
};

SetupDateAndHoles.propTypes = {
  setup: setupPropType.isRequired,
  today: PropTypes.string.isRequired,
  dispatch: PropTypes.func.isRequired,
};

export default SetupDateAndHoles;
