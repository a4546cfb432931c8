/** A GPS receiver in memory. `promptResult` is the access that the permission prompt yields. */
export function createLocationStandIn({ access = 'precise', promptResult = 'precise' } = {}) {
  const listeners = new Set();
  let currentAccess = access;
  return {
    getAccess: async () => currentAccess,
    async requestAccess() {
      currentAccess = await promptResult;
      return currentAccess;
    },
    async watchPosition(onFix) {
      const listener = (fix) => onFix(fix);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openServiceSettings: async () => {},

    setAccess(nextAccess) {
      currentAccess = nextAccess;
    },
    emitFix(fix) {
      const completeFix = { accuracyMetres: 3, timestamp: Date.now(), ...fix };
      listeners.forEach((listener) => listener(completeFix));
    },
    countWatches: () => listeners.size,
  };
}
