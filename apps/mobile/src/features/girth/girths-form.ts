import { GIRTH_PARTS, type Girths, type MeasureRecord } from '@bht/domain/body';
import { timestampSchema } from '@bht/domain/time';
import { isInRange, LENGTH_RANGE_CM, lengthCmSchema, requireValue } from '@bht/domain/validation';
import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';

const typedPartsSchema = z.record(z.enum(GIRTH_PARTS), lengthCmSchema.nullable());

/** Null is blank. A value may be NaN or out of range until the form is submitted. */
export type TypedParts = z.input<typeof typedPartsSchema>;

export function pickValidGirths(parts: TypedParts): Girths {
  return pickBy(
    parts,
    (girthCm) => girthCm !== null && isInRange(girthCm, LENGTH_RANGE_CM),
  ) as Girths;
}

export const girthsFormSchema = z.object({
  measuredAt: requireValue(timestampSchema),
  parts: typedPartsSchema
    .transform(pickValidGirths)
    .refine((parts) => Object.keys(parts).length > 0),
});

export type TypedGirths = z.output<typeof girthsFormSchema>;

export function toFormValues({
  measuredAt,
  parts,
}: Pick<MeasureRecord, 'measuredAt' | 'parts'>): z.input<typeof girthsFormSchema> {
  const entries = GIRTH_PARTS.map((part) => [part, parts[part] ?? null]);
  return { measuredAt, parts: Object.fromEntries(entries) as TypedParts };
}
