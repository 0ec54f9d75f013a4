import { deriveId } from '@bht/domain/validation';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBodyRecord } from '../../../../../test/support/entities';
import { createHealthPhone, HEALTH_PLATFORM_NAMES } from '../../../../../test/support/health-phone';
import { importFromHealth } from './health-import';
import { setHealthImport } from './health-link';
import {
  applyPendingDeletions,
  dismissPendingDeletions,
  listPendingDeletions,
  restoreReadings,
} from './import-deletions';

const TIME_MS = Date.parse('2020-05-02T07:10:00Z');
const HOUR_LATER = '2020-05-02T08:10:00Z';

describe.each(HEALTH_PLATFORM_NAMES)('%s', (platformName) => {
  let phone;
  let weightId;
  let bodyFatId;
  let recordId;

  const listReadings = () => phone.store.list('bodyRecord');
  const editReading = (patch) =>
    phone.store.write((writer) => writer.update('bodyRecord', recordId, patch));

  async function editSample(id, value, timeMs = TIME_MS) {
    phone.platform.editForeignSample(id, value, timeMs);
    await importFromHealth(phone);
  }

  async function deleteSample(id) {
    phone.platform.deleteSample(id);
    await importFromHealth(phone);
  }

  beforeEach(async () => {
    phone = await createHealthPhone(platformName);
    await setHealthImport(phone, true);
    weightId = phone.platform.addForeignSample('weight', 64.2, TIME_MS);
    bodyFatId = phone.platform.addForeignSample('bodyFat', 24.1, TIME_MS);
    await importFromHealth(phone);
    [{ id: recordId }] = await listReadings();
  });

  test('an edited weight changes its reading', async () => {
    await editSample(weightId, 66);
    expect(await listReadings()).toMatchObject([{ weightKg: 66, metrics: { bodyFatPct: 24.1 } }]);
  });

  test('an edited body fat changes its reading', async () => {
    await editSample(bodyFatId, 22);
    expect(await listReadings()).toMatchObject([{ metrics: { bodyFatPct: 22 } }]);
  });

  test('an edited time moves its reading', async () => {
    await editSample(weightId, 64.2, TIME_MS + 300_000);
    const readings = await listReadings();
    expect(readings.map(({ measuredAt }) => Date.parse(measuredAt))).toEqual([TIME_MS + 300_000]);
  });

  test('an edit is not offered as a deletion', async () => {
    await editSample(weightId, 66);
    expect(await listPendingDeletions(phone.store)).toEqual([]);
  });

  test('values typed in this app outrank edits on the platform', async () => {
    const typed = { weightKg: 65, measuredAt: HOUR_LATER, metrics: { bodyFatPct: 25 } };
    await editReading(typed);
    await editSample(weightId, 66, TIME_MS + 1000);
    await editSample(bodyFatId, 22);
    expect(await listReadings()).toMatchObject([typed]);
  });

  test('an edit does not bring back a reading that was deleted in this app', async () => {
    await phone.store.write((writer) => writer.delete('bodyRecord', [recordId]));
    await editSample(weightId, 66);
    expect(await listReadings()).toEqual([]);
  });

  test('reading the history again does not bring back a removed value', async () => {
    await editReading({ metrics: {} });
    await setHealthImport(phone, true);
    await importFromHealth(phone);
    expect((await listReadings())[0].metrics).toEqual({});
  });

  test('a deleted sample changes nothing until the user confirms', async () => {
    await deleteSample(weightId);
    expect(await listReadings()).toHaveLength(1);
  });

  test('confirming a deleted weight deletes its reading', async () => {
    await deleteSample(weightId);
    await applyPendingDeletions(phone);
    expect(await listReadings()).toEqual([]);
  });

  test('confirming a deleted body fat removes only that value', async () => {
    await deleteSample(bodyFatId);
    await applyPendingDeletions(phone);
    expect((await listReadings()).map(({ metrics }) => metrics)).toEqual([{}]);
  });

  test('a confirmed deletion can be undone', async () => {
    const readings = await listReadings();
    await deleteSample(weightId);
    await restoreReadings(phone, await applyPendingDeletions(phone));
    expect(await listReadings()).toEqual(readings);
  });

  test('a dismissed deletion is not offered again', async () => {
    await deleteSample(weightId);
    await dismissPendingDeletions(phone);
    await setHealthImport(phone, true);
    await importFromHealth(phone);
    expect(await listPendingDeletions(phone.store)).toEqual([]);
  });

  test.each([
    { weightKg: 65 },
    { measuredAt: HOUR_LATER },
    { impedanceOhm: 500 },
    { metrics: { bodyFatPct: 24.1, muscleKg: 45 } },
    { profileId: deriveId('other') },
  ])('a reading edited with %j is not offered for deletion', async (patch) => {
    await editReading(patch);
    await deleteSample(weightId);
    expect(await listPendingDeletions(phone.store)).toEqual([]);
  });

  test('a reading of which another app still has a copy is not offered for deletion', async () => {
    phone.platform.addForeignSample('weight', 64.2, TIME_MS + 1000);
    await importFromHealth(phone);
    await deleteSample(weightId);
    expect(await listPendingDeletions(phone.store)).toEqual([]);
  });

  test('a typed reading that matches a sample is not offered for deletion', async () => {
    const typed = buildBodyRecord(phone.profileId, { weightKg: 65, measuredAt: HOUR_LATER });
    await phone.store.write((writer) => writer.create('bodyRecord', typed));
    const sampleId = phone.platform.addForeignSample('weight', 65, Date.parse(HOUR_LATER));
    await importFromHealth(phone);
    await deleteSample(sampleId);
    expect(await listPendingDeletions(phone.store)).toEqual([]);
  });
});
