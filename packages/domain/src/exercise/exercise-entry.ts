import { z } from 'zod';
import { daySchema, utcOffsetSchema, wallTimeSchema, type Day } from '../time';
import { createNumberSchema, createTextSchema, idSchema, weightKgSchema } from '../validation';
import { customExerciseSchema, exerciseDefSchema, type ExerciseDef } from './exercise-def';

export const REPS_RANGE = { min: 1, max: 500 };
export const LOAD_RANGE_KG = { min: 0, max: 800 };
export const SET_COUNT_RANGE = { min: 1, max: 50 };
export const DURATION_RANGE_SEC = { min: 1, max: 86_400 };
export const JUMPS_RANGE = { min: 1, max: 100_000 };
export const ROUTINE_NAME_LENGTH = { min: 1, max: 60 };

export const repsSchema = createNumberSchema(REPS_RANGE).int();
export const loadKgSchema = createNumberSchema(LOAD_RANGE_KG);
export const durationSecSchema = createNumberSchema(DURATION_RANGE_SEC).int();
export const jumpsSchema = createNumberSchema(JUMPS_RANGE).int();

export const ROPE_MODES = ['free', 'countdown', 'timer'] as const;

export const exerciseSetSchema = z.object({
  id: idSchema,
  reps: repsSchema,
  /** Absent or zero for a bodyweight set. */
  weightKg: loadKgSchema.optional(),
  /** True until the set is ticked. */
  planned: z.boolean().optional(),
});

export const exerciseEntrySchema = z.object({
  profileId: idSchema,
  date: daySchema,
  startTime: wallTimeSchema.optional(),
  /** Of `startTime`. Without it the time is taken to be in the phone's current zone. */
  utcOffset: utcOffsetSchema.optional(),
  defId: exerciseDefSchema.shape.id,
  // Copies, so that editing or deleting the exercise never rewrites history.
  ...customExerciseSchema.shape,
  /** The latest weight on or before `date`. Absent if none was recorded. */
  bodyWeightKg: weightKgSchema.optional(),
  sets: z.array(exerciseSetSchema).max(SET_COUNT_RANGE.max),
  /** With sets, it replaces their estimated time. */
  durationSec: durationSecSchema.optional(),
  /** For an entry without sets: true until it is ticked. */
  planned: z.boolean().optional(),
  jumps: jumpsSchema.optional(),
  mode: z.enum(ROPE_MODES).optional(),
  routineName: createTextSchema(ROUTINE_NAME_LENGTH).optional(),
});

export type RopeMode = (typeof ROPE_MODES)[number];
export type ExerciseSet = z.infer<typeof exerciseSetSchema>;
export type ExerciseEntry = z.infer<typeof exerciseEntrySchema> & { id: string; day: Day };

export function copyExerciseFields(
  def: ExerciseDef,
): Pick<ExerciseEntry, 'defId' | keyof typeof customExerciseSchema.shape> {
  const { id, name, group, tracking, bodyParts, met } = def;
  return { defId: id, name, group, tracking, bodyParts, met };
}

export function listDoneSets({ sets }: Pick<ExerciseEntry, 'sets'>): ExerciseSet[] {
  return sets.filter(({ planned }) => !planned);
}

/** An entry without sets is one step. */
export function countSteps(entries: ExerciseEntry[]): { doneCount: number; totalCount: number } {
  const steps = entries.flatMap<ExerciseSet | ExerciseEntry>((entry) =>
    entry.sets.length > 0 ? entry.sets : entry,
  );
  return { doneCount: steps.filter(({ planned }) => !planned).length, totalCount: steps.length };
}

export function hasPlannedSteps(entry: ExerciseEntry): boolean {
  const { doneCount, totalCount } = countSteps([entry]);
  return doneCount < totalCount;
}

export function hasDoneSteps(entry: ExerciseEntry): boolean {
  return countSteps([entry]).doneCount > 0;
}
