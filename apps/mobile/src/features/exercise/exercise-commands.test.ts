import { randomUUID } from 'node:crypto';
import { getCatalogExercise, sumEntries } from '@bht/domain/exercise';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildBodyRecord, buildProfile } from '../../../../../test/support/entities';
import {
  buildExerciseEntry,
  buildPlannedSet,
  buildSet,
} from '../../../../../test/support/exercise-entities';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { moveRecords, restoreRecords } from '../records/commands';
import { refreshBodyWeights } from './entries/body-weight';
import { loadDailyExercise } from './entries/daily-totals';
import { editEntry, logEntry } from './entries/entry-commands';
import { loadBestSet, loadHistory } from './entries/history';
import { getStartTimestamp } from './entries/start-time';
import { finishWorkout, markAllDone, markStep } from './entries/workout-commands';
import { changeRestDuration, REST_END_MS } from './rest/rest-commands';
import { saveRoutine, startRoutine } from './routines/commands';

const day = '2026-05-02';
const NOW_MS = new Date(`${day}T18:00:00`).getTime();

let phone, profileId;
beforeEach(async () => {
  phone = await createTestPhone({ clock: { now: () => NOW_MS } });
  profileId = await createRecord('profile', buildProfile());
});

const createRecord = (kind, fields) => phone.store.write((writer) => writer.create(kind, fields));
const listEntries = () => phone.store.list('exerciseEntry');
const findEntry = (id) => phone.store.find('exerciseEntry', id);
const seedEntry = async (fields) =>
  findEntry(await createRecord('exerciseEntry', buildExerciseEntry({ profileId, ...fields })));
const seedWeight = (weightKg, date, ownerId = profileId) =>
  createRecord(
    'bodyRecord',
    buildBodyRecord(ownerId, { weightKg, measuredAt: `${date}T07:00:00Z` }),
  );

async function logRun(startedAt = `${day}T09:00:00Z`) {
  const run = { def: getCatalogExercise('running'), sets: [], durationSec: 1800 };
  return findEntry((await logEntry(phone, { ...run, profileId, startedAt })).id);
}

test.each(['-05:00', '+09:00'])(
  'an entry logged at UTC%s keeps its instant in any zone',
  async (offset) => {
    const startedAt = `${day}T18:00:00.000${offset}`;
    expect(getStartTimestamp(await logRun(startedAt))).toBe(startedAt);
  },
);

describe('body weight', () => {
  beforeEach(async () => {
    await seedWeight(75, '2026-04-01');
    await seedWeight(70, '2026-05-01');
    await seedWeight(65, '2026-05-03');
  });

  test('an entry copies the latest weight on or before its day', async () => {
    expect((await logRun()).bodyWeightKg).toBe(70);
  });

  test('a back-dated entry takes the weight of its new day', async () => {
    const original = await logRun();
    await editEntry(phone, { original, work: original, startedAt: '2026-04-10T09:00:00Z' });
    expect(await findEntry(original.id)).toMatchObject({ day: '2026-04-10', bodyWeightKg: 75 });
  });

  test('a moved entry takes the weight of its new owner', async () => {
    const { id } = await logRun();
    const spouseId = await createRecord('profile', buildProfile({ name: 'Sam' }));
    await seedWeight(90, '2026-05-01', spouseId);
    const selection = { kind: 'exerciseEntry', recordIds: [id], onMoved: refreshBodyWeights };
    await moveRecords(phone, { ...selection, profileId: spouseId });
    expect((await findEntry(id)).bodyWeightKg).toBe(90);
  });
});

describe('editing', () => {
  test('a set ticked while the form was open stays ticked', async () => {
    const original = await seedEntry({ sets: [buildPlannedSet(10, 16)] });
    const [set] = original.sets;
    await markStep(phone, { entryId: original.id, setId: set.id, isDone: true });
    await editEntry(phone, { original, work: { sets: [{ ...set, reps: 8 }] } });
    expect((await findEntry(original.id)).sets).toEqual([{ id: set.id, reps: 8, weightKg: 16 }]);
  });

  test('an exercise added to a routine while its form was open is kept', async () => {
    const buildItem = (defId) => ({ id: randomUUID(), defId, sets: 3, reps: 10 });
    const original = {
      id: randomUUID(),
      profileId,
      name: 'Push',
      purpose: '',
      goal: '',
      items: [buildItem('dip')],
    };
    const items = [...original.items, buildItem('push-up')];
    await saveRoutine(phone, { original, edited: { ...original, items } });
    await saveRoutine(phone, { original, edited: { ...original, name: 'Chest' } });
    expect(await phone.store.find('routine', original.id)).toMatchObject({ name: 'Chest', items });
  });

  test('planned sets that become a duration stay planned', async () => {
    const original = await seedEntry({ sets: [buildPlannedSet(10)] });
    await editEntry(phone, { original, work: { sets: [], durationSec: 300 } });
    expect((await findEntry(original.id)).planned).toBe(true);
  });

  test('a corrected jump count gets the MET for its pace', async () => {
    const original = await seedEntry({
      defId: 'jump-rope',
      durationSec: 60,
      jumps: 130,
      met: 12.3,
    });
    await editEntry(phone, { original, work: { ...original, jumps: 80 } });
    expect((await findEntry(original.id)).met).toBe(8.3);
  });
});

