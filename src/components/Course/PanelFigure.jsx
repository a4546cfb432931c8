import PropTypes from 'prop-types';
import { View } from 'react-native';
import { unitPropType } from '../../constants/coursePropTypes.constants.js';
import { stylePropType } from '../../constants/propTypes.constants.js';
import { describeDistance, formatDistance } from '../../helpers/distanceText.helper.js';
import { UNIT_SYMBOLS } from '../../helpers/length.helper.js';
import { MAX_TEXT_SCALE, styles } from '../../styles/course/distancePanel.styles.js';
import AppText from '../AppText.jsx';

const VARIANTS_BY_SIZE = { inline: 'figureSmall', medium: 'figure', large: 'figureGuide' };
const MAX_LARGE_DIGITS = 3;

const PanelFigure = ({ label, yards, unit, size, color = 'onAccent', style }) => {
  const value = formatDistance(yards, unit);
  const isTooWide = size === 'large' && value.length > MAX_LARGE_DIGITS;
  return (
    <View
      accessible
      role="group"
      aria-label={describeDistance(label, yards, unit)}
      style={[size === 'inline' ? styles.inlineFigure : styles.stackedFigure, style]}
    >
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant={VARIANTS_BY_SIZE[isTooWide ? 'medium' : size]}
        color={color}
        maxFontSizeMultiplier={1}
      >
        {value}
      </AppText>
      {size === 'large' && (
        <AppText variant="smallStrong" color={color} maxFontSizeMultiplier={1} style={styles.unit}>
          {UNIT_SYMBOLS[unit]}
        </AppText>
      )}
    </View>
  );
};

PanelFigure.propTypes = {
  label: PropTypes.string.isRequired,
  yards: PropTypes.number,
  unit: unitPropType.isRequired,
  size: PropTypes.oneOf(Object.keys(VARIANTS_BY_SIZE)).isRequired,
  color: PropTypes.string,
  style: stylePropType,
};

export default PanelFigure;
