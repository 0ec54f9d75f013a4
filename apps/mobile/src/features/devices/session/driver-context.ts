import { getScalePerson, type DriverContext } from '@bht/domain/devices';
import { getLocalDay } from '@bht/domain/time';
import type { Services } from '../../../data';
import { loadSettings } from '../../../data/hooks/use-settings';
import type { FoundDevice } from '../pairing/identify-device';

export interface ConnectionOptions extends Pick<DriverContext, 'shouldCreateUser' | 'ropeGoal'> {
  /** Whom a scale is told that it is weighing. */
  profileId?: string;
}

/** Everything that is known before the connection opens. */
export async function loadDriverContext(
  { store, clock, generateId }: Services,
  { record, advertisement }: FoundDevice,
  { profileId, shouldCreateUser, ropeGoal }: ConnectionOptions,
): Promise<Omit<DriverContext, 'nowMs' | 'characteristics'>> {
  const { weightUnit } = await loadSettings(store);
  const profile = profileId ? await store.find('profile', profileId) : null;
  const latest = profile && (await store.findLatest('bodyRecord', { profileId }));
  return {
    advertisement,
    weightUnit,
    shouldCreateUser,
    ropeGoal,
    deviceId: record.id,
    nonce: generateId().replaceAll('-', ''),
    person: profile ? getScalePerson(profile, getLocalDay(clock.now())) : undefined,
    lastWeightKg: latest?.weightKg,
    scaleUser: record.users.find(({ id }) => id === profileId),
    weightDivisor: record.weightDivisor,
  };
}
