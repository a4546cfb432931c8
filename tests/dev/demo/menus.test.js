import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMenuItems } from '../../../dev/demo/restaurants.js';

const EXCLUDED_INGREDIENTS = {
  vegetarian: /\b(bacon|beef|crab|haddock|ham|kippers|lamb|lobster|pork|salmon|sausage|steak)\b/i,
  vegan: /\b(bacon|beef|ham|buttered|cheddar|cheese|cream|custard|eggs?|honey|mayonnaise)\b/i,
  'gluten-free': /\b((?<!ginger )ale|barley|batter|bread|pastry|pie|roll|shortbread|sourdough)\b/i,
  'dairy-free': /\b(butter(?! beans)|buttered|cheddar|cheese|cream|custard|mascarpone)\b/i,
};

const menuItems = buildMenuItems();
const filterByText = (pattern) =>
  menuItems.filter(({ name, description }) => pattern.test(`${name} ${description}`));

for (const [tag, pattern] of Object.entries(EXCLUDED_INGREDIENTS)) {
  test(`no ${tag} item names an excluded ingredient`, () => {
    assert.deepEqual(
      filterByText(pattern).filter((item) => item.dietaryTags.includes(tag)),
      [],
    );
  });
}

test('exactly the items that name a nut are tagged "contains nuts"', () => {
  const taggedItems = menuItems.filter((item) => item.dietaryTags.includes('contains nuts'));
  assert.deepEqual(taggedItems, filterByText(/almond|hazelnut|walnut/i));
});

test('menu item ids are unique', () => {
  assert.equal(new Set(menuItems.map((item) => item.id)).size, menuItems.length);
});
