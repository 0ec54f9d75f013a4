import { slugSchema } from '@bht/domain/catalog';
import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { RoutePlugin } from '../../server-context';
import { hasCatalogItem, upsertCatalogItem } from './catalog-table';
import { publishItems } from './publish-items';

const MAX_PUBLISH_BYTES = 64 * 1024 * 1024;

const publishBody = z.object({
  items: z
    .array(z.looseObject({ id: z.string(), image: z.string().optional().describe('Base64') }))
    .min(1)
    .max(200),
});

export const catalogStaffRoutes: RoutePlugin = async (app, { db, catalogs }) => {
  for (const catalog of catalogs.filter(({ isReadOnly }) => !isReadOnly)) {
    app.put(`/${catalog.path}`, {
      bodyLimit: MAX_PUBLISH_BYTES,
      schema: { summary: 'Publish or update items, all or none', body: publishBody },
      handler: async ({ body }) => ({ items: await publishItems(db, catalog, body.items) }),
    });

    app.delete(`/${catalog.path}/:id`, {
      schema: { summary: 'Withdraw an item', params: z.object({ id: slugSchema }) },
      handler: async ({ params: { id } }, reply) => {
        if (!(await hasCatalogItem(db, catalog, id)))
          throw new ApiError(404, 'not_found', `id: Not in ${catalog.path}`);
        await upsertCatalogItem(db, catalog, id, null);
        return reply.code(204).send();
      },
    });
  }
};
