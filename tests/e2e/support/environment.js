import { launchChromium } from '../../../dev/chromium.js';
import { startTestService } from '../../support/testService.js';
import { openPhone } from './phone.js';
import { serveWebBuild } from './webBuild.js';

/**
 * Chromium, the app's web build and the real service, for one test file:
 * `afterEach(environment.closePhones)` and `after(environment.stop)`.
 */
export async function startEnvironment(serviceOptions) {
  const [browser, webBuild, service] = await Promise.all([
    launchChromium(),
    serveWebBuild(),
    startTestService(serviceOptions),
  ]);
  const phones = [];
  const closePhones = () => Promise.all(phones.splice(0).map((phone) => phone.close()));

  return {
    browser,
    service,
    closePhones,
    async openPhone(options) {
      const phone = await openPhone(
        { browser, appUrl: webBuild.url, serviceUrl: service.url },
        options,
      );
      phones.push(phone);
      return phone;
    },
    stop: () =>
      closePhones().finally(() => Promise.all([browser.close(), webBuild.stop(), service.stop()])),
  };
}
