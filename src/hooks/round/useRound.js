import { useEffect, useSyncExternalStore } from 'react';
import useRoundsStore from './useRoundsStore.js';

function getRoundStatus(entry, indexStatus) {
  if (!entry) return indexStatus === 'ready' ? 'missing' : indexStatus;
  if (entry.round === undefined) return 'loading';
  return entry.round === null ? 'unreadable' : 'ready';
}

/** `status` is 'loading', 'ready', 'missing', 'unreadable' or 'failed'; `round` is set when ready. */
const useRound = (roundId) => {
  const { index, loadKeys, loadRound } = useRoundsStore();
  const entry = useSyncExternalStore(index.subscribe, () => index.getEntry(roundId));
  const indexStatus = useSyncExternalStore(index.subscribe, index.getStatus);
  const status = getRoundStatus(entry, indexStatus);
  useEffect(() => {
    if (status === 'loading') loadRound(roundId);
  }, [loadRound, roundId, status]);
  return { round: entry?.round ?? null, status, retry: loadKeys };
};

export default useRound;
