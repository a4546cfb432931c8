import { createObservable } from '../helpers/observable.helper.js';

export const RETRY_DELAY_MS = 5000;

/** Runs writes one at a time, in order. A round whose write fails stays queued and is retried. */
export function createRoundWriteQueue(records) {
  const unsavedRounds = new Map();
  const saveFailure = createObservable(false);
  let lastTask = Promise.resolve();
  let retryTimer;

  function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; later tasks must still run.
    lastTask = result.catch(() => {});
    return result;
  }

  async function writeUnsavedRounds() {
    clearTimeout(retryTimer);
    let hasFailed = false;
    for (const round of [...unsavedRounds.values()]) {
      try {
        await records.writeRound(round);
        if (unsavedRounds.get(round.id) === round) unsavedRounds.delete(round.id);
      } catch {
        hasFailed = true;
      }
    }
    saveFailure.setValue(hasFailed);
    if (hasFailed) retryTimer = setTimeout(flushRounds, RETRY_DELAY_MS);
  }

  function flushRounds() {
    return enqueueTask(writeUnsavedRounds);
  }

  function saveRound(round) {
    unsavedRounds.set(round.id, round);
    return flushRounds();
  }

  const removeRound = (id) =>
    enqueueTask(async () => {
      await records.removeRound(id);
      unsavedRounds.delete(id);
      if (unsavedRounds.size === 0) saveFailure.setValue(false);
    });

  return { saveFailure, enqueueTask, flushRounds, saveRound, removeRound };
}
