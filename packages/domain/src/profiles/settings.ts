import { z } from 'zod';
import { deriveId } from '../validation';

/** An account has one settings record, so every phone derives the same id. */
export const SETTINGS_ID = deriveId('settings');

// Every field is optional, so a phone that changes one setting does not overwrite the others.
export const settingsSchema = z.object({
  weightUnit: z.enum(['kg', 'lb', 'st']).optional(),
  lengthUnit: z.enum(['cm', 'in']).optional(),
  foodUnit: z.enum(['g', 'oz']).optional(),
  graphStyle: z.enum(['latest', 'classic']).optional(),
  bmiStandard: z.enum(['who', 'asiaPacific']).optional(),
});

export type Settings = Required<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = {
  weightUnit: 'kg',
  lengthUnit: 'cm',
  foodUnit: 'g',
  graphStyle: 'latest',
  bmiStandard: 'who',
};
