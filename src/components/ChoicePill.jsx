import PropTypes from 'prop-types';
import { View } from 'react-native';
import { stylePropType } from '../constants/propTypes.constants.js';
import { styles } from '../styles/choicePill.styles.js';
import { layoutStyles } from '../styles/layout.styles.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** Drawn 36 high inside a 44-point target. */
const ChoicePill = ({
  label,
  isSelected = false,
  role = 'radio',
  leading,
  trailingIcon,
  style,
  onPress,
}) => {
  const color = isSelected ? 'onAccent' : 'inkSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leading}
        <AppText variant="smallStrong" color={color} style={layoutStyles.shrink}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
};

ChoicePill.propTypes = {
  label: PropTypes.string.isRequired,
  isSelected: PropTypes.bool,
  role: PropTypes.oneOf(['radio', 'checkbox', 'button']),
  leading: PropTypes.node,
  trailingIcon: PropTypes.string,
  style: stylePropType,
  onPress: PropTypes.func.isRequired,
};

export default ChoicePill;
