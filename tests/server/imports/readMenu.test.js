import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readMenu } from '../../../server/src/imports/menu/readMenu.js';
import { joinTexts, toWorkbook } from './support/sheets.js';

const readText = (text, options) => readMenu(Buffer.from(text), options);

async function readField(field, text, options) {
  const { menuItems, errors } = await readText(text, options);
  assert.deepEqual(errors, []);
  return menuItems.map((item) => item[field]);
}

test('reads each field of a dish below a title', async () => {
  const { menuItems } = await readText(
    'Spring menu\n\nCATEGORY;Dish;Description;Price (£);Dietary\nSoups;Leek;With bread;6,50;V\n',
  );
  assert.deepEqual(menuItems, [
    {
      section: 'Soups',
      name: 'Leek',
      description: 'With bread',
      priceText: '6,50',
      dietaryTags: ['vegetarian'],
    },
  ]);
});

describe('columns', () => {
  test('are mapped by the editor when their headings are unusual', async () => {
    const options = { mapping: [['Rett', 'name']] };
    assert.deepEqual(await readField('name', 'Rett,Pris\nSuppe,90', options), ['Suppe']);
  });

  test('are mapped by letter when there is no header, keeping the first dish', async () => {
    const options = { mapping: [['column A', 'name']] };
    assert.deepEqual(await readField('name', 'Tea,2\nPie,8', options), ['Tea', 'Pie']);
  });

  test('are recognised beside an item number and with a note on the price', async () => {
    assert.deepEqual(await readField('priceText', 'Item #,Item,Price (kr)\n1,Tea,20'), ['20']);
  });

  test('with two prices are joined under their headings', async () => {
    const options = {
      mapping: [
        ['Glass', 'price'],
        ['Bottle', 'price'],
      ],
    };
    const prices = await readField('priceText', 'Name,Glass,Bottle\nRioja,£7,£26', options);
    assert.deepEqual(prices, ['Glass £7 / Bottle £26']);
  });
});

describe('sections', () => {
  const CASES = {
    'continue through empty cells': 'Section,Name,Price\nHot,Tea,2\n,Pie,8\nCold,Ice,3',
    'come from rows with only a section': 'Section,Name,Price\nHot\n,Tea,2\n,Pie,8\nCold\n,Ice,3',
    'come from rows with only a name': 'Name,Price\nHot,\nTea,2\nPie,8\nCold,\nIce,3',
    'may each repeat the header': 'Hot\nName,Price\nTea,2\nPie,8\nCold\nName,Price\nIce,3',
  };
  for (const [name, text] of Object.entries(CASES)) {
    test(name, async () =>
      assert.deepEqual(await readField('section', text), ['Hot', 'Hot', 'Cold']),
    );
  }

  test('default to Menu', async () => {
    assert.deepEqual(await readField('section', 'Name\nTea'), ['Menu']);
  });

  test('with no dishes are named in a warning', async () => {
    const { warnings } = await readText('Name,Price\nTea,2\nService included');
    assert.match(joinTexts(warnings), /Row 3: "Service included"/);
  });
});

describe('prices', () => {
  test('stay as the club wrote them', async () => {
    const prices = await readField('priceText', 'Name;Price\nA;4.5\nB;8,90 €\nC;Market price');
    assert.deepEqual(prices, ['4.5', '8,90 €', 'Market price']);
  });

  test('take a currency sign only where they are bare numbers', async () => {
    const prices = await readField('priceText', 'Name,Price\nA,4\nB,£5\nC,Free', { currency: '£' });
    assert.deepEqual(prices, ['£4', '£5', 'Free']);
  });

  test('that are missing are named by row', async () => {
    const { warnings } = await readText('Section,Name,Price\nHot,Tea,2\nHot,Pie,');
    assert.equal(joinTexts(warnings), 'Row 3: there is no price.');
  });

  test('regain the two decimals that a workbook does not store', async () => {
    const workbook = await toWorkbook({
      Bar: [
        ['Name', 'Price'],
        ['A', 8.5],
        ['B', 4],
      ],
    });
    assert.deepEqual(await readField('priceText', workbook), ['8.50', '4.00']);
  });
});

describe('dietary tags', () => {
  const CASES = [
    ['Dietary', 'GF, V', ['vegetarian', 'gluten-free']],
    ['Dietary', '(Ve) (DF)', ['vegan', 'dairy-free']],
    ['Dietary', 'V GF', ['vegetarian', 'gluten-free']],
    ['Dietary', 'Gluten Free/Contains Nuts', ['gluten-free', 'contains nuts']],
    ['Dietary', 'VG, N', ['n', 'vg']],
    ['Dietary', 'GF*', ['gf*']],
    ['Dietary', 'not vegan', ['not vegan']],
    ['Dietary', 'GF on request', ['gf on request']],
    ['Dietary', 'GF/DF on request', ['gf/df on request']],
    ['Dietary', 'n/a', []],
    ['Allergens', 'Gluten, Nuts', ['contains nuts', 'contains gluten']],
    ['Vegan?', 'Yes', ['vegan']],
    ['Vegan', 'N', []],
    ['Gluten free', 'x', []],
  ];
  for (const [heading, text, expected] of CASES) {
    test(`"${text}" under ${heading} gives [${expected}]`, async () => {
      assert.deepEqual(await readField('dietaryTags', `Name;${heading}\nPie;${text}`), [expected]);
    });
  }

  test('are never inferred from a name or section', async () => {
    assert.deepEqual(await readField('dietaryTags', 'Section,Name\nVegan,Veggie burger'), [[]]);
  });

  test('take the meaning that the editor gives a mark', async () => {
    const options = {
      tagMapping: [
        ['VG', 'vegan'],
        ['new', 'ignore'],
      ],
    };
    assert.deepEqual(await readField('dietaryTags', 'Name;Tags\nPie;VG, New', options), [
      ['vegan'],
    ]);
  });

  test('that are unknown are named once', async () => {
    const { warnings } = await readText('Name,Price,Tags\nPie,8,VG\nTart,7,vg');
    assert.deepEqual(
      warnings.map(({ option }) => option),
      ['--tag "vg=TAG"'],
    );
  });
});

describe('errors', () => {
  const CASES = [
    ['a dish with no name', 'Name,Price\nTea,2\n,3', /^Row 3: the dish has no name/],
    ['an unquoted decimal comma', 'Name,Price\nTea,2,50', /^Row 2: it has more cells/],
    ['a shift into an empty column', 'Name,Price,Tags\nTea,2,50,', /^Row 2: it has more cells/],
    ['a broken formula', 'Name,Price\nTea,#REF!', /^Row 2: .* "#REF!"/],
    ['a name that is too long', `Name,Price\n${'a'.repeat(201)},2`, /^Row 2, name: Use 200/],
    ['a missing name column', 'Thing,Price\nTea,2', /names was not found/],
    ['two name columns', 'Item,Name\n1,Tea', /could each be the name/],
    ['a header alone', 'Name,Price', /no dishes/],
  ];
  for (const [name, text, expected] of CASES) {
    test(`name ${name}`, async () =>
      assert.match(joinTexts((await readText(text)).errors), expected));
  }
});

test('warns when the first section is named above the headings', async () => {
  const { warnings } = await readText('Starters\nItem,Price\nSoup,6\nMains\nPie,14');
  assert.match(joinTexts(warnings), /Row 3: no section is named .* under "Menu"/);
});

test('section names that differ only in letter case are one section', async () => {
  const sections = await readField('section', 'Section,Item\nMains,Pie\nMAINS,Stew');
  assert.deepEqual(sections, ['Mains', 'Mains']);
});
