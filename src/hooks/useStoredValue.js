import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { readJson, writeJson } from '../services/json.store.js';
import useCapabilities from './useCapabilities.js';
import useToast from './useToast.js';

const createValueQuery = (storage, key) => ({
  queryKey: ['storedValue', key],
  queryFn: () => readJson(storage, key),
  staleTime: Infinity,
});

/**
 * A small JSON value on the device, shared by every component that uses `key`.
 * `updateValue(previous => next)` applies at once and shows a toast if the write fails.
 * `defaultValue` must be a stable reference.
 */
const useStoredValue = (key, defaultValue = null) => {
  const { storage } = useCapabilities();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const { data, isPending } = useQuery(createValueQuery(storage, key));

  const updateValue = useCallback(
    async (getNextValue) => {
      const query = createValueQuery(storage, key);
      await queryClient.ensureQueryData(query);
      const nextValue = queryClient.setQueryData(query.queryKey, (previous) =>
        getNextValue(previous ?? defaultValue),
      );
      await writeJson(storage, key, nextValue).catch(() =>
        showError("Couldn't save that on this phone"),
      );
    },
    [defaultValue, key, queryClient, showError, storage],
  );

  return { value: data ?? defaultValue, isLoading: isPending, updateValue };
};

export default useStoredValue;
