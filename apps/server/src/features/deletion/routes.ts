import { z } from 'zod';
import { assertNotDeleted } from '../../database/account-scope';
import type { RoutePlugin } from '../../server-context';
import { requestDeletion } from './request-deletion';

export const deletionRoutes: RoutePlugin = async (app, context) => {
  app.delete('/account', {
    schema: {
      summary: 'Delete the account; its tokens get 410 from then on',
      response: { 202: z.object({}) },
    },
    handler: async ({ accountId }, reply) => {
      await assertNotDeleted(context.db, accountId);
      await requestDeletion(context, accountId);
      return reply.code(202).send({});
    },
  });
};
