import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { extractText } from 'unpdf';
import { startPrintServer } from '../../dev/printServer.js';
import { buildFullestRound } from '../fixtures/fullestRound.js';
import {
  buildRatedCourse,
  buildRound,
  buildRoundEntries,
  buildStrokes,
  PARS,
} from '../fixtures/rounds.js';
import { publishContent } from '../support/publishContent.js';
import { assertAccessible } from './support/accessibility.js';
import { startEnvironment } from './support/environment.js';

const FOUR_BALL = ['Ann Lee', 'Ben Cole', 'Cara Diaz', 'Dev Rao'];
const LONG_NAME = 'Wilhelmina Montgomery-Wallaces';
// WebKit lays out 842 × 595 points at 1.25 px a point, a smaller page than Chromium's.
const IOS_PAGE_SIZE = { width: 1052, height: 744 };

const environment = await startEnvironment();
const printServer = await startPrintServer();
await publishContent(environment.service, buildRatedCourse());
afterEach(environment.closePhones);
after(() => Promise.all([environment.stop(), printServer.stop()]));

const buildStorage = (...rounds) => Object.fromEntries(buildRoundEntries(rounds));
const getRadio = ({ page }, name) => page.getByRole('radio', { name, exact: true });
const enterPar = ({ page }, name) => page.getByLabel(`, par, ${name}`).click();
const addStroke = (phone, name) => phone.getButton(`One more, ${name}`).click();

/** Opens New Round and enters `names`, the owner first, each with `handicapIndex`. */
async function openNewRound(names, { handicapIndex = '0', ...phoneOptions } = {}) {
  const phone = await environment.openPhone({ path: 'new-round', ...phoneOptions });
  for (const [index, name] of names.entries()) {
    await phone.getText(index === 0 ? 'Add your name' : 'Add player').click();
    await phone.page.getByLabel('Name', { exact: true }).fill(name);
    await phone.page.getByLabel('Handicap index').fill(handicapIndex);
    await phone.getButton('Save').click();
  }
  return phone;
}

test('acceptance check 5: a 5 on a par 4 of stroke index 2, off 20, shows 3 points', async () => {
  const phone = await openNewRound(['Ann Lee'], { handicapIndex: '20' });
  await getRadio(phone, 'Stableford').click();
  await phone.getText('Holes').click();
  await getRadio(phone, '12').click();
  await phone.getButton('Done').click();
  await phone.getButton('Start round').click();
  await phone.getText('Par 4 · SI 2 · 370 yd').waitFor();
  await phone.getText('Gets 2 shots').waitFor();

  await addStroke(phone, 'Ann Lee');

  await phone.getButton('Ann Lee, 5 strokes').waitFor();
  await phone.getText('3 pts').waitFor();
  await phone.getText('Bogey, net 3').waitFor();
});

test('acceptance check 6: winning holes 1 to 10 reads 10&8, and halves after it change nothing', async () => {
  const phone = await openNewRound(['Ann Lee', 'Ben Cole']);
  await getRadio(phone, 'Match play').click();
  await phone.getButton('Start round').click();

  for (let hole = 1; hole <= 18; hole += 1) {
    await enterPar(phone, 'Ann Lee');
    await (hole <= 10 ? addStroke : enterPar)(phone, 'Ben Cole');
    if (hole >= 10) await phone.getText('Ann wins 10&8').waitFor();
    await phone.getButton(hole < 18 ? 'Next hole' : 'Finish round').click();
  }

  await phone.getText('beat Ben on the 10th').waitFor();
  await phone.getText('10&8').first().waitFor();
});

test('acceptance check 7: with four players, Add player is disabled and the limit is explained', async () => {
  const phone = await openNewRound(FOUR_BALL);

  await phone.getText('A card holds up to four players. Tap a name to edit.').waitFor();
  assert.equal(await phone.getButton('Add player').isDisabled(), true);
});

