import PropTypes from 'prop-types';
import { View } from 'react-native';
import { stylePropType } from '../constants/propTypes.constants.js';
import { styles } from '../styles/segmentedControl.styles.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

const SegmentedControl = ({ label, options, value, style, onChange }) => (
  <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="smallStrong"
              color={isSelected ? 'accent' : 'inkSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const valuePropType = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

SegmentedControl.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ value: valuePropType, label: PropTypes.string }))
    .isRequired,
  value: valuePropType,
  style: stylePropType,
  onChange: PropTypes.func.isRequired,
};

export default SegmentedControl;
