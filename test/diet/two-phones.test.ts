import { removeItem, updateItem } from '@bht/mobile/src/features/diet/meals/edit-commands';
import { loadMeals } from '@bht/mobile/src/features/diet/meals/load-meals';
import { logItems } from '@bht/mobile/src/features/diet/meals/log-commands';
import { afterAll, expect, test } from 'vitest';
import { createEmailAddress } from '../support/api-client';
import { buildFood, buildItem } from '../support/diet-entities';
import { buildProfile } from '../support/entities';
import { createSignedInPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

const LUNCH = { slot: 'lunch', eatenAt: '2026-05-02T12:30:00Z' };

const logFood = (phone, profileId, name) =>
  logItems(phone, {
    time: LUNCH,
    items: [buildItem(buildFood({ name }), 100)],
    portions: [{ profileId, factor: 1 }],
  });

/** Two phones share a lunch of soup. Returns each one's meals after it has edited them offline. */
async function editLunchOffline(editOnFirst, editOnSecond) {
  const email = createEmailAddress();
  const phones = [
    await createSignedInPhone(server, email),
    await createSignedInPhone(server, email),
  ];
  const profileId = await phones[0].store.write((writer) =>
    writer.create('profile', buildProfile()),
  );
  await logFood(phones[0], profileId, 'Soup');
  for (const phone of phones) await phone.sync();

  const [meal] = await loadMeals(phones[0].store, { profileId });
  await editOnFirst(phones[0], meal);
  await editOnSecond(phones[1], meal);
  for (const phone of [...phones, ...phones]) await phone.sync();
  return Promise.all(phones.map(({ store }) => loadMeals(store, { profileId })));
}

const addBread = (phone, { profileId }) => logFood(phone, profileId, 'Bread');

test('food added to a meal survives the other phone removing its last food', async () => {
  const removeSoup = (phone, { id, items }) => removeItem(phone, { mealId: id, item: items[0] });
  const expected = [{ items: [{ name: 'Bread' }] }];
  expect(await editLunchOffline(removeSoup, addBread)).toMatchObject([expected, expected]);
});

test('a changed amount and an added food are both kept', async () => {
  const doubleSoup = (phone, { id, items }) =>
    updateItem(phone, { mealId: id, itemId: items[0].id, patch: { grams: 200 } });
  const expected = [{ items: [{ name: 'Soup', grams: 200 }, { name: 'Bread' }] }];
  expect(await editLunchOffline(doubleSoup, addBread)).toMatchObject([expected, expected]);
});
