import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { buildBodyRecord, buildProfile } from '../../../../../test/support/entities';
import { createSignedInPhone } from '../../../../../test/support/test-phone';
import { startTestServer } from '../../../../../test/support/test-server';
import { backUpAccount } from '../../../../../test/sync-simulation/account-backup';

const RECORD_COUNT = 3100;

const server = await startTestServer();
afterAll(() => server.stop());

/** A phone with four batches to push. */
async function createPhoneWithBacklog() {
  const api = await server.signIn();
  const network = { responseCount: 0, afterResponse: undefined };
  async function fetchWithHook(request) {
    const response = await fetch(request);
    await network.afterResponse?.(++network.responseCount);
    return response;
  }
  const phone = await createSignedInPhone(server, api.email, { network: { fetch: fetchWithHook } });
  const profile = buildProfile({ id: phone.generateId() });
  await phone.store.write((writer) => writer.upsert('profile', [profile]));
  await phone.sync();
  const records = range(RECORD_COUNT).map(() =>
    buildBodyRecord(profile.id, { id: phone.generateId() }),
  );
  await phone.store.write((writer) => writer.upsert('bodyRecord', records));

  return {
    ...phone,
    records,
    accountId: api.login.account.id,
    listServerRecords: async () => (await api.get('/body-records?limit=5000')).body.items,
    /** Runs `callback` while the response to the second batch is withheld. */
    syncWithInterruption(callback) {
      network.afterResponse = (responseCount) => responseCount === 2 && callback();
      return phone.sync();
    },
  };
}

test('edits to acknowledged, in-flight, prepared and waiting records are all pushed', async () => {
  const phone = await createPhoneWithBacklog();
  const edited = [0, 1000, 2000, 3000].map((index) => ({ ...phone.records[index], weightKg: 71 }));
  await phone.syncWithInterruption(() =>
    phone.store.write((writer) => writer.upsert('bodyRecord', edited)),
  );
  expect((await phone.listServerRecords()).filter(({ weightKg }) => weightKg === 71)).toHaveLength(
    4,
  );
});

test('a server that is restored between two batches gets every record again', async () => {
  const phone = await createPhoneWithBacklog();
  await phone.syncWithInterruption(await backUpAccount(server.db, phone.accountId));
  expect(await phone.listServerRecords()).toHaveLength(RECORD_COUNT);
});

test('signing out during a push sends no prepared batch', async () => {
  const phone = await createPhoneWithBacklog();
  await expect(phone.syncWithInterruption(phone.session.signOut)).rejects.toThrow('session ended');
  expect(await phone.listServerRecords()).toHaveLength(2000);
});
