import { DAIRY_FREE, GLUTEN_FREE, NUTS, VEGAN, VEGETARIAN } from './dietaryTags.js';

export const SPIKE_BAR_MENU = {
  Breakfast: [
    ['The Full Curlew', 'Bacon, sausage, black pudding, eggs, beans and toast', '£12.50'],
    ['Oak-smoked kippers', 'Parsley butter, lemon and brown bread', '£10.50'],
    ['Poached eggs on sourdough', 'Buttered spinach and roast tomatoes', '£8.50', VEGETARIAN],
    ['Porridge', 'Oat milk, brambles and toasted hazelnuts', '£5.50', VEGAN, DAIRY_FREE, NUTS],
  ],
  'Light bites': [
    ['Smoked haddock chowder', 'Leeks, new potatoes, cream and chives', '£8.50', GLUTEN_FREE],
    ['Welsh rarebit', 'Mature cheddar, mustard and ale on sourdough', '£7.50', VEGETARIAN],
    ['Crab sandwich', 'Harbour crab and lemon mayonnaise on buttered granary', '£12.00'],
    ['Ham and pease pudding stottie', 'With piccalilli and crisps', '£8.00'],
    ['Hand-cut chips', 'Rosemary and sea salt', '£4.50', VEGAN, GLUTEN_FREE, DAIRY_FREE],
  ],
  Mains: [
    ['Haddock and chips', 'Beer batter, crushed peas and tartare sauce', '£16.50', DAIRY_FREE],
    ['Steak and ale pie', 'Buttered mash, greens and gravy', '£17.00'],
    ['Clubhouse burger', 'Smoked cheddar, pickles and chips', '£15.50'],
    ['Ham, egg and chips', 'Honey-roast ham and two fried eggs', '£14.00', GLUTEN_FREE, DAIRY_FREE],
    [
      'Beetroot and lentil salad',
      'Watercress, walnuts and orange dressing',
      '£13.00',
      VEGAN,
      GLUTEN_FREE,
      DAIRY_FREE,
      NUTS,
    ],
    ['Macaroni cheese', 'Leeks, a crisp crumb and green salad', '£13.50', VEGETARIAN],
  ],
  Puddings: [
    ['Sticky toffee pudding', 'Butterscotch sauce and vanilla ice cream', '£7.50', VEGETARIAN],
    ['Apple and almond crumble', 'With a jug of custard', '£7.00', VEGETARIAN, NUTS],
    ['Farm ice cream', 'Vanilla, chocolate or honeycomb', '£5.00', VEGETARIAN, GLUTEN_FREE],
  ],
  Drinks: [
    ['Curlew Best', 'A pint of our own cask bitter, 3.9%', '£4.90', DAIRY_FREE],
    [
      'Gunner',
      'Ginger beer, ginger ale, lime and bitters',
      '£3.90',
      VEGAN,
      GLUTEN_FREE,
      DAIRY_FREE,
    ],
    ['House wine', 'Red, white or rosé, 175 ml', '£6.50', GLUTEN_FREE],
    ['Flat white', 'Oat milk at no extra charge', '£3.40', VEGETARIAN],
    ['Pot of tea', 'Breakfast or Earl Grey, with milk', '£2.80', VEGETARIAN, GLUTEN_FREE],
  ],
};
