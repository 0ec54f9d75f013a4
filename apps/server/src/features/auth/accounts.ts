import type { AccountIdentity } from '@bht/domain/auth';
import type { Database } from '../../database/schema';

export function upsertAccountByEmail(db: Database, email: string): Promise<AccountIdentity> {
  return db
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
}
