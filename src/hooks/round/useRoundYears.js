import { useEffect, useSyncExternalStore } from 'react';
import useRoundsStore from './useRoundsStore.js';

/** `{ years, isLoading }`: the years that have a finished round, latest first. Reads no record. */
const useRoundYears = () => {
  const { index, loadKeys } = useRoundsStore();
  useEffect(() => {
    loadKeys();
  }, [loadKeys]);
  return useSyncExternalStore(index.subscribe, index.getYearList);
};

export default useRoundYears;
