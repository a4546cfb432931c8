import { DAIRY_FREE, GLUTEN_FREE, NUTS, VEGAN, VEGETARIAN } from './dietaryTags.js';

export const HALFWAY_HUT_MENU = {
  'Something hot': [
    ['Sausage roll', 'Pork and sage in butter pastry, baked each morning', '£4.20'],
    ['Bacon roll', 'Dry-cured back bacon, red or brown sauce', '£4.80', DAIRY_FREE],
    ['Cheese and onion pasty', 'Easy to eat on the way to the tee', '£4.20', VEGETARIAN],
    ['Mug of lentil soup', 'With carrot and cumin', '£3.90', VEGAN, GLUTEN_FREE, DAIRY_FREE],
  ],
  'For the bag': [
    ['Egg and cress sandwich', 'On buttered brown bread', '£4.50', VEGETARIAN],
    ['Flapjack', 'Oats, dates and golden syrup', '£2.60', VEGAN, DAIRY_FREE],
    ['Chocolate brownie', 'Made with ground almonds', '£3.00', VEGETARIAN, GLUTEN_FREE, NUTS],
    ['Fresh fruit', 'A banana or an apple', '£0.90', VEGAN, GLUTEN_FREE, DAIRY_FREE],
  ],
  Drinks: [
    ['Tea or filter coffee', '30p off in your own cup', '£2.50', VEGETARIAN, GLUTEN_FREE],
    ['Hot chocolate', 'With whipped cream', '£3.20', VEGETARIAN, GLUTEN_FREE],
    ['Cloudy apple juice', 'Pressed up the valley', '£2.80', VEGAN, GLUTEN_FREE, DAIRY_FREE],
    ['Whisky Mac', 'Whisky and ginger wine, for the turn into the wind', '£5.00', DAIRY_FREE],
  ],
};
