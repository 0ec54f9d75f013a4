import { execFileSync } from 'node:child_process';
import { exitOnStartupError } from '@bht/server/src/startup-error';
import { assertServerReachable } from '../../dev/server/database-admin';
import { DATABASE_URL } from '../../dev/server/environment';

export default async function prepareTests() {
  // One clear message, instead of one failure per test file.
  await assertServerReachable(DATABASE_URL).catch(exitOnStartupError);
  // Some tests run the production build in a child process.
  execFileSync('npm', ['run', '--silent', 'build']);
}
