import { useEffect, useSyncExternalStore } from 'react';
import { ALL_ROUNDS } from '../../services/roundIndex.js';
import useRoundsStore from './useRoundsStore.js';

const subscribeToNothing = () => () => {};

/**
 * `{ rounds, unreadableCount, isLoading, hasFailed, retry }`, newest first. `scope` is a year (its
 * finished rounds), 'inProgress', or omitted for every round. Only that scope's records are read.
 */
const useRounds = (scope = ALL_ROUNDS, { isSubscribed = true } = {}) => {
  const { index, loadKeys, loadRounds } = useRoundsStore();
  const scopeName = String(scope);
  const roundList = useSyncExternalStore(isSubscribed ? index.subscribe : subscribeToNothing, () =>
    index.getRoundList(scopeName),
  );
  useEffect(() => {
    loadRounds(scopeName);
  }, [loadRounds, scopeName, roundList.isLoading]);
  return { ...roundList, retry: loadKeys };
};

export default useRounds;
