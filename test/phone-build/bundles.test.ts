import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from './run-expo';

const MAX_BYTECODE_BYTES = 10_000_000;
const outputDirectory = mkdtempSync(join(tmpdir(), 'phone-bundles-'));

beforeAll(() =>
  runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]),
);
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function findOutputFile(extension) {
    const directory = join(outputDirectory, '_expo/static/js', platform);
    return join(
      directory,
      readdirSync(directory).find((name) => name.endsWith(extension)),
    );
  }

  test('is under 10 MB of Hermes bytecode', () => {
    const { size } = statSync(findOutputFile('.hbc'));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
    expect(size).toBeLessThan(MAX_BYTECODE_BYTES);
  });

  test('contains the app and nothing from dev/ or test/', () => {
    const { sources } = JSON.parse(readFileSync(findOutputFile('.map'), 'utf8'));
    expect(sources).toContain('/apps/mobile/src/shell/create-app.tsx');
    expect(sources.filter((path) => /^\/(dev|test|bench)\//.test(path))).toEqual([]);
  });
});
