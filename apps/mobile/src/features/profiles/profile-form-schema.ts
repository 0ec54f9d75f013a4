import { profileSchema, SEXES } from '@bht/domain/profiles';
import { type Day, daySchema } from '@bht/domain/time';
import { lengthCmSchema, weightKgSchema } from '@bht/domain/validation';
import { z } from 'zod';

const EARLIEST_BIRTH_DATE = '1900-01-01';

const fieldsSchema = profileSchema.pick({ name: true, type: true }).extend({
  sex: z.enum(SEXES).nullable(),
  birthDate: z.string().pipe(daySchema).nullable(),
  heightCm: lengthCmSchema.nullable(),
  goalWeightKg: weightKgSchema.nullable(),
});

export type ProfileFormValues = z.infer<typeof fieldsSchema>;

export function createProfileFormSchema(today: Day): typeof fieldsSchema {
  return fieldsSchema.extend({
    birthDate: fieldsSchema.shape.birthDate.refine(
      (day) => day === null || (day >= EARLIEST_BIRTH_DATE && day <= today),
    ),
  });
}
