import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildEmotionEntry } from '../../../../../test/support/mood-entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { undoRecordChange, writeRecordEdit } from './record-edits';

const ORIGINAL = buildEmotionEntry(randomUUID(), { id: randomUUID(), memo: undefined });

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
});

const saveEdit = (edited) =>
  phone.store.write((writer) =>
    writeRecordEdit(writer, 'emotionEntry', { original: ORIGINAL, edited }),
  );
const findEntry = () => phone.store.find('emotionEntry', ORIGINAL.id);

test('a field that changed while the form was open is kept', async () => {
  await saveEdit({ intensity: 5 });
  await saveEdit({ ...ORIGINAL, memo: 'Rain' });
  expect(await findEntry()).toMatchObject({ intensity: 5, memo: 'Rain' });
});

test('undoing the first save deletes the record', async () => {
  await undoRecordChange(phone, await saveEdit({}));
  expect(await findEntry()).toBeNull();
});

test('undoing an edit also clears a field that it added', async () => {
  await saveEdit({});
  const expected = await findEntry();
  await undoRecordChange(phone, await saveEdit({ intensity: 5, memo: 'Rain' }));
  expect(await findEntry()).toEqual(expected);
});
