import type { AccountIdentity } from '@bht/domain/auth';
import type { Database } from '../../database/schema';
import type { AppleClaims } from '../../ports/apple-identity';

export function upsertAccountByEmail(db: Database, email: string): Promise<AccountIdentity> {
  return db
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}

/** Matches by Apple's subject first, and otherwise joins the account that has the verified email. */
export async function upsertAccountByApple(
  db: Database,
  claims: AppleClaims,
  refreshToken: string,
): Promise<AccountIdentity> {
  const appleColumns = { apple_subject: claims.subject, apple_refresh_token: refreshToken };
  const existing = await db
    .updateTable('accounts')
    .set(appleColumns)
    .where('apple_subject', '=', claims.subject)
    .returning(['id', 'email'])
    .executeTakeFirst();
  if (existing) return existing;
  return db
    .insertInto('accounts')
    .values({ ...appleColumns, email: claims.verifiedEmail })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(appleColumns))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}
