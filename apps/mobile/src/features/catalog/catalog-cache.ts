import type { Catalog, CatalogItem, CatalogPage } from '@bht/domain/catalog';
import { definePreference, type Preference, type Services } from '../../data';

/** Null until the first download. */
export function getCatalogCache<Item extends CatalogItem>({
  path,
}: Catalog<Item>): Preference<Item[] | null> {
  return definePreference(`catalog:${path}`, null);
}

export async function downloadCatalog<Item extends CatalogItem>(
  { session, store }: Services,
  catalog: Catalog<Item>,
): Promise<void> {
  const api = session.getApi();
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.request<CatalogPage>(catalog.path, { searchParams: { cursor } });
    // An item that only a newer app version understands is skipped.
    items.push(...page.items.flatMap((item) => catalog.schema.safeParse(item).data ?? []));
    cursor = page.next ?? undefined;
  } while (cursor);
  await store.write((writer) => writer.setPreference(getCatalogCache(catalog), items));
}
