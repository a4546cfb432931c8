import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog.jsx';

/** Asks before Back, Android's back button or iOS's swipe leaves a screen with unsaved input. */
const DiscardGuard = ({ hasUnsavedInput, title, message }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
};

DiscardGuard.propTypes = {
  hasUnsavedInput: PropTypes.bool.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
};

export default DiscardGuard;
