import { createSmtpMailer } from '@bht/server/src/adapters/smtp-mailer';
import { createServer, type ServerPorts } from '@bht/server/src/create-server';
import { openDatabase } from '@bht/server/src/database/open-database';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createDatabaseIfMissing } from './database-admin';
import { type MailInbox, startMailInbox } from './mail-inbox';
import { openFoodFactsRoutes } from './open-food-facts-routes';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface DevServer {
  app: FastifyInstance;
  ports: ServerPorts;
  inbox: MailInbox;
}

/** The real server with a local SMTP inbox, plus the routes that the preview's panel reads. */
export async function createDevServer(
  databaseUrl: string,
  overrides: Partial<ServerPorts> = {},
): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);
  const db = await openDatabase(databaseUrl);
  const inbox = await startMailInbox();
  const ports: ServerPorts = {
    db,
    mailer: createSmtpMailer({
      url: inbox.smtpUrl,
      from: 'Body Health Tracker <hello@example.com>',
    }),
    jwtSecret: 'for-development-only',
    logStream: { write: (line) => line.includes('"err":') && process.stderr.write(line) },
    ...overrides,
  };

  const app = await createServer(ports);
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
  });
  await app.register(openFoodFactsRoutes, { prefix: '/dev/open-food-facts' });
  app.get('/dev/inbox', () => inbox.messages.slice(0, 50));
  app.addHook('onClose', async () => {
    await inbox.close();
    await db.destroy();
  });
  return { app, ports, inbox };
}
