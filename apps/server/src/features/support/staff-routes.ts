import { inquirySchema, type Inquiry } from '@bht/domain/support';
import { idSchema } from '@bht/domain/validation';
import { z } from 'zod';
import { withAccount, withLockedAccount, type AccountScope } from '../../database/account-scope';
import type { Database } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { RoutePlugin } from '../../server-context';
import { selectEntities } from '../records/select-entities';
import { upsertReply } from './replies';

const MAX_LISTED_INQUIRIES = 500;

const inquiryParams = z.object({ accountId: idSchema, id: idSchema });

export interface StaffInquiry extends Omit<Inquiry, 'id'> {
  /** `<accountId>/<id>`, the inquiry's path under /staff/inquiries. */
  reference: string;
  email: string | null;
  reply: string | null;
}

/** Open inquiries oldest first, answered ones newest first. */
async function selectInquiries(db: Database, status: 'open' | 'answered'): Promise<StaffInquiry[]> {
  const rows = await db
    .selectFrom('records')
    .innerJoin('accounts', 'accounts.id', 'records.account_id')
    .leftJoin('inquiry_replies', (join) =>
      join
        .onRef('inquiry_replies.account_id', '=', 'accounts.id')
        .onRef('inquiry_id', '=', 'records.id'),
    )
    .select(['records.account_id', 'records.id', 'data', 'email', 'reply'])
    .where('kind', '=', 'inquiry')
    .where('data', 'is not', null)
    .where('reply', status === 'open' ? 'is' : 'is not', null)
    .orderBy('day', status === 'open' ? 'asc' : 'desc')
    .limit(MAX_LISTED_INQUIRIES)
    .execute();
  return rows.map(({ account_id, id, data, email, reply }) => ({
    reference: `${account_id}/${id}`,
    email,
    ...inquirySchema.parse(data),
    reply,
  }));
}

async function selectInquiry(scope: AccountScope, id: string): Promise<Inquiry> {
  const [inquiry] = await selectEntities(scope, 'inquiry', { ids: [id] });
  if (!inquiry) throw new ApiError(404, 'not_found', 'id: No such inquiry');
  return inquiry;
}

export const supportStaffRoutes: RoutePlugin = async (app, { db, mediaStore }) => {
  app.get('/inquiries', {
    schema: {
      summary: 'List inquiries',
      querystring: z.object({ status: z.enum(['open', 'answered']).default('open') }),
    },
    handler: async ({ query }) => ({ items: await selectInquiries(db, query.status) }),
  });

  app.get('/inquiries/:accountId/:id', {
    schema: { summary: 'Read an inquiry', params: inquiryParams },
    handler: ({ params: { accountId, id } }) =>
      withAccount(db, accountId, (scope) => selectInquiry(scope, id)),
  });

  app.get('/inquiries/:accountId/:id/photos/:mediaId', {
    schema: {
      summary: 'Download a photo that is attached to an inquiry',
      params: inquiryParams.extend({ mediaId: idSchema }),
    },
    handler: async ({ params: { accountId, id, mediaId } }, reply) => {
      const { photoIds } = await withAccount(db, accountId, (scope) => selectInquiry(scope, id));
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
      await withLockedAccount(db, accountId, async (scope) => {
        await selectInquiry(scope, id);
        await upsertReply(scope, id, body.reply);
      });
      return reply.code(204).send();
    },
  });
};
