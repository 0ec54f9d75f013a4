import {
  MAX_PUSH_BYTES,
  MAX_PUSH_RECORDS,
  validateRecord,
  type PushResponse,
} from '@bht/domain/sync';
import { z } from 'zod';
import { withAccount, withLockedAccount } from '../../database/account-scope';
import type { RoutePlugin } from '../../server-context';
import { selectMissingMediaIds } from '../media/media-table';
import { assertKnownCheckpoint, checkpointSchema, findCheckpoint } from './checkpoints';
import { selectPullPage } from './pull-page';
import { writeRecords } from './write-records';

const pushBody = z.object({ records: z.array(z.unknown()).max(MAX_PUSH_RECORDS) });

const querystring = z.object({
  checkpoint: checkpointSchema.optional(),
  since: z.coerce.number().int().nonnegative().default(0),
});

export const syncRoutes: RoutePlugin = async (app, { db }) => {
  app.post('/sync/push', {
    bodyLimit: MAX_PUSH_BYTES,
    schema: {
      summary: 'Merge records from a phone; each is validated alone',
      querystring,
      body: pushBody,
    },
    handler: ({ accountId, query, body }): Promise<PushResponse> => {
      const results = body.records.map(validateRecord);
      const records = results.flatMap((result) => (result.valid ? result.record : []));
      const rejections = results.flatMap((result, index) =>
        result.valid ? [] : { index, reason: result.reason },
      );
      return withLockedAccount(db, accountId, async (scope) => {
        await assertKnownCheckpoint(scope, query.checkpoint);
        const wasUpToDate = query.since === scope.version;
        const { isVerbatim, mediaIds } = await writeRecords(scope, records);
        return {
          cursor: wasUpToDate && isVerbatim ? scope.version : query.since,
          checkpoint: await findCheckpoint(scope, scope.version),
          rejections,
          missingMediaIds: await selectMissingMediaIds(scope, mediaIds),
        };
      });
    },
  });

  app.get('/sync/pull', {
    schema: { summary: 'List the records changed after a version', querystring },
    handler: async ({ accountId, query }, reply) => {
      const page = await withAccount(db, accountId, async (scope) => {
        await assertKnownCheckpoint(scope, query.checkpoint);
        return selectPullPage(scope, query.since);
      });
      return reply.type('application/json').send(page);
    },
  });
};
