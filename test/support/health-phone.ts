import { createHealthConnect } from '../../apps/mobile/src/adapters/health-connect';
import { createHealthKit } from '../../apps/mobile/src/adapters/health-kit';
import { chooseHealthProfile } from '../../apps/mobile/src/features/health/health-link';
import { buildProfile } from './entities';
import { createFakeHealthConnect, OWN_PACKAGE_NAME } from './fake-health-connect';
import { createFakeHealthKit } from './fake-health-kit';
import { createTestPhone } from './test-phone';

export const HEALTH_PLATFORM_NAMES = ['HealthKit', 'Health Connect'];

/** A phone with one linked profile, whose real adapter talks to a stand-in for the native library. */
export async function createHealthPhone(platformName) {
  const isHealthKit = platformName === 'HealthKit';
  const platform = isHealthKit ? createFakeHealthKit() : createFakeHealthConnect();
  let nowMs = Date.now();
  const phone = await createTestPhone({
    health: isHealthKit
      ? createHealthKit(platform.library)
      : createHealthConnect(platform.library, OWN_PACKAGE_NAME),
    clock: { now: () => (nowMs += 1) },
  });
  const profileId = await phone.store.write((writer) => writer.create('profile', buildProfile()));
  await chooseHealthProfile(phone, profileId);
  return { ...phone, platform, profileId };
}
