import { afterAll, expect, test } from 'vitest';
import { createEmailAddress } from '../../../../../test/support/api-client';
import { buildBodyRecord, buildProfile } from '../../../../../test/support/entities';
import { createSignedInPhone } from '../../../../../test/support/test-phone';
import { startTestServer } from '../../../../../test/support/test-server';
import { withAccount } from '../../database/account-scope';

const server = await startTestServer();
afterAll(() => server.stop());

async function createAccount(profileCount = 1, email = createEmailAddress()) {
  const api = await server.signIn(email);
  const responses = await Promise.all(
    Array.from({ length: profileCount }, () => api.post('/profiles', buildProfile())),
  );
  return { api, responses, profileId: responses[0].body.id };
}

async function createAccountWithDays(days) {
  const { api, profileId } = await createAccount();
  for (const day of days)
    await api.post(
      '/body-records',
      buildBodyRecord(profileId, { measuredAt: `${day}T19:30:00-05:00` }),
    );
  return api;
}

const listDays = ({ body }) => body.items.map(({ day }) => day);

test('a list is paged by its cursor, in order of day', async () => {
  const api = await createAccountWithDays(['2026-01-03', '2026-01-01', '2026-01-02']);
  const first = await api.get('/body-records?limit=2');
  const second = await api.get(`/body-records?limit=2&cursor=${first.body.next}`);
  expect([...listDays(first), ...listDays(second)]).toEqual([
    '2026-01-01',
    '2026-01-02',
    '2026-01-03',
  ]);
  expect(second.body.next).toBeNull();
});

test('an undated list is paged too', async () => {
  const { api } = await createAccount(3);
  const { next } = (await api.get('/profiles?limit=2')).body;
  expect((await api.get(`/profiles?cursor=${next}`)).body.items).toHaveLength(1);
});

test('a list is filtered by local day', async () => {
  const api = await createAccountWithDays(['2026-01-13', '2026-01-14', '2026-01-15']);
  expect(listDays(await api.get('/body-records?from=2026-01-14&to=2026-01-14'))).toEqual([
    '2026-01-14',
  ]);
});

test('null clears an optional field', async () => {
  const { api, profileId } = await createAccount();
  expect((await api.patch(`/profiles/${profileId}`, { sex: null })).body).not.toHaveProperty('sex');
});

test('a future time is refused', async () => {
  const { api, profileId } = await createAccount();
  const { body } = await api.post(
    '/body-records',
    buildBodyRecord(profileId, { measuredAt: '2094-01-01T00:00:00Z' }),
  );
  expect(body.message).toMatch(/^measuredAt: /);
});

test('of eleven concurrent profiles, one is refused with 409', async () => {
  const { responses } = await createAccount(11);
  expect(responses.map(({ status }) => status).filter((status) => status !== 201)).toEqual([409]);
});

test('an eleventh profile made offline arrives archived, with its records', async () => {
  const email = createEmailAddress();
  const phone = await createSignedInPhone(server, email);
  const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  await phone.store.write((writer) => writer.create('bodyRecord', buildBodyRecord(profileId)));
  const { api } = await createAccount(10, email);
  await phone.sync();

  expect(await phone.store.find('profile', profileId)).toMatchObject({
    archived: true,
    archivedAtLimit: true,
  });
  expect((await api.get(`/body-records?profileId=${profileId}`)).body.items).toHaveLength(1);
});

test("row-level security hides other accounts' rows from a query without a filter", async () => {
  await createAccount();
  const { api, profileId } = await createAccount();
  const rows = await withAccount(server.db, api.login.account.id, ({ transaction }) =>
    transaction.selectFrom('records').select('id').execute(),
  );
  expect(rows).toEqual([{ id: profileId }]);
});

test('two list items with one id are refused', async () => {
  const { api } = await createAccount();
  const item = { id: crypto.randomUUID(), name: 'Toast', nutrients: { kcal: 80 } };
  expect(await api.post('/my-meals', { name: 'Breakfast', items: [item, item] })).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(/^items: /) },
  });
});

test('an exercise entry takes the weight of the latest instant, whatever its UTC offset', async () => {
  const { api, profileId } = await createAccount();
  await api.post(
    '/body-records',
    buildBodyRecord(profileId, { measuredAt: '2026-05-02T07:00:00Z', weightKg: 71 }),
  );
  await api.post(
    '/body-records',
    buildBodyRecord(profileId, { measuredAt: '2026-05-02T09:00:00+16:00', weightKg: 72 }),
  );
  const { body } = await api.post('/exercise-entries', {
    profileId,
    date: '2026-05-03',
    defId: 'cycling',
    durationSec: 600,
  });
  expect(body.bodyWeightKg).toBe(71);
});

/** A reading with a value that a scale computed for `profileId`, moved to another profile. */
async function createMovedReading() {
  const { api, profileId, responses } = await createAccount(2);
  const {
    body: { id },
  } = await api.post(
    '/body-records',
    buildBodyRecord(profileId, { metricsProfileId: profileId, metrics: { bodyFatPct: 24 } }),
  );
  const moveReading = async (targetId) =>
    (await api.patch(`/body-records/${id}`, { profileId: targetId })).body;
  return { profileId, moveReading, moved: await moveReading(responses[1].body.id) };
}

test('moving a reading withholds what the scale computed for its former owner', async () => {
  expect((await createMovedReading()).moved.metrics).toEqual({});
});

test('moving a reading back restores what the scale computed', async () => {
  const { profileId, moveReading } = await createMovedReading();
  expect((await moveReading(profileId)).metrics).toEqual({ bodyFatPct: 24 });
});
