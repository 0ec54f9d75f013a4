import { expect, test } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { defineDraft, saveDraft } from './drafts';

async function createPhoneWithDrafts(names) {
  const phone = await createTestPhone();
  const owners = [];
  for (const name of names) {
    const id = await phone.store.write((writer) =>
      writer.create('profile', buildProfile({ name })),
    );
    const draft = defineDraft(id, 'mood');
    await saveDraft(phone, draft, { memo: name });
    owners.push({ id, draft });
  }
  return { phone, owners };
}

test('saving null leaves no row behind', async () => {
  const { phone, owners } = await createPhoneWithDrafts(['Maya']);
  await saveDraft(phone, owners[0].draft, null);
  expect(await phone.store.db.selectFrom('preferences').selectAll().execute()).toEqual([]);
});

test('deleting a record deletes its drafts and no others', async () => {
  const { phone, owners } = await createPhoneWithDrafts(['Maya', 'Sam']);
  await phone.store.write((writer) => writer.delete('profile', [owners[0].id]));
  expect(await Promise.all(owners.map(({ draft }) => phone.store.getPreference(draft)))).toEqual([
    null,
    { memo: 'Sam' },
  ]);
});
