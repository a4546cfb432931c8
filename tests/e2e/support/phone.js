import assert from 'node:assert/strict';
import { emulateFontScale } from './fontScale.js';
import { startNetworkProxy } from './networkProxy.js';

const PHONE_SIZES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  standard: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

// Notices about the browser itself: Chromium logs each failed request, and react-native-web says
// once that it has no native driver for Paper's animations.
const BROWSER_NOTICE = /^(Failed to load resource|Animated: `useNativeDriver` is not supported)/;

const isAppWarning = (message) =>
  ['warning', 'error'].includes(message.type()) && !BROWSER_NOTICE.test(message.text());

/**
 * Opens the app as a clean install with its own storage and its own connection to the service.
 * Options not named here go to Playwright's `newContext` (timezoneId, permissions, geolocation).
 */
export async function openPhone(
  { browser, appUrl, serviceUrl },
  {
    path = '',
    size = 'standard',
    network = 'online',
    fontScale = 1,
    devOptions,
    storage = {},
    ...contextOptions
  } = {},
) {
  const { width, height, insets } = PHONE_SIZES[size];
  const proxy = await startNetworkProxy(serviceUrl, network);
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    viewport: { width, height },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...contextOptions,
  });
  await context.addInitScript(
    (options) => {
      globalThis.marramDevOptions = options;
      // The proxy decides connectivity, whatever interfaces this machine has.
      Object.defineProperty(navigator, 'onLine', { value: true });
    },
    { serviceUrl: proxy.url, fontScale, ...devOptions },
  );
  if (fontScale !== 1) await context.addInitScript(emulateFontScale, fontScale);

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  const warnings = [];
  page.on('console', (message) => isAppWarning(message) && warnings.push(message.text()));
  page.on('pageerror', (error) => warnings.push(error.stack));

  /** Kills the app and launches it again, at the deep link `linkPath`. */
  const launch = (linkPath = '') => page.goto(`${appUrl}/${linkPath}`);
  await launch(path);

  return {
    page,
    context,
    devTools,
    requests: proxy.requests,
    launch,

    // Screens under the top one stay in the DOM, so these match only what is visible.
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    openTab: (name) => page.getByRole('tab', { name }).click(),

    /** Sets the proxy's mode and, as the OS would, tells NetInfo when the link goes up or down. */
    async setNetwork(mode, { isAnnounced = true } = {}) {
      const hasLinkChanged = (mode === 'offline') !== (proxy.mode === 'offline');
      proxy.mode = mode;
      if (hasLinkChanged && isAnnounced)
        await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },

    async close() {
      await context.close();
      proxy.stop();
      assert.deepEqual(warnings, [], 'The app logged a warning or threw an error');
    },
  };
}
