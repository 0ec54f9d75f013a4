import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { buildProfile } from '../../../../../test/support/entities';
import { createImage, uploadImage, uploadTestPhoto } from '../../../../../test/support/images';
import { startTestServer } from '../../../../../test/support/test-server';
import { deleteUnreferencedMedia } from './unreferenced-media';

const server = await startTestServer();
const api = await server.signIn();
const stranger = await server.signIn();
afterAll(() => server.stop());

async function readStoredMetadata(image) {
  const { body } = await uploadImage(api, await image.jpeg().toBuffer());
  return sharp((await api.get(body.url)).body).metadata();
}

async function runCleanupAfterHours(hourCount, reportError = console.error) {
  await server.db
    .updateTable('media')
    .set({ check_references_at: sql`check_references_at - make_interval(hours => ${hourCount})` })
    .execute();
  await deleteUnreferencedMedia({ ...server.ports, reportError });
}

const listStoredFiles = () => readdir(join(server.mediaDirectory, api.login.account.id));

test('a photo is stored under its account id', async () => {
  const id = await uploadTestPhoto(api);
  expect(await listStoredFiles()).toContain(`${id}.jpg`);
});

test('a photo is turned upright and reduced to 1600 px', async () => {
  const image = createImage({ width: 3200, height: 2400 }).withMetadata({ orientation: 6 });
  expect(await readStoredMetadata(image)).toMatchObject({ width: 1200, height: 1600 });
});

test('a photo loses its GPS position', async () => {
  const image = createImage().withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  });
  expect((await readStoredMetadata(image)).exif).toBeUndefined();
});

test('repeating an upload succeeds', async () => {
  const id = await uploadTestPhoto(api);
  expect(await uploadImage(api, await createImage().png().toBuffer(), `?id=${id}`)).toMatchObject({
    status: 201,
    body: { id },
  });
});

test('another account cannot read a photo', async () => {
  expect((await stranger.get(`/media/${await uploadTestPhoto(api)}`)).status).toBe(404);
});

test("referring to another account's photo is answered like an unknown one", async () => {
  const foreign = await stranger.post(
    '/profiles',
    buildProfile({ avatarId: await uploadTestPhoto(api) }),
  );
  const unknown = await stranger.post('/profiles', buildProfile({ avatarId: randomUUID() }));
  expect(foreign).toMatchObject({ status: 404, body: unknown.body });
});

test.each([
  { name: 'an empty file', status: 415, createBytes: () => '' },
  { name: 'text', status: 415, createBytes: () => 'not an image' },
  {
    name: 'an SVG',
    status: 415,
    createBytes: () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  },
  { name: 'a file over 20 MiB', status: 413, createBytes: () => Buffer.alloc(21 * 1024 * 1024) },
  {
    name: 'an image over 64 megapixels',
    status: 413,
    createBytes: () =>
      createImage({ width: 8100, height: 8000 }).jpeg({ optimizeCoding: false }).toBuffer(),
  },
])('$name is refused with $status', async ({ status, createBytes }) => {
  expect(await uploadImage(api, await createBytes())).toMatchObject({
    status,
    body: { message: expect.stringMatching(/^file: /) },
  });
});

test('a photo is kept while a record refers to it', async () => {
  const avatarId = await uploadTestPhoto(api);
  await api.post('/profiles', buildProfile({ avatarId }));
  await runCleanupAfterHours(25);
  expect((await api.get(`/media/${avatarId}`)).status).toBe(200);
});

test.each([
  { hourCount: 23, isStored: true },
  { hourCount: 25, isStored: false },
])(
  '$hourCount hours after its record is deleted, a photo is stored: $isStored',
  async ({ hourCount, isStored }) => {
    const avatarId = await uploadTestPhoto(api);
    const { body: profile } = await api.post('/profiles', buildProfile({ avatarId }));
    await runCleanupAfterHours(25);
    await api.delete(`/profiles/${profile.id}`);
    await runCleanupAfterHours(hourCount);
    expect((await listStoredFiles()).includes(`${avatarId}.jpg`)).toBe(isStored);
  },
);

test("a failure in one account does not keep another's photo from being deleted", async () => {
  await runCleanupAfterHours(25);
  const ids = [await uploadTestPhoto(api), await uploadTestPhoto(stranger)];
  vi.spyOn(server.ports.mediaStore, 'delete').mockRejectedValueOnce(new Error('disk error'));
  await runCleanupAfterHours(25, vi.fn());
  expect(
    await server.db.selectFrom('media').select('id').where('id', 'in', ids).execute(),
  ).toHaveLength(1);
});

test('repeating an upload replaces a file that a restore lost', async () => {
  const mediaId = await uploadTestPhoto(api);
  await server.ports.mediaStore.delete({ accountId: api.login.account.id, mediaId });
  await uploadImage(api, await createImage().png().toBuffer(), `?id=${mediaId}`);
  expect((await api.get(`/media/${mediaId}`)).status).toBe(200);
});

test('a record can be saved while a photo is being stored', async () => {
  let response;
  vi.spyOn(server.ports.mediaStore, 'write').mockImplementationOnce(async () => {
    response = await api.post('/profiles', buildProfile());
  });
  await uploadTestPhoto(api);
  expect(response.status).toBe(201);
});
