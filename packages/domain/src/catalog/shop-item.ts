import { z } from 'zod';
import { createTextSchema } from '../validation';
import { httpsUrlSchema, imagePathSchema, slugSchema, type Catalog } from './catalog';

export const SHOP_CATEGORIES = ['devices', 'exercise', 'yoga', 'diet', 'meditation'] as const;

const shopItemSchema = z.object({
  id: slugSchema,
  name: createTextSchema({ min: 1, max: 80 }),
  category: z.string().toLowerCase().pipe(z.enum(SHOP_CATEGORIES)).optional(),
  description: createTextSchema({ min: 1, max: 2000 }).optional(),
  price: z.number().min(0).max(1e9),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as USD'),
  imageUrl: imagePathSchema.optional(),
  webUrl: httpsUrlSchema,
});

export type ShopItem = z.infer<typeof shopItemSchema>;

export const SHOP_CATALOG: Catalog<ShopItem> = {
  path: 'shop-items',
  schema: shopItemSchema,
  bundledItems: [],
};
