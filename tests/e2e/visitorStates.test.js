import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import { buildLongContent } from '../fixtures/longContent.js';
import { publishContent } from '../support/publishContent.js';
import { assertAccessible } from './support/accessibility.js';
import { startEnvironment } from './support/environment.js';

const environment = await startEnvironment();
after(environment.stop);

/** Runs in the page. Lists the words of headings that are split over two lines. */
function findSplitWords() {
  return [...document.querySelectorAll('[role=heading]')].flatMap(({ firstChild: textNode }) =>
    [...textNode.data.matchAll(/\w+/g)]
      .filter((match) => {
        const range = document.createRange();
        range.setStart(textNode, match.index);
        range.setEnd(textNode, match.index + match[0].length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => word),
  );
}

describe('before the club has published anything', () => {
  afterEach(environment.closePhones);

  for (const [path, expectedTitle] of [
    ['', 'No promotions right now'],
    ['promotions/twilight', 'This offer has ended'],
    ['club', 'No club details yet'],
    ['dining', 'No menus yet'],
    ['dining/bar', 'This menu has gone'],
  ]) {
    test(`/${path} says "${expectedTitle}", with no Retry`, async () => {
      const phone = await environment.openPhone({ path });
      await phone.getText(expectedTitle).waitFor();
      assert.equal(await phone.getButton('Retry').count(), 0);
    });
  }

  test('Food & Drink offers Retry when offline with no stored copy', async () => {
    const phone = await environment.openPhone({ path: 'dining', network: 'offline' });
    await phone.getText("You're offline").waitFor();
    assert.equal(await phone.getButton('Retry').count(), 1);
  });
});

describe('with long text and no pictures', () => {
  const content = buildLongContent();
  content.restaurants.push({ ...content.restaurants[0], id: 'hut', name: 'Halfway Hut' });
  before(() => publishContent(environment.service, content));
  afterEach(environment.closePhones);

  for (const [path, loadedText] of [
    ['', /^Midweek championship/],
    ['promotions/twilight', 'Offer ends'],
    ['club', 'For visitors'],
    ['dining', 'Halfway Hut'],
    ['dining/bar', 'Leek soup'],
    ['photo', 'Show off your day'],
  ]) {
    test(`/${path} is accessible on a small phone with large text`, async () => {
      const phone = await environment.openPhone({ path, size: 'small', fontScale: 2 });
      await phone.getText(loadedText).first().waitFor();
      await assertAccessible(phone.page);
      assert.deepEqual(await phone.page.evaluate(findSplitWords), []);
    });
  }

  test('a restaurant with no dishes says so and has no search', async () => {
    const phone = await environment.openPhone({ path: 'dining/hut' });
    await phone.getText('No menu yet').waitFor();
    assert.equal(await phone.page.getByLabel('Search the menu').count(), 0);
  });
});
