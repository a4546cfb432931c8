import { useContext } from 'react';
import { GuestContext } from '../../context/Guest.context.js';

/** Returns `{ guestStore, bookingsStore }`. For hooks; screens go through those. */
const useGuestStores = () => useContext(GuestContext);

export default useGuestStores;
