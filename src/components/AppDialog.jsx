import PropTypes from 'prop-types';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import useDialogRegistration from '../hooks/useDialogRegistration.js';
import { styles } from '../styles/appDialog.styles.js';
import AppText from './AppText.jsx';

/**
 * Render it only while it is open. Its children sit in Paper's portal, which is inside the app's
 * providers but outside the navigator, so they take navigation callbacks as props.
 */
const AppDialog = ({ title, onDismiss, children }) => {
  useDialogRegistration();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View role="dialog" aria-label={title} aria-modal style={styles.keyboardSafeArea}>
          <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              <AppText role="heading" variant="titleSmall">
                {title}
              </AppText>
              {children}
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};

AppDialog.propTypes = {
  title: PropTypes.string.isRequired,
  onDismiss: PropTypes.func,
  children: PropTypes.node.isRequired,
};

export default AppDialog;
