import { Router } from 'express';
import { z } from 'zod';
import { reorderRows, runContentTransaction } from '../../content/content.queries.js';
import { deleteRestaurant, listMenuItems, listRestaurants } from '../../dining/dining.queries.js';
import { removeMenuItems } from '../../dining/dining.service.js';
import { groupSections, moveEntry, moveItem, moveSection } from '../../dining/menuOrder.js';
import { parseInput } from '../../http/parseInput.js';
import { createEditor } from '../forms/editor.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { getMenu, getMenuLink, MENUS_LINK } from './menu.js';
import { menuItemEditor } from './menuItem.editor.js';
import { restaurantEditor } from './restaurant.editor.js';
import { sectionEditor } from './section.editor.js';

const moveOffsetSchema = z
  .object({ direction: z.enum(['up', 'down']) })
  .transform(({ direction }) => (direction === 'up' ? -1 : 1));

function createItemsRouter(dependencies) {
  const { db, clock } = dependencies;
  const router = Router({ mergeParams: true });

  const createMoveHandler = (move) => async (request, response) => {
    const { restaurantId, itemId } = request.params;
    const offset = parseInput(moveOffsetSchema, request.body);
    await runContentTransaction(db, async (tx) => {
      const { items } = await getMenu(tx, restaurantId);
      const ids = move(items, itemId, offset).map(({ id }) => id);
      await reorderRows(tx, 'menu_items', ids);
    });
    response.redirect(303, `${getMenuLink({ id: restaurantId }).path}#item-${itemId}`);
  };

  router.all(['/new', '/:itemId/edit'], createEditor(dependencies, menuItemEditor));
  router.all('/:itemId/section', createEditor(dependencies, sectionEditor));
  router.post('/:itemId/move', createMoveHandler(moveItem));
  router.post('/:itemId/section/move', createMoveHandler(moveSection));

  router.post('/:itemId/delete', async (request, response) => {
    const { restaurantId, itemId } = request.params;
    await runContentTransaction(db, async (tx) => {
      // Storing the displayed order first keeps a section in place when its first item goes.
      const ids = (await listMenuItems(tx, restaurantId)).map(({ id }) => id);
      await reorderRows(tx, 'menu_items', ids);
      if (ids.includes(itemId)) await removeMenuItems(tx, restaurantId, [itemId], clock.now());
    });
    redirectWithNotice(response, getMenuLink({ id: restaurantId }).path, 'Item deleted');
  });
  return router;
}

export function createDiningRouter(dependencies) {
  const { db } = dependencies;
  const router = Router();

  router.get('/', async (request, response) => {
    renderPage(response, 'dining/restaurantList', {
      restaurants: await listRestaurants(db),
      items: await listMenuItems(db),
    });
  });

  router.all(['/new', '/:restaurantId/edit'], createEditor(dependencies, restaurantEditor));

  router.get('/:restaurantId', async (request, response) => {
    const { restaurant, items } = await getMenu(db, request.params.restaurantId);
    renderPage(response, 'dining/menu', {
      restaurant,
      sections: groupSections(items),
      backLink: MENUS_LINK,
    });
  });

  router.post('/:restaurantId/move', async (request, response) => {
    const offset = parseInput(moveOffsetSchema, request.body);
    await runContentTransaction(db, async (tx) => {
      const ids = (await listRestaurants(tx)).map(({ id }) => id);
      const movedIds = moveEntry(ids, (id) => id === request.params.restaurantId, offset);
      await reorderRows(tx, 'restaurants', movedIds);
    });
    response.redirect(303, MENUS_LINK.path);
  });

  router.post('/:restaurantId/delete', async (request, response) => {
    await runContentTransaction(db, (tx) => deleteRestaurant(tx, request.params.restaurantId));
    redirectWithNotice(response, MENUS_LINK.path, 'Restaurant deleted');
  });

  return router.use('/:restaurantId/items', createItemsRouter(dependencies));
}
