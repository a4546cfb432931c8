import PropTypes from 'prop-types';
import { View } from 'react-native';
import { MAX_FIGURE_SCALE } from '../../constants/round.constants.js';
import { SIDES } from '../../golf/index.js';
import { SIDE_TEXT_COLORS, styles } from '../../styles/round/side.styles.js';
import AppText from '../AppText.jsx';
import Touchable from '../Touchable.jsx';

const SideToggle = ({ label, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {SIDES.map((side) => (
      <Touchable
        key={side}
        role="radio"
        aria-label={`Side ${side}, ${label}`}
        aria-checked={side === value}
        onPress={() => onChange(side)}
        style={styles.target}
      >
        <View style={[styles.segment, side === value && styles[side]]}>
          <AppText
            variant="smallStrong"
            color={side === value ? SIDE_TEXT_COLORS[side] : 'inkSecondary'}
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          >
            {side}
          </AppText>
        </View>
      </Touchable>
    ))}
  </View>
);

SideToggle.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.oneOf(SIDES).isRequired,
  onChange: PropTypes.func.isRequired,
};

export default SideToggle;
