import compress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Database } from './database/schema';
import { appleRoutes } from './features/auth/apple-routes';
import { requireAccount } from './features/auth/require-account';
import { authRoutes } from './features/auth/routes';
import { createSigningKeys } from './features/auth/signing-keys';
import { deletionPageRoutes } from './features/deletion/page-routes';
import { deletionRoutes } from './features/deletion/routes';
import { mediaRoutes } from './features/media/routes';
import { recordRoutes } from './features/records/routes';
import { syncRoutes } from './features/sync/routes';
import { registerErrorHandlers } from './http/error-handler';
import { createLoggerOptions, type LogStream } from './http/logger-options';
import { rejectDeepNesting } from './http/nesting-limit';
import { registerOpenApi } from './http/openapi';
import { createRateLimiter, type RateLimits } from './http/rate-limiter';
import { createJobQueue } from './jobs/job-queue';
import { startWorkers } from './jobs/start-workers';
import type { AppleIdentity } from './ports/apple-identity';
import type { ErrorReporter } from './ports/error-reporter';
import type { Mailer } from './ports/mailer';
import type { MediaStore } from './ports/media-store';
import type { ServerContext } from './server-context';

const REQUEST_TIMEOUT_MS = 180_000;

export interface ServerPorts {
  /** The server closes it when it closes. */
  db: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  appleIdentity?: AppleIdentity;
  errorReporter?: ErrorReporter;
  jwtSecret: string;
  logStream: LogStream;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string;
  rateLimits?: Partial<RateLimits>;
}

/** `extension` is registered before the routes, so that its hooks apply to all of them. */
export async function createServer(
  ports: ServerPorts,
  extension?: FastifyPluginAsync,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: createLoggerOptions(ports.logStream),
    trustProxy: ports.trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  function reportError(error: unknown): void {
    app.log.error({ err: error }, 'unexpected error');
    ports.errorReporter?.reportError(error);
  }

  const context: ServerContext = {
    ...ports,
    keys: await createSigningKeys(ports.jwtSecret),
    rateLimiter: createRateLimiter(ports.db, ports.rateLimits),
    jobQueue: createJobQueue(ports.db).on('error', reportError),
    reportError,
  };
  app.addHook('onReady', () => startWorkers(context));
  app.addHook('onClose', async () => {
    await context.jobQueue.stop();
    await ports.db.destroy();
  });

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas document the API. Validating against them on each request is too slow.
  app.setSerializerCompiler(() => JSON.stringify);
  app.addHook('preValidation', rejectDeepNesting);
  registerErrorHandlers(app, reportError);
  await extension?.(app, {});
  await registerOpenApi(app);
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'] });

  app.get('/health', async () => {
    await ports.db.selectNoFrom((expression) => expression.lit(1).as('ok')).execute();
    return { status: 'ok' };
  });
  for (const routes of [authRoutes, appleRoutes, deletionPageRoutes])
    await app.register(routes, context);
  await app.register(async (accountApi) => {
    requireAccount(accountApi, context);
    for (const routes of [syncRoutes, recordRoutes, mediaRoutes, deletionRoutes])
      await accountApi.register(routes, context);
  });
  return app;
}
