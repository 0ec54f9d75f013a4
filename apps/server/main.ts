import { fileURLToPath } from 'node:url';
import { createAppleIdentity } from './src/adapters/apple-identity';
import { createDirectoryMediaStore } from './src/adapters/directory-media-store';
import { createSmtpMailer } from './src/adapters/smtp-mailer';
import { createServer } from './src/create-server';
import { openDatabase } from './src/database/open-database';
import type { AppleIdentity } from './src/ports/apple-identity';
import type { ErrorReporter } from './src/ports/error-reporter';
import { readAppleSettings, readSettings } from './src/settings';
import { exitOnStartupError } from './src/startup-error';

function createOptionalAppleIdentity(): AppleIdentity | undefined {
  const apple = readAppleSettings(process.env);
  if (!apple) return undefined;
  return createAppleIdentity({
    baseUrl: 'https://appleid.apple.com',
    clientId: apple.APPLE_CLIENT_ID,
    teamId: apple.APPLE_TEAM_ID,
    keyId: apple.APPLE_KEY_ID,
    privateKey: apple.APPLE_PRIVATE_KEY,
  });
}

// Imported on demand, so that a server without Sentry does not hold its SDK in memory.
async function loadErrorReporter(dsn: string | undefined): Promise<ErrorReporter | undefined> {
  if (!dsn) return undefined;
  const { createSentryReporter } = await import('./src/adapters/sentry-reporter');
  return createSentryReporter(dsn);
}

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await createServer({
    appleIdentity: createOptionalAppleIdentity(),
    errorReporter: await loadErrorReporter(settings.SENTRY_DSN),
    db: await openDatabase(settings.DATABASE_URL),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    mediaStore: createDirectoryMediaStore(settings.MEDIA_DIR),
    // Relative to dist/main.js.
    articleDirectory: fileURLToPath(new URL('../articles', import.meta.url)),
    jwtSecret: settings.JWT_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

await startServer().catch(exitOnStartupError);
