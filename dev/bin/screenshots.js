// npm run screenshots: redraws docs/images from the running app and console.
import { join } from 'node:path';
import sharp from 'sharp';
import { colors } from '../../common/palette.js';
import { startEnvironment } from '../../tests/e2e/support/environment.js';
import { openConsole } from '../../tests/e2e/support/staffConsole.js';
import { exportWebBuild } from '../../tests/e2e/support/webBuild.js';
import { seedDemoClub } from '../database/seedDemoClub.js';
import { PROJECT_ROOT } from '../expoCli.js';
import { PHONE_SCENES } from '../screenshots/scenes.js';
import { TEST_LOGINS } from '../testLogins.js';

const GAP_PX = 24;
// Long enough for pictures to decode and the first distance tick.
const SETTLE_MS = 2000;

const saveImage = (image, name) =>
  image.webp({ quality: 88 }).toFile(join(PROJECT_ROOT, `docs/images/${name}.webp`));

async function captureScene(environment, { readyText, ...phoneOptions }) {
  const phone = await environment.openPhone({ deviceScaleFactor: 1.5, ...phoneOptions });
  await phone.getText(readyText).waitFor();
  await phone.page.waitForTimeout(SETTLE_MS);
  const screenshot = await phone.page.screenshot();
  await environment.closePhones();
  return screenshot;
}

await exportWebBuild();
const environment = await startEnvironment();
try {
  const { db, settings } = environment.service;
  await seedDemoClub({ db, mediaDirectory: settings.mediaDirectory, now: new Date() });

  for (const [name, scenes] of Object.entries(PHONE_SCENES)) {
    const screenshots = [];
    for (const scene of scenes) screenshots.push(await captureScene(environment, scene));
    const layout = { across: scenes.length, shim: GAP_PX, background: colors.border };
    await saveImage(sharp(screenshots, { join: layout }), name);
  }

  const { page } = await openConsole(environment, TEST_LOGINS.staff);
  await page.goto('/console/events/whisky-tasting/bookings');
  await page.getByRole('heading', { name: 'Door list' }).waitFor();
  await saveImage(sharp(await page.screenshot()), 'console');
} finally {
  await environment.stop();
}
