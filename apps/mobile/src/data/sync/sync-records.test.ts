import { afterAll, expect, test } from 'vitest';
import { createEmailAddress } from '../../../../../test/support/api-client';
import { buildBodyRecord, buildProfile } from '../../../../../test/support/entities';
import { createSignedInPhone } from '../../../../../test/support/test-phone';
import { startTestServer } from '../../../../../test/support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

async function syncInOrder(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** Two synced phones with two profiles, and one record that belongs to Maya. */
async function createFamily(firstPhonePorts) {
  const email = createEmailAddress();
  const first = await createSignedInPhone(server, email, firstPhonePorts);
  const second = await createSignedInPhone(server, email);
  const ids = await second.store.write(async (writer) => {
    const mayaId = await writer.create('profile', buildProfile());
    const samId = await writer.create('profile', buildProfile({ name: 'Sam' }));
    return { mayaId, samId, recordId: await writer.create('bodyRecord', buildBodyRecord(mayaId)) };
  });
  await syncInOrder(second, first);
  return { first, second, ...ids };
}

const updateRecord = (phone, id, patch) =>
  phone.store.write((writer) => writer.update('bodyRecord', id, patch));
const deleteEntity = (phone, kind, id) => phone.store.write((writer) => writer.delete(kind, [id]));

test('offline edits to different fields are both kept', async () => {
  const { first, second, recordId } = await createFamily();
  await updateRecord(first, recordId, { weightKg: 71 });
  await updateRecord(second, recordId, { impedanceOhm: 500 });
  await syncInOrder(first, second);
  expect(await first.store.find('bodyRecord', recordId)).toMatchObject({
    weightKg: 71,
    impedanceOhm: 500,
  });
});

test('an edit made while a push is in flight is pushed too', async () => {
  let duringPush;
  async function fetchAndEdit(request) {
    const response = await fetch(request);
    await duringPush?.();
    duringPush = undefined;
    return response;
  }
  const { first, second, recordId } = await createFamily({ network: { fetch: fetchAndEdit } });
  await updateRecord(first, recordId, { weightKg: 71 });
  duringPush = () => updateRecord(first, recordId, { weightKg: 72 });
  await syncInOrder(first, second);
  expect((await second.store.find('bodyRecord', recordId)).weightKg).toBe(72);
});

test('undoing a synced delete restores the record on the other phone', async () => {
  const { first, second, recordId } = await createFamily();
  const record = await first.store.find('bodyRecord', recordId);
  await deleteEntity(first, 'bodyRecord', recordId);
  await syncInOrder(first, second);
  await first.store.write((writer) => writer.upsert('bodyRecord', [record]));
  await syncInOrder(first, second);
  expect(await second.store.find('bodyRecord', recordId)).toEqual(record);
});

test('deleting a profile deletes a record that arrives later', async () => {
  const { first, second, mayaId } = await createFamily();
  await deleteEntity(first, 'profile', mayaId);
  await second.store.write((writer) => writer.create('bodyRecord', buildBodyRecord(mayaId)));
  await syncInOrder(first, second);
  expect(await second.store.list('bodyRecord')).toEqual([]);
});

test.each(['move', 'deletion'])(
  'a moved record survives its former profile when the %s arrives first',
  async (earlier) => {
    const { first, second, mayaId, samId, recordId } = await createFamily();
    await deleteEntity(first, 'profile', mayaId);
    await updateRecord(second, recordId, { profileId: samId });
    await (earlier === 'move' ? syncInOrder(second, first) : syncInOrder(first, second));
    expect((await first.store.find('bodyRecord', recordId)).profileId).toBe(samId);
  },
);

test('more records than one push batch or pull page are transferred', async () => {
  const { first, second, samId } = await createFamily();
  const records = Array.from({ length: 5200 }, () =>
    buildBodyRecord(samId, { id: first.generateId() }),
  );
  await first.store.write((writer) => writer.upsert('bodyRecord', records));
  await syncInOrder(first, second);
  expect(await second.store.list('bodyRecord', { profileId: samId })).toHaveLength(5200);
});

test.each([
  { name: 'a NUL', note: 'a\0', rejectedIndexes: [0] },
  { name: 'half an emoji', note: '🐱'.slice(0, 1), rejectedIndexes: [0] },
  { name: 'a typed backslash escape', note: '\\u0000', rejectedIndexes: [] },
])('$name in an unknown field does not block its batch', async ({ note, rejectedIndexes }) => {
  const api = await server.signIn();
  const records = [note, 'plain'].map((text) => ({
    kind: 'settings',
    id: crypto.randomUUID(),
    generation: 0,
    data: { note: text },
    stamps: { note: 1 },
  }));
  const { body } = await api.post('/sync/push', { records });
  expect(body.rejections.map(({ index }) => index)).toEqual(rejectedIndexes);
});
