import { z } from 'zod';

/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export const WEIGHT_RANGE_KG: NumberRange = { min: 0.5, max: 300 };
export const LENGTH_RANGE_CM: NumberRange = { min: 5, max: 250 };

// With the `u` flag a surrogate pair is one code point, so this matches unpaired halves only.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function createNumberSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** Counts code points, so an emoji outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** User-entered text. PostgreSQL rejects NUL and lone surrogates, so they are refused here. */
export function createTextSchema(length: NumberRange): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => isInRange(countCharacters(text), length), {
      error: `Expected ${length.min} to ${length.max} characters`,
    })
    .refine((text) => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text), {
      error: 'Expected well-formed Unicode without NUL characters',
    })
    .meta({ minLength: length.min, maxLength: length.max });
}

export const weightKgSchema = createNumberSchema(WEIGHT_RANGE_KG);
export const lengthCmSchema = createNumberSchema(LENGTH_RANGE_CM);

/** Names each invalid field. Zod's messages state limits and never echo the input value. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** For a form field that is null while blank and must be filled in before saving. */
export function requireValue<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, z.input<Schema> | null> {
  return schema as z.ZodType<z.output<Schema>, z.input<Schema>>;
}
