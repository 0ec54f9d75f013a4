import { profileSchema, SEXES, type Profile } from '@bht/domain/profiles';
import { createPastDaySchema, daySchema, type Day } from '@bht/domain/time';
import { idSchema, lengthCmSchema, weightKgSchema } from '@bht/domain/validation';
import { z } from 'zod';

const fieldsSchema = profileSchema.pick({ name: true, type: true }).extend({
  sex: z.enum(SEXES).nullable(),
  birthDate: z.string().pipe(daySchema).nullable(),
  heightCm: lengthCmSchema.nullable(),
  goalWeightKg: weightKgSchema.nullable(),
  avatarId: idSchema.nullable(),
});

export type ProfileFormValues = z.infer<typeof fieldsSchema>;

export function createProfileFormSchema(today: Day): typeof fieldsSchema {
  return fieldsSchema.extend({ birthDate: z.string().pipe(createPastDaySchema(today)).nullable() });
}

export function toFormValues(profile: Partial<Profile>): ProfileFormValues {
  const {
    name = '',
    type = 'other',
    sex = null,
    birthDate = null,
    goalWeightKg = null,
    avatarId = null,
  } = profile;
  return { name, type, sex, birthDate, goalWeightKg, avatarId, heightCm: null };
}
