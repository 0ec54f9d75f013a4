import { expect } from 'vitest';

export async function waitForWipe({ db }, accountId) {
  const query = db
    .selectFrom('account_deletions')
    .select('completed_at')
    .where('account_id', '=', accountId);
  await expect
    .poll(() => query.executeTakeFirst(), { timeout: 30_000 })
    .toEqual({ completed_at: expect.any(Date) });
}
