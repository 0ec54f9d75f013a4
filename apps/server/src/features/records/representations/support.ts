import { createTimestamp, timestampSchema } from '@bht/domain/time';
import { z } from 'zod';
import { getMediaUrl } from '../../media/media-table';
import { selectRepliesAfter } from '../../support/replies';
import type { Representations } from '../representation';

export const SUPPORT_REPRESENTATIONS: Representations = {
  inquiry: {
    defaults: { photoIds: [] },
    inputShape: { createdAt: timestampSchema.optional() },
    prepareWrite: async (_scope, fields, current) => ({
      createdAt: current?.createdAt ?? createTimestamp(Date.now()),
      ...fields,
    }),
    derivedShape: {
      photoUrls: z.array(z.string()),
      status: z.enum(['open', 'answered']),
      reply: z.string().optional(),
      repliedAt: z.iso.datetime().optional(),
    },
    async deriveFields(scope, inquiries) {
      const { replies } = await selectRepliesAfter(scope, 0);
      return inquiries.map(({ id, photoIds }) => {
        const { reply, repliedAt } = replies.find(({ inquiryId }) => inquiryId === id) ?? {};
        return {
          photoUrls: photoIds.map(getMediaUrl),
          status: reply ? 'answered' : 'open',
          reply,
          repliedAt,
        };
      });
    },
  },
};
