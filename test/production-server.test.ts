import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient, createEmailAddress } from './support/api-client';
import { buildBodyRecord, buildProfile } from './support/entities';
import {
  getProductionSettings,
  startProductionServer,
  TEST_JWT_SECRET,
} from './support/production-server';
import { createSignedInPhone } from './support/test-phone';
import { startTestServer } from './support/test-server';
import { waitForWipe } from './support/wait-for-wipe';

const RECORD_COUNT = 3500;

const testServer = await startTestServer({ jwtSecret: TEST_JWT_SECRET });
const settings = { ...getProductionSettings(testServer), PGAPPNAME: 'production' };
afterAll(() => testServer.stop());

async function startServer(overrides) {
  const server = await startProductionServer({ ...settings, ...overrides });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test.each([
  { name: 'JWT_SECRET', value: '' },
  { name: 'JWT_SECRET', value: 'secret' },
  { name: 'JWT_SECRET', value: 'a'.repeat(64) },
  { name: 'SMTP_URL', value: '' },
  { name: 'MEDIA_DIR', value: '' },
  { name: 'MEDIA_DIR', value: 'package.json' },
  { name: 'TRUSTED_PROXIES', value: '127.0.0.1, nginx' },
  { name: 'SENTRY_DSN', value: 'http://127.0.0.1' },
  { name: 'APPLE_PRIVATE_KEY', value: '-----BEGIN PRIVATE KEY-----\\nMIGT' },
])('it refuses to start with $name="$value"', async ({ name, value }) => {
  await expect(startServer({ [name]: value })).rejects.toThrow(name);
});

test('it names PORT if that port is in use', async () => {
  await expect(startServer({ PORT: new URL(testServer.url).port })).rejects.toThrow(/PORT.*in use/);
});

test('it answers /health', async () => {
  const { url } = await startServer();
  expect((await createApiClient(url).get('/health')).body).toEqual({ status: 'ok' });
});

test('it exits cleanly on SIGTERM', async () => {
  const server = await startServer();
  await createApiClient(server.url).get('/health');
  expect(await server.stop()).toBe(0);
});

test('a rate limit holds across servers', async () => {
  const email = createEmailAddress();
  await Promise.all(
    Array.from({ length: 10 }, () => testServer.anonymous.post('/auth/signup', { email })),
  );
  const { url } = await startServer();
  expect((await createApiClient(url).post('/auth/signup', { email })).status).toBe(429);
});

test('a deletion is completed after the server that accepted it is killed', async () => {
  const server = await startServer();
  const { login } = await testServer.signIn();
  await createApiClient(server.url, login.accessToken).delete('/account');
  await server.stop('SIGKILL');
  await waitForWipe(testServer, login.account.id);
});

const FAULTS = {
  async 'the server is killed'(server) {
    await server.stop('SIGKILL');
    await startServer({ PORT: new URL(server.url).port });
  },
  async 'its database connections are cut'() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'production' and datname = current_database()
    `.execute(testServer.db);
  },
};

async function waitForOpenWriteTransaction() {
  const query = sql`
    select from pg_locks join pg_database on oid = database
    where datname = current_database() and relation = 'accounts'::regclass and mode = 'RowShareLock'`;
  while ((await query.execute(testServer.db)).rows.length === 0) await sleep(1);
}

test.each(Object.keys(FAULTS))(
  'no record is lost or doubled when %s during a push',
  async (fault) => {
    const server = await startServer();
    let requestCount = 0;
    let injectedFault;
    function fetchWithFault(request) {
      requestCount += 1;
      if (requestCount === 2)
        injectedFault = waitForOpenWriteTransaction().then(() => FAULTS[fault](server));
      return fetch(request);
    }
    const phone = await createSignedInPhone(testServer, createEmailAddress(), {
      apiUrl: server.url,
      network: { fetch: fetchWithFault },
    });
    const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
    const records = Array.from({ length: RECORD_COUNT }, () =>
      buildBodyRecord(profileId, { id: phone.generateId() }),
    );
    await phone.store.write((writer) => writer.upsert('bodyRecord', records));

    await expect(phone.sync()).rejects.toThrow();
    await injectedFault;
    await phone.sync();

    const stored = await testServer.db
      .selectFrom('records')
      .select('id')
      .where('profile_id', '=', profileId)
      .orderBy('id')
      .execute();
    expect(stored).toEqual(records.map(({ id }) => ({ id })));
  },
);
