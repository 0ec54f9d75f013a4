import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const MOBILE_DIRECTORY = 'apps/mobile';

export function runExpo(args) {
  return promisify(execFile)('npx', ['expo', ...args], {
    cwd: MOBILE_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}
