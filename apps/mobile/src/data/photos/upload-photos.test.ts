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
  await phone.store.write((writer) => writer.create('profile', buildProfile({ avatarId })));
  await phone.sync();
  return {
    ...phone,
    avatarId,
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
