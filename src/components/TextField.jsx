import PropTypes from 'prop-types';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import useAnnouncement from '../hooks/useAnnouncement.js';
import { styles } from '../styles/textField.styles.js';
import AppText from './AppText.jsx';

/** A labelled input with its error, or else its hint, underneath. */
const TextField = ({ label, hint, error, multiline = false, ...inputProps }) => {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="inkMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        accessibilityHint={error}
        error={Boolean(error)}
        multiline={multiline}
        // iOS moves a multiline input clear of the keyboard only if the input itself does not scroll.
        scrollEnabled={multiline ? false : undefined}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        style={[styles.input, multiline && styles.multiline]}
        {...inputProps}
      />
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="inkMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  error: PropTypes.string,
  multiline: PropTypes.bool,
};

export default TextField;
