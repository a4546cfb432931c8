import useServiceAction from '../useServiceAction.js';
import useToast from '../useToast.js';
import useGuest from './useGuest.js';
import useGuestStores from './useGuestStores.js';

/** Signing out and deleting the account. `onSignedOut` follows either. */
const useAccountActions = (onSignedOut) => {
  const { guestStore } = useGuestStores();
  const { showError, showSuccess } = useToast();
  const hasUnansweredAttempt = useGuest().attempts.some(({ status }) => status !== 'notReceived');

  async function signOut() {
    await guestStore.signOut().catch(() => showError("Couldn't clear everything from this phone"));
    onSignedOut();
  }

  const deletion = useServiceAction(async () => {
    await guestStore.deleteAccount();
    showSuccess('Your account is deleted');
    onSignedOut();
  });

  return { signOut, deletion, hasUnansweredAttempt };
};

export default useAccountActions;
