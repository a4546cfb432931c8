import axios from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createServiceCapabilities } from '../src/device/index.js';
import { createClubServiceStandIn } from './standIns/clubService/index.js';
import { createNetworkStandIn } from './standIns/network.js';

/** The machine that served this bundle, which also runs the dev service. */
const getDevHostname = () =>
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

async function createInMemoryService({ serviceUrl, clock }) {
  const { data: content } = await axios.get(`${serviceUrl}/content.json`);
  const onCode = (signIn) => axios.post(`${serviceUrl}/codes`, signIn);
  return {
    clubService: createClubServiceStandIn({ content, clock, mediaOrigin: serviceUrl, onCode }),
    network: createNetworkStandIn(),
  };
}

export async function connectDevService(options, { clock }) {
  const serviceUrl = options.serviceUrl ?? `http://${getDevHostname()}:${options.servicePort}`;
  const createCapabilities = options.isInMemory ? createInMemoryService : createServiceCapabilities;
  return createCapabilities({ serviceUrl, clock });
}
