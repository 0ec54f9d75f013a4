import { expect, test } from 'vitest';
import { rankFillingMeals, rankUsualFoods } from '.';
import { buildFood, buildItem, buildMeal } from '../../../../test/support/diet-entities';

const [OATS, SOUP, STEW] = ['Oats', 'Soup', 'Stew'].map((name) => buildFood({ name }));
const buildMealOf = (food, grams, overrides) =>
  buildMeal({ items: [buildItem(food, grams)], ...overrides });

test('foods usual in the slot rank before a one-off and before other slots', () => {
  const meals = [
    buildMealOf(OATS, 40, { slot: 'breakfast' }),
    buildMealOf(STEW, 300),
    buildMealOf(SOUP, 250),
    buildMealOf(SOUP, 200),
  ];
  expect(rankUsualFoods(meals, 'lunch').map(({ foodId }) => foodId)).toEqual([
    SOUP.id,
    STEW.id,
    OATS.id,
  ]);
});

test('the remembered amount is the latest in the slot', () => {
  const meals = [
    buildMealOf(SOUP, 400, { slot: 'dinner' }),
    buildMealOf(SOUP, 250),
    buildMealOf(SOUP, 200),
  ];
  expect(rankUsualFoods(meals, 'lunch')).toMatchObject([{ amount: { grams: 250 } }]);
});

test('meals with the same foods share a mean rating that skips unrated ones', () => {
  const meals = [5, undefined, 4].map((satiety) => buildMealOf(STEW, 200, { satiety }));
  expect(rankFillingMeals(meals)).toMatchObject([
    { meanSatiety: 4.5, ratingCount: 2, meanKcal: 500 },
  ]);
});

test('filling meals rank by rating, then by fewer kcal', () => {
  const meals = [
    buildMealOf(OATS, 40, { satiety: 2 }),
    buildMealOf(STEW, 300, { satiety: 4 }),
    buildMealOf(SOUP, 200, { satiety: 4 }),
  ];
  expect(rankFillingMeals(meals).map(({ latest }) => latest.items[0].name)).toEqual([
    'Soup',
    'Stew',
    'Oats',
  ]);
});
