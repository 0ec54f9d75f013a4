import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { withLockedAccount, type LockedAccountScope } from '../../database/account-scope';
import type { MediaStore } from '../../ports/media-store';
import type { ServerContext } from '../../server-context';

const IS_CHECK_DUE = sql<boolean>`check_references_at <= now()`;
// The account's writes wait while a batch of files is deleted.
const BATCH_SIZE = 50;

async function checkMediaBatch(
  { transaction, accountId }: LockedAccountScope,
  mediaStore: MediaStore,
  mediaIds: string[],
): Promise<void> {
  const isInBatch = sql<boolean>`account_id = ${accountId} and id = any(${mediaIds}::uuid[])`;
  const referencedIds = sql<string>`(select unnest(media_ids) from records where account_id = ${accountId} and media_ids is not null)`;
  const deleted = await transaction
    .deleteFrom('media')
    .where(isInBatch)
    .where(IS_CHECK_DUE)
    .where('id', 'not in', referencedIds)
    .returning('id')
    .execute();
  await transaction
    .updateTable('media')
    .set({ check_references_at: null })
    .where(isInBatch)
    .where(IS_CHECK_DUE)
    .execute();
  await Promise.all(deleted.map(({ id }) => mediaStore.delete({ accountId, mediaId: id })));
}

/** A failure in one account is reported, and does not stop the others. */
export async function deleteUnreferencedMedia({
  db,
  mediaStore,
  reportError,
}: ServerContext): Promise<void> {
  const accounts = await db
    .selectFrom('media')
    .innerJoin('accounts', 'accounts.id', 'account_id')
    .select(['account_id', sql<string[]>`array_agg(media.id)`.as('mediaIds')])
    .where(IS_CHECK_DUE)
    .groupBy('account_id')
    .execute();
  for (const { account_id, mediaIds } of accounts) {
    for (const batch of chunk(mediaIds, BATCH_SIZE)) {
      await withLockedAccount(db, account_id, (scope) =>
        checkMediaBatch(scope, mediaStore, batch),
      ).catch(reportError);
    }
  }
}
