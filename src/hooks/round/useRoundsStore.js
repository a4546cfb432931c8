import { useContext } from 'react';
import { RoundsContext } from '../../context/Rounds.context.js';

/** The store of services/rounds.store.js. For hooks; screens go through those. */
const useRoundsStore = () => useContext(RoundsContext);

export default useRoundsStore;
