import compress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Database } from './database/schema';
import { createSigningKeys } from './features/auth/signing-keys';
import { loadCatalogs } from './features/catalog/catalogs';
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
import { apiRoutes } from './routes';
import type { ServerContext } from './server-context';

const REQUEST_TIMEOUT_MS = 180_000;

export interface ServerPorts {
  /** The server closes it when it closes. */
  db: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  appleIdentity?: AppleIdentity;
  errorReporter?: ErrorReporter;
  /** Holds the Markdown articles and covers with which a new server starts. */
  articleDirectory: string;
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

  const keys = await createSigningKeys(ports.jwtSecret);
  const context: ServerContext = {
    ...ports,
    catalogs: await loadCatalogs(ports.articleDirectory),
    keys,
    rateLimiter: createRateLimiter(ports.db, keys.rateLimit, ports.rateLimits),
    jobQueue: createJobQueue(ports.db).on('error', reportError),
    log: app.log,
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

  await app.register(apiRoutes, context);
  return app;
}
