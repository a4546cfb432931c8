import PropTypes from 'prop-types';
import { useState } from 'react';
import useAccountActions from '../../hooks/profile/useAccountActions.js';
import useProfile from '../../hooks/profile/useProfile.js';
import ActionButton from '../ActionButton.jsx';
import ConfirmDialog from '../ConfirmDialog.jsx';
import FailureNotice from '../FailureNotice.jsx';
import Notice from '../Notice.jsx';

const AccountActions = ({ hasUnsavedInput, onSignedOut }) => {
  const { isSynced } = useProfile();
  const { signOut, deletion, hasUnansweredAttempt } = useAccountActions(onSignedOut);
  const [openDialog, setOpenDialog] = useState(null);

  function closeDialog() {
    setOpenDialog(null);
    deletion.clearFailure();
  }

  return (
    <>
      <ActionButton label="Sign out" mode="secondary" onPress={() => setOpenDialog('signOut')} />
      <ActionButton
        label="Delete account"
        mode="dangerText"
        onPress={() => setOpenDialog('delete')}
      />
      {openDialog === 'signOut' && (
        <ConfirmDialog
          title="Sign out?"
          message="Your details and bookings leave this phone, and come back when you sign in. Your rounds stay here."
          confirmLabel="Yes, sign out"
          confirmMode="primary"
          dismissLabel="Stay signed in"
          onConfirm={signOut}
          onDismiss={closeDialog}
        >
          {hasUnansweredAttempt && (
            <Notice
              title="A booking is still unconfirmed"
              message="Signing out doesn't cancel it. If it went through, the club e-mails you."
            />
          )}
          {(hasUnsavedInput || !isSynced) && (
            <Notice
              title="Your latest changes may be lost"
              message="They haven't reached the club yet."
            />
          )}
        </ConfirmDialog>
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete your account?"
          message="The club cancels your upcoming bookings and erases your details. This can't be undone. Your rounds stay on this phone."
          confirmLabel="Yes, delete account"
          dismissLabel="Keep account"
          isBusy={deletion.isBusy}
          onConfirm={deletion.runAction}
          onDismiss={closeDialog}
        >
          <FailureNotice failure={deletion.failure} />
        </ConfirmDialog>
      )}
    </>
  );
};

AccountActions.propTypes = {
  hasUnsavedInput: PropTypes.bool.isRequired,
  onSignedOut: PropTypes.func.isRequired,
};

export default AccountActions;
