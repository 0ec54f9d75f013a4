import { createHash, randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { getBearerToken } from './require-account';

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Replaces any earlier token of `name`. Only the hash is stored. */
export async function createStaffToken(db: Database, name: string): Promise<string> {
  const token = `staff_${randomBytes(32).toString('base64url')}`;
  const values = { token_hash: hashToken(token), created_at: new Date() };
  await db
    .insertInto('staff_tokens')
    .values({ name, ...values })
    .onConflict((conflict) => conflict.column('name').doUpdateSet(values))
    .execute();
  return token;
}

/** Returns whether `name` had a token. */
export async function revokeStaffToken(db: Database, name: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('staff_tokens')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Makes every route registered on `app` require a staff token. */
export function requireStaff(app: FastifyInstance, db: Database): void {
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, tags: ['staff'], security: [{ staffToken: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    const row = await db
      .selectFrom('staff_tokens')
      .select('name')
      .where('token_hash', '=', hashToken(getBearerToken(request)))
      .executeTakeFirst();
    if (!row)
      throw new ApiError(401, 'invalid_token', 'The staff token is missing, invalid or revoked');
  });
}
