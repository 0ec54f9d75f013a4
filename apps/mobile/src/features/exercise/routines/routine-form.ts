import {
  loadKgSchema,
  repsSchema,
  routineItemSchema,
  routineSchema,
  type RoutineItem,
} from '@bht/domain/exercise';
import { requireValue } from '@bht/domain/validation';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank, hiddenFieldSchema, typedDurationSchema } from '../fields/form-schemas';

const { id, defId, sets } = routineItemSchema.shape;

const itemFormSchema = z.discriminatedUnion('layout', [
  z.object({
    id,
    defId,
    layout: z.literal('sets'),
    sets: requireValue(sets.unwrap()),
    reps: requireValue(repsSchema),
    weightKg: allowBlank(loadKgSchema),
    durationSec: hiddenFieldSchema,
  }),
  z.object({
    id,
    defId,
    layout: z.literal('duration'),
    sets: hiddenFieldSchema,
    reps: hiddenFieldSchema,
    weightKg: hiddenFieldSchema,
    durationSec: requireValue(typedDurationSchema),
  }),
]);

export const routineFormSchema = routineSchema.extend({ items: z.array(itemFormSchema).min(1) });

export type RoutineForm = UseFormReturn<
  z.input<typeof routineFormSchema>,
  unknown,
  z.output<typeof routineFormSchema>
>;

export function toItemFormValues(item: RoutineItem): z.input<typeof itemFormSchema> {
  return {
    id: item.id,
    defId: item.defId,
    layout: item.sets === undefined ? 'duration' : 'sets',
    sets: item.sets ?? null,
    reps: item.reps ?? null,
    weightKg: item.weightKg ?? null,
    durationSec: item.durationSec ?? null,
  };
}
