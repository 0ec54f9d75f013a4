import { toJobConnection, WIPE_ACCOUNT_QUEUE } from '../../jobs/job-queue';
import type { ServerContext } from '../../server-context';

/** In one transaction: records the request, invalidates every token, and enqueues the wipe. */
export function requestDeletion({ db, jobQueue }: ServerContext, accountId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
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
}
