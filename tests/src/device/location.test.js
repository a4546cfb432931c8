jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

let Location;
let location;

// The capability remembers whether it has prompted, so each test loads its own copy.
beforeEach(async () => {
  jest.resetModules();
  Location = await import('expo-location');
  ({ location } = await import('../../../src/device/location.js'));
});

test.each([
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
])('reports the permission %j as %s', async (permission, expectedAccess) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.getAccess()).toBe(expectedAccess);
});

test('reports switchedOff when location services are disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getAccess()).toBe('switchedOff');
});

test('returns the access that the prompt granted', async () => {
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  });

  expect(await location.requestAccess()).toBe('precise');
});

test('treats a dismissed prompt as denied, so that it is not shown again', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await location.requestAccess()).toBe('denied');
});

test('may prompt again after an "Allow Once" grant expires', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  await location.requestAccess();

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await location.getAccess()).toBe('undetermined');
});

test('does not prompt again when the app resumes before the prompt resolves', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Location.requestForegroundPermissionsAsync.mockReturnValue(new Promise(() => {}));

  location.requestAccess();

  expect(await location.getAccess()).toBe('denied');
});

test('watches at the highest accuracy with no distance filter', async () => {
  await location.watchPosition(jest.fn());

  const [options] = Location.watchPositionAsync.mock.calls[0];
  expect(options).toMatchObject({ accuracy: 6, distanceInterval: 0, timeInterval: 1000 });
});

test('converts a location update to a fix', async () => {
  const onFix = jest.fn();
  await location.watchPosition(onFix);
  const [, emitUpdate] = Location.watchPositionAsync.mock.calls[0];

  emitUpdate({ coords: { latitude: 55.5, longitude: -1.6, accuracy: 4 }, timestamp: 1000 });

  expect(onFix).toHaveBeenCalledWith({ lat: 55.5, lng: -1.6, accuracyMetres: 4, timestamp: 1000 });
});

test('drops an update with a negative accuracy', async () => {
  const onFix = jest.fn();
  await location.watchPosition(onFix);
  const [, emitUpdate] = Location.watchPositionAsync.mock.calls[0];

  emitUpdate({ coords: { latitude: 55.5, longitude: -1.6, accuracy: -1 }, timestamp: 1000 });

  expect(onFix).not.toHaveBeenCalled();
});

test('removes the subscription when the watch is stopped', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);
  const stopWatch = await location.watchPosition(jest.fn());

  stopWatch();

  expect(subscription.remove).toHaveBeenCalled();
});

test('rejects when the watch cannot start', async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

  await expect(location.watchPosition(jest.fn())).rejects.toThrow('Not authorized');
});

test("opens the app's settings on iOS", async () => {
  const Linking = await import('expo-linking');

  await location.openServiceSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("opens the system's location settings on Android", async () => {
  const Linking = await import('expo-linking');
  jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', 'android');

  await location.openServiceSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
