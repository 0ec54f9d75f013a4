import { MS_PER_DAY } from '@bht/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBodyRecord } from '../../../../../test/support/entities';
import { createHealthPhone, HEALTH_PLATFORM_NAMES } from '../../../../../test/support/health-phone';
import { saveReading } from '../body/commands';
import { exportToHealth } from './health-export';
import { importFromHealth } from './health-import';
import { IMPORT_STATE, setHealthImport } from './health-link';

const MEASURED_AT = '2020-05-02T07:10:00Z';
const TIME_MS = Date.parse(MEASURED_AT);

let phone;

async function linkPhone(platformName) {
  phone = await createHealthPhone(platformName);
  await setHealthImport(phone, true);
  phone.platform.addForeignSample('weight', 64.2, TIME_MS);
  phone.platform.addForeignSample('bodyFat', 24.1, TIME_MS + 2000);
}

async function runImport() {
  await importFromHealth(phone);
  return phone.store.list('bodyRecord');
}

describe.each(HEALTH_PLATFORM_NAMES)('%s', (platformName) => {
  beforeEach(() => linkPhone(platformName));

  test('weight and body fat become one reading in kilograms and percent', async () => {
    expect(await runImport()).toMatchObject([
      { source: 'healthImport', weightKg: 64.2, metrics: { bodyFatPct: 24.1 } },
    ]);
  });

  test('every page of a long history is imported', async () => {
    for (let index = 1; index < 1200; index += 1)
      phone.platform.addForeignSample('weight', 70, TIME_MS - index * MS_PER_DAY);
    expect(await runImport()).toHaveLength(1200);
    expect(await phone.store.getPreference(IMPORT_STATE)).toMatchObject({
      importedCount: 1200,
      isComplete: true,
    });
  });

  test('a later run finds a back-dated sample', async () => {
    await runImport();
    phone.platform.addForeignSample('weight', 66, TIME_MS - MS_PER_DAY);
    expect(await runImport()).toMatchObject([{ weightKg: 66 }, { weightKg: 64.2 }]);
  });

  test('reading the history again doubles nothing', async () => {
    await runImport();
    await setHealthImport(phone, true);
    expect(await runImport()).toHaveLength(1);
  });

  test.each([
    { weightKg: 64.25, delayMs: 60_000, recordCount: 1 },
    { weightKg: 64.26, delayMs: 0, recordCount: 2 },
    { weightKg: 64.2, delayMs: 61_000, recordCount: 2 },
  ])(
    '$weightKg kg after $delayMs ms gives $recordCount records',
    async ({ weightKg, delayMs, recordCount }) => {
      phone.platform.addForeignSample('weight', weightKg, TIME_MS + delayMs);
      expect(await runImport()).toHaveLength(recordCount);
    },
  );

  test('a deleted import stays deleted', async () => {
    const [{ id }] = await runImport();
    await phone.store.write((writer) => writer.delete('bodyRecord', [id]));
    await setHealthImport(phone, true);
    expect(await runImport()).toEqual([]);
  });

  test('this app’s own samples are skipped', async () => {
    await phone.health.requestAccess('write');
    await phone.health.writeWeighIns([
      { recordId: 'own', version: 1, measuredAtMs: TIME_MS, values: { weightKg: 80 } },
    ]);
    expect(await runImport()).toMatchObject([{ weightKg: 64.2 }]);
  });

  test('an imported value is not written back with a matching reading of our own', async () => {
    await saveReading(
      phone,
      buildBodyRecord(phone.profileId, { measuredAt: MEASURED_AT, weightKg: 64.2 }),
    );
    await runImport();
    await exportToHealth(phone);
    expect(phone.platform.listOwnValues('bodyFat')).toEqual([]);
  });

  test('an out-of-range or future sample blocks nothing', async () => {
    phone.platform.addForeignSample('weight', 0.07, TIME_MS - MS_PER_DAY);
    phone.platform.addForeignSample('weight', 70, Date.now() + MS_PER_DAY);
    expect(await runImport()).toMatchObject([{ weightKg: 64.2 }]);
  });

  test('a sample from a clock that runs three minutes fast is imported', async () => {
    phone.platform.addForeignSample('weight', 70, Date.now() + 180_000);
    expect(await runImport()).toMatchObject([{ weightKg: 64.2 }, { weightKg: 70 }]);
  });

  test('weight is imported when body fat is denied', async () => {
    phone.platform.faults.deniedType = 'bodyFat';
    expect((await runImport()).map(({ metrics }) => metrics)).toEqual([{}]);
  });

  test('an interrupted import resumes', async () => {
    phone.platform.faults.failingType = 'bodyFat';
    await expect(runImport()).rejects.toThrow();
    phone.platform.faults.failingType = undefined;
    expect(await runImport()).toMatchObject([{ metrics: { bodyFatPct: 24.1 } }]);
  });

  test('a page that arrives after sign-out is dropped', async () => {
    const { readPage } = phone.health;
    phone.health.readPage = (...parameters) =>
      phone.store.clear().then(() => readPage(...parameters));
    expect(await runImport()).toEqual([]);
  });
});

test('Health Connect’s history is read again when its changes token expires', async () => {
  await linkPhone('Health Connect');
  await runImport();
  phone.platform.faults.hasTokenExpired = true;
  phone.platform.addForeignSample('weight', 66, TIME_MS + MS_PER_DAY);
  expect(await runImport()).toMatchObject([{ weightKg: 64.2 }, { weightKg: 66 }]);
});
