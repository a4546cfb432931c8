import { registerRootComponent } from 'expo';
import { use } from 'react';
import App from '../App.js';
import { createDevCapabilities } from './devCapabilities.js';
import { readDevOptions } from './devOptions.js';

const capabilitiesPromise = createDevCapabilities(readDevOptions());

const MarramDev = () => <App capabilities={use(capabilitiesPromise)} />;

registerRootComponent(MarramDev);
