import {
  hasDoneSteps,
  hasPlannedSteps,
  listDoneSets,
  SET_COUNT_RANGE,
  type ExerciseEntry,
} from '@bht/domain/exercise';
import type { Services, StoreReader } from '../../../data';
import { REST_END_MS, startRest } from '../rest/rest-commands';
import type { ProfileDay } from './queries';

async function listUnfinishedEntries(
  store: StoreReader,
  { profileId, day }: ProfileDay,
): Promise<ExerciseEntry[]> {
  const entries = await store.list('exerciseEntry', { profileId, from: day, to: day });
  return entries.filter(hasPlannedSteps);
}

/** Ticks or unticks one set, or the entry itself if `setId` is absent. */
export function markStep(
  { store, clock }: Services,
  { entryId, setId, isDone }: { entryId: string; setId?: string; isDone: boolean },
): Promise<void> {
  return store.write(async (writer) => {
    const entry = await writer.find('exerciseEntry', entryId);
    if (!entry) return;
    const planned = isDone ? undefined : true;
    const sets = entry.sets.map((set) => (set.id === setId ? { ...set, planned } : set));
    await writer.update('exerciseEntry', entryId, setId ? { sets } : { planned });

    const hasMoreToDo = (await listUnfinishedEntries(writer, entry)).length > 0;
    if (isDone && hasMoreToDo) await startRest(writer, clock.now());
    else await writer.setPreference(REST_END_MS, null);
  });
}

/** Plans one more set like the last. */
export function repeatLastSet({ store, generateId }: Services, entryId: string): Promise<void> {
  return store.write(async (writer) => {
    const sets = (await writer.find('exerciseEntry', entryId))?.sets ?? [];
    const lastSet = sets.at(-1);
    if (!lastSet || sets.length >= SET_COUNT_RANGE.max) return;
    await writer.update('exerciseEntry', entryId, {
      sets: [...sets, { ...lastSet, id: generateId(), planned: true }],
    });
  });
}

/** Returns the changed entries as they were, for Undo. */
export function markAllDone({ store }: Services, owner: ProfileDay): Promise<ExerciseEntry[]> {
  return store.write(async (writer) => {
    const entries = await listUnfinishedEntries(writer, owner);
    for (const { id, sets } of entries) {
      await writer.update('exerciseEntry', id, {
        planned: undefined,
        sets: sets.map((set) => ({ ...set, planned: undefined })),
      });
    }
    await writer.setPreference(REST_END_MS, null);
    return entries;
  });
}

/** Removes what was not ticked. Returns the changed entries as they were, for Undo. */
export function finishWorkout({ store }: Services, owner: ProfileDay): Promise<ExerciseEntry[]> {
  return store.write(async (writer) => {
    const entries = await listUnfinishedEntries(writer, owner);
    for (const entry of entries) {
      if (hasDoneSteps(entry))
        await writer.update('exerciseEntry', entry.id, { sets: listDoneSets(entry) });
      else await writer.delete('exerciseEntry', [entry.id]);
    }
    await writer.setPreference(REST_END_MS, null);
    return entries;
  });
}
