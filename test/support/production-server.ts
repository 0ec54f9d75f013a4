import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import manifest from '../../package.json' with { type: 'json' };

export const TEST_JWT_SECRET = '0123456789abcdef0123456789abcdef-test';

/** The settings for a production process that shares the database, inbox and media of `testServer`. */
export function getProductionSettings(testServer) {
  return {
    DATABASE_URL: testServer.databaseUrl,
    JWT_SECRET: TEST_JWT_SECRET,
    SMTP_URL: testServer.inbox.smtpUrl,
    MAIL_FROM: 'hello@example.com',
    MEDIA_DIR: testServer.mediaDirectory,
    PORT: '0',
  };
}

/** Runs the `start` script. Rejects with its standard error if it exits before it listens. */
export async function startProductionServer(settings) {
  const child = spawn(manifest.scripts.start, {
    shell: true,
    env: { PATH: process.env.PATH, ...settings },
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findAddress(chunk) {
      const [, address] = String(chunk).match(/listening at (http:[^"]+)/) ?? [];
      if (!address) return;
      child.stdout.off('data', findAddress).resume();
      resolve(address);
    });
    void text(child.stderr).then((output) => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
