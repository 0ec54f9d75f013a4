import { randomUUID } from 'node:crypto';
import { MAX_MEAL_ITEM_COUNT, sumItems } from '@bht/domain/diet';
import { beforeEach, expect, test } from 'vitest';
import { buildFood, buildItem, buildQuickItem } from '../../../../../../test/support/diet-entities';
import { createTestPhone } from '../../../../../../test/support/test-phone';
import { createFood, editFood } from '../foods/commands';
import { refreshMealFoods } from '../foods/load-foods';
import { loadDailyTotals } from './daily-totals';
import { removeItem, restoreMealContent, updateItem, updateMeal } from './edit-commands';
import { loadMeals } from './load-meals';
import { logItems, logPhoto, shareMeal, undoAdditions } from './log-commands';

const [MAYA_ID, SAM_ID] = [randomUUID(), randomUUID()];
const LUNCH = { slot: 'lunch', eatenAt: '2026-05-02T12:30:00Z' };
const MAY = { from: '2026-05-01', to: '2026-05-31' };
const FOOD = buildFood();

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
});

const logForMaya = (items, time = LUNCH) =>
  logItems(phone, { time, items, portions: [{ profileId: MAYA_ID, factor: 1 }] });
const logGrams = (amounts, time) =>
  logForMaya(
    amounts.map((grams) => buildItem(FOOD, grams)),
    time,
  );
const listMeals = (profileId = MAYA_ID) => loadMeals(phone.store, { profileId });
const listGrams = async (profileId) =>
  (await listMeals(profileId)).map(({ items }) => items.map(({ grams }) => grams));

test('food added within half an hour joins the meal', async () => {
  await logGrams([100]);
  await logGrams([50], { ...LUNCH, eatenAt: '2026-05-02T12:55:00Z' });
  expect(await listGrams()).toEqual([[100, 50]]);
});

test('a slot holds several timed meals', async () => {
  await logGrams([100]);
  await logGrams([50], { ...LUNCH, eatenAt: '2026-05-02T14:00:00Z' });
  expect(await listGrams()).toEqual([[100], [50]]);
});

test('editing a food changes new meals and not logged ones', async () => {
  const food = await createFood(phone, { facts: FOOD, source: 'manual' });
  await logForMaya([buildItem(food, 150)]);
  await editFood(phone, { original: food, edited: { kcalPer100g: 300 } });
  const [{ items }] = await refreshMealFoods(phone.store, await listMeals());
  await logForMaya(items, {
    ...LUNCH,
    eatenAt: '2026-05-03T12:30:00Z',
  });
  expect(await loadDailyTotals(phone.store, MAYA_ID, MAY)).toMatchObject([
    { kcal: 375 },
    { kcal: 450 },
  ]);
});

test('adding three foods, editing one and removing all leaves an empty day', async () => {
  await logGrams([100, 33.3, 70]);
  const [{ id: mealId, items }] = await listMeals();
  await updateItem(phone, { mealId, itemId: items[1].id, patch: { grams: 80 } });
  for (const item of items) await removeItem(phone, { mealId, item });
  expect(await listMeals()).toEqual([]);
  expect(await loadDailyTotals(phone.store, MAYA_ID, MAY)).toEqual([]);
});

test('daily totals in SQL equal the domain rule', async () => {
  const items = [
    buildItem(buildFood({ fatPer100g: 7 }), 33),
    buildQuickItem({ kcal: 125, carbsG: 9 }),
  ];
  await logForMaya(items);
  expect(await loadDailyTotals(phone.store, MAYA_ID, MAY)).toEqual([
    { day: '2026-05-02', ...sumItems(items) },
  ]);
});

test('a photo alone is a meal without daily totals', async () => {
  await logPhoto(phone, { profileId: MAYA_ID, time: LUNCH, photoPath: randomUUID() });
  expect(await listMeals()).toHaveLength(1);
  expect(await loadDailyTotals(phone.store, MAYA_ID, MAY)).toEqual([]);
});

test('a second photo never replaces the first', async () => {
  const photoPaths = [randomUUID(), randomUUID()];
  for (const photoPath of photoPaths)
    await logPhoto(phone, { profileId: MAYA_ID, time: LUNCH, photoPath });
  expect((await listMeals()).map(({ photoPath }) => photoPath)).toEqual(photoPaths);
});

test('undoing an addition keeps the earlier foods', async () => {
  await logGrams([100]);
  await undoAdditions(phone, await logGrams([50]));
  expect(await listGrams()).toEqual([[100]]);
});

test('undoing a removal restores the order and keeps a later rating', async () => {
  await logGrams([100, 50]);
  const [{ id: mealId, items }] = await listMeals();
  const { previous } = await removeItem(phone, { mealId, item: items[0] });
  await updateMeal(phone, { mealId, patch: { satiety: 4 } });
  await restoreMealContent(phone, previous);
  expect(await listMeals()).toMatchObject([{ satiety: 4, items }]);
});

test('undoing the removal of the last food restores the meal', async () => {
  await logGrams([100]);
  const [meal] = await listMeals();
  const { previous } = await removeItem(phone, { mealId: meal.id, item: meal.items[0] });
  await restoreMealContent(phone, previous);
  expect(await listMeals()).toEqual([meal]);
});

test('sharing a meal again replaces the portion', async () => {
  await logGrams([200]);
  const [meal] = await listMeals();
  for (const factor of [0.5, 1.5])
    await shareMeal(phone, { meal, portions: [{ profileId: SAM_ID, factor }] });
  expect(await listGrams(SAM_ID)).toEqual([[300]]);
});

test('food that does not fit in a full meal starts another', async () => {
  await logGrams(Array(MAX_MEAL_ITEM_COUNT).fill(10));
  await logGrams([50]);
  expect((await listGrams())[1]).toEqual([50]);
});

test('food logged after a meal was emptied does not inherit its rating', async () => {
  const [{ mealId }] = await logGrams([100]);
  await updateMeal(phone, { mealId, patch: { satiety: 5, items: [] } });
  await logGrams([50]);
  expect((await listMeals()).map(({ satiety }) => satiety)).toEqual([undefined]);
});
