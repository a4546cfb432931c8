import { buildMenuSections, listDiets } from '../../../src/helpers/menu.helper.js';

const buildItem = (section, name, dietaryTags) => ({ section, name, description: '', dietaryTags });
const ITEMS = [
  buildItem('Starters', 'Green salad', []),
  buildItem('Mains', 'Lentil pie', ['vegan', 'gluten-free']),
  buildItem('Starters', 'Rarebit', ['vegetarian']),
  buildItem('Mains', "Shepherd's pie", ['gluten-free']),
  buildItem('Desserts', 'Crème brûlée', []),
];

const listNames = (filters) =>
  buildMenuSections(ITEMS, { diets: [], search: '', ...filters }).flatMap(({ items }) =>
    items.map(({ name }) => name),
  );

test("sections keep the club's order when a filter removes their first dish", () => {
  const sections = buildMenuSections(ITEMS, { diets: ['vegetarian'], search: '' });
  expect(sections.map(({ title }) => title)).toEqual(['Starters', 'Mains']);
});

test('vegetarian includes vegan dishes and no untagged dish', () => {
  expect(listNames({ diets: ['vegetarian'] })).toEqual(['Rarebit', 'Lentil pie']);
});

test('a dish must suit every chosen diet', () => {
  expect(listNames({ diets: ['vegetarian', 'gluten-free'] })).toEqual(['Lentil pie']);
});

test.each([
  [' CREME brulee ', ['Crème brûlée']],
  ['shepherd’s', ["Shepherd's pie"]],
  ['pie lentil', ['Lentil pie']],
  ['.*', []],
])('searching for "%s"', (search, expectedNames) => {
  expect(listNames({ search })).toEqual(expectedNames);
});

test('only diets that some dish suits are offered', () => {
  expect(listDiets([ITEMS[1]])).toEqual(['vegetarian', 'vegan', 'gluten-free']);
});
