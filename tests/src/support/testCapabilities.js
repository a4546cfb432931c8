import { createClubServiceStandIn } from '../../../dev/standIns/clubService/index.js';
import { createFilesStandIn } from '../../../dev/standIns/files.js';
import { createLocationStandIn } from '../../../dev/standIns/location.js';
import { createNetworkStandIn } from '../../../dev/standIns/network.js';
import { createNotificationPermissionStandIn } from '../../../dev/standIns/notificationPermission.js';
import { createPhotosStandIn } from '../../../dev/standIns/photos.js';
import { createPrinterStandIn } from '../../../dev/standIns/printer.js';
import { createPushGatewayStandIn } from '../../../dev/standIns/pushGateway.js';
import { createStorageStandIn } from '../../../dev/standIns/storage.js';
import { createTokenStoreStandIn } from '../../../dev/standIns/tokenStore.js';
import { createVideoStandIn } from '../../../dev/standIns/video.js';
import { createClock } from '../../../src/device/clock.js';
import { buildClubContent } from '../../fixtures/clubContent.js';

const createAsyncSpy = () => jest.fn(async () => {});

/** A full set of capabilities, in memory. Set the time with `jest.setSystemTime`. */
export function createTestCapabilities({ content = buildClubContent(), ...overrides } = {}) {
  const clock = createClock();
  let idCount = 0;
  return {
    calendar: { addEvent: createAsyncSpy() },
    clipboard: { copyText: jest.fn(async () => true) },
    clock,
    clubService: createClubServiceStandIn({ content, clock }),
    display: { getFontScale: () => 1 },
    files: createFilesStandIn(),
    haptics: { playSelection: createAsyncSpy(), playSuccess: createAsyncSpy() },
    ids: { createId: () => `id-${++idCount}` },
    imageCache: { prefetchImage: createAsyncSpy() },
    keepAwake: { activate: createAsyncSpy(), deactivate: createAsyncSpy() },
    links: { openSettings: createAsyncSpy(), openUrl: createAsyncSpy() },
    location: createLocationStandIn(),
    network: createNetworkStandIn(),
    notificationPermission: createNotificationPermissionStandIn(),
    photos: createPhotosStandIn(),
    printer: createPrinterStandIn(),
    pushGateway: createPushGatewayStandIn(),
    shareSheet: { shareFile: createAsyncSpy() },
    storage: createStorageStandIn(),
    tokenStore: createTokenStoreStandIn(createStorageStandIn()),
    video: createVideoStandIn(),
    ...overrides,
  };
}
