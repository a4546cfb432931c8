const TICK_INTERVAL_MS = 1000;
const ACCESS_POLL_INTERVAL_MS = 3000;
const MAX_FIX_AGE_MS = 8000;
const WATCH_TIMEOUT_MS = 15_000;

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
 * follows another is live whatever its timestamp, since the phone's clock can differ from GPS time.
 */
function isLiveFix(fix, previousFix) {
  if (Math.abs(Date.now() - fix.timestamp) <= MAX_FIX_AGE_MS) return true;
  const intervalMs = previousFix ? fix.timestamp - previousFix.timestamp : 0;
  return intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS;
}

function watchLiveFixes(location, onFix) {
  let isStopped = false;
  let previousFix = null;
  const startedWatch = location
    .watchPosition((fix) => {
      if (!isStopped && isLiveFix(fix, previousFix)) onFix(fix);
      previousFix = fix;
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
 */
export function trackPosition(location, onUpdate) {
  let latest = null;
  let lastActivityAt = Date.now();

  function reportPosition() {
    const isSignalLost = Date.now() - latest.receivedAt > MAX_FIX_AGE_MS;
    onUpdate({ fix: isSignalLost ? null : latest.fix, isSignalLost });
  }

  function recordFix(fix) {
    const isFirstFix = latest === null;
    latest = { fix, receivedAt: Date.now() };
    lastActivityAt = latest.receivedAt;
    if (isFirstFix) reportPosition();
  }

  let stopWatch = watchLiveFixes(location, recordFix);
  const timer = setInterval(() => {
    if (latest) reportPosition();
    if (Date.now() - lastActivityAt < WATCH_TIMEOUT_MS) return;
    stopWatch();
    stopWatch = watchLiveFixes(location, recordFix);
    lastActivityAt = Date.now();
  }, TICK_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    stopWatch();
  };
}
