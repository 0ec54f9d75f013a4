import { MEAL_SLOTS } from '@bht/domain/diet';
import { ENTITY_KINDS, getEntityDefinition } from '@bht/domain/entities';
import { createHabitCheck } from '@bht/domain/habits';
import { EMOTION_TAGS } from '@bht/domain/mood';
import { CSV_KINDS } from '@bht/domain/transfer';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { exportCsv } from '../../apps/mobile/src/features/transfer/export/export-csv';
import { loadExportedRanges } from '../../apps/mobile/src/features/transfer/export/exported-rows';
import { buildMeal } from '../support/diet-entities';
import { buildProfile } from '../support/entities';
import { buildHabit } from '../support/habit-entities';
import { importFile } from '../support/import-file';
import { createTestPhone } from '../support/test-phone';

const PROFILE = { ...buildProfile(), id: v7() };
const TEXT_PIECES = [...'=+-@\'",;\t\n 07é😊a', '\r\n', 'null', 'TRUE', '1/2'];

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const number = (min, max) => fc.double({ min, max, noNaN: true });
const id = fc.uuid({ version: 4 });
const text = fc
  .string({ unit: fc.constantFrom(...TEXT_PIECES), maxLength: 8 })
  .filter((value) => value.trim() !== '');
const instant = fc
  .date({ min: new Date('2001-01-01'), max: new Date('2025-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const day = instant.map((value) => value.slice(0, 10));
const timestamp = fc
  .tuple(instant, fc.constantFrom('Z', '+05:45', '-08:00'))
  .map(([value, offset]) => value.replace('Z', offset));
const listOf = (fields, minLength = 0) =>
  fc.uniqueArray(fc.record({ id, ...fields }), {
    selector: (item) => item.id,
    minLength,
    maxLength: 4,
  });

const FIELDS = {
  bodyRecord: {
    measuredAt: timestamp,
    source: fc.constantFrom('scale', 'manual'),
    weightKg: number(0.5, 300),
    metrics: fc.record({
      bodyFatPct: optional(number(1, 99)),
      boneKg: optional(fc.constant(2.125)),
    }),
    deviceId: optional(id),
    syncedToHealth: fc.boolean(),
  },
  measureRecord: { measuredAt: timestamp, parts: fc.record({ waist: optional(number(5, 250)) }) },
  meal: {
    slot: fc.constantFrom(...MEAL_SLOTS),
    eatenAt: timestamp,
    satiety: optional(fc.integer({ min: 1, max: 5 })),
    items: listOf(
      {
        name: text,
        grams: optional(number(1, 900)),
        nutrients: fc.record({ kcal: number(0, 900), fatG: optional(number(0, 100)) }),
        serving: optional(fc.record({ name: text, grams: number(1, 500) })),
      },
      1,
    ),
  },
  exerciseEntry: {
    date: day,
    startTime: optional(fc.constant('07:05')),
    utcOffset: optional(fc.constantFrom('+05:45', '-08:00')),
    defId: id,
    name: text,
    group: fc.constant('strength'),
    tracking: fc.constant('weight'),
    bodyParts: fc.subarray(['chest', 'arms']),
    met: number(1, 23),
    sets: listOf({
      reps: fc.integer({ min: 1, max: 500 }),
      weightKg: optional(number(0, 800)),
      planned: optional(fc.boolean()),
    }),
  },
  emotionEntry: {
    at: timestamp,
    tags: fc.shuffledSubarray(EMOTION_TAGS, { minLength: 1, maxLength: 5 }),
    intensity: fc.integer({ min: 1, max: 5 }),
    memo: optional(text),
  },
};

const habitRecords = fc
  .tuple(
    fc.record({
      id,
      title: text,
      icon: text,
      reminderDays: fc.subarray([1, 3, 7]),
      paused: fc.boolean(),
    }),
    fc.array(day, { minLength: 1 }),
  )
  .map(([habit, days]) => ({
    habit: [habit],
    habitCheck: uniqBy(
      days.map((date) => createHabitCheck(habit, date)),
      (check) => check.id,
    ),
  }));

async function createPhoneWith(records = {}) {
  const phone = await createTestPhone();
  await phone.store.write(async (writer) => {
    await writer.upsert('profile', [PROFILE]);
    for (const [kind, entities] of Object.entries(records))
      await writer.upsert(
        kind,
        entities.map((entity) => ({ ...entity, profileId: PROFILE.id })),
      );
  });
  return phone;
}

async function exportBytes(phone, kind, range) {
  await exportCsv(phone, { kind, profile: PROFILE, range });
  return Buffer.from(phone.sharing.files.at(-1).bytes);
}

const buildMood = (memo, at = '2024-03-14T08:00:00Z') => ({
  id: v7(),
  at,
  tags: ['calm'],
  intensity: 3,
  memo,
});

test('every dated kind of a profile has a CSV file', () => {
  const datedKinds = ENTITY_KINDS.filter((kind) => {
    const { owner, timeField } = getEntityDefinition(kind);
    return owner === 'profile' && timeField;
  });
  expect(new Set(CSV_KINDS)).toEqual(new Set(datedKinds));
});

test.each(CSV_KINDS)('exporting and importing %s is lossless', (kind) => {
  const records =
    kind === 'habitCheck' ? habitRecords : fc.record({ [kind]: listOf(FIELDS[kind], 1) });
  return fc.assert(
    fc.asyncProperty(records, async (sample) => {
      const [source, target] = [await createPhoneWith(sample), await createPhoneWith()];
      await importFile(target, await exportBytes(source, kind));
      for (const sampleKind of Object.keys(sample))
        expect(await target.store.list(sampleKind)).toEqual(await source.store.list(sampleKind));
    }),
    { seed: 20_240_314, numRuns: 50 },
  );
});

test.each(['=1+1', '+1 day', '-2 kg', '@home', '1/2'])('the memo %s stays text', async (memo) => {
  const phone = await createPhoneWith({ emotionEntry: [buildMood(memo)] });
  expect(String(await exportBytes(phone, 'emotionEntry'))).toContain(`,'${memo},`);
});

test('an export holds only the chosen days', async () => {
  const phone = await createPhoneWith({
    emotionEntry: [buildMood('March'), buildMood('April', '2024-04-01T08:00:00Z')],
  });
  const csv = String(
    await exportBytes(phone, 'emotionEntry', { from: '2024-04-01', to: '2024-04-01' }),
  );
  expect(csv.match(/March|April/g)).toEqual(['April']);
});

async function listExportedRanges(records) {
  const { store } = await createPhoneWith(records);
  return (await loadExportedRanges(store, { profileId: PROFILE.id })).filter(({ range }) => range);
}

test('each file is offered with its first and last day', async () => {
  const emotionEntry = [buildMood('March'), buildMood('April', '2024-04-01T08:00:00Z')];
  expect(await listExportedRanges({ emotionEntry })).toEqual([
    { kind: 'emotionEntry', range: { from: '2024-03-14', to: '2024-04-01' } },
  ]);
});

const HABIT = buildHabit(PROFILE.id, { id: v7() });
const CHECK = createHabitCheck(HABIT, '2024-03-14');

test.each([
  ['an emptied meal', { meal: [buildMeal({ items: [] })] }],
  ['an undone check', { habit: [HABIT], habitCheck: [{ ...CHECK, done: false }] }],
  ['a check whose habit another phone deleted', { habitCheck: [CHECK] }],
])('%s is not exported', async (_description, records) => {
  expect(await listExportedRanges(records)).toEqual([]);
});

test('importing a file for another profile copies its records', async () => {
  const phone = await createPhoneWith({ emotionEntry: [buildMood('Mine')] });
  const samId = await phone.store.write((writer) =>
    writer.create('profile', buildProfile({ name: 'Sam' })),
  );
  await importFile(phone, await exportBytes(phone, 'emotionEntry'), {
    profileIds: new Map([['Maya', samId]]),
  });
  const owners = (await phone.store.list('emotionEntry')).map(({ profileId }) => profileId);
  expect(new Set(owners)).toEqual(new Set([PROFILE.id, samId]));
});
