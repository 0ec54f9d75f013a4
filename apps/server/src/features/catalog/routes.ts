import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { RoutePlugin } from '../../server-context';
import { readBundledCover } from './bundled-articles';
import { getImageUrl, selectCatalogItems } from './catalog-table';

const querystring = z.object({
  cursor: z.coerce.number().int().nonnegative().default(0),
  limit: z.coerce.number().int().min(1).max(1000).default(500),
});

/** These routes need no token: the catalogues hold nothing personal. */
export const catalogRoutes: RoutePlugin = async (app, { db, catalogs, articleDirectory }) => {
  for (const catalog of catalogs) {
    const pageSchema = z.object({ items: z.array(catalog.schema), next: z.string().nullable() });
    app.get(`/${catalog.path}`, {
      schema: { tags: ['catalogs'], querystring, response: { 200: pageSchema } },
      handler: async ({ query: { cursor, limit } }) => {
        const items = await selectCatalogItems(db, catalog);
        const endIndex = cursor + limit;
        return {
          items: items.slice(cursor, endIndex),
          next: endIndex < items.length ? String(endIndex) : null,
        };
      },
    });
  }

  app.get(getImageUrl(':fileName'), {
    schema: {
      tags: ['catalogs'],
      produces: ['image/jpeg'],
      params: z.object({ fileName: z.string().regex(/^[\w.-]+$/) }),
    },
    handler: async ({ params: { fileName } }, reply) => {
      const row = await db
        .selectFrom('catalog_images')
        .select('bytes')
        .where('file_name', '=', fileName)
        .executeTakeFirst();
      const bytes = row?.bytes ?? (await readBundledCover(articleDirectory, fileName));
      if (!bytes) throw new ApiError(404, 'not_found', 'fileName: No such image');
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  });
};
