import type { Habit, HabitCheck } from '@bht/domain/habits';
import type { Services, StoreWriter } from '../../data';
import { writeRecordEdit, type RecordChange, type RecordEdit } from '../../data/store/record-edits';

interface HabitSnapshot {
  habits: Habit[];
  checks: HabitCheck[];
}

export function saveHabit({ store }: Services, edit: RecordEdit<'habit'>): Promise<RecordChange> {
  return store.write((writer) => writeRecordEdit(writer, 'habit', edit));
}

export function setHabitPaused(
  { store }: Services,
  { habitId, paused }: { habitId: string; paused: boolean },
): Promise<void> {
  return store.write((writer) => writer.update('habit', habitId, { paused }));
}

/** Gives the checks of habits that were just moved their new owner. */
export async function moveHabitChecks(writer: StoreWriter, habitIds: string[]): Promise<void> {
  for (const { id, profileId } of await writer.list('habit', { ids: habitIds })) {
    const checks = await writer.list('habitCheck', { lookupKey: id });
    await writer.upsert(
      'habitCheck',
      checks.map((check) => ({ ...check, profileId })),
    );
  }
}

/** Deletes the habit together with its checks. Returns the argument for `restoreHabit`. */
export function deleteHabit({ store }: Services, habitId: string): Promise<HabitSnapshot> {
  return store.write(async (writer) => {
    const habits = await writer.list('habit', { ids: [habitId] });
    const checks = await writer.list('habitCheck', { lookupKey: habitId });
    await writer.delete('habit', [habitId]);
    await writer.delete(
      'habitCheck',
      checks.map(({ id }) => id),
    );
    return { habits, checks };
  });
}

export function restoreHabit(
  { store }: Services,
  { habits, checks }: HabitSnapshot,
): Promise<void> {
  return store.write(async (writer) => {
    await writer.upsert('habit', habits);
    await writer.upsert('habitCheck', checks);
  });
}
