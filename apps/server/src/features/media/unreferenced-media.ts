import { sql } from 'kysely';
import { withLockedAccount, type LockedAccountScope } from '../../database/account-scope';
import type { MediaStore } from '../../ports/media-store';
import type { ServerContext } from '../../server-context';

const IS_CHECK_DUE = sql<boolean>`check_references_at <= now()`;

async function checkAccountMedia(
  { transaction, accountId }: LockedAccountScope,
  mediaStore: MediaStore,
): Promise<void> {
  const referencedIds = sql<string>`(select unnest(media_ids) from records where account_id = ${accountId} and media_ids is not null)`;
  const deleted = await transaction
    .deleteFrom('media')
    .where('account_id', '=', accountId)
    .where(IS_CHECK_DUE)
    .where('id', 'not in', referencedIds)
    .returning('id')
    .execute();
  await transaction
    .updateTable('media')
    .set({ check_references_at: null })
    .where('account_id', '=', accountId)
    .where(IS_CHECK_DUE)
    .execute();
  for (const { id } of deleted) await mediaStore.delete({ accountId, mediaId: id });
}

export async function deleteUnreferencedMedia({
  db,
  mediaStore,
}: Pick<ServerContext, 'db' | 'mediaStore'>): Promise<void> {
  const accountIds = db.selectFrom('media').select('account_id').where(IS_CHECK_DUE);
  const accounts = await db
    .selectFrom('accounts')
    .select('id')
    .where('id', 'in', accountIds)
    .execute();
  for (const { id } of accounts)
    await withLockedAccount(db, id, (scope) => checkAccountMedia(scope, mediaStore));
}
