import PropTypes from 'prop-types';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addMonths, getMonth } from '../../helpers/calendarMonth.helper.js';
import { formatRoundDate } from '../../helpers/roundText.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles as dialogStyles } from '../../styles/round/dialog.styles.js';
import { styles } from '../../styles/round/roundDatePicker.styles.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import IconAction from '../IconAction.jsx';
import MonthCalendar from './MonthCalendar.jsx';

/** A full-width sheet, because seven 44-point days do not fit an AppDialog on a 320-point screen. */
const RoundDatePicker = ({ date, today, onChange, onDismiss }) => {
  const [month, setMonth] = useState(getMonth(date));
  const insets = useSafeAreaInsets();
  const { height, isLargeText } = useLayoutSize();

  function chooseDate(chosenDate) {
    onChange(chosenDate);
    onDismiss();
  }

  return (
    <Portal>
      <View role="dialog" aria-label="Date of the round" aria-modal style={layoutStyles.fill}>
        <Modal
          visible
          onDismiss={onDismiss}
          style={styles.overlay}
          contentContainerStyle={styles.sheet}
        >
          <ScrollView
            bounces={false}
            style={{ maxHeight: height - insets.top }}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
          >
            <View style={layoutStyles.row}>
              <IconAction
                icon="chevron-left"
                label="Previous month"
                onPress={() => setMonth(addMonths(month, -1))}
              />
              <AppText
                role="heading"
                aria-live="polite"
                variant="titleSmall"
                align="center"
                style={layoutStyles.fill}
              >
                {formatRoundDate(month, isLargeText ? 'MMM YYYY' : 'MMMM YYYY')}
              </AppText>
              <IconAction
                icon="chevron-right"
                label="Next month"
                onPress={() => setMonth(addMonths(month, 1))}
              />
            </View>
            <MonthCalendar month={month} selectedDate={date} today={today} onChange={chooseDate} />
            <View style={[dialogStyles.buttonRow, styles.buttons]}>
              <ActionButton
                label="Cancel"
                mode="secondary"
                onPress={onDismiss}
                style={dialogStyles.rowButton}
              />
              <ActionButton
                label="Today"
                mode="secondary"
                onPress={() => chooseDate(today)}
                style={dialogStyles.rowButton}
              />
            </View>
          </ScrollView>
        </Modal>
      </View>
    </Portal>
  );
};

RoundDatePicker.propTypes = {
  date: PropTypes.string.isRequired,
  today: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default RoundDatePicker;
