import { sql } from 'kysely';
import type { ServerContext } from '../../server-context';

const ACCOUNT_TABLES = ['records', 'commits', 'media'] as const;

/** Idempotent, so a retry after a crash finishes the remaining steps. */
export async function wipeAccount(
  { db, mediaStore, appleIdentity }: ServerContext,
  accountId: string,
): Promise<void> {
  for (const table of ACCOUNT_TABLES)
    await db.deleteFrom(table).where('account_id', '=', accountId).execute();
  await mediaStore.deleteAccount(accountId);

  const { apple_refresh_token: appleToken } = await db
    .selectFrom('account_deletions')
    .select('apple_refresh_token')
    .where('account_id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (appleToken) await appleIdentity?.revokeToken(appleToken);
  await db
    .updateTable('account_deletions')
    .set({ apple_refresh_token: null, completed_at: sql`now()` })
    .where('account_id', '=', accountId)
    .execute();
}

/** Finishes each deletion whose job ran out of retries, or that an operator recorded without one. */
export async function wipePendingAccounts(context: ServerContext): Promise<void> {
  const deletions = await context.db
    .selectFrom('account_deletions')
    .select('account_id')
    .where('completed_at', 'is', null)
    .execute();
  for (const { account_id } of deletions)
    await wipeAccount(context, account_id).catch(context.reportError);
}
