import {
  findCatalogExercise,
  hasPlannedSteps,
  listDoneSets,
  toExerciseDef,
  type ExerciseDef,
  type Routine,
  type RoutineItem,
  type SetResult,
} from '@bht/domain/exercise';
import { createTimestampOnDay, type Day } from '@bht/domain/time';
import { range } from 'es-toolkit/math';
import type { Services, StoreReader } from '../../../data';
import {
  writeRecordEdit,
  type RecordChange,
  type RecordEdit,
} from '../../../data/store/record-edits';
import { insertEntry } from '../entries/entry-commands';
import { loadHistory } from '../entries/history';

export function saveRoutine(
  { store }: Services,
  edit: RecordEdit<'routine'>,
): Promise<RecordChange> {
  return store.write((writer) => writeRecordEdit(writer, 'routine', edit));
}

async function findExerciseDef(
  store: StoreReader,
  defId: string,
): Promise<ExerciseDef | undefined> {
  const custom = await store.find('customExercise', defId);
  return custom ? toExerciseDef(custom) : findCatalogExercise(defId);
}

/** An item without a load takes each set's load from `lastSets`. */
function planSets({ sets, reps, weightKg }: RoutineItem, lastSets: SetResult[]): SetResult[] {
  if (sets === undefined || reps === undefined) return [];
  return range(sets).map((index) => ({
    reps,
    weightKg: weightKg ?? (lastSets[index] ?? lastSets.at(-1))?.weightKg,
  }));
}

/** Copies `routine` into the log as planned sets, unless it is already under way on `day`. */
export function startRoutine(
  { store, clock, generateId }: Services,
  { routine, day }: { routine: Routine; day: Day },
): Promise<void> {
  const { profileId, name: routineName } = routine;
  const startedAt = createTimestampOnDay(day, clock.now());
  return store.write(async (writer) => {
    const entries = await writer.list('exerciseEntry', { profileId, from: day, to: day });
    if (entries.some((entry) => entry.routineName === routineName && hasPlannedSteps(entry)))
      return;

    for (const item of routine.items) {
      const def = await findExerciseDef(writer, item.defId);
      if (!def) continue;
      const history = await loadHistory(writer, { profileId, defId: def.id, to: day }, 1);
      const sets = planSets(item, history.flatMap(listDoneSets));
      await insertEntry(writer, {
        profileId,
        routineName,
        def,
        startedAt,
        planned: true,
        sets: sets.map((set) => ({ ...set, id: generateId() })),
        durationSec: item.durationSec,
      });
    }
  });
}
