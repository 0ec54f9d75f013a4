import { durationSecSchema } from '@bht/domain/exercise';
import { z } from 'zod';

/** Typed minutes can have decimals, so the seconds are rounded. */
export const typedDurationSchema = z.number().transform(Math.round).pipe(durationSecSchema);

/** For a form field that is null while blank and may stay so. */
export function allowBlank(
  schema: z.ZodType<number, number>,
): z.ZodType<number | undefined, number | null> {
  return schema.nullable().transform((value) => value ?? undefined);
}

/** For a form field that is not shown. Whatever it holds is dropped. */
export const hiddenFieldSchema = z.custom<number | null>().transform(() => undefined);
