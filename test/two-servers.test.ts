import { setTimeout as sleep } from 'node:timers/promises';
import { createS3MediaStore } from '@bht/server/src/adapters/s3-media-store';
import { pickBy, range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { savePhoto } from '../apps/mobile/src/data/photos/local-photos';
import { uploadPhotos } from '../apps/mobile/src/data/photos/upload-photos';
import { createApiClient, createEmailAddress } from './support/api-client';
import { buildBodyRecord, buildProfile } from './support/entities';
import { createImage } from './support/images';
import {
  getProductionSettings,
  startProductionServer,
  TEST_JWT_SECRET,
} from './support/production-server';
import { TEST_S3_SETTINGS } from './support/s3';
import { createSignedInPhone } from './support/test-phone';
import { startTestServer } from './support/test-server';

const PHONE_COUNT = Number(process.env.LOAD_PHONES ?? 10);
const DURATION_MS = Number(process.env.LOAD_SECONDS ?? 4) * 1000;
const WRITE_INTERVAL_MS = 1000;
const DELETION_COUNT = 6;

const testServer = await startTestServer({
  jwtSecret: TEST_JWT_SECRET,
  ...(TEST_S3_SETTINGS && { mediaStore: createS3MediaStore(TEST_S3_SETTINGS) }),
});
const settings = {
  ...getProductionSettings(testServer),
  ...pickBy(process.env, (_, name) => name.startsWith('AWS_')),
  S3_BUCKET: TEST_S3_SETTINGS?.bucket,
  S3_ENDPOINT: TEST_S3_SETTINGS?.endpoint,
};
const servers = await Promise.all([
  startProductionServer(settings),
  startProductionServer(settings),
]);
const jpeg = await createImage().jpeg().toBuffer();
const phones = [];
let requestCount = 0;
let failureCount = 0;

/** A round-robin balancer without health checks, so half of all requests fail after the kill. */
async function fetchBalanced(request) {
  const { pathname, search } = new URL(request.url);
  const body = request.body ? await request.arrayBuffer() : undefined;
  return fetch(servers[requestCount++ % 2].url + pathname + search, {
    method: request.method,
    headers: request.headers,
    body,
  });
}

async function runPhone(phone, endMs) {
  const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  for (let step = 0; Date.now() < endMs; step += 1) {
    await phone.store.write((writer) => writer.create('bodyRecord', buildBodyRecord(profileId)));
    if (step % 20 === 0) {
      const avatarId = phone.generateId();
      await savePhoto(phone, avatarId, jpeg);
      await phone.store.write((writer) => writer.update('profile', profileId, { avatarId }));
    }
    try {
      await phone.sync();
      await uploadPhotos(phone.store, phone.session.getApi(), phone.photoFiles);
    } catch (error) {
      if (error.name !== 'TransportError') throw error;
      failureCount += 1;
    }
    await sleep(WRITE_INTERVAL_MS);
  }
}

async function killOneServerAfterDeletions(accounts) {
  await sleep(DURATION_MS / 2);
  await Promise.all(
    accounts.map(({ login }) =>
      createApiClient(servers[0].url, login.accessToken).delete('/account'),
    ),
  );
  await servers[0].stop('SIGKILL');
}

beforeAll(async () => {
  for (const email of range(PHONE_COUNT / 2).map(createEmailAddress)) {
    const ports = { network: { fetch: fetchBalanced } };
    phones.push(
      await createSignedInPhone(testServer, email, ports),
      await createSignedInPhone(testServer, email, ports),
    );
  }
  const accountsToDelete = await Promise.all(range(DELETION_COUNT).map(() => testServer.signIn()));
  const endMs = Date.now() + DURATION_MS;
  await Promise.all([
    killOneServerAfterDeletions(accountsToDelete),
    ...phones.map((phone) => runPhone(phone, endMs)),
  ]);
}, DURATION_MS + 300_000);

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await testServer.stop();
});

async function collectIds(createQuery) {
  const rows = await Promise.all(
    phones.map(({ store }) => createQuery(store.db).select('id').execute()),
  );
  return new Set(rows.flat().map(({ id }) => id));
}

test('every acknowledged record is stored', async ({ annotate }) => {
  const acknowledgedIds = await collectIds((db) =>
    db.selectFrom('records').where('dirty_revision', '=', 0),
  );
  await annotate(
    `${acknowledgedIds.size} records acknowledged, ${failureCount} of ${requestCount} requests failed`,
  );
  expect(acknowledgedIds.size).toBeGreaterThan(PHONE_COUNT);
  expect(failureCount).toBeGreaterThan(0);

  for (const { id } of await testServer.db.selectFrom('records').select('id').execute())
    acknowledgedIds.delete(id);
  expect([...acknowledgedIds]).toEqual([]);
});

test('every acknowledged photo is stored', async ({ annotate }) => {
  const acknowledgedIds = await collectIds((db) =>
    db.selectFrom('photos').where('status', '=', 'uploaded'),
  );
  await annotate(`${acknowledgedIds.size} photos acknowledged`);
  expect(acknowledgedIds.size).toBeGreaterThan(0);

  for (const { account_id, id } of await testServer.db.selectFrom('media').selectAll().execute()) {
    if (await testServer.ports.mediaStore.read({ accountId: account_id, mediaId: id }))
      acknowledgedIds.delete(id);
  }
  expect([...acknowledgedIds]).toEqual([]);
});

test('each job completes once', async () => {
  const jobs = testServer.db
    .selectFrom('pgboss.job')
    .select('state')
    .where('name', '=', 'wipe-account');
  // A job that the killed server had started must first expire.
  await expect
    .poll(() => jobs.execute(), { timeout: 300_000, interval: 500 })
    .toEqual(Array(DELETION_COUNT).fill({ state: 'completed' }));
}, 310_000);
