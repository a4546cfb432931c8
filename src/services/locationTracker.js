const TICK_INTERVAL_MS = 1000;
const ACCESS_POLL_INTERVAL_MS = 3000;
const MAX_FIX_AGE_MS = 8000;
const WATCH_TIMEOUT_MS = 15_000;
// A stationary phone may stop reporting. A new watch requests a fix before the last one expires.
const NEXT_FIX_TIMEOUT_MS = 4000;

/**
 * Calls `onAccess` with the location access, prompting for it when it is undetermined. It polls
 * because switching location off from quick settings raises no event. Returns a stop function.
 */
export function trackAccess(location, onAccess) {
  let isStopped = false;
  let timer;

  function reportAccess(access) {
    if (!isStopped) onAccess(access);
  }

  async function pollAccess() {
    try {
      const access = await location.getAccess();
      reportAccess(access);
      if (access === 'undetermined' && !isStopped) reportAccess(await location.requestAccess());
    } catch {
      reportAccess('unavailable');
    }
    if (!isStopped) timer = setTimeout(pollAccess, ACCESS_POLL_INTERVAL_MS);
  }

  pollAccess();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/**
 * A watch often opens with the system's cached fix, which can be minutes old. A fix that closely
 * follows another is new whatever its timestamp, since the phone's clock can differ from GPS time.
 */
function estimateFixAgeMs(fix, previousFix) {
  const intervalMs = previousFix ? fix.timestamp - previousFix.timestamp : 0;
  if (intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS) return 0;
  return Math.abs(Date.now() - fix.timestamp);
}

/** Calls `onFix(fix, ageMs)` for each fix within MAX_FIX_AGE_MS. Returns a stop function. */
function watchRecentFixes(location, onFix) {
  let isStopped = false;
  let previousFix = null;
  const startedWatch = location
    .watchPosition((fix) => {
      const ageMs = estimateFixAgeMs(fix, previousFix);
      previousFix = fix;
      if (!isStopped && ageMs <= MAX_FIX_AGE_MS) onFix(fix, ageMs);
    })
    // A watch that fails to start is silent, so WATCH_TIMEOUT_MS retries it.
    .catch(() => null);
  return () => {
    isStopped = true;
    startedWatch.then((stopWatch) => stopWatch?.());
  };
}

/**
 * Calls `onUpdate({ fix, isSignalLost })` on the first fix and then each second. `fix` is null
 * unless it is recent. A silent watch is restarted. Returns a stop function.
 * Deadlines use the monotonic clock, so setting the phone's clock cannot extend a fix's life.
 */
export function trackPosition(location, onUpdate) {
  let latest = null;
  let restartAt = performance.now() + WATCH_TIMEOUT_MS;

  function reportPosition() {
    const isSignalLost = performance.now() > latest.expiresAt;
    onUpdate({ fix: isSignalLost ? null : latest.fix, isSignalLost });
  }

  function recordFix(fix, ageMs) {
    const isFirstFix = latest === null;
    latest = { fix, expiresAt: performance.now() + MAX_FIX_AGE_MS - ageMs };
    restartAt = performance.now() + NEXT_FIX_TIMEOUT_MS;
    if (isFirstFix) reportPosition();
  }

  let stopWatch = watchRecentFixes(location, recordFix);
  const timer = setInterval(() => {
    if (latest) reportPosition();
    if (performance.now() < restartAt) return;
    restartAt = performance.now() + WATCH_TIMEOUT_MS;
    stopWatch();
    stopWatch = watchRecentFixes(location, recordFix);
  }, TICK_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    stopWatch();
  };
}
