import { buildClub } from './club.js';
import { buildHoles } from './course/holes.js';
import { buildEvents } from './events.js';
import { buildPromotions } from './promotions.js';
import { buildMenuItems, buildRestaurants } from './restaurants.js';
import { buildTips } from './tips.js';

/**
 * The invented Curlew Point Golf Club in the API's record shapes, dated relative to `now` (a Date
 * or epoch milliseconds). Media URLs are paths relative to this directory.
 */
export const buildDemoContent = (now) => ({
  club: buildClub(now),
  promotions: buildPromotions(now),
  events: buildEvents(now),
  restaurants: buildRestaurants(now),
  menuItems: buildMenuItems(),
  holes: buildHoles(now),
  tips: buildTips(),
});
