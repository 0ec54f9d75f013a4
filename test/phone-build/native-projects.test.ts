import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MOBILE_DIRECTORY, runExpo } from './run-expo';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const readProjectFile = (path) => readFileSync(join(MOBILE_DIRECTORY, path), 'utf8');
const listMatches = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, match]) => match).sort();
const packageJson = readProjectFile('package.json');

beforeAll(() => runExpo(['prebuild', '--no-install']));
afterAll(() => {
  // Prebuild adds run scripts to package.json.
  writeFileSync(join(MOBILE_DIRECTORY, 'package.json'), packageJson);
  for (const platform of ['ios', 'android'])
    rmSync(join(MOBILE_DIRECTORY, platform), { recursive: true, force: true });
});

test('iOS has a usage description for each permission in use and no other', () => {
  expect(
    listMatches(
      readProjectFile('ios/BodyHealthTracker/Info.plist'),
      /<key>NS(\w+)UsageDescription/g,
    ),
  ).toEqual([
    'BluetoothAlways',
    'Camera',
    'HealthShare',
    'HealthUpdate',
    // The development client declares this, and removes it from release builds.
    'LocalNetwork',
    'PhotoLibrary',
  ]);
});

test('iOS has the entitlements in use and no other', () => {
  expect(
    listMatches(
      readProjectFile('ios/BodyHealthTracker/BodyHealthTracker.entitlements'),
      /<key>(.+)<\/key>/g,
    ),
  ).toEqual(['com.apple.developer.applesignin', 'com.apple.developer.healthkit']);
});

test('Android requests the permissions in use and no other', () => {
  const manifest = readProjectFile(MANIFEST_PATH);
  expect(
    listMatches(
      manifest,
      /<uses-permission\S* android:name="android\.permission\.([\w.]+)"(?![^>]*"remove")/g,
    ),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_BODY_FAT',
    'health.READ_BODY_WATER_MASS',
    'health.READ_BONE_MASS',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_LEAN_BODY_MASS',
    'health.READ_WEIGHT',
    'health.WRITE_BODY_FAT',
    'health.WRITE_BODY_WATER_MASS',
    'health.WRITE_BONE_MASS',
    'health.WRITE_LEAN_BODY_MASS',
    'health.WRITE_WEIGHT',
  ]);
});

test('Android requests storage only up to Android 9, where the camera needs it', () => {
  expect(readProjectFile(MANIFEST_PATH)).toContain(
    'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"',
  );
});

test('Android has a notification icon', () => {
  expect(readProjectFile(MANIFEST_PATH)).toContain('@drawable/notification_icon');
});

test('Android excludes the app from backups', () => {
  expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

test.each([
  { platform: 'apple', className: 'BackupExclusionSubscriber' },
  { platform: 'android', className: 'HealthPrivacyPackage' },
])(
  'autolinking for $platform finds $className',
  async ({ platform, className }) => {
    const output = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
      { cwd: MOBILE_DIRECTORY, encoding: 'utf8' },
    );
    expect(output).toContain(className);
  },
  60_000,
);
