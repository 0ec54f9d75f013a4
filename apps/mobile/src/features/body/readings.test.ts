import { deriveId } from '@bht/domain/validation';
import { beforeEach, expect, test } from 'vitest';
import { buildBodyRecord, buildProfile } from '../../../../../test/support/entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { undoRecordChange } from '../../data/store/record-edits';
import { saveReading, saveTypedReading } from './commands';
import {
  assignReading,
  discardReading,
  receiveLiveReading,
  receiveStoredReading,
  UNASSIGNED_READINGS,
} from './scale-readings';
import { createMetricLoader, loadWeightSamples } from './trend-samples';

const reading = {
  measuredAt: '2026-05-03T07:00:00Z',
  weightKg: 80.2,
  metrics: {},
  deviceId: deriveId('scale'),
};
const stored = { ...reading, id: deriveId('stored') };
const range = { from: '2026-05-01', to: '2026-05-31' };
let phone;
let profileId;

beforeEach(async () => {
  phone = await createTestPhone();
  profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  await saveReading(phone, buildBodyRecord(profileId, { weightKg: 80 }));
});

const listWeights = async () =>
  (await phone.store.list('bodyRecord')).map(({ weightKg }) => weightKg);
const listUnassigned = () => phone.store.getPreference(UNASSIGNED_READINGS);
const receiveLive = (fields) =>
  receiveLiveReading(phone, { ...reading, ...fields, selectedProfileId: profileId });

test('25 kg on the scale of an 80 kg profile is kept without an owner', async () => {
  await receiveLive({ weightKg: 25 });
  expect(await listUnassigned()).toMatchObject([{ weightKg: 25 }]);
  expect(await listWeights()).toEqual([80]);
});

test('a repeat adds its impedance to a reading without an owner', async () => {
  await receiveLive({ weightKg: 55 });
  await receiveLive({ weightKg: 55.1, impedanceOhm: 520 });
  expect(await listUnassigned()).toMatchObject([{ weightKg: 55.1, impedanceOhm: 520 }]);
});

test('naming the owner turns the reading into a record', async () => {
  await receiveLive({ weightKg: 25 });
  await assignReading(phone, { reading: (await listUnassigned())[0], profileId });
  expect(await listUnassigned()).toEqual([]);
  expect(await listWeights()).toEqual([80, 25]);
});

test('a deleted stored reading does not return', async () => {
  await receiveStoredReading(phone, stored);
  await phone.store.write((writer) => writer.delete('bodyRecord', [stored.id]));
  await receiveStoredReading(phone, stored);
  expect(await listWeights()).toEqual([80]);
});

test('a discarded stored reading is not asked about again', async () => {
  const guestReading = { ...stored, weightKg: 55 };
  await receiveStoredReading(phone, guestReading);
  await discardReading(phone, guestReading);
  await receiveStoredReading(phone, guestReading);
  expect(await listUnassigned()).toEqual([]);
});

test('the scale’s stored copy of a live reading is not added', async () => {
  await receiveLive();
  await receiveStoredReading(phone, stored);
  expect(await listWeights()).toEqual([80, 80.2]);
});

test('an edit keeps a value that synced in while its form was open', async () => {
  const [original] = await phone.store.list('bodyRecord');
  await phone.store.write((writer) =>
    writer.update('bodyRecord', original.id, { weightKg: 81, metrics: { waterPct: 55 } }),
  );
  await saveTypedReading(phone, {
    original,
    edited: { weightKg: 80, metrics: { bodyFatPct: 20 } },
  });

  expect(await phone.store.list('bodyRecord')).toEqual([
    { ...original, weightKg: 81, metrics: { waterPct: 55, bodyFatPct: 20 } },
  ]);
});

test('an edit removes a value that was cleared', async () => {
  const id = await saveReading(phone, buildBodyRecord(profileId, { metrics: { bodyFatPct: 20 } }));
  const original = await phone.store.find('bodyRecord', id);
  await saveTypedReading(phone, { original, edited: { metrics: {} } });

  expect((await phone.store.find('bodyRecord', id)).metrics).toEqual({});
});

test('undoing an edit removes the values that it added', async () => {
  const [original] = await phone.store.list('bodyRecord');
  const edited = { impedanceOhm: 500, metrics: { bodyFatPct: 20 } };
  await undoRecordChange(phone, await saveTypedReading(phone, { original, edited }));
  expect(await phone.store.list('bodyRecord')).toEqual([original]);
});

test('a back-dated weight is graphed in order of time', async () => {
  await saveReading(
    phone,
    buildBodyRecord(profileId, { measuredAt: '2026-05-01T07:00:00Z', weightKg: 81 }),
  );
  expect(await loadWeightSamples(phone.store, { profile: { id: profileId }, range })).toMatchObject(
    [{ value: 81 }, { value: 80 }],
  );
});

test('a reading without body fat gives no body-fat sample, not a zero', async () => {
  for (const bodyFatPct of [20, 22])
    await saveReading(phone, buildBodyRecord(profileId, { metrics: { bodyFatPct } }));
  const profile = await phone.store.find('profile', profileId);
  expect(await createMetricLoader('bodyFatPct')(phone.store, { profile, range })).toMatchObject([
    { value: 20 },
    { value: 22 },
  ]);
});
