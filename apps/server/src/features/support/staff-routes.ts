import { inquirySchema } from '@bht/domain/support';
import { idSchema } from '@bht/domain/validation';
import { z } from 'zod';
import { withLockedAccount } from '../../database/account-scope';
import { ApiError } from '../../http/api-error';
import type { RoutePlugin } from '../../server-context';
import { upsertReply } from './replies';
import { selectInquiries, selectInquiry } from './staff-inquiries';

const inquiryParams = z.object({ accountId: idSchema, id: idSchema });

export const supportStaffRoutes: RoutePlugin = async (app, { db, mediaStore }) => {
  app.get('/inquiries', {
    schema: {
      summary: 'List inquiries',
      querystring: z.object({ status: z.enum(['open', 'answered']).default('open') }),
    },
    handler: async ({ query }) => ({ items: await selectInquiries(db, query) }),
  });

  app.get('/inquiries/:accountId/:id', {
    schema: { summary: 'Read an inquiry', params: inquiryParams },
    handler: ({ params }) => selectInquiry(db, params),
  });

  app.get('/inquiries/:accountId/:id/photos/:mediaId', {
    schema: {
      summary: 'Download a photo that is attached to an inquiry',
      params: inquiryParams.extend({ mediaId: idSchema }),
    },
    handler: async ({ params: { accountId, id, mediaId } }, reply) => {
      const { photoIds } = await selectInquiry(db, { accountId, id });
      const bytes = photoIds.includes(mediaId)
        ? await mediaStore.read({ accountId, mediaId })
        : null;
      if (!bytes)
        throw new ApiError(
          404,
          'not_found',
          'mediaId: Not attached to this inquiry, or not uploaded yet',
        );
      return reply.type('image/jpeg').send(bytes);
    },
  });

  app.put('/inquiries/:accountId/:id/reply', {
    schema: {
      summary: 'Reply to an inquiry, or replace the reply',
      params: inquiryParams,
      body: z.object({ reply: inquirySchema.shape.text }),
    },
    handler: async ({ params: { accountId, id }, body }, reply) => {
      await selectInquiry(db, { accountId, id });
      await withLockedAccount(db, accountId, (scope) => upsertReply(scope, id, body.reply));
      return reply.code(204).send();
    },
  });
};
