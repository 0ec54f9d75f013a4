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
import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues, omitBy } from 'es-toolkit/object';
import { isNull } from 'es-toolkit/predicate';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const formSchema = z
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
  z.input<typeof formSchema>,
  unknown,
  z.output<typeof formSchema>
>;

export type ReadingDraft = Pick<BodyRecord, 'measuredAt'> &
  Partial<Pick<BodyRecord, 'weightKg' | 'impedanceOhm' | 'metrics'>>;

export function useReadingForm({
  measuredAt,
  weightKg,
  impedanceOhm,
  metrics,
}: ReadingDraft): ReadingForm {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      measuredAt,
      weightKg: weightKg ?? null,
      impedanceOhm: impedanceOhm ?? null,
      metrics: mapValues(METRICS, (_definition, key) => metrics?.[key] ?? null),
    },
  });
}
