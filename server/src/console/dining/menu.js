import { findRestaurant, listMenuItems } from '../../dining/dining.queries.js';
import { Problem } from '../../http/problem.js';

export const MENUS_LINK = { path: '/console/menus', label: 'Menus' };

export const getMenuLink = ({ id, name }) => ({ path: `${MENUS_LINK.path}/${id}`, label: name });

export async function getMenu(db, restaurantId) {
  const restaurant = await findRestaurant(db, restaurantId);
  if (!restaurant) throw new Problem('not_found');
  return { restaurant, items: await listMenuItems(db, restaurantId) };
}
