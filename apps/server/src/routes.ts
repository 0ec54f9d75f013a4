import type { FastifyReply, FastifyRequest } from 'fastify';
import { appleRoutes } from './features/auth/apple-routes';
import { requireAccount } from './features/auth/require-account';
import { authRoutes } from './features/auth/routes';
import { requireStaff } from './features/auth/staff-tokens';
import { catalogRoutes } from './features/catalog/routes';
import { catalogStaffRoutes } from './features/catalog/staff-routes';
import { deletionPageRoutes } from './features/deletion/page-routes';
import { deletionRoutes } from './features/deletion/routes';
import { mediaRoutes } from './features/media/routes';
import { recordRoutes } from './features/records/routes';
import { supportRoutes } from './features/support/routes';
import { supportStaffRoutes } from './features/support/staff-routes';
import { syncRoutes } from './features/sync/routes';
import { getClientKey } from './http/rate-limiter';
import type { RoutePlugin } from './server-context';

const PUBLIC_ROUTES = [authRoutes, appleRoutes, deletionPageRoutes, catalogRoutes];
const ACCOUNT_ROUTES = [syncRoutes, recordRoutes, mediaRoutes, supportRoutes, deletionRoutes];
const STAFF_ROUTES = [catalogStaffRoutes, supportStaffRoutes];

/** An HTTP cache would otherwise keep personal data after sign-out. */
async function forbidCaching(_request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.header('cache-control', 'no-store');
}

export const apiRoutes: RoutePlugin = async (app, context) => {
  app.get('/health', async () => {
    await context.db.selectNoFrom((expression) => expression.lit(1).as('ok')).execute();
    return { status: 'ok' };
  });

  const limitClient = (request: FastifyRequest): Promise<void> =>
    context.rateLimiter.consume('requestsPerClient', getClientKey(request));

  await app.register(async (publicApi) => {
    publicApi.addHook('onRequest', limitClient);
    for (const routes of PUBLIC_ROUTES) await publicApi.register(routes, context);
  });

  await app.register(async (accountApi) => {
    requireAccount(accountApi, context);
    accountApi.addHook('preHandler', forbidCaching);
    for (const routes of ACCOUNT_ROUTES) await accountApi.register(routes, context);
  });

  await app.register(async (staffApi) => {
    staffApi.addHook('onRequest', limitClient);
    requireStaff(staffApi, context.db);
    staffApi.addHook('preHandler', forbidCaching);
    for (const routes of STAFF_ROUTES)
      await staffApi.register(routes, { ...context, prefix: '/staff' });
  });
};
