import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

// Android reports an expired "Only this time" grant like a refusal, so each launch may prompt once.
// A grant restores the prompt, because iOS's "Allow Once" expires while the app is still running.
let canPrompt = true;

async function getAccess() {
  // Checked first: with Location Services off, iOS also reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';

  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain && canPrompt ? 'undetermined' : 'denied';

  canPrompt = true;
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

async function requestAccess() {
  canPrompt = false;
  await Location.requestForegroundPermissionsAsync();
  return getAccess();
}

/** Calls `onFix({ lat, lng, accuracyMetres, timestamp })`. Resolves to a stop function. */
async function watchPosition(onFix) {
  const options = {
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    // Otherwise Android shows its network-location dialog each time the watch restarts.
    mayShowUserSettingsDialog: false,
  };
  const subscription = await Location.watchPositionAsync(options, ({ coords, timestamp }) => {
    // iOS marks invalid coordinates with a negative accuracy.
    if (coords.accuracy < 0) return;
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMetres: coords.accuracy,
      timestamp,
    });
  });
  return () => subscription.remove();
}

/** Opens the phone's location switch. iOS lets an app open only its own page of Settings. */
const openServiceSettings = () =>
  Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();

export const location = { getAccess, requestAccess, watchPosition, openServiceSettings };
