import { ENTITY_KINDS } from '@bht/domain/entities';
import { readBackup } from '@bht/domain/transfer';
import { v7 } from 'uuid';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { loadPhoto, savePhoto } from '../../apps/mobile/src/data/photos/local-photos';
import { uploadPhotos } from '../../apps/mobile/src/data/photos/upload-photos';
import { restoreBackup } from '../../apps/mobile/src/features/transfer/backup/restore-backup';
import {
  MAX_PHOTO_BYTES_PER_PART,
  saveBackup,
} from '../../apps/mobile/src/features/transfer/backup/save-backup';
import { loadSampleFamily } from '../../dev/sample-family';
import { createEmailAddress } from '../support/api-client';
import { buildProfile } from '../support/entities';
import { createImage } from '../support/images';
import { listStoredRows } from '../support/import-file';
import { createSignedInPhone, createTestPhone } from '../support/test-phone';
import { startTestServer } from '../support/test-server';

const PHOTO_ID = v7();

let server;
let email;
let source;
let profile;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  email = createEmailAddress();
  source = await createSignedInPhone(server, email);
  [profile] = await loadSampleFamily(source.store, {
    seed: 1,
    profileCount: 2,
    yearCount: 0.05,
    nowMs: Date.now(),
  });
  await savePhoto(source, PHOTO_ID, await createImage().jpeg().toBuffer());
  await source.store.write((writer) =>
    writer.update('profile', profile.id, { avatarId: PHOTO_ID }),
  );
});

const listEntities = (phone) => Promise.all(ENTITY_KINDS.map((kind) => phone.store.list(kind)));

async function createBackup(phone, options = {}) {
  const result = await saveBackup(phone, options);
  return { ...result, backup: await readBackup(phone.sharing.files.pop().bytes) };
}

async function syncWithPhotos(phone) {
  await phone.sync();
  await uploadPhotos(phone.store, phone.session.getApi(), phone.photoFiles);
}

test('a backup restored into an empty account reaches its other phones whole', async () => {
  const newEmail = createEmailAddress();
  const target = await createSignedInPhone(server, newEmail);
  await syncWithPhotos(source);
  await restoreBackup(target, await createBackup(source));
  await syncWithPhotos(target);

  const secondPhone = await createSignedInPhone(server, newEmail);
  await secondPhone.sync();
  expect(await listEntities(secondPhone)).toEqual(await listEntities(source));
  expect(await loadPhoto(secondPhone, PHOTO_ID)).not.toBeNull();
});

test('restoring twice changes nothing', async () => {
  const [target, saved] = [await createTestPhone(), await createBackup(source)];
  await restoreBackup(target, saved);
  const expected = await listStoredRows(target);
  await restoreBackup(target, saved);
  expect(await listStoredRows(target)).toEqual(expected);
});

test('restoring into the source account keeps later edits and undoes deletions', async () => {
  const saved = await createBackup(source);
  const [edited, deleted] = await source.store.list('bodyRecord');
  await source.store.write(async (writer) => {
    await writer.update('bodyRecord', edited.id, { weightKg: 99 });
    await writer.delete('bodyRecord', [deleted.id]);
  });
  expect(await restoreBackup(source, saved)).toBe(1);
  expect(await source.store.list('bodyRecord', { limit: 2 })).toEqual([
    { ...edited, weightKg: 99 },
    deleted,
  ]);
});

test('an empty profile of the same name is archived', async () => {
  const target = await createTestPhone();
  const emptyId = await target.store.write((writer) =>
    writer.create('profile', buildProfile({ name: profile.name })),
  );
  await restoreBackup(target, await createBackup(source));
  const archived = (await target.store.list('profile')).filter((stored) => stored.archived);
  expect(archived).toMatchObject([{ id: emptyId }]);
});

test('a second phone downloads the photos that it lacks', async () => {
  await syncWithPhotos(source);
  const secondPhone = await createSignedInPhone(server, email);
  await secondPhone.sync();
  expect(await createBackup(secondPhone)).toMatchObject({
    missingPhotoCount: 0,
    backup: { photoIds: [PHOTO_ID] },
  });
});

test('an offline phone counts the photos that it lacks', async () => {
  await syncWithPhotos(source);
  let isOnline = true;
  const network = {
    fetch: (...request) =>
      isOnline ? fetch(...request) : Promise.reject(new TypeError('Offline')),
  };
  const secondPhone = await createSignedInPhone(server, email, { network });
  await secondPhone.sync();
  isOnline = false;
  expect(await createBackup(secondPhone)).toMatchObject({
    missingPhotoCount: 1,
    backup: { missingPhotoCount: 1 },
  });
});

test('photos beyond one file’s size go to the next part', async () => {
  const laterPhotoId = v7();
  await source.photoFiles.write(PHOTO_ID, new Uint8Array(MAX_PHOTO_BYTES_PER_PART));
  await savePhoto(source, laterPhotoId, await createImage().jpeg().toBuffer());
  await source.store.write((writer) =>
    writer.create('profile', buildProfile({ name: 'Kit', avatarId: laterPhotoId })),
  );
  const { nextPart } = await saveBackup(source, {});
  expect(await createBackup(source, { part: nextPart })).toMatchObject({
    nextPart: undefined,
    backup: { photoIds: [laterPhotoId] },
  });
});
