import useGuest from '../profile/useGuest.js';
import useGuestStores from '../profile/useGuestStores.js';

/** The guest's booking requests that are unconfirmed or were not received. */
const useAttempts = () => {
  const { bookingsStore } = useGuestStores();
  return {
    attempts: useGuest().attempts.filter(({ status }) => status !== 'sending'),
    dismissAttempt: ({ idempotencyKey }) => bookingsStore.removeAttempt(idempotencyKey),
  };
};

export default useAttempts;