describe('starting a routine', () => {
  const SQUATS = { defId: 'goblet-squat', sets: 3, reps: 5 };
  const startItems = (...items) =>
    startRoutine(phone, { day, routine: { profileId, name: 'Legs', items } });

  test('it plans the items in order', async () => {
    await startItems({ ...SQUATS, sets: 1, weightKg: 20 }, { defId: 'plank', durationSec: 45 });
    expect(await listEntries()).toMatchObject([
      { name: 'Goblet squat', sets: [{ reps: 5, weightKg: 20, planned: true }] },
      { name: 'Plank', durationSec: 45, planned: true },
    ]);
  });

  test("an item without a load takes last time's loads", async () => {
    await seedEntry({ date: '2026-04-30', sets: [buildSet(10, 12), buildSet(10, 16)] });
    await startItems(SQUATS);
    expect((await listEntries())[1].sets.map(({ weightKg }) => weightKg)).toEqual([12, 16, 16]);
  });

  test('a routine under way is not copied again', async () => {
    await startItems(SQUATS);
    await startItems(SQUATS);
    expect(await listEntries()).toHaveLength(1);
  });

  test('a deleted custom exercise is skipped', async () => {
    await startItems({ ...SQUATS, defId: randomUUID() }, SQUATS);
    expect(await listEntries()).toMatchObject([{ defId: 'goblet-squat' }]);
  });
});

describe('a workout under way', () => {
  let squats;
  beforeEach(async () => {
    squats = await seedEntry({ sets: [buildSet(10), buildPlannedSet(10)], bodyWeightKg: 80 });
    await seedEntry({ defId: 'plank', durationSec: 60, planned: true });
  });
  const tickSecondSet = () =>
    markStep(phone, { entryId: squats.id, setId: squats.sets[1].id, isDone: true });

  test('marking all done counts every set and duration', async () => {
    await markAllDone(phone, { profileId, day });
    expect(sumEntries(await listEntries()).activeSec).toBe(240);
  });

  test('finishing keeps only what was ticked', async () => {
    await finishWorkout(phone, { profileId, day });
    expect(await listEntries()).toMatchObject([{ sets: [squats.sets[0]] }]);
  });

  test.each([markAllDone, finishWorkout])('%o can be undone', async (command) => {
    const entriesBefore = await listEntries();
    const entities = await command(phone, { profileId, day });
    await restoreRecords(phone, { kind: 'exerciseEntry', entities });
    expect(await listEntries()).toEqual(entriesBefore);
  });

  test('a tick starts no rest while the timer is off', async () => {
    await tickSecondSet();
    expect(await phone.store.getPreference(REST_END_MS)).toBeNull();
  });

  test('a tick starts a rest of the chosen length', async () => {
    await changeRestDuration(phone, 90);
    await tickSecondSet();
    expect(await phone.store.getPreference(REST_END_MS)).toBe(NOW_MS + 90_000);
  });

  test('a tick after midnight still starts a rest', async () => {
    const nowMs = new Date('2026-05-03T00:05:00').getTime();
    phone = { ...phone, clock: { now: () => nowMs } };
    await changeRestDuration(phone, 90);
    await tickSecondSet();
    expect(await phone.store.getPreference(REST_END_MS)).toBe(nowMs + 90_000);
  });

  test('the SQL totals equal the totals of the decoded entries', async () => {
    await logRun();
    await seedEntry({ sets: [buildSet(5)], durationSec: 400 });
    await seedEntry({ sets: [buildPlannedSet(5)], durationSec: 400, date: '2026-05-01' });
    const { activeSec, kcal } = sumEntries(await listEntries());
    expect(
      await loadDailyExercise(phone.store, profileId, { from: '2026-05-01', to: day }),
    ).toEqual([{ day, activeSec, kcal: expect.closeTo(kcal) }]);
  });
});

describe('history', () => {
  beforeEach(async () => {
    await seedEntry({ date: '2026-04-01', sets: [buildSet(12, 16), buildSet(6, 20)] });
    await seedEntry({ date: '2026-04-08', sets: [buildSet(5, 20)] });
    await seedEntry({ date: '2026-04-15', sets: [buildPlannedSet(5, 40)] });
  });

  test('it leaves out what was only planned', async () => {
    const history = await loadHistory(phone.store, { profileId, defId: 'goblet-squat' }, 1);
    expect(history).toMatchObject([{ day: '2026-04-08' }]);
  });

  test('deleting the best entry makes the runner-up the best set', async () => {
    const [bestEntry] = await listEntries();
    await phone.store.write((writer) => writer.delete('exerciseEntry', [bestEntry.id]));
    const bestSet = await loadBestSet(phone.store, { profileId, defId: 'goblet-squat' });
    expect(bestSet).toEqual({ day: '2026-04-08', reps: 5, weightKg: 20 });
  });

  test('the best set is the heaviest done one with the most reps', async () => {
    const bestSet = await loadBestSet(phone.store, { profileId, defId: 'goblet-squat' });
    expect(bestSet).toEqual({ day: '2026-04-01', reps: 6, weightKg: 20 });
  });
});
