import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { logItems } from '../../apps/mobile/src/features/diet/meals/log-commands';
import { buildQuickItem } from '../support/diet-entities';
import { createTestPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const LUNCH = { slot: 'lunch', eatenAt: '2026-05-02T12:30:00Z' };

const server = await startTestServer();
afterAll(() => server.stop());

let api, profileId, foodId;
beforeEach(async () => {
  api = await server.signIn();
  profileId = (await api.post('/profiles', { name: 'Maya', type: 'self' })).body.id;
  foodId = (await api.post('/foods', { name: 'Lentil bake', kcalPer100g: 250, carbsPer100g: 30 }))
    .body.id;
});

const postLunch = (items) => api.post('/meals', { profileId, ...LUNCH, items });

test('a meal of food ids and grams is answered with its totals', async () => {
  expect((await postLunch([{ foodId, grams: 150 }])).body).toMatchObject({ kcal: 375, carbsG: 45 });
});

test('patching an amount keeps the nutrients that the meal copied', async () => {
  const { body: meal } = await postLunch([{ foodId, grams: 150 }]);
  await api.patch(`/foods/${foodId}`, { kcalPer100g: 300 });
  const { body } = await api.patch(`/meals/${meal.id}`, { items: [{ foodId, grams: 200 }] });
  expect(body.kcal).toBe(500);
});

test('an item with an unknown food is refused by its index', async () => {
  const response = await postLunch([
    { foodId, grams: 150 },
    { foodId: randomUUID(), grams: 10 },
  ]);
  expect(response).toMatchObject({
    status: 404,
    body: { message: expect.stringContaining('items.1') },
  });
});

test('a food with more than 100 g of carbs per 100 g is refused', async () => {
  expect((await api.patch(`/foods/${foodId}`, { carbsPer100g: 101 })).status).toBe(400);
});

test('two phones that add to one lunch keep both foods', async () => {
  await postLunch([{ foodId, grams: 100 }]);
  const phones = [];
  for (const kcal of [10, 20]) {
    const phone = await createTestPhone({ apiUrl: server.url, network: { fetch } });
    await phone.session.signIn(api.login);
    await phone.sync();
    await logItems(phone, {
      time: LUNCH,
      items: [buildQuickItem({ kcal })],
      portions: [{ profileId, factor: 1 }],
    });
    phones.push(phone);
  }
  for (const phone of phones) await phone.sync();
  expect((await api.get('/meals')).body.items).toMatchObject([{ kcal: 280 }]);
});
