import { beforeEach, expect, test } from 'vitest';
import { buildBodyRecord } from '../../../../../test/support/entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { addProfile, archiveProfile, restoreProfile, saveHeight } from './commands';
import { toFormValues } from './profile-form-schema';

let phone;
let profileId;

const addPerson = () => addProfile(phone, toFormValues({ name: 'Sam' }));

beforeEach(async () => {
  phone = await createTestPhone();
  for (let index = 0; index < 10; index += 1) profileId = await addPerson();
});

test('an eleventh profile is kept as archived', async () => {
  expect(await phone.store.find('profile', await addPerson())).toMatchObject({
    archived: true,
    archivedAtLimit: true,
  });
});

test('archiving frees a slot', async () => {
  await archiveProfile(phone, profileId);
  expect(await phone.store.find('profile', await addPerson())).toMatchObject({ archived: false });
});

test('archiving keeps the records', async () => {
  await phone.store.write((writer) => writer.create('bodyRecord', buildBodyRecord(profileId)));
  await archiveProfile(phone, profileId);
  expect(await phone.store.list('bodyRecord', { profileId })).toHaveLength(1);
});

test('restoring is refused at the limit', async () => {
  await archiveProfile(phone, profileId);
  await addPerson();
  expect(await restoreProfile(phone, profileId)).toBe('atLimit');
});

test('removing one height keeps the others', async () => {
  await saveHeight(phone, { profileId, day: '2026-01-01', heightCm: 120 });
  await saveHeight(phone, { profileId, day: '2026-04-01', heightCm: 122 });
  await saveHeight(phone, { profileId, day: '2026-01-01', heightCm: null });
  expect((await phone.store.find('profile', profileId)).heightsCm).toEqual({ '2026-04-01': 122 });
});
