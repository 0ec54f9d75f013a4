import {
  getTypedMetricRange,
  IMPEDANCE_RANGE_OHM,
  METRIC_KEYS,
  METRICS,
  type BodyRecord,
  type Metrics,
} from '@bht/domain/body';
import { timestampSchema } from '@bht/domain/time';
import {
  createNumberSchema,
  isInRange,
  requireValue,
  weightKgSchema,
} from '@bht/domain/validation';
import { mapValues, omitBy } from 'es-toolkit/object';
import { isNull } from 'es-toolkit/predicate';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export const readingFormSchema = z
  .object({
    weightKg: requireValue(weightKgSchema),
    measuredAt: requireValue(timestampSchema),
    impedanceOhm: createNumberSchema(IMPEDANCE_RANGE_OHM).nullable(),
    metrics: z.object(mapValues(METRICS, ({ range }) => createNumberSchema(range).nullable())),
  })
  .superRefine(({ weightKg, metrics }, context) => {
    for (const key of METRIC_KEYS) {
      if (metrics[key] === null || isInRange(metrics[key], getTypedMetricRange(key, weightKg)))
        continue;
      context.addIssue({
        code: 'custom',
        path: ['metrics', key],
        message: 'Expected at most weightKg',
      });
    }
  })
  .transform((values) => ({
    ...values,
    impedanceOhm: values.impedanceOhm ?? undefined,
    metrics: omitBy(values.metrics, isNull) as Metrics,
  }));

export type ReadingForm = UseFormReturn<
  z.input<typeof readingFormSchema>,
  unknown,
  z.output<typeof readingFormSchema>
>;

export type TypedReading = z.output<typeof readingFormSchema>;

/** What the weight sheet hands to the full form. */
export type ReadingDraft = Pick<BodyRecord, 'measuredAt'> & { weightKg?: number };

/** The reading that a form opens on. A new one may have no weight yet. */
export type InitialReading = Omit<BodyRecord, 'day' | 'weightKg'> & ReadingDraft;

export function createManualReading(
  fields: ReadingDraft & Pick<BodyRecord, 'id' | 'profileId'>,
): InitialReading {
  return { ...fields, source: 'manual', metrics: {}, syncedToHealth: false };
}

export function toFormValues({
  measuredAt,
  weightKg,
  impedanceOhm,
  metrics,
}: InitialReading): z.input<typeof readingFormSchema> {
  return {
    measuredAt,
    weightKg: weightKg ?? null,
    impedanceOhm: impedanceOhm ?? null,
    metrics: mapValues(METRICS, (_definition, key) => metrics[key] ?? null),
  };
}
