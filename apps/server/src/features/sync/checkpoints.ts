import { UNKNOWN_CHECKPOINT, type Checkpoint } from '@bht/domain/sync';
import { z } from 'zod';
import type { AccountScope } from '../../database/account-scope';
import { ApiError } from '../../http/api-error';

export const checkpointSchema = z.string().regex(/^\d{1,15}\.[\da-f-]{36}$/);

/** Returns null if no commit ended at `version`. */
export async function findCheckpoint(
  scope: AccountScope,
  version: number,
): Promise<Checkpoint | null> {
  const commit = await scope.transaction
    .selectFrom('commits')
    .select('token')
    .where('account_id', '=', scope.accountId)
    .where('version', '=', version)
    .executeTakeFirst();
  return commit ? `${version}.${commit.token}` : null;
}

export async function assertKnownCheckpoint(
  scope: AccountScope,
  checkpoint?: Checkpoint | null,
): Promise<void> {
  if (!checkpoint || checkpoint === (await findCheckpoint(scope, Number.parseInt(checkpoint, 10))))
    return;
  throw new ApiError(
    409,
    UNKNOWN_CHECKPOINT,
    'checkpoint: Not in this database; push every record and pull from 0',
  );
}
