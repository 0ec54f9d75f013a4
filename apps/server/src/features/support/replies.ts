import type { InquiryUpdates } from '@bht/domain/support';
import { sql } from 'kysely';
import type { AccountScope, LockedAccountScope } from '../../database/account-scope';

export async function selectRepliesAfter(
  { transaction, accountId }: AccountScope,
  after: number,
): Promise<InquiryUpdates> {
  const rows = await transaction
    .selectFrom('inquiry_replies')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('replied_at_ms', '>', after)
    .orderBy('replied_at_ms')
    .execute();
  return {
    replies: rows.map((row) => ({
      inquiryId: row.inquiry_id,
      reply: row.reply,
      repliedAt: new Date(row.replied_at_ms).toISOString(),
    })),
    cursor: rows.at(-1)?.replied_at_ms ?? after,
  };
}

/** The time is also the polling cursor, so it strictly increases within an account. */
export async function upsertReply(
  { transaction, accountId }: LockedAccountScope,
  inquiryId: string,
  reply: string,
): Promise<void> {
  const values = {
    reply,
    replied_at_ms: sql<number>`(select greatest(${Date.now()}, max(replied_at_ms) + 1) from inquiry_replies where account_id = ${accountId})`,
  };
  await transaction
    .insertInto('inquiry_replies')
    .values({ account_id: accountId, inquiry_id: inquiryId, ...values })
    .onConflict((conflict) => conflict.columns(['account_id', 'inquiry_id']).doUpdateSet(values))
    .execute();
}
