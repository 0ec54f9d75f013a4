import { createSmtpMailer } from './src/adapters/smtp-mailer';
import { createServer } from './src/create-server';
import { openDatabase } from './src/database/open-database';
import { readSettings } from './src/settings';
import { exitOnStartupError } from './src/startup-error';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings.DATABASE_URL);
  const server = await createServer({
    db,
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    jwtSecret: settings.JWT_SECRET,
    logStream: process.stdout,
  });
  server.addHook('onClose', () => db.destroy());
  await server.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

await startServer().catch(exitOnStartupError);
