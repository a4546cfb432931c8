import { useCallback } from 'react';
import useToast from '../useToast.js';
import useRoundsStore from './useRoundsStore.js';

/** Returns a stable `deleteRound(roundId)`, which reports its outcome in a toast and never rejects. */
const useDeleteRound = () => {
  const store = useRoundsStore();
  const { showSuccess, showError } = useToast();
  return useCallback(
    async (roundId) => {
      try {
        await store.deleteRound(roundId);
        showSuccess('Round deleted');
      } catch {
        showError("Couldn't delete the round. Try again.");
      }
    },
    [showError, showSuccess, store],
  );
};

export default useDeleteRound;
