import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildFood, buildItem } from '../../../../../../test/support/diet-entities';
import { createTestPhone } from '../../../../../../test/support/test-phone';
import { saveMyMeal } from './commands';

test('renaming one of My meals keeps a food that synced in while the form was open', async () => {
  const phone = await createTestPhone();
  const original = { id: randomUUID(), name: 'Bowl', items: [buildItem(buildFood(), 100)] };
  await saveMyMeal(phone, { original, edited: original });
  const items = [...original.items, buildItem(buildFood(), 30)];
  await phone.store.write((writer) => writer.update('myMeal', original.id, { items }));

  await saveMyMeal(phone, { original, edited: { ...original, name: 'Big bowl' } });

  expect(await phone.store.list('myMeal')).toMatchObject([
    { name: 'Big bowl', items: [{ grams: 100 }, { grams: 30 }] },
  ]);
});
