import type { EntityFields, EntityInput } from '@bht/domain/entities';
import type { Habit, HabitCheck } from '@bht/domain/habits';
import type { Services } from '../../data';

interface HabitSnapshot {
  habits: Habit[];
  checks: HabitCheck[];
}

/** Returns the new id. */
export function createHabit(
  { store }: Services,
  fields: Omit<EntityFields<'habit'>, 'paused'>,
): Promise<string> {
  return store.write((writer) => writer.create('habit', { ...fields, paused: false }));
}

export function updateHabit(
  { store }: Services,
  { habitId, patch }: { habitId: string; patch: Partial<EntityInput<'habit'>> },
): Promise<void> {
  return store.write((writer) => writer.update('habit', habitId, patch));
}

/** Moves the habit together with its checks. */
export function moveHabit(
  { store }: Services,
  { habitId, profileId }: { habitId: string; profileId: string },
): Promise<void> {
  return store.write(async (writer) => {
    const checks = await writer.list('habitCheck', { lookupKey: habitId });
    await writer.update('habit', habitId, { profileId });
    await writer.upsert(
      'habitCheck',
      checks.map((check) => ({ ...check, profileId })),
    );
  });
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
