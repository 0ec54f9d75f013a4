import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import type { RefreshClaims } from './tokens';

const SESSION_EXPIRY = sql<Date>`now() + interval '180 days'`;

export async function createSession(db: Database, accountId: string): Promise<RefreshClaims> {
  const { id } = await db
    .insertInto('sessions')
    .values({ account_id: accountId, expires_at: SESSION_EXPIRY })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { accountId, sessionId: id, rotationCount: 0 };
}

export async function deleteSession(db: Database, { sessionId }: RefreshClaims): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/**
 * The previous token stays valid until its successor is used, so a lost response signs nobody out.
 * Any older token proves that two parties hold the session, which is then deleted.
 */
export async function rotateSession(db: Database, claims: RefreshClaims): Promise<RefreshClaims> {
  const rotationCount = claims.rotationCount + 1;
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ rotation_count: rotationCount, expires_at: SESSION_EXPIRY })
    .where('id', '=', claims.sessionId)
    // A lower stored count means that the database was restored from a backup.
    .where('rotation_count', '<=', rotationCount)
    .where('expires_at', '>', sql<Date>`now()`)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return { ...claims, rotationCount };

  await deleteSession(db, claims);
  throw new ApiError(401, 'invalid_token', 'refreshToken is expired, revoked or reused');
}
