import PropTypes from 'prop-types';
import { View } from 'react-native';
import { MAX_FIGURE_SCALE } from '../../constants/round.constants.js';
import { listCalendarCells } from '../../helpers/calendarMonth.helper.js';
import { formatRoundDate } from '../../helpers/roundText.helper.js';
import { styles } from '../../styles/round/roundDatePicker.styles.js';
import AppText from '../AppText.jsx';
import Touchable from '../Touchable.jsx';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const MonthCalendar = ({ month, selectedDate, today, onChange }) => (
  <>
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          variant="captionStrong"
          color="inkSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={styles.weekday}
        >
          {weekday}
        </AppText>
      ))}
    </View>
    <View role="radiogroup" aria-label="Day" style={styles.days}>
      {listCalendarCells(month).map((date, index) => {
        if (date === null) return <View key={index} style={styles.cell} />;
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatRoundDate(date, 'dddd D MMMM YYYY')}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={styles.cell}
          >
            <View
              style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'onAccent' : 'ink'}
                maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              >
                {formatRoundDate(date, 'D')}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  </>
);

MonthCalendar.propTypes = {
  month: PropTypes.string.isRequired,
  selectedDate: PropTypes.string.isRequired,
  today: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default MonthCalendar;
