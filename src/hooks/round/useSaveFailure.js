import { useSyncExternalStore } from 'react';
import useRoundsStore from './useRoundsStore.js';

/** Whether a change to a round is waiting for a write that failed. */
const useSaveFailure = () => {
  const { saveFailure, retrySave } = useRoundsStore();
  const hasFailed = useSyncExternalStore(saveFailure.subscribe, saveFailure.getValue);
  return { hasFailed, retrySave };
};

export default useSaveFailure;
