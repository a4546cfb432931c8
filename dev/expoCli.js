import { join } from 'node:path';

export const PROJECT_ROOT = join(import.meta.dirname, '..');
export const EXPO_CLI_PATH = join(PROJECT_ROOT, 'node_modules/expo/bin/cli');

/** Keeps the Expo CLI from needing the internet or opening a desktop debugger. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
