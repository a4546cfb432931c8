export const VEGETARIAN = 'vegetarian';
export const VEGAN = 'vegan';
export const GLUTEN_FREE = 'gluten-free';
export const DAIRY_FREE = 'dairy-free';
export const NUTS = 'contains nuts';
