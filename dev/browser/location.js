const FIX_INTERVAL_MS = 1000;

/**
 * A phone's GPS reports each second, but a browser reports only when its position changes, which
 * the app would take for a lost signal. This repeats the browser's latest fix.
 */
export const createBrowserLocation = (location) => ({
  ...location,
  async watchPosition(onFix) {
    let latestFix = null;
    function repeatFix() {
      if (latestFix) onFix({ ...latestFix, timestamp: Date.now() });
    }

    const stopWatch = await location.watchPosition((fix) => {
      latestFix = fix;
      repeatFix();
    });
    const timer = setInterval(repeatFix, FIX_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopWatch();
    };
  },
});
