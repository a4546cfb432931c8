export const listUnique = (values) => [...new Set(values)];

export const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** Returns the first item with the lowest `getValue(item)`, or undefined for no items. */
export function findMinBy(items, getValue) {
  let best;
  for (const item of items) {
    const value = getValue(item);
    if (!best || value < best.value) best = { item, value };
  }
  return best?.item;
}

export const findMaxBy = (items, getValue) => findMinBy(items, (item) => -getValue(item));

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
