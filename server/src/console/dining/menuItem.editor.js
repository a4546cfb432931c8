import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { reorderRows } from '../../content/content.queries.js';
import { menuItemSchema } from '../../dining/dining.schema.js';
import { publishMenuItem } from '../../dining/dining.service.js';
import { groupSections } from '../../dining/menuOrder.js';
import { getMenu, getMenuLink } from './menu.js';

const COMMON_TAGS = ['vegetarian', 'vegan', 'gluten-free', 'dairy-free', 'contains nuts'];

function mergeTags({ otherTags, ...item }) {
  const typedTags = otherTags.split(',').filter((tag) => tag.trim());
  return { ...item, dietaryTags: [...item.dietaryTags, ...typedTags] };
}

function listItemFields({ items }) {
  const tags = new Set([...COMMON_TAGS, ...items.flatMap(({ dietaryTags }) => dietaryTags).sort()]);
  return [
    { name: 'name', label: 'Name' },
    {
      name: 'section',
      label: 'Section',
      suggestions: groupSections(items).map(({ name }) => name),
      hint: 'Choose one, or type a new one.',
      isHalfWidth: true,
    },
    {
      name: 'priceText',
      label: 'Price',
      hint: 'As it should read: £6.50',
      isOptional: true,
      isHalfWidth: true,
    },
    { name: 'description', label: 'Description', type: 'textarea', rowCount: 2, isOptional: true },
    {
      name: 'dietaryTags',
      label: 'Dietary tags',
      type: 'checkboxes',
      options: [...tags].map((tag) => ({ value: tag, label: tag[0].toUpperCase() + tag.slice(1) })),
    },
    {
      name: 'otherTags',
      label: 'Other tags',
      hint: 'Separate them with commas.',
      isOptional: true,
    },
  ];
}

export const menuItemEditor = {
  async load(db, { request }) {
    const { restaurantId, itemId } = request.params;
    const menu = await getMenu(db, restaurantId);
    const item = itemId
      ? menu.items.find(({ id }) => id === itemId)
      : { section: request.query.section };
    return item && { ...item, menu };
  },

  describeForm: ({ id, name, menu }) => ({
    title: id ? 'Edit item' : 'New item',
    backLink: getMenuLink(menu.restaurant),
    isNew: !id,
    sections: [{ fields: listItemFields(menu) }],
    schema: z.preprocess(mergeTags, menuItemSchema),
    continueLabel: !id && 'Save and add another',
    deletion: id && {
      action: `${getMenuLink(menu.restaurant).path}/items/${id}/delete`,
      label: 'Delete',
      question: `Delete ${name}?`,
      consequence: 'It leaves the menu at once. This cannot be undone.',
    },
  }),

  async save(tx, item, { record, request, now }) {
    const { id = randomUUID(), menu } = record;
    await publishMenuItem(tx, { ...item, id, restaurantId: menu.restaurant.id }, now);
    if (item.section !== record.section) {
      // Sections are ordered by their first items, so a moved item goes last in its new one.
      const otherIds = menu.items.map((other) => other.id).filter((otherId) => otherId !== id);
      await reorderRows(tx, 'menu_items', [...otherIds, id]);
    }
    const { path } = getMenuLink(menu.restaurant);
    const nextItemPath = `${path}/items/new?${new URLSearchParams({ section: item.section })}`;
    return {
      redirectTo: request.body._continue ? nextItemPath : `${path}#item-${id}`,
      notice: `${item.name} saved`,
    };
  },
};
