import { ACCOUNT_DELETED } from '@bht/domain/auth';
import type { SyncRecord } from '@bht/domain/sync';
import { sql, type Transaction } from 'kysely';
import { ApiError } from '../http/api-error';
import type { Database, Tables } from './schema';

/** A transaction in which row-level security exposes only the rows of `accountId`. */
export interface AccountScope {
  transaction: Transaction<Tables>;
  accountId: string;
  /** The account's version counter. */
  version: number;
  /** The records that this transaction has read or written, by key. Null marks a missing one. */
  recordCache: Map<string, SyncRecord | null>;
}

/** An `AccountScope` that holds the account's row lock, so its writes are numbered in commit order. */
export interface LockedAccountScope extends AccountScope {
  locked: true;
}

export async function assertNotDeleted(db: Database, accountId: string): Promise<void> {
  const deletion = await db
    .selectFrom('account_deletions')
    .select('account_id')
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  if (deletion) throw new ApiError(410, ACCOUNT_DELETED, 'The account has been deleted');
}

async function enterScope(
  transaction: Transaction<Tables>,
  accountId: string,
  lock?: 'write' | 'deletion',
): Promise<AccountScope> {
  const account = await transaction
    .selectFrom('accounts')
    .select([
      'version',
      // A superuser or table owner bypasses row-level security, so the transaction changes role.
      sql`set_config('role', 'body_health_account', true)`.as('role'),
      sql`set_config('app.account_id', id::text, true)`.as('account_id'),
    ])
    .where('id', '=', accountId)
    .$if(lock === 'write', (query) => query.forNoKeyUpdate())
    .$if(lock === 'deletion', (query) => query.forKeyShare())
    .executeTakeFirst();
  if (account) return { transaction, accountId, version: account.version, recordCache: new Map() };

  // The role is already set if the row was deleted while this transaction waited for its lock.
  await sql`reset role`.execute(transaction);
  await assertNotDeleted(transaction, accountId);
  throw new ApiError(401, 'invalid_token', 'The account in the access token does not exist');
}

/** The `deletion` lock makes the account's deletion wait for `callback`, and blocks no write. */
export function withAccount<Result>(
  db: Database,
  accountId: string,
  callback: (scope: AccountScope) => Promise<Result>,
  lock?: 'deletion',
): Promise<Result> {
  return db
    .transaction()
    .execute(async (transaction) => callback(await enterScope(transaction, accountId, lock)));
}

export function withLockedAccount<Result>(
  db: Database,
  accountId: string,
  callback: (scope: LockedAccountScope) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const scope = await enterScope(transaction, accountId, 'write');
    return callback({ ...scope, locked: true });
  });
}
