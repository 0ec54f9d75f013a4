import { ENTITY_KINDS, getEntityDefinition } from '@bht/domain/entities';
import { idSchema } from '@bht/domain/validation';
import { z } from 'zod';
import { withAccount, withLockedAccount } from '../../database/account-scope';
import type { RoutePlugin } from '../../server-context';
import { createEntity, deleteEntity, readEntity, updateEntity } from './entity-operations';
import { listQuerySchema, selectListPage } from './list-page';
import { getRepresentation } from './representations';
import { getCreateSchema, getPatchSchema, getResponseSchema } from './rest-schemas';

const params = z.object({ id: idSchema });

export const recordRoutes: RoutePlugin = async (app, { db }) => {
  for (const kind of ENTITY_KINDS) {
    const { path } = getEntityDefinition(kind);
    const entitySchema = getResponseSchema(kind);
    const pageSchema = z.object({ items: z.array(entitySchema), next: z.string().nullable() });
    const tags = [path];

    app.get(`/${path}`, {
      schema: {
        tags,
        summary: 'List, in order of day',
        querystring: listQuerySchema,
        response: { 200: pageSchema },
      },
      handler: ({ accountId, query }) =>
        withAccount(db, accountId, (scope) => selectListPage(scope, kind, query)),
    });

    app.post(`/${path}`, {
      schema: {
        tags,
        summary: 'Create',
        body: getCreateSchema(kind),
        response: { 201: entitySchema },
      },
      handler: async ({ accountId, body: { id, ...fields } }, reply) => {
        const key = { kind, id: getRepresentation(kind).deriveId?.(fields) ?? id };
        return reply
          .code(201)
          .send(
            await withLockedAccount(db, accountId, (scope) => createEntity(scope, key, fields)),
          );
      },
    });

    app.get(`/${path}/:id`, {
      schema: { tags, summary: 'Read', params, response: { 200: entitySchema } },
      handler: ({ accountId, params: { id } }) =>
        withAccount(db, accountId, (scope) => readEntity(scope, { kind, id })),
    });

    app.patch(`/${path}/:id`, {
      schema: {
        tags,
        summary: 'Update; null clears an optional field',
        params,
        body: getPatchSchema(kind),
        response: { 200: entitySchema },
      },
      handler: ({ accountId, params: { id }, body }) =>
        withLockedAccount(db, accountId, (scope) => updateEntity(scope, { kind, id }, body)),
    });

    app.delete(`/${path}/:id`, {
      schema: { tags, summary: 'Delete', params },
      handler: async ({ accountId, params: { id } }, reply) => {
        await withLockedAccount(db, accountId, (scope) => deleteEntity(scope, { kind, id }));
        return reply.code(204).send();
      },
    });
  }
};
