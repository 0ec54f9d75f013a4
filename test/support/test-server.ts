import { randomUUID } from 'node:crypto';
import { createDevServer } from '../../dev/server/create-dev-server';
import { dropDatabase } from '../../dev/server/database-admin';
import { DATABASE_URL, LOOPBACK_HOST } from '../../dev/server/environment';
import { createApiClient, signInByEmail } from './api-client';

export function createTestDatabaseUrl() {
  const url = new URL(DATABASE_URL);
  url.pathname = `/body_health_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

/** Starts the real server on loopback, with a database and an SMTP inbox of its own. */
export async function startTestServer({ configureApp, ...overrides } = {}) {
  const databaseUrl = createTestDatabaseUrl();
  const server = await createDevServer(databaseUrl, overrides);
  await configureApp?.(server.app);
  const url = await server.app.listen({ host: LOOPBACK_HOST, port: 0 });
  return {
    ...server,
    url,
    databaseUrl,
    db: server.ports.db,
    anonymous: createApiClient(url),
    signIn: (email) => signInByEmail(url, email),
    async stop() {
      server.app.server.closeAllConnections();
      await server.app.close();
      await dropDatabase(databaseUrl);
    },
  };
}
