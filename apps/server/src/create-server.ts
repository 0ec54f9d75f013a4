import compress from '@fastify/compress';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Database } from './database/schema';
import { requireAccount } from './features/auth/require-account';
import { authRoutes } from './features/auth/routes';
import { createSigningKeys } from './features/auth/signing-keys';
import { syncRoutes } from './features/sync/routes';
import { ApiError } from './http/api-error';
import { handleError } from './http/error-handler';
import { createLoggerOptions, type LogStream } from './http/logger-options';
import type { Mailer } from './ports/mailer';

export interface ServerPorts {
  db: Database;
  mailer: Mailer;
  jwtSecret: string;
  logStream: LogStream;
}

export async function createServer({
  db,
  mailer,
  jwtSecret,
  logStream,
}: ServerPorts): Promise<FastifyInstance> {
  const keys = await createSigningKeys(jwtSecret);
  const app = fastify({ logger: createLoggerOptions(logStream) });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No route matches this method and path');
  });
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'] });

  app.get('/health', async () => {
    await db.selectNoFrom((expression) => expression.lit(1).as('ok')).execute();
    return { status: 'ok' };
  });
  await app.register(authRoutes, { db, mailer, keys });
  await app.register(async (accountApi) => {
    requireAccount(accountApi, keys);
    await accountApi.register(syncRoutes, { db });
  });
  return app;
}
