import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createAppleIdentity } from './src/adapters/apple-identity';
import { createDirectoryMediaStore } from './src/adapters/directory-media-store';
import { createSmtpMailer } from './src/adapters/smtp-mailer';
import { createServer } from './src/create-server';
import { openDatabase } from './src/database/open-database';
import type { AppleIdentity } from './src/ports/apple-identity';
import type { ErrorReporter } from './src/ports/error-reporter';
import type { MediaStore } from './src/ports/media-store';
import { readAppleSettings, readSettings, type Settings } from './src/settings';
import { exitOnStartupError, StartupError } from './src/startup-error';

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

// The S3 and Sentry adapters are imported on demand, so that an unused SDK takes no memory.
async function loadMediaStore({
  S3_BUCKET,
  S3_ENDPOINT,
  MEDIA_DIR = '',
}: Settings): Promise<MediaStore> {
  if (S3_BUCKET) {
    const { createS3MediaStore } = await import('./src/adapters/s3-media-store');
    return createS3MediaStore({ bucket: S3_BUCKET, endpoint: S3_ENDPOINT });
  }
  try {
    await mkdir(MEDIA_DIR, { recursive: true, mode: 0o700 });
    await access(MEDIA_DIR, constants.W_OK);
  } catch {
    throw new StartupError(
      'Invalid settings. MEDIA_DIR: Expected a writable directory for photos, unless S3_BUCKET is set',
    );
  }
  return createDirectoryMediaStore(MEDIA_DIR);
}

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
    mediaStore: await loadMediaStore(settings),
    db: await openDatabase(settings.DATABASE_URL),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    // Relative to dist/main.js.
    articleDirectory: fileURLToPath(new URL('../articles', import.meta.url)),
    jwtSecret: settings.JWT_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    logStream: process.stdout,
  });
  await server.ready();
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch((error: unknown) => {
    throw new StartupError(`Cannot listen on HOST and PORT: ${(error as Error).message}`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

await startServer().catch(exitOnStartupError);
