import { Platform } from 'react-native';
import { createDeviceCapabilities } from '../src/device/index.js';
import { createBrowserStandIns } from './browser/index.js';
import { addDemoHistory } from './demo/history/index.js';
import { connectDevService } from './devService.js';
import { createSimulatedWalk } from './simulatedWalk.js';
import { createPushGatewayStandIn } from './standIns/pushGateway.js';

/** The real capabilities, with a stand-in only where a browser or one of `options` needs it. */
export async function createDevCapabilities(options) {
  const device = createDeviceCapabilities();
  const capabilities = {
    ...device,
    ...(await connectDevService(options, device)),
    ...(Platform.OS === 'web' && createBrowserStandIns(options, device)),
  };
  if (options.walk) capabilities.location = createSimulatedWalk(options, capabilities);
  if (options.history) capabilities.storage = addDemoHistory(options, capabilities);
  if (options.push) {
    capabilities.pushGateway = createPushGatewayStandIn();
    // From the debugger's console: marramPushGateway.emitNotification({ eventId })
    globalThis.marramPushGateway = capabilities.pushGateway;
  }
  return capabilities;
}
