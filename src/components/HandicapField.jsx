import { Platform } from 'react-native';
import FormField from './FormField.jsx';

// The decimal keypads have no "+", which a plus handicap needs.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' });

/** A FormField in which "+2.4", "19.4" and "19,4" can all be typed. */
const HandicapField = (fieldProps) => (
  <FormField keyboardType={KEYBOARD_TYPE} autoComplete="off" autoCorrect={false} {...fieldProps} />
);

export default HandicapField;
