import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { PixelRatio } from 'react-native';
import { createClubApi } from '../services/club.api.js';
import { calendar } from './calendar.js';
import { clipboard } from './clipboard.js';
import { createClock } from './clock.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { imageCache } from './imageCache.js';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { notificationPermission } from './notificationPermission.js';
import { photos } from './photos.js';
import { printer } from './printer.js';
import { pushGateway } from './pushGateway.js';
import { shareSheet } from './shareSheet.js';
import { tokenStore } from './tokenStore.js';
import { video } from './video.js';

/** The capabilities that need only the phone. */
export const createDeviceCapabilities = () => ({
  calendar,
  clipboard,
  clock: createClock(),
  display: { getFontScale: () => PixelRatio.getFontScale() },
  files,
  haptics,
  ids: { createId: () => randomUUID() },
  imageCache,
  keepAwake,
  links,
  location,
  notificationPermission,
  photos,
  printer,
  pushGateway,
  shareSheet,
  storage: AsyncStorage,
  tokenStore,
  video,
});

/** The capabilities that reach the club service at `serviceUrl`. */
export const createServiceCapabilities = ({ serviceUrl, clock }) => ({
  clubService: createClubApi({ serviceUrl, clock }),
  network: createNetwork(serviceUrl),
});
