import PropTypes from 'prop-types';
import { stylePropType } from '../constants/propTypes.constants.js';
import { styles } from '../styles/iconAction.styles.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** An icon-only button. `label` is what a screen reader announces. */
const IconAction = ({
  icon,
  label,
  mode = 'plain',
  color = 'ink',
  disabled = false,
  style,
  onPress,
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, styles[mode], style]}
  >
    <Icon name={icon} size={24} color={disabled ? 'border' : color} />
  </Touchable>
);

IconAction.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  mode: PropTypes.oneOf(['plain', 'raised', 'outlined']),
  color: PropTypes.string,
  disabled: PropTypes.bool,
  style: stylePropType,
  onPress: PropTypes.func.isRequired,
};

export default IconAction;
