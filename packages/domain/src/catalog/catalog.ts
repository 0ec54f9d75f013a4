import { z } from 'zod';

/** A catalogue item's id is a slug chosen by its author, such as `box-breathing`. */
export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z\d]+(-[a-z\d]+)*$/, 'Expected lower-case letters, digits and hyphens');

export const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'Expected an https:// URL' })
  .max(2000);

/** A path on the app's own server. */
export const imagePathSchema = z.string().regex(/^\/catalog-images\/[\w.-]+$/);

export interface CatalogItem {
  id: string;
}

/** A list that is the same for every account. */
export interface Catalog<Item extends CatalogItem = CatalogItem> {
  /** The REST collection path. */
  path: string;
  schema: z.ZodType<Item>;
  /** Shipped in the app and the server. What staff publish or withdraw overrides them by id. */
  bundledItems: readonly Item[];
}

export interface CatalogPage {
  items: unknown[];
  next: string | null;
}
