import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDirectoryMediaStore } from '@bht/server/src/adapters/directory-media-store';
import { createStaffToken } from '@bht/server/src/features/auth/staff-tokens';
import { createDevServer } from '../../dev/server/create-dev-server';
import { dropDatabase } from '../../dev/server/database-admin';
import { DATABASE_URL, LOOPBACK_HOST } from '../../dev/server/environment';
import { createApiClient, signInByEmail } from './api-client';

// Every test connects from one address.
const UNLIMITED = { points: 1e9, duration: 1 };
const RATE_LIMITS = { codesPerClient: UNLIMITED, guessesPerClient: UNLIMITED };

export function createTestDatabaseUrl() {
  const url = new URL(DATABASE_URL);
  url.pathname = `/body_health_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

/** Starts the real server on loopback, with a database and an SMTP inbox of its own. */
export async function startTestServer({ configureApp, ...overrides } = {}) {
  const databaseUrl = createTestDatabaseUrl();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'body-health-media-'));
  const server = await createDevServer(databaseUrl, {
    mediaStore: createDirectoryMediaStore(mediaDirectory),
    rateLimits: RATE_LIMITS,
    ...overrides,
  });
  await configureApp?.(server.app);
  const url = await server.app.listen({ host: LOOPBACK_HOST, port: 0 });
  return {
    ...server,
    url,
    databaseUrl,
    mediaDirectory,
    db: server.ports.db,
    anonymous: createApiClient(url),
    signIn: (email) => signInByEmail(url, email),
    signInStaff: async (name = 'staff') =>
      createApiClient(url, await createStaffToken(server.ports.db, name)),
    async stop() {
      server.app.server.closeAllConnections();
      await server.app.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
