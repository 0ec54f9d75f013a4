import { getBundledFoodId } from '@bht/domain/diet';
import { describe, expect, test } from 'vitest';
import { buildFood } from '../../../../../../test/support/diet-entities';
import { openFoodTableFile } from '../../../../food-table/food-table-file';
import { LocalFoodLookup } from './local-food-lookup';

const table = openFoodTableFile();

async function searchNames(text, personalFoods = []) {
  const lookup = await LocalFoodLookup.create(table, personalFoods);
  return (await lookup.search(text)).map(({ name }) => name);
}

describe.each(
  Object.entries({
    staples: {
      egg: 'Egg, boiled',
      rice: 'White rice, cooked',
      beer: 'Beer',
      ham: 'Ham, sliced',
      salt: 'Salt',
    },
    'other plain foods': { cinnamon: 'Cinnamon', okra: 'Okra, raw', halibut: 'Halibut (baked)' },
    'word order': { 'breast chicken': 'Chicken breast, cooked', 'juice orange': 'Orange juice' },
    plurals: { tomatoes: 'Tomato', blueberry: 'Blueberries', peaches: 'Peach' },
    accents: { creme: 'Crème fraîche', JALAPEÑO: 'Jalapeño' },
    prefixes: {
      brocc: 'Broccoli, cooked',
      'greek y': 'Greek yogurt, nonfat',
      'pea but': 'Peanut butter',
    },
    typos: {
      bananna: 'Banana',
      chikcen: 'Chicken breast, cooked',
      avacado: 'Avocado',
      peanutbutter: 'Peanut butter',
      xhicken: 'Chicken breast, cooked',
      rbead: 'White bread',
      cofee: 'Coffee, black',
      cauliflw: 'Cauliflower',
    },
    'British names': {
      courgette: 'Zucchini, cooked',
      prawn: 'Shrimp, cooked',
      crisps: 'Potato chips',
      'pork mince': 'Ground pork',
    },
    quantities: {
      '2 eggs': 'Egg, boiled',
      '150 g rice': 'White rice, cooked',
      '2% milk': 'Milk, 2%',
      'a glass of milk': 'Milk, whole',
    },
    brands: { 'big mac': "McDONALD'S, BIG MAC" },
  }),
)('%s', (_topic, expectedByText) => {
  test.each(Object.entries(expectedByText))('"%s" finds %s first', async (text, expectedName) => {
    expect((await searchNames(text))[0]).toBe(expectedName);
  });
});

test.each(['', '  ', '%', '"*', '🍌', 'zzqxv', 'banana zzqxv', 'scone', 'scones', 'pasty'])(
  '"%s" finds nothing',
  async (text) => {
    expect(await searchNames(text)).toEqual([]);
  },
);

test.each([
  ['rice', 'Nana’s rice pudding'],
  ['yoghurt', 'Drinking yogurt'],
  ['bibimbop', 'Bibimbap'],
  ['김치', '김치찌개'],
])('"%s" finds the own food %s first', async (text, name) => {
  expect((await searchNames(text, [buildFood({ name })]))[0]).toBe(name);
});

test.each([
  ['passta', true],
  ['pasta', false],
  ['past', false],
])('the matches for "%s" have isCorrected %s', async (text, expected) => {
  const lookup = await LocalFoodLookup.create(table, []);
  expect((await lookup.findMatches(text)).isCorrected).toBe(expected);
});

test('a known word is not corrected to an own food', async () => {
  expect(await searchNames('beer', [buildFood({ name: 'Beef pie' })])).not.toContain('Beef pie');
});

test('a recent bundled food ranks first by its alias, and only once', async () => {
  const names = await searchNames('coke', await table.findByIds([getBundledFoodId('14416')]));
  expect(names.filter((name) => /^(diet )?cola$/i.test(name))).toEqual(['Diet cola', 'Cola']);
});

test.each(['012345678905', '0012345678905'])(
  'a food saved as a UPC-A is found by %s',
  async (code) => {
    const food = buildFood({ barcode: '012345678905' });
    const lookup = await LocalFoodLookup.create(table, [buildFood(), food]);
    expect(await lookup.byBarcode(code)).toEqual(food);
  },
);

test('an unknown barcode resolves to null', async () => {
  const lookup = await LocalFoodLookup.create(table, [buildFood({ barcode: '012345678905' })]);
  expect(await lookup.byBarcode('96385074')).toBeNull();
});
