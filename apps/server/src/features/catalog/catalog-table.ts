import type { Catalog, CatalogItem } from '@bht/domain/catalog';
import type { Database } from '../../database/schema';

export function getImageUrl(fileName: string): string {
  return `/catalog-images/${fileName}`;
}

/** The bundled items, with staff's changes applied, followed by staff's own items. */
export async function selectCatalogItems(db: Database, catalog: Catalog): Promise<CatalogItem[]> {
  const rows = await db
    .selectFrom('catalog_items')
    .select(['id', 'item'])
    .where('catalog', '=', catalog.path)
    .orderBy('created_at')
    .execute();
  const itemsById = new Map<string, CatalogItem | null>(
    catalog.bundledItems.map((item) => [item.id, item]),
  );
  for (const { id, item } of rows) itemsById.set(id, item);
  return [...itemsById.values()].filter((item) => item !== null);
}

export async function hasCatalogItem(db: Database, catalog: Catalog, id: string): Promise<boolean> {
  return (await selectCatalogItems(db, catalog)).some((item) => item.id === id);
}

/** A null `item` withdraws the id. */
export async function upsertCatalogItem(
  db: Database,
  catalog: Catalog,
  id: string,
  item: CatalogItem | null,
): Promise<void> {
  await db
    .insertInto('catalog_items')
    .values({ catalog: catalog.path, id, item })
    .onConflict((conflict) => conflict.columns(['catalog', 'id']).doUpdateSet({ item }))
    .execute();
}
