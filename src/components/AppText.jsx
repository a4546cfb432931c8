import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { stylePropType } from '../constants/propTypes.constants.js';
import { colors, typography } from '../theme/index.js';

// Like the system text styles, large type grows less than body text does.
const MAX_TEXT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 38;

const getMaxScale = ({ fontSize }) =>
  Math.max(1, Math.min(MAX_TEXT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));

const AppText = ({ variant = 'body', color = 'ink', align, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={getMaxScale(typography[variant])}
    style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    {...textProps}
  />
);

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(typography)),
  color: PropTypes.oneOf(Object.keys(colors)),
  align: PropTypes.oneOf(['left', 'center', 'right']),
  style: stylePropType,
};

export default AppText;
