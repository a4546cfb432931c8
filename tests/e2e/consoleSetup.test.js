import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildClubContent, formatHoursFrom } from '../fixtures/clubContent.js';
import { createImage, FLYOVER_PATH } from '../fixtures/media.js';
import { startEnvironment } from './support/environment.js';
import { waitForPicture } from './support/pictures.js';
import { openConsole } from './support/staffConsole.js';

const environment = await startEnvironment();
after(environment.stop);

const { holes } = buildClubContent();
const formatTypedTime = (hours) => formatHoursFrom(Date.now(), hours).slice(0, 16);
const formatTypedPosition = ({ lat, lng }) => `${lat}, ${lng}`;

const getField = (page, label) => page.getByLabel(label, { exact: true });

async function followLinks(page, ...names) {
  for (const name of names) await page.getByRole('link', { name, exact: true }).first().click();
}

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(String(value));
  }
}

async function saveForm(page, expectedNotice, buttonName = 'Save') {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('status').getByText(expectedNotice).waitFor();
}

async function publishClubDetails(page) {
  await followLinks(page, 'Name the club');
  await fillFields(page, { 'Club name': 'Seaton Sands', Phone: '01632 960123' });
  await getField(page, 'Time zone').selectOption('Atlantic/Reykjavik');
  await saveForm(page, 'Club details saved');

  await followLinks(page, 'Course status');
  await page.getByLabel('Restricted').check();
  await fillFields(page, { Note: 'No buggies' });
  await saveForm(page, 'Course status posted', 'Post status');
}

async function publishScorecard(page) {
  await followLinks(page, 'Add the scorecard', 'type it in');
  for (const { number, par, strokeIndex } of holes) {
    await fillFields(page, {
      [`Hole ${number} par`]: par,
      [`Hole ${number} stroke index`]: strokeIndex,
    });
  }
  await saveForm(page, 'Pars and stroke indexes saved');

  await fillFields(page, { 'Tee name': 'white' });
  // Enter moves down the column.
  const lengths = holes.map((hole) => hole.lengthsByTee.white).join('\n');
  await getField(page, 'Hole 1 length').pressSequentially(lengths);
  await saveForm(page, 'The white tees are saved');
}

async function publishFirstHole(page) {
  const [{ tee, green }] = holes;
  await followLinks(page, 'Hole 1');
  await fillFields(page, {
    Tee: formatTypedPosition(tee),
    'Front of the green': formatTypedPosition(green.front),
    'Centre of the green': formatTypedPosition(green.centre),
    'Back of the green': formatTypedPosition(green.back),
  });
  await getField(page, 'Video').setInputFiles(FLYOVER_PATH);
  await saveForm(page, 'Hole 1 saved');

  await followLinks(page, 'Pro tips', 'New tip');
  await getField(page, 'Hole').selectOption('Hole 1');
  await fillFields(page, { Title: 'Start left', Tip: 'The ground falls to the right.' });
  await saveForm(page, 'Tip saved');
}

async function publishMenu(page) {
  await followLinks(page, 'Menus', 'New restaurant');
  await fillFields(page, { Name: 'The Bar', 'Opening hours': 'Daily from 08:00' });
  await saveForm(page, 'The Bar saved');
  await followLinks(page, 'New item');
  await fillFields(page, { Name: 'Leek soup', Section: 'Light bites', Price: '£6.50' });
  await saveForm(page, 'Leek soup saved');
}

async function publishPromotion(page) {
  await followLinks(page, 'Promotions', 'New promotion');
  await fillFields(page, {
    Title: 'Twilight golf',
    Text: 'After five.',
    Ends: formatTypedTime(240),
  });
  const buffer = await createImage(800, 450).jpeg().toBuffer();
  await getField(page, 'Picture').setInputFiles({
    name: 'dusk.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await saveForm(page, 'Promotion saved');
}

async function publishEvent(page) {
  await followLinks(page, 'Events', 'New event');
  await fillFields(page, {
    Title: 'Quiz Night',
    Starts: formatTypedTime(120),
    Ends: formatTypedTime(123),
    Capacity: 40,
  });
  await saveForm(page, 'Event saved');
}

test('staff take an empty database to a published club, and a guest sees it in the app', async () => {
  const { page, close } = await openConsole(environment);
  await publishClubDetails(page);
  await publishScorecard(page);
  await publishFirstHole(page);
  await publishMenu(page);
  await publishPromotion(page);
  await publishEvent(page);
  await close();

  const { lat: latitude, lng: longitude } = holes[0].tee;
  const phone = await environment.openPhone({
    permissions: ['geolocation'],
    geolocation: { latitude, longitude, accuracy: 4 },
  });
  await phone.getText('Seaton Sands').waitFor();
  await phone.getText(/No buggies/).waitFor();
  await phone.getText('Twilight golf').waitFor();
  assert.match(await waitForPicture(phone.page, '/media/'), /\.webp\?w=\d+$/);

  await phone.openTab('Events');
  await phone.getText('Quiz Night').waitFor();

  await phone.openTab('Food & Drink');
  await phone.getText('The Bar').click();
  await phone.getText('Leek soup').waitFor();

  await phone.launch('course/1');
  await phone.getText('The ground falls to the right.').waitFor();
  // The back of the green, from the tee.
  await phone.getText(/^405/).waitFor();
  await phone.page.getByRole('button', { name: /flyover/i }).waitFor();
});
