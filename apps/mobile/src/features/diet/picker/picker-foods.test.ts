import { randomUUID } from 'node:crypto';
import { MEAL_SLOTS } from '@bht/domain/diet';
import { beforeEach, expect, test } from 'vitest';
import { buildFood, buildItem, buildMeal } from '../../../../../../test/support/diet-entities';
import { createTestPhone } from '../../../../../../test/support/test-phone';
import { openFoodTableFile } from '../../../../food-table/food-table-file';
import { setFavorite } from '../foods/commands';
import { loadPickerFoods } from './picker-foods';

const profileId = randomUUID();
const foodTable = openFoodTableFile();

let phone;
beforeEach(async () => {
  phone = await createTestPhone({ foodTable });
});

const loadFoods = (slot = 'lunch') => loadPickerFoods(phone, profileId, slot);
const searchFirst = async (text) => (await (await loadFoods()).lookup.search(text))[0];

test.each(MEAL_SLOTS)('a first %s starts with six common foods', async (slot) => {
  expect((await loadFoods(slot)).recent).toHaveLength(6);
});

test('a bundled favourite keeps its emoji and servings', async () => {
  const food = await searchFirst('brown rice');
  await setFavorite(phone, { food, favorite: true });
  expect((await loadFoods()).favorites).toEqual([{ ...food, favorite: true }]);
});

test.each([
  [true, 'Brown rice, cooked'],
  [false, 'White rice, cooked'],
])(
  'with favorite set to %s on brown rice, "rice" finds %s first',
  async (favorite, expectedName) => {
    await setFavorite(phone, { food: await searchFirst('brown rice'), favorite });
    expect((await searchFirst('rice')).name).toBe(expectedName);
  },
);

test('a deleted food leaves the recent foods', async () => {
  const food = buildFood();
  await phone.store.write(async (writer) => {
    await writer.upsert('food', [food]);
    await writer.upsert('meal', [buildMeal({ profileId, items: [buildItem(food, 150)] })]);
    await writer.delete('food', [food.id]);
  });
  expect((await loadFoods()).recent.map(({ id }) => id)).not.toContain(food.id);
});
