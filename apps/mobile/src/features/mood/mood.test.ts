import { expect, test } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { buildEmotionEntry } from '../../../../../test/support/mood-entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { deleteOrphanedDrafts, saveDraft } from '../../data/store/drafts';
import { createEntry } from './entry/commands';
import { MOOD_DRAFTS } from './entry/drafts';
import { loadDailyMoods, searchMemos } from './load-moods';

const DRAFT = { tags: [], intensity: 3, memo: 'Half a thought' };

async function createMoodPhone(entries = []) {
  const phone = await createTestPhone();
  const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  for (const entry of entries) await createEntry(phone, buildEmotionEntry(profileId, entry));
  return { phone, store: phone.store, profileId };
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

test('saving an entry deletes its draft', async () => {
  const { phone, store, profileId } = await createMoodPhone();
  await saveDraft(phone, MOOD_DRAFTS, profileId, DRAFT);
  await createEntry(phone, buildEmotionEntry(profileId));
  expect(await store.getPreference(MOOD_DRAFTS)).toEqual({});
});

test('only the draft of a deleted profile is removed as orphaned', async () => {
  const { phone, store, profileId } = await createMoodPhone();
  const samId = await store.write((writer) =>
    writer.create('profile', buildProfile({ name: 'Sam' })),
  );
  for (const draftId of [profileId, samId]) await saveDraft(phone, MOOD_DRAFTS, draftId, DRAFT);
  await store.write((writer) => writer.delete('profile', [samId]));
  await deleteOrphanedDrafts(phone, MOOD_DRAFTS);
  expect(await store.getPreference(MOOD_DRAFTS)).toEqual({ [profileId]: DRAFT });
});
