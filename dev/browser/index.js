import { createNetworkStandIn } from '../standIns/network.js';
import { createNotificationPermissionStandIn } from '../standIns/notificationPermission.js';
import { createTokenStoreStandIn } from '../standIns/tokenStore.js';
import { browserCalendar } from './calendar.js';
import { createBrowserFiles } from './files.js';
import { createBrowserLocation } from './location.js';
import { createBrowserPhotos } from './photos.js';
import { createBrowserPrinter } from './printer.js';
import { downloadingShareSheet } from './shareSheet.js';

/** Replacements for the capabilities that a browser lacks. */
export const createBrowserStandIns = (options, device) => ({
  calendar: browserCalendar,
  display: { getFontScale: () => options.fontScale ?? 1 },
  files: createBrowserFiles(),
  links: {
    ...device.links,
    openSettings: async () => window.alert("On a phone, this opens Marram's page in Settings."),
  },
  ...(!options.realLocation && { location: createBrowserLocation(device.location) }),
  // With no network interface a browser reports offline, although localhost answers.
  ...(!navigator.onLine && { network: createNetworkStandIn() }),
  notificationPermission: createNotificationPermissionStandIn({
    promptResult: options.notificationPermission,
  }),
  photos: createBrowserPhotos(options, device.photos),
  printer: createBrowserPrinter(options),
  shareSheet: downloadingShareSheet,
  tokenStore: createTokenStoreStandIn(device.storage),
});
