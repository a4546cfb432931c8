import { createLocationStandIn } from '../../../dev/standIns/location.js';
import { trackAccess, trackPosition } from '../../../src/services/locationTracker.js';

const POSITION = { lat: 55.5, lng: -1.6 };
const FIVE_MINUTES_MS = 300_000;

afterEach(() => jest.clearAllTimers());

describe('trackAccess', () => {
  async function startTracking(location) {
    const reports = [];
    const stopTracking = trackAccess(location, (access) => reports.push(access));
    await jest.advanceTimersByTimeAsync(0);
    return { reports, stopTracking };
  }

  test('prompts when access is undetermined', async () => {
    const location = createLocationStandIn({ access: 'undetermined', promptResult: 'denied' });

    const { reports } = await startTracking(location);

    expect(reports).toEqual(['undetermined', 'denied']);
  });

  test('notices that location was switched off', async () => {
    const location = createLocationStandIn();
    const { reports } = await startTracking(location);

    location.setAccess('switchedOff');
    await jest.advanceTimersByTimeAsync(3000);

    expect(reports).toEqual(['precise', 'switchedOff']);
  });

  test('reports unavailable when the access check fails', async () => {
    const { reports } = await startTracking({ getAccess: () => Promise.reject(new Error()) });

    expect(reports).toEqual(['unavailable']);
  });

  test('stops polling when stopped', async () => {
    const { stopTracking } = await startTracking(createLocationStandIn());

    stopTracking();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('trackPosition', () => {
  function startTracking(location = createLocationStandIn()) {
    const updates = [];
    jest.spyOn(location, 'watchPosition');
    const stopTracking = trackPosition(location, (update) => updates.push(update));
    return { location, updates, stopTracking };
  }

  test('reports the first fix at once and then the latest each second', async () => {
    const { location, updates } = startTracking();

    [1, 2, 3].forEach((lat) => location.emitFix({ lat, lng: 0 }));
    await jest.advanceTimersByTimeAsync(1000);

    expect(updates.map(({ fix }) => fix.lat)).toEqual([1, 3]);
  });

  test("ignores the system's cached fix", async () => {
    const { location, updates } = startTracking();

    location.emitFix({ ...POSITION, timestamp: Date.now() - FIVE_MINUTES_MS });
    await jest.advanceTimersByTimeAsync(1000);

    expect(updates).toEqual([]);
  });

  test("accepts consecutive fixes when the phone's clock differs from GPS time", async () => {
    const { location, updates } = startTracking();

    location.emitFix({ ...POSITION, timestamp: Date.now() - FIVE_MINUTES_MS });
    await jest.advanceTimersByTimeAsync(1000);
    location.emitFix({ ...POSITION, timestamp: Date.now() - FIVE_MINUTES_MS });

    expect(updates.at(-1).fix).toMatchObject(POSITION);
  });

  test('drops a fix that is more than 8 seconds old', async () => {
    const { location, updates } = startTracking();
    location.emitFix(POSITION);

    await jest.advanceTimersByTimeAsync(9000);

    expect(updates.at(-2).fix).toMatchObject(POSITION);
    expect(updates.at(-1)).toEqual({ fix: null, isSignalLost: true });
  });

  test("counts a cached fix's age from when it was measured", async () => {
    const { location, updates } = startTracking();
    location.emitFix({ ...POSITION, timestamp: Date.now() - 7000 });

    await jest.advanceTimersByTimeAsync(2000);

    expect(updates.at(-1)).toEqual({ fix: null, isSignalLost: true });
  });

  test("drops an old fix after the phone's clock is set back", async () => {
    const { location, updates } = startTracking();
    location.emitFix(POSITION);

    jest.setSystemTime(Date.now() - FIVE_MINUTES_MS);
    await jest.advanceTimersByTimeAsync(9000);

    expect(updates.at(-1)).toEqual({ fix: null, isSignalLost: true });
  });

  test('stays live for a minute on a stationary phone that gives one fix per watch', async () => {
    async function watchPosition(onFix) {
      const timer = setTimeout(() => onFix({ ...POSITION, timestamp: Date.now() }), 1500);
      return () => clearTimeout(timer);
    }
    const { updates } = startTracking({ watchPosition });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(updates.map(({ isSignalLost }) => isSignalLost)).toEqual(Array(60).fill(false));
  });

  test('keeps a watch that reports each second', async () => {
    const { location } = startTracking();
    setInterval(() => location.emitFix(POSITION), 1000);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(location.watchPosition).toHaveBeenCalledTimes(1);
  });

  test('replaces a watch that is silent for 15 seconds', async () => {
    const { location } = startTracking();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(location.watchPosition).toHaveBeenCalledTimes(2);
    expect(location.countWatches()).toBe(1);
  });

  test('retries a watch that failed to start', async () => {
    const location = createLocationStandIn();
    jest.spyOn(location, 'watchPosition').mockRejectedValueOnce(new Error());
    startTracking(location);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(location.countWatches()).toBe(1);
  });

  test('stops a watch that was still starting', async () => {
    const { location, stopTracking } = startTracking();

    stopTracking();
    await jest.advanceTimersByTimeAsync(0);

    expect(location.countWatches()).toBe(0);
  });
});
