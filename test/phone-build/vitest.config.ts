import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Both files run the Expo CLI in apps/mobile, so they must not overlap.
  test: { include: ['test/phone-build/*.test.ts'], fileParallelism: false, hookTimeout: 900_000 },
});
