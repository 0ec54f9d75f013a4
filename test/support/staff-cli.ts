import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns a function that runs `npm run staff` with a new token, and resolves to its output. */
export async function createStaffCli({ url, databaseUrl }, tokenName) {
  const env = { ...process.env, API_URL: url, DATABASE_URL: databaseUrl };
  async function runStaff(...args) {
    const { stdout } = await promisify(execFile)(
      'npm',
      ['run', '--silent', 'staff', '--', ...args],
      { env },
    );
    return stdout.trim();
  }
  env.STAFF_TOKEN = await runStaff('token', 'create', tokenName);
  return runStaff;
}
