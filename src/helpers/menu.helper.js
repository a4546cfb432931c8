const DIETS = ['vegetarian', 'vegan', 'gluten-free', 'dairy-free', 'nut-free', 'halal', 'kosher'];

/** Only the club's own tag passes a filter, except that a vegan dish is also vegetarian. */
const suitsDiet = ({ dietaryTags }, diet) =>
  dietaryTags.includes(diet) || (diet === 'vegetarian' && dietaryTags.includes('vegan'));

export const listDiets = (items) =>
  DIETS.filter((diet) => items.some((item) => suitsDiet(item, diet)));

// Drops accents and apostrophes, since iOS types a curly one.
const normaliseText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

function matchesSearch(item, searchWords) {
  const text = normaliseText(`${item.name} ${item.description} ${item.section}`);
  return searchWords.every((word) => text.includes(word));
}

/** The dishes that suit every diet and match every word, as sections in the club's order. */
export function buildMenuSections(items, { diets, search }) {
  const searchWords = normaliseText(search).split(/\s+/);
  const sections = new Map(items.map(({ section }) => [section, { title: section, items: [] }]));
  for (const item of items) {
    if (diets.every((diet) => suitsDiet(item, diet)) && matchesSearch(item, searchWords)) {
      sections.get(item.section).items.push(item);
    }
  }
  return [...sections.values()].filter((section) => section.items.length > 0);
}
