import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { buildClubContent, buildPromotion, formatHoursFrom } from '../fixtures/clubContent.js';
import { publishContent } from '../support/publishContent.js';
import { startEnvironment } from './support/environment.js';
import { PICTURE_DIRECTORY, waitForPicture } from './support/pictures.js';

const environment = await startEnvironment();
afterEach(environment.closePhones);
after(environment.stop);

const now = Date.now();
const promotions = [
  buildPromotion({ imageUrl: 'dusk.png', body: 'Play until sunset.\n\nBook in the shop.' }),
  buildPromotion({ id: 'hire', title: 'Club hire', endsAt: formatHoursFrom(now, 500) }),
  buildPromotion({ id: 'ended', title: 'Ended offer', endsAt: formatHoursFrom(now, -1) }),
  buildPromotion({ id: 'future', title: 'Future offer', startsAt: formatHoursFrom(now, 24) }),
];
await publishContent(environment.service, buildClubContent({ promotions }), PICTURE_DIRECTORY);

async function openPhoneWithCache() {
  const phone = await environment.openPhone();
  await waitForPicture(phone.page, '/media/');
  return phone;
}

test('acceptance check 1: a clean install offline shows Retry, which loads the promotions', async () => {
  const phone = await environment.openPhone({ network: 'offline' });
  await phone.getText("You're offline").waitFor();
  assert.equal(await phone.getText('Twilight golf').count(), 0);

  // Reconnects as the button goes down; otherwise the app would notice and reload by itself.
  await phone.getButton('Retry').hover();
  await phone.page.mouse.down();
  await phone.setNetwork('online', { isAnnounced: false });
  await phone.page.mouse.up();
  await phone.getText('Twilight golf').waitFor();
  assert.equal(await phone.getButton('Retry').count(), 0);
});

test('Home lists only current promotions, by end date', async () => {
  const { page } = await openPhoneWithCache();
  const titles = await page.getByText(/^(Twilight golf|Club hire|\w+ offer)$/).allTextContents();
  assert.deepEqual(titles, ['Twilight golf', 'Club hire']);
});

test('a promotion opens with its full text and dates', async () => {
  const phone = await environment.openPhone();
  await phone.getText('Twilight golf').click();
  await phone.getText('Book in the shop.').waitFor();
  assert.equal(await phone.getText('Offer ends').count(), 1);
});

test('a picture is requested at the width shown', async () => {
  const { page } = await environment.openPhone({ deviceScaleFactor: 2 });
  assert.match(await waitForPicture(page, '/media/'), /\?w=800$/);
});

test('a broken picture shows a drawing of the same size', async () => {
  const phone = await openPhoneWithCache();
  const expectedBox = await phone.getText('Twilight golf').boundingBox();
  await phone.context.route('**/media/**', (route) => route.fulfill({ status: 404 }));
  await phone.launch();
  await waitForPicture(phone.page, '/illustrations/dusk');
  assert.deepEqual(await phone.getText('Twilight golf').boundingBox(), expectedBox);
});

test('a picture that failed while online loads after the next reconnection', async () => {
  const phone = await openPhoneWithCache();
  await phone.context.route('**/media/**', (route) => route.abort());
  await phone.launch();
  await waitForPicture(phone.page, '/illustrations/dusk');
  await phone.setNetwork('offline');
  await phone.getText("You're offline").waitFor();

  await phone.context.unroute('**/media/**');
  await phone.setNetwork('online');
  await phone.getText("You're offline").waitFor({ state: 'detached' });

  assert.match(await waitForPicture(phone.page, '/media/'), /\?w=400$/);
});

for (const networkMode of ['offline', 'badGateway', 'captivePortal']) {
  test(`network mode ${networkMode} leaves the stored promotions and pictures in place`, async () => {
    const phone = await openPhoneWithCache();
    await phone.setNetwork(networkMode);
    // The second launch shows that the first did not overwrite the stored copy.
    for (let launchCount = 0; launchCount < 2; launchCount += 1) {
      await phone.launch();
      await phone.getText(/^Last updated /).waitFor();
    }
    await waitForPicture(phone.page, '/media/');
    assert.equal(await phone.getText('Twilight golf').count(), 1);
  });
}

test('a request that gets no reply times out and offers Retry', async () => {
  const phone = await environment.openPhone({ network: 'stalled' });
  await phone.page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await phone.getButton('Retry').waitFor();
  assert.equal(await phone.page.getByRole('progressbar').count(), 0);
});
