import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../styles/appDialog.styles.js';
import ActionButton from './ActionButton.jsx';
import AppDialog from './AppDialog.jsx';
import AppText from './AppText.jsx';

/** While `isBusy` it cannot be dismissed, because the confirmed action would still go ahead. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  dismissLabel,
  confirmMode = 'danger',
  isBusy = false,
  onConfirm,
  onDismiss,
  children,
}) => (
  <AppDialog title={title} onDismiss={isBusy ? undefined : onDismiss}>
    <AppText color="inkSecondary">{message}</AppText>
    {children}
    <View style={styles.actions}>
      <ActionButton label={confirmLabel} mode={confirmMode} isBusy={isBusy} onPress={onConfirm} />
      <ActionButton label={dismissLabel} mode="secondary" disabled={isBusy} onPress={onDismiss} />
    </View>
  </AppDialog>
);

ConfirmDialog.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  dismissLabel: PropTypes.string.isRequired,
  confirmMode: PropTypes.oneOf(['danger', 'primary']),
  isBusy: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
  children: PropTypes.node,
};

export default ConfirmDialog;
