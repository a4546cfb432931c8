import { menuItemSchema } from '../../dining/dining.schema.js';
import { publishMenuItem } from '../../dining/dining.service.js';
import { getMenu, getMenuLink } from './menu.js';

/** Renames the section that holds the item `itemId`. */
export const sectionEditor = {
  async load(db, { request }) {
    const menu = await getMenu(db, request.params.restaurantId);
    const item = menu.items.find(({ id }) => id === request.params.itemId);
    return item && { section: item.section, menu };
  },

  describeForm: ({ menu }) => ({
    title: 'Rename section',
    backLink: getMenuLink(menu.restaurant),
    sections: [
      {
        fields: [
          { name: 'section', label: 'Section', hint: "Another section's name joins the two." },
        ],
      },
    ],
    schema: menuItemSchema.pick({ section: true }),
  }),

  async save(tx, { section }, { record, now }) {
    const items = record.menu.items.filter((item) => item.section === record.section);
    for (const item of items) await publishMenuItem(tx, { ...item, section }, now);
    return { redirectTo: getMenuLink(record.menu.restaurant).path, notice: 'Section renamed' };
  },
};
