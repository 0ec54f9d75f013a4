import {
  emailSchema,
  loginResponseSchema,
  signInCodeSchema,
  tokenPairSchema,
} from '@bht/domain/auth';
import { z } from 'zod';
import { assertNotDeleted } from '../../database/account-scope';
import { getClientKey } from '../../http/rate-limiter';
import type { RoutePlugin } from '../../server-context';
import { upsertAccountByEmail } from './accounts';
import { consumeEmailCode, sendEmailCode } from './email-codes';
import { createSession, deleteSession, rotateSession } from './sessions';
import { signTokens, verifyRefreshToken } from './tokens';

const refreshBody = tokenPairSchema.pick({ refreshToken: true });

export const authRoutes: RoutePlugin = async (app, context) => {
  const { db, keys } = context;

  app.post('/auth/signup', {
    schema: {
      summary: 'Email a sign-in code to a new or known address',
      body: z.object({ email: emailSchema }),
      response: { 202: z.object({}) },
    },
    handler: async (request, reply) => {
      await sendEmailCode(context, {
        ...request.body,
        purpose: 'sign-in',
        clientKey: getClientKey(request),
      });
      return reply.code(202).send({});
    },
  });

  app.post('/auth/login', {
    schema: {
      summary: 'Exchange an emailed code for tokens; the first login creates the account',
      body: z.object({ email: emailSchema, code: signInCodeSchema }),
      response: { 200: loginResponseSchema },
    },
    handler: async (request) => {
      await consumeEmailCode(context, {
        ...request.body,
        purpose: 'sign-in',
        clientKey: getClientKey(request),
      });
      const account = await upsertAccountByEmail(db, request.body.email);
      return { ...(await signTokens(keys, await createSession(db, account.id))), account };
    },
  });

  app.post('/auth/refresh', {
    schema: {
      summary: 'Rotate the refresh token',
      body: refreshBody,
      response: { 200: tokenPairSchema },
    },
    handler: async ({ body }) => {
      const claims = await verifyRefreshToken(keys, body.refreshToken);
      await context.rateLimiter.consume('requestsPerAccount', claims.accountId);
      await assertNotDeleted(db, claims.accountId);
      return signTokens(keys, await rotateSession(db, claims));
    },
  });

  app.post('/auth/logout', {
    schema: { summary: 'Revoke the refresh token', body: refreshBody },
    handler: async ({ body }, reply) => {
      await deleteSession(db, await verifyRefreshToken(keys, body.refreshToken));
      return reply.code(204).send();
    },
  });
};
