import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { generateHistory } from '../../dev/demo/history/generateHistory.js';
import { buildClubContent } from '../fixtures/clubContent.js';
import { buildRoundEntries } from '../fixtures/rounds.js';
import { buildDailyRounds, buildGrossRound } from '../fixtures/season.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertAccessible } from './support/accessibility.js';
import { startEnvironment } from './support/environment.js';

const environment = await startEnvironment();
afterEach(environment.closePhones);
after(environment.stop);

/** Offline, so that the service's clock does not correct `now`. */
async function openScores(rounds, { now = '2027-10-01T12:00:00Z', ...options } = {}) {
  const storage = Object.fromEntries(buildRoundEntries(rounds));
  const phone = await environment.openPhone({ network: 'offline', storage, ...options });
  await phone.context.clock.setSystemTime(now);
  await phone.launch('scores');
  return phone;
}

const waitForAverage = ({ page }, text) => page.getByLabel(`Average gross: ${text}`).waitFor();
const getRow = ({ page }, net) => page.getByRole('button', { name: `Net ${net}` });

async function swipeLeft({ devTools }, row) {
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  // A trial tap waits until the row has stopped moving and accepts touches.
  await row.tap({ trial: true });
  const box = await row.boundingBox();
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const y = box.y + box.height / 2;
  await dispatchTouch('touchStart', [{ x: 300, y }]);
  for (let x = 280; x >= 140; x -= 20) await dispatchTouch('touchMove', [{ x, y }]);
  await dispatchTouch('touchEnd', []);
}

test('acceptance check 11: Season shows the 3 rounds of this year and their average', async () => {
  const phone = await openScores([
    ...buildDailyRounds([80, 85, 91]),
    buildGrossRound('2026-08-01', 110),
  ]);

  await phone.getText('3 rounds').waitFor();
  await waitForAverage(phone, '85.3, from 3 rounds');
  assert.equal(await phone.getText('Stableford').count(), 3);
});

// At this instant it is 1 January in Auckland and 31 December in Los Angeles.
const NEW_YEAR_INSTANT = '2027-12-31T12:00:00Z';
const BOUNDARY_SEASONS = {
  2027: { round: buildGrossRound('2027-12-31', 80), average: '80.0', date: /^31\s*Dec/i },
  2028: { round: buildGrossRound('2028-01-01', 90), average: '90.0', date: /^1\s*Jan/i },
};

for (const [timezoneId, expectedYear] of [
  ['Pacific/Auckland', 2028],
  ['America/Los_Angeles', 2027],
]) {
  test(`31 December and 1 January fall in their own seasons in ${timezoneId}`, async () => {
    const rounds = Object.values(BOUNDARY_SEASONS).map(({ round }) => round);
    const phone = await openScores(rounds, { now: NEW_YEAR_INSTANT, timezoneId });
    await phone.getText(`Season ${expectedYear}`).waitFor();

    for (const [year, { average, date }] of Object.entries(BOUNDARY_SEASONS)) {
      await phone.page.getByRole('radio', { name: year }).click();
      await waitForAverage(phone, `${average}, from 1 round`);
      assert.match(await phone.page.getByRole('button', { name: 'Stableford' }).innerText(), date);
    }
  });
}

test('a swipe deletes the oldest round of a long season after a confirmation', async () => {
  const phone = await openScores(buildDailyRounds([99, ...Array(24).fill(80)]));
  await phone.getText('25 rounds').waitFor();
  await waitUntil(async () => {
    await getRow(phone, 80)
      .last()
      .evaluate((row) => row.scrollIntoView());
    return getRow(phone, 99).isVisible();
  });

  await swipeLeft(phone, getRow(phone, 99));
  await phone.getButton('Delete').click();
  await phone.getButton('Delete round').click();

  await waitForAverage(phone, '80.0, from 24 rounds');
  assert.equal(await getRow(phone, 99).count(), 0);
});

test('a toast does not block taps on what lies under it', async () => {
  const phone = await openScores(buildDailyRounds([80]));
  await phone.getButton('Edit').click();
  await phone.getButton('Delete the round of 1 January').click();
  await phone.getButton('Delete round').click();

  const pointerEvents = await phone
    .getText('Round deleted')
    .evaluate((element) => getComputedStyle(element).pointerEvents);

  assert.equal(pointerEvents, 'none');
});

test("the chart library's line is centred on the markers", async () => {
  const { page } = await openScores(buildDailyRounds([93, 84, 88]));
  const strokedPaths = page.getByRole('img', { name: /^Chart/ }).locator('path[stroke][d^=M]');
  await strokedPaths.nth(1).waitFor();

  const [lineCentre, markersCentre] = await strokedPaths.evaluateAll((paths) =>
    paths
      .map((path) => path.getBoundingClientRect())
      .map(({ x, y, width, height }) => [x + width / 2, y + height / 2].map(Math.round)),
  );

  assert.deepEqual(lineCentre, markersCentre);
});

test('a backup sent from one phone restores on a new one from the empty state', async () => {
  const oldPhone = await openScores(buildDailyRounds([80, 90]));
  await oldPhone.getText('Backup and export').click();
  const download = oldPhone.page.waitForEvent('download');
  await oldPhone.getButton('Send backup').click();
  const backupPath = await (await download).path();

  const newPhone = await openScores([]);
  await newPhone.getText('Restore from a backup').click();
  const fileChooser = newPhone.page.waitForEvent('filechooser');
  await newPhone.getButton('Choose backup file').click();
  await (await fileChooser).setFiles(backupPath);
  await newPhone.getButton('OK').click();
  await newPhone.getButton('Back').click();

  await waitForAverage(newPhone, '85.0, from 2 rounds');
  assert.equal(await newPhone.getText('Stableford').count(), 2);
});

test('Scores, Statistics and Backup are accessible on a small phone with large text', async () => {
  const rounds = generateHistory({ course: buildClubContent(), today: '2027-04-01' });
  const phone = await openScores(rounds, { size: 'small', fontScale: 2 });
  await phone.page.getByRole('img', { name: /^Chart/ }).tap();
  await phone.getButton('Next round').waitFor();
  await assertAccessible(phone.page);

  for (const [link, heading] of [
    ['Statistics', 'Match record'],
    ['Backup and export', 'Send backup'],
  ]) {
    await phone.getText(link).click();
    await phone.getText(heading).waitFor();
    await assertAccessible(phone.page);
    await phone.getButton('Back').click();
  }
});
