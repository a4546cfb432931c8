import { Pressable } from 'react-native';
import { stylePropType } from '../constants/propTypes.constants.js';
import { layoutStyles } from '../styles/layout.styles.js';

/** A button with the app's pressed state. */
const Touchable = ({ style, ...pressableProps }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && layoutStyles.pressed]}
    {...pressableProps}
  />
);

Touchable.propTypes = { style: stylePropType };

export default Touchable;
