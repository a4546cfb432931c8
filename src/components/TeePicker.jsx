import PropTypes from 'prop-types';
import { View } from 'react-native';
import { capitalise } from '../helpers/text.helper.js';
import { styles } from '../styles/teePicker.styles.js';
import { teeColors } from '../theme/index.js';
import ChoicePill from './ChoicePill.jsx';

const TeePicker = ({ teeNames, value, label = 'Tees', onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {teeNames.map((teeName) => {
      const backgroundColor = teeColors[teeName.toLowerCase()];
      return (
        <ChoicePill
          key={teeName}
          label={capitalise(teeName)}
          isSelected={teeName === value}
          leading={backgroundColor && <View style={[styles.swatch, { backgroundColor }]} />}
          onPress={() => onChange(teeName)}
          style={styles.pill}
        />
      );
    })}
  </View>
);

TeePicker.propTypes = {
  teeNames: PropTypes.arrayOf(PropTypes.string).isRequired,
  value: PropTypes.string,
  label: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};

export default TeePicker;
