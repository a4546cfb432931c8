import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createServiceCapabilities } from '../src/device/index.js';

/** The machine that served this bundle, which also runs the dev service. */
const getDevHostname = () =>
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

export function connectDevService(options, { clock }) {
  const serviceUrl = options.serviceUrl ?? `http://${getDevHostname()}:${options.servicePort}`;
  return createServiceCapabilities({ serviceUrl, clock });
}
