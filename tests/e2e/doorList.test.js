import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { launchChromium } from '../../dev/chromium.js';
import { publishEvent } from '../support/publishEvent.js';
import { createGuest } from '../support/signInGuest.js';
import { startTestService } from '../support/testService.js';
import { findAxeViolations } from './support/accessibility.js';
import { CONSOLE_VIEWPORTS, openConsole } from './support/staffConsole.js';

const DOOR_LIST_PATH = '/console/events/supper/bookings';

const service = await startTestService();
const browser = await launchChromium();
const { page, context, close } = await openConsole({ browser, service }, { size: 'phone' });
after(async () => {
  try {
    await close();
  } finally {
    await browser.close();
    await service.stop();
  }
});

// The fourth party does not fit, so it waits.
const event = await publishEvent(service, { id: 'supper', capacity: 6 });
const bookings = [];
for (const name of ["Zoë O'Brien", 'Tom Ellis', 'W'.repeat(80), 'Owen Pryce']) {
  const guest = await createGuest(service, { name });
  bookings.push((await guest.joinWaitingList(event, 2, 'x'.repeat(120)).expect(201)).body);
}

beforeEach(async () => {
  await service.db.query('UPDATE bookings SET checked_in_at = NULL');
  await context.setOffline(false);
  await page.emulateMedia({ media: 'screen' });
  await page.goto(DOOR_LIST_PATH);
});

const searchFor = (text) => page.getByRole('searchbox').fill(text);
const clickButton = (name) => page.getByRole('button', { name }).click();

async function listVisibleNames() {
  const texts = await page.getByRole('rowheader').allInnerTexts();
  return texts.map((text) => text.trim().split('\n')[0]);
}

test('search ignores case, accents and punctuation', async () => {
  await searchFor('obrien zoe');
  assert.deepEqual(await listVisibleNames(), ["Zoë O'Brien"]);
});

test('search finds a reference typed without its hyphen', async () => {
  await searchFor(bookings[1].reference.replace('-', '').toLowerCase());
  assert.deepEqual(await listVisibleNames(), ['Tom Ellis']);
});

test('checking in updates the totals and keeps the search', async () => {
  await searchFor('ellis');
  await clickButton('Check in Tom Ellis');
  await page.getByText('2 Guests checked in').waitFor();
  assert.deepEqual(await listVisibleNames(), ['Tom Ellis']);
});

test('a check-in with no connection says so and can be repeated', async () => {
  await context.setOffline(true);
  await clickButton('Check in Tom Ellis');
  await page.getByText('No connection').waitFor();
  await context.setOffline(false);
  await clickButton('Check in Tom Ellis');
  await page.getByText('2 Guests checked in').waitFor();
  assert.equal(await page.getByText('No connection').count(), 0);
});

test('the printed list has every booking, whatever the search', async () => {
  await searchFor('ellis');
  await page.emulateMedia({ media: 'print' });
  assert.equal((await listVisibleNames()).length, 3);
});

for (const [size, viewport] of Object.entries(CONSOLE_VIEWPORTS)) {
  test(`the event pages are accessible and fit the width of a ${size}`, async () => {
    await page.setViewportSize(viewport);
    const paths = ['/console/events', DOOR_LIST_PATH, `${DOOR_LIST_PATH}/${bookings[2].id}`];
    for (const path of paths) {
      await page.goto(path);
      assert.deepEqual(await findAxeViolations(page), [], path);
      assert.equal(
        await page.evaluate(() => document.documentElement.scrollWidth),
        viewport.width,
        path,
      );
    }
  });
}
