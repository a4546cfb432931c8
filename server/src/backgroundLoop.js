/**
 * Calls `runTask` until stopped, never concurrently, sleeping `intervalMs` between calls.
 * The sleep is skipped when `runTask` resolves to true or `wake` is called.
 */
export function startBackgroundLoop({ name, intervalMs, runTask, logger }) {
  let isStopped = false;
  let isWakeRequested = false;
  let interruptSleep;

  function sleep() {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, intervalMs);
      interruptSleep = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function runLoop() {
    while (!isStopped) {
      isWakeRequested = false;
      const hasMoreWork = await runTask().catch((error) => {
        logger.warn(`${name} failed: ${error.message}`);
      });
      if (!hasMoreWork && !isWakeRequested) await sleep();
    }
  }

  function wake() {
    isWakeRequested = true;
    interruptSleep?.();
  }

  const loopPromise = runLoop();

  /** Resolves once the call in progress, if any, has finished. */
  async function stop() {
    isStopped = true;
    wake();
    await loopPromise;
  }

  return { wake, stop };
}
