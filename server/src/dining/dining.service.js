import { randomUUID } from 'node:crypto';
import { reorderRows } from '../content/content.queries.js';
import { buildNaturalKey, matchRecords } from '../content/matchRecords.js';
import { deleteMenuItems, listMenuItems, markMenuUpdated, saveMenuItem } from './dining.queries.js';

export const getMenuItemKey = ({ restaurantId, section, name }) =>
  buildNaturalKey(restaurantId, section, name);

/** Saves `item`, and moves its menu's "updated" date only if the item changed. */
export async function publishMenuItem(tx, item, now) {
  const hasChanged = await saveMenuItem(tx, item);
  if (hasChanged) await markMenuUpdated(tx, item.restaurantId, now);
}

export async function removeMenuItems(tx, restaurantId, ids, now) {
  if (ids.length === 0) return;
  await deleteMenuItems(tx, ids);
  await markMenuUpdated(tx, restaurantId, now);
}

/** Adds `items` in order, updating those with a stored section and name. Resolves to their ids. */
export async function mergeMenu(tx, restaurantId, items, now) {
  const inputs = items.map((item) => ({ ...item, restaurantId }));
  const matches = matchRecords(inputs, await listMenuItems(tx, restaurantId), getMenuItemKey);
  const ids = matches.map((stored) => stored?.id ?? randomUUID());
  for (const [index, input] of inputs.entries()) {
    await publishMenuItem(tx, { ...input, id: ids[index] }, now);
  }
  await reorderRows(tx, 'menu_items', ids);
  return ids;
}

/** Makes `items` the whole menu. */
export async function replaceMenu(tx, restaurantId, items, now) {
  const keptIds = new Set(await mergeMenu(tx, restaurantId, items, now));
  const storedItems = await listMenuItems(tx, restaurantId);
  const removedIds = storedItems.map(({ id }) => id).filter((id) => !keptIds.has(id));
  await removeMenuItems(tx, restaurantId, removedIds, now);
}
