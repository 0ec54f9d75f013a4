import { sumMeals } from '@bht/domain/diet';
import { sumEntries } from '@bht/domain/exercise';
import { createHabitCheck } from '@bht/domain/habits';
import { v7 } from 'uuid';
import { beforeEach, expect, test } from 'vitest';
import { commitImport, undoImport } from '../../apps/mobile/src/features/transfer/import/commands';
import { buildBodyRecord, buildProfile } from '../support/entities';
import { importFile, listStoredRows, previewFile } from '../support/import-file';
import { buildWeightCsv, IMPORT_SAMPLES } from '../support/import-samples';
import { createTestPhone } from '../support/test-phone';

const PROFILE_ID = v7();
const CHOICES = {
  profileIds: new Map([
    ['181 cm', PROFILE_ID],
    ['160 cm', null],
    ['Guest', null],
  ]),
  answers: { unit: 'kg', dates: 'day-first' },
  moodMeanings: new Map([['wobbly', 'anxious']]),
};

let phone;
beforeEach(async () => {
  phone = await createTestPhone();
  await phone.store.write((writer) => writer.upsert('profile', [buildProfile({ id: PROFILE_ID })]));
});

const listLiveKinds = async () =>
  (await listStoredRows(phone)).filter(({ data }) => data).map(({ kind }) => kind);

test.each(Object.entries(IMPORT_SAMPLES))(
  'a repeated %s import changes nothing',
  async (_name, text) => {
    expect(await importFile(phone, text, CHOICES)).not.toBeNull();
    const expected = await listStoredRows(phone);
    await importFile(phone, text, CHOICES);
    expect(await listStoredRows(phone)).toEqual(expected);
  },
);

test.each(Object.entries(IMPORT_SAMPLES))('Undo removes all that %s added', async (_name, text) => {
  await undoImport(phone, (await importFile(phone, text, CHOICES)).id);
  expect(await listLiveKinds()).toEqual(['profile']);
});

test('an undone import can be made again', async () => {
  await undoImport(phone, (await importFile(phone, IMPORT_SAMPLES.withings)).id);
  await importFile(phone, IMPORT_SAMPLES.withings);
  expect(await phone.store.list('bodyRecord')).toHaveLength(3);
});

test('Undo keeps an imported habit that has been checked since', async () => {
  const batch = await importFile(phone, IMPORT_SAMPLES.loop);
  const [habit] = await phone.store.list('habit');
  await phone.store.write((writer) =>
    writer.upsert('habitCheck', [createHabitCheck(habit, '2025-01-01')]),
  );
  await undoImport(phone, batch.id);
  expect(await phone.store.list('habit')).toEqual([habit]);
});

test('a failure midway imports nothing', async () => {
  const { outcome } = await previewFile(phone, buildWeightCsv(1000));
  const onProgress = (fraction) => {
    if (fraction > 0.5) throw new Error('Disk full');
  };
  const request = { fileName: 'weight.csv', records: outcome.newRecords, onProgress };
  await expect(commitImport(phone, request)).rejects.toThrow('Disk full');
  expect(await listLiveKinds()).toEqual(['profile']);
});

test('a weigh-in that the scale already sent is not doubled', async () => {
  const reading = buildBodyRecord(PROFILE_ID, { measuredAt: '2012-01-01T00:00:30Z', weightKg: 70 });
  await phone.store.write((writer) => writer.create('bodyRecord', reading));
  expect((await previewFile(phone, buildWeightCsv(3))).outcome.knownCount).toBe(1);
});

test('imported weigh-ins are not queued for the health platform', async () => {
  await importFile(phone, IMPORT_SAMPLES.withings);
  expect(await phone.store.findLatest('bodyRecord', {})).toMatchObject({ source: 'fileImport' });
  expect(await phone.store.db.selectFrom('health_exports').selectAll().execute()).toEqual([]);
});

test('a file of several people waits until each has a profile or is left out', async () => {
  const preview = await previewFile(phone, IMPORT_SAMPLES.eufy);
  expect(preview).toMatchObject({
    people: [{ profileId: PROFILE_ID }, { profileId: undefined }],
    outcome: undefined,
  });
  await importFile(phone, IMPORT_SAMPLES.eufy, { profileIds: new Map([['Guest', null]]) });
  expect(await phone.store.list('bodyRecord')).toMatchObject([
    { profileId: PROFILE_ID, weightKg: 68.039 },
  ]);
});

test('a self-named mood waits for its meaning and keeps its name', async () => {
  expect((await previewFile(phone, IMPORT_SAMPLES.daylio)).outcome).toBeUndefined();
  await importFile(phone, IMPORT_SAMPLES.daylio, CHOICES);
  expect(await phone.store.list('emotionEntry')).toMatchObject([
    { tags: ['anxious'], memo: 'wobbly' },
    { tags: ['happy'], intensity: 5 },
  ]);
});

test('only an unmatched exercise becomes a custom one', async () => {
  await importFile(phone, IMPORT_SAMPLES.strong);
  expect(await phone.store.list('customExercise')).toMatchObject([
    { name: 'Sandbag Dip (Assisted)' },
  ]);
});

test('a forgotten workout timer does not count as active time', async () => {
  await importFile(phone, IMPORT_SAMPLES.strongGerman, CHOICES);
  expect(sumEntries(await phone.store.list('exerciseEntry')).activeSec).toBe(150);
});

test('a meal sums to the values for the amounts eaten', async () => {
  await importFile(phone, IMPORT_SAMPLES.cronometer);
  expect(sumMeals(await phone.store.list('meal'))).toMatchObject({ kcal: 235, carbsG: 33 });
});

test('a later export adds only the new food of a known meal, once', async () => {
  const laterExport = `${IMPORT_SAMPLES.cronometer}\n2024-03-14,7:30 AM,Breakfast,Pear,1 fruit,100`;
  for (const text of [IMPORT_SAMPLES.cronometer, laterExport, laterExport])
    await importFile(phone, text);
  expect(sumMeals(await phone.store.list('meal')).kcal).toBe(335);
});
