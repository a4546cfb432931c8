import { useCallback, useRef, useState } from 'react';
import { describeFailure } from '../helpers/refusal.helper.js';

/**
 * Runs the async `action` once at a time, so a double tap sends one request. `failure` is the
 * `{ title, message }` for its last error.
 */
const useServiceAction = (action) => {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(input) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    await action(input).catch(setError);
    isRunning.current = false;
    setIsBusy(false);
  }

  const clearFailure = useCallback(() => setError(null), []);
  return { runAction, clearFailure, isBusy, failure: error && describeFailure(error) };
};

export default useServiceAction;
