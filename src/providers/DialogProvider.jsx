import PropTypes from 'prop-types';
import { useCallback, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DialogContext } from '../context/Dialog.context.js';
import { layoutStyles } from '../styles/layout.styles.js';
import { materialTheme } from '../theme/libraryThemes.js';

/** Hosts Paper's dialogs above `children`. */
const DialogProvider = ({ children }) => {
  const [openCount, setOpenCount] = useState(0);
  const registerDialog = useCallback(() => {
    // A KeyboardAvoidingView that mounts under an open keyboard gets no event and stays covered.
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, []);

  // Android ignores `aria-modal`, so TalkBack would reach the controls behind a dialog.
  const isScreenHidden = Platform.OS === 'android' && openCount > 0;
  return (
    <DialogContext value={registerDialog}>
      <PaperProvider theme={materialTheme}>
        <View
          collapsable={false}
          importantForAccessibility={isScreenHidden ? 'no-hide-descendants' : 'auto'}
          style={layoutStyles.fill}
        >
          {children}
        </View>
      </PaperProvider>
    </DialogContext>
  );
};

DialogProvider.propTypes = { children: PropTypes.node.isRequired };

export default DialogProvider;
