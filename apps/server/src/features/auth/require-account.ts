import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../server-context';
import { verifyAccessToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** The `sub` of the verified access token. */
    accountId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Makes every route registered on `app` require an access token. */
export function requireAccount(app: FastifyInstance, { keys, rateLimiter }: ServerContext): void {
  app.decorateRequest('accountId', '');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    request.accountId = await verifyAccessToken(keys, getBearerToken(request));
    await rateLimiter.consume('requestsPerAccount', request.accountId);
  });
}
