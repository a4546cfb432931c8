import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { styles } from '../../styles/season/seasonPage.styles.js';
import ChoicePill from '../ChoicePill.jsx';

const YearPicker = ({ years, selectedYear, onSelect }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Season"
    showsHorizontalScrollIndicator={false}
    style={styles.yearScroll}
    contentContainerStyle={styles.years}
  >
    {years.map((year) => (
      <ChoicePill
        key={year}
        label={String(year)}
        isSelected={year === selectedYear}
        onPress={() => onSelect(year)}
      />
    ))}
  </ScrollView>
);

YearPicker.propTypes = {
  years: PropTypes.arrayOf(PropTypes.number).isRequired,
  selectedYear: PropTypes.number.isRequired,
  onSelect: PropTypes.func.isRequired,
};

export default YearPicker;
