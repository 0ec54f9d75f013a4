import { afterAll, expect, test, vi } from 'vitest';
import { createEmailAddress } from '../../../../../test/support/api-client';
import { buildProfile } from '../../../../../test/support/entities';
import { createImage } from '../../../../../test/support/images';
import { createSignedInPhone } from '../../../../../test/support/test-phone';
import { startTestServer } from '../../../../../test/support/test-server';
import { countPendingChanges, listPendingChanges } from '../sync/pending-changes';
import { deleteUnreferencedPhotos, savePhoto } from './local-photos';
import { uploadPhotos } from './upload-photos';

const server = await startTestServer();
const jpeg = await createImage().jpeg().toBuffer();
afterAll(() => server.stop());

async function createPhoneWithAvatar(bytes = jpeg) {
  const network = { fetch: vi.fn(fetch) };
  const phone = await createSignedInPhone(server, createEmailAddress(), { network });
  const avatarId = phone.generateId();
  await savePhoto(phone, avatarId, bytes);
  const profileId = await phone.store.write((writer) =>
    writer.create('profile', buildProfile({ avatarId })),
  );
  await phone.sync();
  return {
    ...phone,
    avatarId,
    setAvatar: (id) =>
      phone.store.write((writer) => writer.update('profile', profileId, { avatarId: id })),
    download: () => phone.session.getApi().request(`media/${avatarId}`, { responseType: 'bytes' }),
    upload: () => uploadPhotos(phone.store, phone.session.getApi(), phone.photoFiles),
  };
}

test('a photo stays queued after a 403 and is sent by the next attempt', async () => {
  const phone = await createPhoneWithAvatar();
  phone.network.fetch.mockImplementationOnce(
    async (request) => new Response(await request.blob(), { status: 403 }),
  );
  await expect(phone.upload()).rejects.toMatchObject({ status: 403 });
  expect(await countPendingChanges(phone.store)).toBe(1);
  await phone.upload();
  expect(await countPendingChanges(phone.store)).toBe(0);
});

test('an unreadable photo is listed as refused', async () => {
  const phone = await createPhoneWithAvatar(Uint8Array.of(1, 2, 3));
  await phone.upload();
  expect((await listPendingChanges(phone.store)).refusedPhotoCount).toBe(1);
});

test('a photo is queued again after the server is restored from a backup', async () => {
  const phone = await createPhoneWithAvatar();
  await phone.upload();
  await server.db.deleteFrom('commits').execute();
  await phone.sync();
  expect((await listPendingChanges(phone.store)).waitingPhotoCount).toBe(1);
});

test('cleanup deletes only the photos that no record refers to', async () => {
  const phone = await createPhoneWithAvatar();
  await savePhoto(phone, 'draft', jpeg);
  await deleteUnreferencedPhotos(phone);
  expect(await phone.store.db.selectFrom('photos').select('id').execute()).toEqual([
    { id: phone.avatarId },
  ]);
});

test('a photo that is removed before its upload never leaves the phone', async () => {
  const phone = await createPhoneWithAvatar();
  await phone.setAvatar(null);
  await phone.sync();
  await phone.upload();
  await expect(phone.download()).rejects.toMatchObject({ status: 404 });
});

test('removing a refused photo clears the pending count', async () => {
  const phone = await createPhoneWithAvatar(Uint8Array.of(1, 2, 3));
  await phone.upload();
  await phone.setAvatar(null);
  await phone.sync();
  expect(await countPendingChanges(phone.store)).toBe(0);
});

test('a photo is sent again if its record returns after the server deleted it', async () => {
  const phone = await createPhoneWithAvatar();
  await phone.upload();
  await phone.setAvatar(null);
  await phone.sync();
  await server.db.deleteFrom('media').where('id', '=', phone.avatarId).execute();

  await phone.setAvatar(phone.avatarId);
  await phone.sync();
  await phone.upload();
  expect(await phone.download()).toBeInstanceOf(Uint8Array);
});
