import { useQueryClient } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { GuestContext } from '../context/Guest.context.js';
import useAttemptResolution from '../hooks/events/useAttemptResolution.js';
import useProfileSync from '../hooks/profile/useProfileSync.js';
import usePushRegistration from '../hooks/profile/usePushRegistration.js';
import useCapabilities from '../hooks/useCapabilities.js';
import useToast from '../hooks/useToast.js';
import { clearCachedBookings, createBookingsStore } from '../services/bookings.store.js';
import { createGuestStore } from '../services/guest.store.js';

function createStores(capabilities, queryClient, showError) {
  const guestStore = createGuestStore(capabilities, ({ userId, hasExpired }) => {
    if (hasExpired) showError('Please sign in again to see your bookings');
    return clearCachedBookings(capabilities, queryClient, userId);
  });
  return { guestStore, bookingsStore: createBookingsStore(capabilities, queryClient, guestStore) };
}

const BackgroundTasks = () => {
  useProfileSync();
  usePushRegistration();
  useAttemptResolution();
  return null;
};

const GuestProvider = ({ children }) => {
  const capabilities = useCapabilities();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const [stores] = useState(() => createStores(capabilities, queryClient, showError));
  useEffect(() => {
    stores.guestStore.loadGuest();
  }, [stores]);

  return (
    <GuestContext value={stores}>
      <BackgroundTasks />
      {children}
    </GuestContext>
  );
};

GuestProvider.propTypes = { children: PropTypes.node.isRequired };

export default GuestProvider;
