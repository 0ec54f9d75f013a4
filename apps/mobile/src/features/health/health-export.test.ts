import { parseQuantity, WEIGHT_UNITS } from '@bht/domain/units';
import { deriveId, WEIGHT_RANGE_KG } from '@bht/domain/validation';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBodyRecord } from '../../../../../test/support/entities';
import { createHealthPhone, HEALTH_PLATFORM_NAMES } from '../../../../../test/support/health-phone';
import { saveReading } from '../body/commands';
import { exportToHealth, queueEarlierReadings } from './health-export';
import { chooseHealthProfile, setHealthWrite } from './health-link';

const OTHER_PROFILE_ID = deriveId('other');

describe.each(HEALTH_PLATFORM_NAMES)('%s', (platformName) => {
  let phone;

  beforeEach(async () => {
    phone = await createHealthPhone(platformName);
  });

  const takeReading = (fields) =>
    saveReading(
      phone,
      buildBodyRecord(phone.profileId, { metrics: { bodyFatPct: 25 }, ...fields }),
    );
  const addUntrackedRecord = (fields) =>
    phone.store.write((writer) =>
      writer.create('bodyRecord', buildBodyRecord(phone.profileId, fields)),
    );
  const updateRecord = (id, patch) =>
    phone.store.write((writer) => writer.update('bodyRecord', id, patch));
  const isSynced = async (id) => (await phone.store.find('bodyRecord', id)).syncedToHealth;

  /** Returns this app's weights on the platform, followed by its body-fat values. */
  async function runExport() {
    await exportToHealth(phone);
    return ['weight', 'bodyFat'].flatMap(phone.platform.listOwnValues);
  }

  async function interruptExport() {
    phone.platform.faults.failingType = 'bodyFat';
    await expect(exportToHealth(phone)).rejects.toThrow();
    phone.platform.faults.failingType = undefined;
  }

  test('150 lb reaches the platform as 68.04 kg', async () => {
    await takeReading({ weightKg: parseQuantity(['150'], WEIGHT_UNITS.lb, WEIGHT_RANGE_KG).value });
    expect(await runExport()).toEqual([expect.closeTo(68.04, 2), 25]);
  });

  test.each([
    { deniedType: undefined, expected: [70, 25], syncedToHealth: true },
    { deniedType: 'bodyFat', expected: [70], syncedToHealth: true },
    { deniedType: 'weight', expected: [], syncedToHealth: false },
  ])(
    'with $deniedType denied, the platform gets $expected',
    async ({ deniedType, expected, syncedToHealth }) => {
      phone.platform.faults.deniedType = deniedType;
      const id = await takeReading();
      expect(await runExport()).toEqual(expected);
      expect(await isSynced(id)).toBe(syncedToHealth);
    },
  );

  test('an unavailable platform is not an error', async () => {
    phone.platform.faults.isUnavailable = true;
    await takeReading();
    expect(await runExport()).toEqual([]);
  });

  test('a platform that is installed after the first reading is asked for access', async () => {
    phone.platform.faults.isUnavailable = true;
    await takeReading();
    await runExport();
    phone.platform.faults.isUnavailable = false;
    expect(await runExport()).toEqual([70, 25]);
  });

  test('turning writing off does not count as having asked for access', async () => {
    await setHealthWrite(phone, false);
    await chooseHealthProfile(phone, phone.profileId);
    await takeReading();
    expect(await runExport()).toEqual([70, 25]);
  });

  test('another profile’s reading is not written', async () => {
    await takeReading({ profileId: OTHER_PROFILE_ID });
    expect(await runExport()).toEqual([]);
  });

  test('another phone’s reading is not written', async () => {
    await addUntrackedRecord();
    expect(await runExport()).toEqual([]);
  });

  test('a reading taken while writing was off is not written when it is turned on', async () => {
    await setHealthWrite(phone, false);
    await takeReading();
    await setHealthWrite(phone, true);
    expect(await runExport()).toEqual([]);
  });

  test('an export of earlier readings leaves out the imported ones', async () => {
    await addUntrackedRecord({ weightKg: 71 });
    await addUntrackedRecord({ source: 'healthImport' });
    await addUntrackedRecord({ source: 'fileImport' });
    await queueEarlierReadings(phone);
    expect(await runExport()).toEqual([71]);
  });

  test('a half-finished write is completed without doubling', async () => {
    const id = await takeReading();
    await interruptExport();
    expect(await isSynced(id)).toBe(false);
    expect(await runExport()).toEqual([70, 25]);
  });

  test('deleting a half-written reading removes its samples', async () => {
    const id = await takeReading();
    await interruptExport();
    await phone.store.write((writer) => writer.delete('bodyRecord', [id]));
    expect(await runExport()).toEqual([]);
  });

  test.each([
    { name: 'a changed weight', patch: { weightKg: 69 }, expected: [69, 25] },
    { name: 'a removed value', patch: { metrics: {} }, expected: [70] },
    { name: 'a move to another profile', patch: { profileId: OTHER_PROFILE_ID }, expected: [] },
  ])('$name follows through', async ({ patch, expected }) => {
    const id = await takeReading();
    await runExport();
    await updateRecord(id, patch);
    expect(await runExport()).toEqual(expected);
  });

  test('a deletion completes although its sample was already removed on the platform', async () => {
    const id = await takeReading();
    await runExport();
    phone.platform.deleteOwnSamples('weight');
    await phone.store.write((writer) => writer.delete('bodyRecord', [id]));
    expect(await runExport()).toEqual([]);
  });

  test('a refused deletion does not block the next one', async () => {
    const [refusedId, nextId] = [await takeReading({ weightKg: 71 }), await takeReading()];
    await runExport();
    const { deleteValues } = phone.health;
    phone.health.deleteValues = (id, keys) =>
      id === refusedId ? Promise.reject(new Error('Refused')) : deleteValues(id, keys);
    for (const id of [refusedId, nextId])
      await phone.store.write((writer) => writer.delete('bodyRecord', [id]));

    await expect(runExport()).rejects.toThrow('Refused');
    expect(phone.platform.listOwnValues('weight')).toEqual([71]);
  });

  test('a reading moved to the linked person is written', async () => {
    await updateRecord(await takeReading({ profileId: OTHER_PROFILE_ID }), {
      profileId: phone.profileId,
    });
    expect(await runExport()).toEqual([70, 25]);
  });

  test('signing out leaves the platform’s samples in place', async () => {
    await takeReading();
    await runExport();
    await phone.store.clear();
    expect(await runExport()).toEqual([70, 25]);
  });
});