test('acceptance check 10: Send PDF shares a PDF with every player and total, offline', async () => {
  const round = buildRound({
    players: [
      { name: 'Ann Lee', handicapIndex: 14.2, strokes: buildStrokes(84) },
      { name: "<b>O'Neil & Søn", handicapIndex: 20, strokes: buildStrokes(96) },
      { name: LONG_NAME, handicapIndex: -2, strokes: buildStrokes(71) },
      { name: 'Dev Rao', handicapIndex: null, strokes: [null, ...PARS.slice(1)] },
    ],
  });
  const phone = await environment.openPhone({
    path: `rounds/${round.id}/summary`,
    storage: buildStorage(round),
    network: 'offline',
    devOptions: { printUrl: printServer.url },
  });

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.getButton('Send PDF').click(),
  ]);

  assert.equal(download.suggestedFilename(), 'Test Links Golf Club 2027-06-12.pdf');
  const { totalPages, text } = await extractText(
    new Uint8Array(await readFile(await download.path())),
  );
  const pageText = text[0].replace(/-\n/g, '-').replace(/\s+/g, ' ');
  assert.equal(totalPages, 1);
  // A player's row reads: name, holes 1 to 9, Out, holes 10 to 18, In, Total, Net.
  for (const expected of [
    'Test Links Golf Club Saturday 12 June 2027 · Yellow tees · Stableford',
    'Ann Lee 5 5 4 6 5 5 5 4 6 45 5 4 5 5 4 4 3 5 4 39 84 70',
    'Points, off 14 2 2 1 2 2 2 2 1 2 16 2 1 2 3 3 3 2 3 3 22 38',
    "<b>O'Neil & Søn 6 6 5 7 6 6 5 4 6 51 5 4 5 6 5 5 4 6 5 45 96 76",
    'Points, off 20 1 1 1 1 2 1 2 2 2 13 2 2 3 2 2 2 2 2 2 19 32',
    `${LONG_NAME} 4 4 3 5 4 4 4 3 5 36 4 3 4 5 4 4 3 5 3 35 71 73`,
    'Points, off +2 2 2 1 2 2 2 2 2 2 17 2 2 2 2 2 2 1 2 3 18 35',
    'Dev Rao – 4 3 5 4 4 4 3 5 NR 4 3 4 5 4 4 3 5 4 36 NR NR',
    'Points, off 0 0 2 2 2 2 2 2 2 2 16 2 2 2 2 2 2 2 2 2 18 34',
  ]) {
    assert.ok(pageText.includes(expected), `"${expected}" is missing from: ${pageText}`);
  }
});

for (const teeCount of [1, 4]) {
  test(`the fullest card with teeCount ${teeCount} fits the page size of iOS`, async () => {
    const round = buildFullestRound(teeCount);
    const phone = await environment.openPhone({
      path: `rounds/${round.id}/summary`,
      storage: buildStorage(round),
      devOptions: { printUrl: printServer.url },
    });
    const [printRequest] = await Promise.all([
      phone.page.waitForRequest((request) => request.method() === 'POST'),
      phone.page.waitForEvent('download'),
      phone.getButton('Send PDF').click(),
    ]);

    const printPage = await environment.browser.newPage({ viewport: IOS_PAGE_SIZE });
    await printPage.setContent(printRequest.postData());
    await printPage.evaluate(() => document.fonts.ready);

    const { height } = await printPage.locator('body').boundingBox();
    assert.ok(height < IOS_PAGE_SIZE.height, `the card is ${height} px high`);
  });
}

