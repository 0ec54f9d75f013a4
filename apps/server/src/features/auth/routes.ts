import { emailSchema, type LoginResponse, signInCodeSchema } from '@bht/domain/auth';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../../database/schema';
import type { Mailer } from '../../ports/mailer';
import { upsertAccountByEmail } from './accounts';
import { CODE_LIFETIME_MINUTES, consumeEmailCode, createEmailCode } from './email-codes';
import { createSession, deleteSession, rotateSession } from './sessions';
import type { SigningKeys } from './signing-keys';
import { signTokens, verifyRefreshToken } from './tokens';

interface AuthOptions {
  db: Database;
  mailer: Mailer;
  keys: SigningKeys;
}

const refreshBody = z.object({ refreshToken: z.string().max(1000) });

export const authRoutes: FastifyPluginAsyncZod<AuthOptions> = async (app, { db, mailer, keys }) => {
  app.post('/auth/signup', {
    schema: { body: z.object({ email: emailSchema }) },
    handler: async ({ body: { email } }, reply) => {
      const code = await createEmailCode(db, keys, { email, purpose: 'sign-in' });
      await mailer.sendMail({
        to: email,
        subject: 'Your Body Health Tracker sign-in code',
        text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.`,
      });
      return reply.code(202).send({});
    },
  });

  app.post('/auth/login', {
    schema: { body: z.object({ email: emailSchema, code: signInCodeSchema }) },
    handler: async ({ body: { email, code } }): Promise<LoginResponse> => {
      await consumeEmailCode(db, keys, { email, purpose: 'sign-in' }, code);
      const account = await upsertAccountByEmail(db, email);
      return { ...(await signTokens(keys, await createSession(db, account.id))), account };
    },
  });

  app.post('/auth/refresh', {
    schema: { body: refreshBody },
    handler: async ({ body }) => {
      const claims = await verifyRefreshToken(keys, body.refreshToken);
      return signTokens(keys, await rotateSession(db, claims));
    },
  });

  app.post('/auth/logout', {
    schema: { body: refreshBody },
    handler: async ({ body }, reply) => {
      await deleteSession(db, await verifyRefreshToken(keys, body.refreshToken));
      return reply.code(204).send();
    },
  });
};
