import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { layoutStyles } from '../styles/layout.styles.js';
import { styles } from '../styles/toast.styles.js';
import { spacing } from '../theme/index.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

const VISIBLE_MS = 4000;

const renderToast = ({ type, text1 }) => (
  <View style={[styles.toast, styles[type]]}>
    <Icon
      name={type === 'error' ? 'alert-circle-outline' : 'check-circle-outline'}
      color="onAccent"
    />
    <AppText variant="smallStrong" color="onAccent" style={layoutStyles.shrink}>
      {text1}
    </AppText>
  </View>
);

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Shows each new `toast` object once. */
const ToastHost = ({ toast }) => {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    Toast.show({ type: toast.type, text1: toast.text, visibilityTime: VISIBLE_MS });
    AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);
  return (
    <View style={styles.overlay}>
      <ToastManager
        config={TOAST_CONFIG}
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + spacing.xxxl + spacing.md}
      />
    </View>
  );
};

ToastHost.propTypes = {
  toast: PropTypes.shape({ type: PropTypes.string, text: PropTypes.string }).isRequired,
};

export default ToastHost;
