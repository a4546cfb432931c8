import { DAIRY_FREE, GLUTEN_FREE, NUTS, VEGAN, VEGETARIAN } from './dietaryTags.js';

export const CURLEW_ROOM_MENU = {
  Starters: [
    ['Six island oysters', 'Shallot vinegar and lemon', '£18.00', GLUTEN_FREE, DAIRY_FREE],
    ['Seared scallops', 'Cauliflower, brown butter and capers', '£14.50', GLUTEN_FREE],
    ['Ham hock terrine', 'Pickled vegetables and toasted sourdough', '£10.00', DAIRY_FREE],
    ['Warm leek and cheddar tart', 'Chicory, pear and walnuts', '£10.50', VEGETARIAN, NUTS],
    ['Celeriac soup', 'Apple and lovage oil', '£8.50', VEGAN, GLUTEN_FREE, DAIRY_FREE],
  ],
  Mains: [
    ['Roast salmon', 'Sea greens, crushed potatoes and butter sauce', '£24.00', GLUTEN_FREE],
    ['Half a harbour lobster', 'Garlic butter, chips and fennel salad', '£34.00', GLUTEN_FREE],
    ['Rump of hill lamb', 'Pearl barley, glazed carrots and mint', '£27.00'],
    ['Dry-aged sirloin', 'Peppercorn sauce, onion rings and chips', '£32.00'],
    ['Wild mushroom risotto', 'Mascarpone and tarragon', '£19.50', VEGETARIAN, GLUTEN_FREE],
    ['Charred hispi cabbage', 'Butter beans and almond romesco', '£18.50', VEGAN, DAIRY_FREE, NUTS],
  ],
  Sides: [
    ['Buttered greens', 'From the kitchen garden', '£4.50', VEGETARIAN, GLUTEN_FREE],
    ['Dripping potatoes', 'Roasted in beef fat with thyme', '£5.00', GLUTEN_FREE, DAIRY_FREE],
    ['Leaf salad', 'Mustard dressing', '£4.00', VEGAN, GLUTEN_FREE, DAIRY_FREE],
  ],
  Puddings: [
    ['Sea buckthorn posset', 'With warm shortbread', '£8.50', VEGETARIAN],
    ['Dark chocolate tart', 'Hazelnut praline and crème fraîche', '£9.50', VEGETARIAN, NUTS],
    ['Poached pear', 'Bramble sorbet', '£8.00', VEGAN, GLUTEN_FREE, DAIRY_FREE],
    ['Three northern cheeses', 'Oatcakes, quince and celery', '£12.00'],
  ],
  Wine: [
    ['English sparkling', 'Sussex, 125 ml', '£11.00', VEGAN, GLUTEN_FREE, DAIRY_FREE],
    ['Muscadet sur lie', 'Loire, 175 ml. The one for oysters', '£8.00', GLUTEN_FREE],
    ['Club claret', 'Bordeaux, 175 ml', '£8.50', GLUTEN_FREE],
  ],
};
