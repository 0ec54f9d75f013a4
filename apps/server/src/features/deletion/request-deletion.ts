import { toJobConnection, WIPE_ACCOUNT_QUEUE } from '../../jobs/job-queue';
import type { ServerContext } from '../../server-context';

/** In one transaction: records the request, invalidates every token, and enqueues the wipe. */
export async function requestDeletion(
  { db, jobQueue, log }: ServerContext,
  accountId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // Waits for the row lock, so no write to the account can commit after this transaction.
    const account = await transaction
      .deleteFrom('accounts')
      .where('id', '=', accountId)
      .returning(['email', 'apple_refresh_token'])
      .executeTakeFirst();
    if (!account) return;
    await transaction.deleteFrom('email_codes').where('email', '=', account.email).execute();
    await transaction
      .insertInto('account_deletions')
      .values({ account_id: accountId, apple_refresh_token: account.apple_refresh_token })
      .execute();
    await jobQueue.send(WIPE_ACCOUNT_QUEUE, { accountId }, { db: toJobConnection(transaction) });
  });
  // After a restore from a backup, the log is the only record of the later deletions.
  log.info({ accountId }, 'account deleted');
}
