import useToast from '../useToast.js';
import useGuestStores from './useGuestStores.js';
import useServiceAction from '../useServiceAction.js';

/** Signing out and deleting the account. `onSignedOut` follows either. */
const useAccountActions = (onSignedOut) => {
  const { guestStore } = useGuestStores();
  const { showError, showSuccess } = useToast();

  async function signOut() {
    await guestStore.signOut().catch(() => showError("Couldn't clear everything from this phone"));
    onSignedOut();
  }

  const deletion = useServiceAction(async () => {
    await guestStore.deleteAccount();
    showSuccess('Your account is deleted');
    onSignedOut();
  });

  return { signOut, deletion };
};

export default useAccountActions;
