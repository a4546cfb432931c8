import { matchRecords } from '../../content/matchRecords.js';
import { findRestaurant, listMenuItems } from '../../dining/dining.queries.js';
import { getMenuItemKey, mergeMenu, replaceMenu } from '../../dining/dining.service.js';
import { formatCount } from '../../formatCount.js';
import { Problem } from '../../http/problem.js';
import { groupBy } from '../../imports/collections.js';
import { readMenu } from '../../imports/menu/readMenu.js';
import { describeMenuChoices, readMenuOptions } from './menuChoices.js';

const FIELD_LABELS = {
  section: 'Section',
  name: 'Name',
  priceText: 'Price',
  description: 'Description',
  dietaryTags: 'Dietary',
};

function compareItem({ item, storedItem }) {
  if (!storedItem) return { ...item, status: 'added', differences: [] };
  const formatField = (record, field) => [record[field]].flat().sort().join(', ');
  const differences = Object.entries(FIELD_LABELS)
    .filter(([field]) => formatField(item, field) !== formatField(storedItem, field))
    .map(([field, label]) => `${label} was ${formatField(storedItem, field) || 'empty'}`);
  return { ...item, status: differences.length > 0 ? 'changed' : 'unchanged', differences };
}

/** Pairs each imported item with its stored one, which supplies fields that have no column. */
function matchItems({ menuItems, absentFields }, { restaurant, storedItems }) {
  const inputs = menuItems.map((item) => ({ ...item, restaurantId: restaurant.id }));
  return matchRecords(inputs, storedItems, getMenuItemKey).map((storedItem, index) => {
    const keptEntries = storedItem ? absentFields.map((field) => [field, storedItem[field]]) : [];
    return { item: { ...menuItems[index], ...Object.fromEntries(keptEntries) }, storedItem };
  });
}

function listRemovedItems(matches, storedItems) {
  const keptItems = new Set(matches.map(({ storedItem }) => storedItem));
  return storedItems
    .filter((item) => !keptItems.has(item))
    .map((item) => ({ ...item, status: 'removed', differences: [] }));
}

const listStats = (items) =>
  ['added', 'changed', 'removed', 'unchanged'].map((status) => ({
    label: `Items ${status}`,
    value: items.filter((item) => item.status === status).length,
  }));

export const menuImporter = {
  kind: 'menu',
  inputName: 'spreadsheet',

  async load(db, { restaurantId = '' }) {
    const restaurant = await findRestaurant(db, String(restaurantId));
    if (!restaurant) throw new Problem('not_found');
    return { restaurant, storedItems: await listMenuItems(db, restaurant.id) };
  },

  describePage: ({ restaurant }) => ({
    title: `Import a menu for ${restaurant.name}`,
    backLink: { path: `/console/menus/${restaurant.id}`, label: restaurant.name },
    publishLabel: 'Publish menu',
  }),

  async preview(bytes, form, stored) {
    const options = readMenuOptions(form);
    const menu = await readMenu(bytes, options);
    const { errors, warnings } = menu;
    const matches = matchItems(menu, stored);
    const menuItems = matches.map(({ item }) => item);
    const items = matches.map(compareItem);
    // A row with an error has no item, and must not be shown as removed.
    if (options.mode === 'replace' && errors.length === 0) {
      items.push(...listRemovedItems(matches, stored.storedItems));
    }
    return {
      errors,
      warnings,
      choices: describeMenuChoices(menu, options, stored.storedItems.length > 0),
      stats: items.length > 0 ? listStats(items) : [],
      itemsBySection: groupBy(items, ({ section }) => section),
      changes: { restaurantId: stored.restaurant.id, mode: options.mode, menuItems },
    };
  },

  async publish(tx, { restaurantId, mode, menuItems }, now) {
    const saveMenu = mode === 'merge' ? mergeMenu : replaceMenu;
    await saveMenu(tx, restaurantId, menuItems, now);
    return `${formatCount(menuItems.length, 'item')} published`;
  },
};
