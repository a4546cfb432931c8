import PropTypes from 'prop-types';
import { View } from 'react-native';
import { MAX_FIGURE_SCALE } from '../../constants/round.constants.js';
import { styles } from '../../styles/round/numberPad.styles.js';
import AppText from '../AppText.jsx';
import Touchable from '../Touchable.jsx';

/** Chooses one of `numbers`, five to a row. `captions` labels particular numbers. */
const NumberPad = ({ label, numbers, value, captions = {}, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.pad}>
    {numbers.map((number) => {
      const isSelected = number === value;
      const textProps = {
        color: isSelected ? 'onAccent' : 'ink',
        maxFontSizeMultiplier: MAX_FIGURE_SCALE,
      };
      return (
        <Touchable
          key={number}
          role="radio"
          aria-label={String(number)}
          aria-checked={isSelected}
          onPress={() => onChange(number)}
          style={styles.target}
        >
          <View style={[styles.key, isSelected && styles.selected]}>
            <AppText variant="heading" {...textProps}>
              {number}
            </AppText>
            {captions[number] && (
              <AppText variant="tab" {...textProps}>
                {captions[number]}
              </AppText>
            )}
          </View>
        </Touchable>
      );
    })}
  </View>
);

NumberPad.propTypes = {
  label: PropTypes.string.isRequired,
  numbers: PropTypes.arrayOf(PropTypes.number).isRequired,
  value: PropTypes.number,
  captions: PropTypes.objectOf(PropTypes.string),
  onChange: PropTypes.func.isRequired,
};

export default NumberPad;
