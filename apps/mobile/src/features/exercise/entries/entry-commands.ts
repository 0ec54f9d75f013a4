import { mergeFields, mergeItems } from '@bht/domain/edits';
import {
  copyExerciseFields,
  hasDoneSteps,
  resolveMet,
  type ExerciseDef,
  type ExerciseEntry,
} from '@bht/domain/exercise';
import { getDay, type Timestamp } from '@bht/domain/time';
import type { Services, StoreWriter } from '../../../data';
import type { RecordChange } from '../../../data/store/record-edits';
import { findBodyWeightKg, refreshBodyWeights } from './body-weight';
import { toStartFields } from './start-time';

export type EntryWork = Pick<ExerciseEntry, 'sets' | 'durationSec' | 'jumps'>;

export interface NewEntry
  extends EntryWork, Pick<ExerciseEntry, 'profileId' | 'planned' | 'mode' | 'routineName'> {
  def: ExerciseDef;
  startedAt: Timestamp;
}

interface EntryEdit {
  /** The entry as it was when the form opened. */
  original: ExerciseEntry;
  work: EntryWork;
  /** Undefined leaves the day and time unchanged. */
  startedAt?: Timestamp;
}

/** `planned` applies to each set, or to the entry if it has none. */
export async function insertEntry(
  writer: StoreWriter,
  { def, startedAt, planned, ...fields }: NewEntry,
): Promise<RecordChange> {
  const entry = { ...fields, ...copyExerciseFields(def), ...toStartFields(startedAt) };
  const id = await writer.create('exerciseEntry', {
    ...entry,
    sets: entry.sets.map((set) => ({ ...set, planned })),
    planned: entry.sets.length === 0 ? planned : undefined,
    met: resolveMet(entry),
    bodyWeightKg: await findBodyWeightKg(writer, entry),
  });
  return { kind: 'exerciseEntry', id, previous: null };
}

export function logEntry({ store }: Services, entry: NewEntry): Promise<RecordChange> {
  return store.write((writer) => insertEntry(writer, entry));
}

/** Writes only what the form changed, so that what synced while it was open is kept. */
export function editEntry(
  { store }: Services,
  { original, work, startedAt }: EntryEdit,
): Promise<RecordChange> {
  return store.write(async (writer) => {
    const stored = await writer.find('exerciseEntry', original.id);
    if (!stored) throw new Error('The edited exerciseEntry does not exist');
    const { durationSec, jumps } = mergeFields(original, work, stored);
    const sets = mergeItems(original.sets, work.sets, stored.sets);
    // A change between sets and a duration keeps the entry planned or done.
    const planned = hasDoneSteps(stored) ? undefined : true;
    const patch = {
      sets: stored.sets.length > 0 ? sets : sets.map((set) => ({ ...set, planned })),
      planned: sets.length === 0 ? planned : undefined,
      durationSec,
      jumps,
      ...(startedAt && toStartFields(startedAt)),
    };
    const met = resolveMet({ ...stored, ...patch });
    await writer.update('exerciseEntry', stored.id, { ...patch, met });
    const hasNewDay = startedAt !== undefined && getDay(startedAt) !== stored.date;
    if (hasNewDay || stored.bodyWeightKg === undefined)
      await refreshBodyWeights(writer, [stored.id]);
    return { kind: 'exerciseEntry', id: stored.id, previous: stored };
  });
}
