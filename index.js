import { registerRootComponent } from 'expo';
import App from './App.js';
import { getServiceUrl } from './src/config/index.js';
import { createDeviceCapabilities, createServiceCapabilities } from './src/device/index.js';

const device = createDeviceCapabilities();
const service = createServiceCapabilities({ serviceUrl: getServiceUrl(), clock: device.clock });
const capabilities = { ...device, ...service };

const Marram = () => <App capabilities={capabilities} />;

registerRootComponent(Marram);
