import {
  exerciseSetSchema,
  jumpsSchema,
  listDoneSets,
  loadKgSchema,
  repsSchema,
  SET_SCHEMES,
  type ExerciseDef,
  type ExerciseEntry,
  type SetResult,
} from '@bht/domain/exercise';
import { timestampSchema, type Timestamp } from '@bht/domain/time';
import { requireValue } from '@bht/domain/validation';
import { range } from 'es-toolkit/math';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { EntryWork } from '../entries/entry-commands';
import { allowBlank, hiddenFieldSchema, typedDurationSchema } from '../fields/form-schemas';

interface SetFormValues {
  id: string;
  reps: number | null;
  weightKg: number | null;
  planned?: boolean;
}

export interface EntryFormValues {
  layout: 'sets' | 'duration';
  sets: SetFormValues[];
  durationSec: number | null;
  jumps: number | null;
  startedAt: string | null;
}

export type EntryFormOutput = EntryWork & { startedAt: Timestamp };
export type EntryForm = UseFormReturn<EntryFormValues, unknown, EntryFormOutput>;
export type EntryControl = EntryForm['control'];

export function createEntryFormSchema(
  tracking: ExerciseDef['tracking'],
): z.ZodType<EntryFormOutput, EntryFormValues> {
  const setSchema = exerciseSetSchema.extend({
    reps: requireValue(repsSchema),
    weightKg: tracking === 'weight' ? requireValue(loadKgSchema) : allowBlank(loadKgSchema),
  });
  return z
    .discriminatedUnion('layout', [
      z.object({
        layout: z.literal('sets'),
        sets: z.array(setSchema),
        durationSec: allowBlank(typedDurationSchema),
        jumps: hiddenFieldSchema,
        startedAt: requireValue(timestampSchema),
      }),
      z.object({
        layout: z.literal('duration'),
        sets: z.custom<SetFormValues[]>().transform(() => []),
        durationSec: requireValue(typedDurationSchema),
        jumps: allowBlank(jumpsSchema),
        startedAt: requireValue(timestampSchema),
      }),
    ])
    .transform(({ layout: _layout, ...output }) => output);
}

/** Work without sets gets default ones, which show if the user switches the layout. */
export function toFormValues(
  { sets, durationSec, jumps, startedAt }: EntryFormOutput,
  tracking: ExerciseDef['tracking'],
  generateId: () => string,
): EntryFormValues {
  const { sets: setCount, reps } = SET_SCHEMES.fitness;
  const isTimed = sets.length === 0 && (durationSec !== undefined || tracking === 'duration');
  return {
    layout: isTimed ? 'duration' : 'sets',
    sets:
      sets.length > 0
        ? sets.map((set) => ({ ...set, weightKg: set.weightKg ?? null, planned: set.planned }))
        : range(setCount).map(() => ({ id: generateId(), reps, weightKg: null })),
    durationSec: durationSec ?? null,
    jumps: jumps ?? null,
    startedAt,
  };
}

/** What was done last time, under new ids. A time measured for sets is not carried over. */
export function repeatWork(last: ExerciseEntry | undefined, generateId: () => string): EntryWork {
  if (!last?.sets.length) return { sets: [], durationSec: last?.durationSec };
  const copySet = ({ reps, weightKg }: SetResult): EntryWork['sets'][number] => ({
    id: generateId(),
    reps,
    weightKg,
  });
  return { sets: listDoneSets(last).map(copySet) };
}
