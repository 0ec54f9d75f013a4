import { createAppleIdentity } from '@bht/server/src/adapters/apple-identity';
import { createDirectoryMediaStore } from '@bht/server/src/adapters/directory-media-store';
import { createSmtpMailer } from '@bht/server/src/adapters/smtp-mailer';
import { createServer, type ServerPorts } from '@bht/server/src/create-server';
import { openDatabase } from '@bht/server/src/database/open-database';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { startAppleServer, type AppleServer } from './apple-server';
import { createDatabaseIfMissing } from './database-admin';
import { startMailInbox, type MailInbox } from './mail-inbox';
import { openFoodFactsRoutes } from './open-food-facts-routes';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const APPLE_USER = { sub: 'preview-user', email: 'apple-user@example.com', email_verified: true };

interface DevServer {
  app: FastifyInstance;
  ports: ServerPorts;
  inbox: MailInbox;
  appleServer: AppleServer;
}

/** The real server with local stand-ins for mail and Apple, plus the routes that the preview reads. */
export async function createDevServer(
  databaseUrl: string,
  overrides: Partial<ServerPorts> = {},
): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);
  const db = await openDatabase(databaseUrl);
  const inbox = await startMailInbox();
  const appleServer = await startAppleServer();
  const ports: ServerPorts = {
    db,
    mailer: createSmtpMailer({
      url: inbox.smtpUrl,
      from: 'Body Health Tracker <hello@example.com>',
    }),
    mediaStore: createDirectoryMediaStore('.data/media'),
    appleIdentity: createAppleIdentity(appleServer.settings),
    articleDirectory: 'apps/server/articles',
    jwtSecret: 'for-development-only',
    logStream: { write: (line) => line.includes('"err":') && process.stderr.write(line) },
    ...overrides,
  };

  const app = await createServer(ports, async (root) => {
    await root.register(cors, {
      origin: LOOPBACK_ORIGIN,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    });
    await root.register(openFoodFactsRoutes, { prefix: '/dev/open-food-facts' });
    root.get('/dev/inbox', () => inbox.messages.slice(0, 50));
    root.get('/dev/deletions', () =>
      db
        .selectFrom('account_deletions')
        .select(['account_id', 'requested_at', 'completed_at'])
        .orderBy('requested_at', 'desc')
        .execute(),
    );
    root.get<{ Querystring: { nonce: string } }>('/dev/apple-credential', ({ query }) =>
      appleServer.issueCredential({ ...APPLE_USER, nonce: query.nonce }),
    );
  });
  app.addHook('onClose', async () => {
    await inbox.close();
    await appleServer.close();
  });
  return { app, ports, inbox, appleServer };
}
