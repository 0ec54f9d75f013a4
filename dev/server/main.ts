import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { exitOnStartupError, StartupError } from '@bht/server/src/startup-error';
import { createDevServer } from './create-dev-server';
import { API_PORT, APP_PORT, DATABASE_URL, LOOPBACK_HOST } from './environment';
import { publishSampleShop } from './sample-shop/publish-sample-shop';

async function assertPortIsFree(port: number, settingName: string): Promise<void> {
  for (const host of [LOOPBACK_HOST, 'localhost']) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new StartupError(
        `Port ${port} is in use. Stop the program that uses it, or set ${settingName} to another port.`,
      );
    });
    await once(probe.close(), 'close');
  }
}

async function runDevelopmentServers(): Promise<void> {
  if (!URL.canParse(DATABASE_URL))
    throw new StartupError(
      'DATABASE_URL is not a URL. Use the form postgres://user:password@localhost:5432/body_health.',
    );
  await assertPortIsFree(API_PORT, 'PORT');
  await assertPortIsFree(APP_PORT, 'APP_PORT');
  const { app, ports } = await createDevServer(DATABASE_URL);
  await publishSampleShop(ports.db);
  const apiUrl = await app.listen({ host: LOOPBACK_HOST, port: API_PORT });

  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [expoCli, 'start', '--localhost', '--port', String(APP_PORT)],
    {
      cwd: new URL('../preview', import.meta.url),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  console.log(
    `\nBody Health Tracker\n  App  http://localhost:${APP_PORT}\n  API  ${apiUrl}\nPress Ctrl-C to stop.\n`,
  );

  await once(expo, 'exit');
  await app.close();
  process.exitCode = expo.exitCode ?? 0;
}

await runDevelopmentServers().catch(exitOnStartupError);
