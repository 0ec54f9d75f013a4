import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';

const LARGE_TEXT = 'x'.repeat(120_000);

const server = await startTestServer();
afterAll(() => server.stop());

function buildRecord(overrides) {
  return {
    kind: 'settings',
    id: crypto.randomUUID(),
    generation: 0,
    data: { note: LARGE_TEXT },
    stamps: { note: 1 },
    ...overrides,
  };
}

async function createAccount(recordCount, overrides) {
  const api = await server.signIn();
  await api.post('/sync/push', { records: range(recordCount).map(() => buildRecord(overrides)) });
  return api;
}

test.each([
  { part: 'data', overrides: {} },
  { part: 'stamps', overrides: { data: null, stamps: { [LARGE_TEXT]: 1 } } },
])('a pull of records with large $part is split at 2 MiB', async ({ overrides }) => {
  const api = await createAccount(20, overrides);
  const { body: first } = await api.get('/sync/pull');
  const { body: second } = await api.get(`/sync/pull?since=${first.cursor}`);
  expect([first.records.length, second.records.length]).toEqual([18, 2]);
});

test('a list of large records is split at 8 MiB', async () => {
  const api = await createAccount(75);
  const { body: first } = await api.get('/settings');
  const { body: second } = await api.get(`/settings?cursor=${first.next}`);
  expect([first.items.length, second.items.length]).toEqual([70, 5]);
});

test('a record cannot grow without limit by merging', async () => {
  const api = await server.signIn();
  const id = crypto.randomUUID();
  const records = ['a', 'b', 'c'].map((field) =>
    buildRecord({ id, data: { [field]: LARGE_TEXT }, stamps: { [field]: 1 } }),
  );
  expect((await api.post('/sync/push', { records })).status).toBe(413);
});
