import PropTypes from 'prop-types';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../styles/page.styles.js';

/**
 * The root of every screen. Android draws edge to edge and does not resize the window for the
 * keyboard, so both platforms pad.
 */
const Page = ({ isUnderStatusBar = false, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, !isUnderStatusBar && { paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
};

Page.propTypes = { isUnderStatusBar: PropTypes.bool, children: PropTypes.node.isRequired };

export default Page;
