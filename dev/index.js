import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App.js';
import { createDeviceCapabilities } from '../src/device/index.js';
import { createBrowserStandIns } from './browser/index.js';
import { addDemoHistory } from './demo/history/index.js';
import { readDevOptions } from './devOptions.js';
import { connectDevService } from './devService.js';
import { createSimulatedWalk } from './simulatedWalk.js';

const options = readDevOptions();
const device = createDeviceCapabilities();
const capabilities = {
  ...device,
  ...connectDevService(options, device),
  ...(Platform.OS === 'web' && createBrowserStandIns(options, device)),
};
if (options.walk) capabilities.location = createSimulatedWalk(options, capabilities);
if (options.history) capabilities.storage = addDemoHistory(options, capabilities);

const MarramDev = () => <App capabilities={capabilities} />;

registerRootComponent(MarramDev);
