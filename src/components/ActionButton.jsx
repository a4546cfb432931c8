import PropTypes from 'prop-types';
import { ActivityIndicator } from 'react-native';
import { stylePropType } from '../constants/propTypes.constants.js';
import { styles } from '../styles/actionButton.styles.js';
import { layoutStyles } from '../styles/layout.styles.js';
import { colors } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const MODES = {
  primary: { color: 'onAccent', variant: 'bodyStrong', style: styles.primary },
  secondary: { color: 'ink', variant: 'bodyStrong', style: styles.secondary },
  danger: { color: 'onAccent', variant: 'bodyStrong', style: styles.danger },
  pill: { color: 'accent', variant: 'smallStrong', style: styles.pill },
  text: { color: 'accent', variant: 'bodyStrong', style: styles.text },
  dangerText: { color: 'danger', variant: 'bodyStrong', style: styles.text },
};

/** Unlike Paper's Button, the label wraps, so large text is never cut off. */
const ActionButton = ({
  label,
  mode = 'primary',
  icon,
  trailingIcon,
  disabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) => {
  const appearance = MODES[mode];
  const color = disabled ? 'inkMuted' : appearance.color;
  const isDimmed = disabled && appearance.style !== styles.text;
  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, appearance.style, isDimmed && styles.disabled, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={appearance.variant}
        color={color}
        align="center"
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
};

ActionButton.propTypes = {
  label: PropTypes.string.isRequired,
  mode: PropTypes.oneOf(Object.keys(MODES)),
  icon: PropTypes.string,
  trailingIcon: PropTypes.string,
  disabled: PropTypes.bool,
  isBusy: PropTypes.bool,
  style: stylePropType,
};

export default ActionButton;
