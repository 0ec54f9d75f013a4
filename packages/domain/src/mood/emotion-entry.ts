import { z } from 'zod';
import { timestampSchema, type Day } from '../time';
import { createNumberSchema, createTextSchema, idSchema } from '../validation';
import { EMOTION_TAGS } from './emotion-tags';

export const MAX_TAG_COUNT = 5;
export const MEMO_LENGTH = { min: 0, max: 1000 };
export const INTENSITIES = [1, 2, 3, 4, 5] as const;
export const DEFAULT_INTENSITY = 3;

export const emotionEntrySchema = z.object({
  profileId: idSchema,
  at: timestampSchema,
  tags: z
    .array(z.enum(EMOTION_TAGS))
    .min(1)
    .max(MAX_TAG_COUNT)
    .refine((tags) => new Set(tags).size === tags.length, 'Expected each tag at most once'),
  intensity: createNumberSchema({ min: 1, max: INTENSITIES.length }).int(),
  memo: createTextSchema(MEMO_LENGTH).optional(),
});

export type EmotionEntry = z.infer<typeof emotionEntrySchema> & { id: string; day: Day };
