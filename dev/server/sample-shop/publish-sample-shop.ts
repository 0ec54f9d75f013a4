import { readFile } from 'node:fs/promises';
import { SHOP_CATALOG } from '@bht/domain/catalog';
import type { Database } from '@bht/server/src/database/schema';
import { publishItems } from '@bht/server/src/features/catalog/publish-items';

const SAMPLE_ITEMS = [
  { id: 'smart-scale', name: 'Smart scale', category: 'devices', price: 39 },
  { id: 'smart-tape', name: 'Smart tape measure', category: 'devices', price: 24.5 },
  { id: 'dumbbell-pair', name: 'Dumbbells, 2 × 4 kg', category: 'exercise', price: 32 },
  { id: 'yoga-mat', name: 'Cork yoga mat', category: 'yoga', price: 45 },
  { id: 'portion-plate', name: 'Portion plate', category: 'diet', price: 14 },
  { id: 'meditation-cushion', name: 'Meditation cushion', category: 'meditation', price: 36 },
];

/** Does nothing once the shop has been edited, so that a withdrawal survives a restart. */
export async function publishSampleShop(db: Database): Promise<void> {
  if (
    await db
      .selectFrom('catalog_items')
      .select('id')
      .where('catalog', '=', SHOP_CATALOG.path)
      .executeTakeFirst()
  )
    return;
  const submissions = SAMPLE_ITEMS.map(async (item) => ({
    ...item,
    description: 'A sample product for development. It is not for sale.',
    currency: 'USD',
    webUrl: `https://shop.example.com/${item.id}`,
    image: await readFile(new URL(`${item.id}.jpg`, import.meta.url), 'base64'),
  }));
  await publishItems(db, SHOP_CATALOG, await Promise.all(submissions));
}
