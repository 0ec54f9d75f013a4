import { expect, test } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { buildEmotionEntry } from '../../../../../test/support/mood-entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { loadDailyMoods, searchMemos } from './load-moods';

async function createMoodPhone(entries = []) {
  const phone = await createTestPhone();
  const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  for (const entry of entries)
    await phone.store.write((writer) =>
      writer.create('emotionEntry', buildEmotionEntry(profileId, entry)),
    );
  return { store: phone.store, profileId };
}

test('an evening entry in New York scores on its local day', async () => {
  const { store, profileId } = await createMoodPhone([{ at: '2026-01-14T19:30:00-05:00' }]);
  expect(
    await loadDailyMoods(store, profileId, { from: '2026-01-14', to: '2026-01-15' }),
  ).toMatchObject([{ day: '2026-01-14', score: 3 }]);
});

test.each([
  ['CAFE sun', ['Sun outside the café']],
  ["lily's", ['Lily’s drawing']],
  ['%', ['100% rested']],
  ['sun drawing', []],
])('searching memos for %j finds %j', async (query, expected) => {
  const memos = ['Sun outside the café', 'Lily’s drawing', '100% rested', undefined];
  const { store, profileId } = await createMoodPhone(memos.map((memo) => ({ memo })));
  const { entries } = await searchMemos(store, { profileId, query, limit: 10 });
  expect(entries.map(({ memo }) => memo)).toEqual(expected);
});
