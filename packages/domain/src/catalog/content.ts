import { z } from 'zod';
import { createTextSchema } from '../validation';
import { imagePathSchema, slugSchema, type Catalog } from './catalog';

const WORDS_PER_MINUTE = 200;

export const CONTENT_TOPICS = ['yoga', 'meditation', 'nutrition', 'exercise'] as const;

const contentSchema = z.object({
  id: slugSchema,
  topic: z.string().toLowerCase().pipe(z.enum(CONTENT_TOPICS)),
  title: createTextSchema({ min: 1, max: 120 }),
  summary: createTextSchema({ min: 1, max: 240 }).optional(),
  /** Markdown. */
  body: createTextSchema({ min: 1, max: 50_000 }),
  imageUrl: imagePathSchema.optional(),
  publishedAt: z.union(
    [z.iso.datetime({ offset: true }), z.iso.date()],
    'Expected a date such as 2027-01-31',
  ),
});

export type Content = z.infer<typeof contentSchema>;

export const CONTENT_CATALOG: Catalog<Content> = {
  path: 'contents',
  schema: contentSchema,
  bundledItems: [],
};

export function estimateReadingMinutes({ body }: Content): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}
