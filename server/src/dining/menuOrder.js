/** `[{ name, items }]`, in the order in which `items` first name each section. */
export function groupSections(items) {
  const itemsBySection = new Map(items.map(({ section }) => [section, []]));
  for (const item of items) itemsBySection.get(item.section).push(item);
  return [...itemsBySection].map(([name, sectionItems]) => ({ name, items: sectionItems }));
}

/** `list` with the entry that `isTarget` finds swapped with its neighbour, if both exist. */
export function moveEntry(list, isTarget, offset) {
  const index = list.findIndex(isTarget);
  const neighbour = list[index + offset];
  if (index === -1 || !neighbour) return list;
  return list.with(index, neighbour).with(index + offset, list[index]);
}

// `offset` is -1 for up and 1 for down. An item never leaves its section.

export const moveItem = (items, itemId, offset) =>
  groupSections(items).flatMap((section) =>
    moveEntry(section.items, ({ id }) => id === itemId, offset),
  );

/** Moves the section that holds the item `itemId`. */
export function moveSection(items, itemId, offset) {
  const hasItem = (section) => section.items.some(({ id }) => id === itemId);
  return moveEntry(groupSections(items), hasItem, offset).flatMap((section) => section.items);
}
