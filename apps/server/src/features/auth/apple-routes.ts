import { randomBytes } from 'node:crypto';
import { appleCredentialSchema, loginResponseSchema } from '@bht/domain/auth';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { getClientKey } from '../../http/rate-limiter';
import type { AppleIdentity } from '../../ports/apple-identity';
import type { RoutePlugin } from '../../server-context';
import { upsertAccountByApple } from './accounts';
import { createSession } from './sessions';
import { signTokens } from './tokens';

async function createNonce(db: Database): Promise<string> {
  const nonce = randomBytes(24).toString('base64url');
  await db
    .insertInto('apple_nonces')
    .values({ nonce, expires_at: sql`now() + interval '10 minutes'` })
    .execute();
  return nonce;
}

async function consumeNonce(db: Database, nonce: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('apple_nonces')
    .where('nonce', '=', nonce)
    .where('expires_at', '>', sql<Date>`now()`)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export const appleRoutes: RoutePlugin = async (app, { db, keys, rateLimiter, appleIdentity }) => {
  function getAppleIdentity(): AppleIdentity {
    if (!appleIdentity)
      throw new ApiError(
        404,
        'apple_unavailable',
        'Sign in with Apple is not configured on this server',
      );
    return appleIdentity;
  }

  app.addHook('onRequest', (request) =>
    rateLimiter.consume('guessesPerClient', getClientKey(request)),
  );

  app.post('/auth/apple/nonce', {
    schema: {
      summary: 'Issue a single-use nonce for Sign in with Apple',
      response: { 200: z.object({ nonce: z.string() }) },
    },
    handler: async () => {
      getAppleIdentity();
      return { nonce: await createNonce(db) };
    },
  });

  app.post('/auth/apple', {
    schema: {
      summary: 'Sign in with Apple',
      body: appleCredentialSchema,
      response: { 200: loginResponseSchema },
    },
    handler: async ({ body }) => {
      const claims = await getAppleIdentity().verifyIdentityToken(body.identityToken);
      if (!claims || !(await consumeNonce(db, claims.nonce))) {
        throw new ApiError(401, 'apple_refused', 'identityToken: Invalid, expired or already used');
      }
      const appleToken = await getAppleIdentity().exchangeCode(body.authorizationCode);
      if (!appleToken)
        throw new ApiError(401, 'apple_refused', 'authorizationCode: Expired or already used');

      const account = await upsertAccountByApple(db, claims, appleToken);
      return { ...(await signTokens(keys, await createSession(db, account.id))), account };
    },
  });
};