test('acceptance check 12: a round in progress resumes after a kill with every score', async () => {
  const phone = await openNewRound(FOUR_BALL);
  await phone.getButton('Start round').click();
  for (const name of FOUR_BALL) await addStroke(phone, name);
  await phone.getButton('Next hole').click();
  await enterPar(phone, 'Ann Lee');
  await phone.page.getByLabel('Pick up, Ben Cole').click();

  await phone.launch();
  await phone.getText('Resume round').click();

  await phone.getText('Hole 2').waitFor();
  await getRadio(phone, 'Full card').click();
  for (const cell of [
    ...FOUR_BALL.map((name) => `${name}, hole 1, 5 strokes`),
    'Ann Lee, hole 2, 4 strokes',
    'Ben Cole, hole 2, picked up',
    'Cara Diaz, hole 2, no score',
  ]) {
    await phone.getButton(cell).waitFor();
  }
});

test('a four-ball of bogey golf is scored and finished in 90 taps', async () => {
  const round = buildRound({ status: 'inProgress', players: FOUR_BALL.map((name) => ({ name })) });
  const phone = await environment.openPhone({
    path: `rounds/${round.id}`,
    storage: buildStorage(round),
  });

  for (let hole = 1; hole <= 18; hole += 1) {
    for (const name of FOUR_BALL) await addStroke(phone, name);
    await phone.getButton(hole < 18 ? 'Next hole' : 'Finish round').click();
  }

  for (const name of FOUR_BALL) await phone.page.getByLabel(`${name}, gross 90`).waitFor();
});

test('a picked date is stored as that calendar day west of UTC', async () => {
  const phone = await openNewRound(['Ann Lee'], { timezoneId: 'America/Los_Angeles' });
  await phone.getText('Date').click();
  await phone.getText('15').click();
  await phone.getButton('Start round').click();
  await phone.getText('Hole 1').waitFor();

  const entries = await phone.page.evaluate(() => Object.entries(localStorage));
  const [, record] = entries.find(([key]) => key.startsWith('round:'));
  assert.match(JSON.parse(record).date, /-15$/);
});

test("the distance strip leads to the hole's guide and back", async () => {
  const round = buildRound({ status: 'inProgress', currentHole: 7 });
  const phone = await environment.openPhone({
    path: `rounds/${round.id}`,
    storage: buildStorage(round),
  });

  await phone.getText('Guide').click();
  await phone.page.waitForURL(/course\/7/);
  await phone.getButton('Back').click();

  await phone.getButton('Next hole').waitFor();
});

const longNameMatch = buildRound({
  format: 'match',
  status: 'inProgress',
  currentHole: 3,
  players: [
    { name: LONG_NAME, handicapIndex: 54, strokes: [15, 9, 12] },
    { strokes: [4, 5, null] },
    { strokes: [4, 4] },
    { strokes: [3, 6] },
  ],
});
const openLongNameMatch = (options) =>
  environment.openPhone({
    path: `rounds/${longNameMatch.id}`,
    storage: buildStorage(longNameMatch),
    ...options,
  });

test('four players fit 390 × 844 above the pinned bar', async () => {
  const phone = await openLongNameMatch();

  const lastCard = await phone.page.getByRole('group', { name: 'Dev Rao' }).boundingBox();
  const pinnedBar = await phone.getButton('Next hole').locator('..').boundingBox();
  assert.ok(lastCard.y + lastCard.height <= pinnedBar.y);
});

test('the round screens are accessible on a small phone with large text', async () => {
  const phone = await openLongNameMatch({ size: 'small', fontScale: 2 });
  const steps = [
    () => phone.getText('Hole 3').waitFor(),
    () => getRadio(phone, 'Card').click(),
    () => phone.getButton('Finish').first().click(),
    async () => {
      await getRadio(phone, 'Halved').click();
      await phone.getButton('Finish anyway').click();
      await phone.getText('Leaderboard').waitFor();
    },
    async () => {
      await phone.launch('new-round');
      await getRadio(phone, 'Match play').click();
    },
    async () => {
      await phone.getText('Date').click();
      await phone.getButton('Previous month').waitFor();
    },
  ];
  for (const runStep of steps) {
    await runStep();
    await assertAccessible(phone.page);
  }
});
