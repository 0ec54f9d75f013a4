import type { Profile } from '@bht/domain/profiles';
import { useActiveProfiles } from '../profiles';

/** The active profiles other than `profileId`, without pets. */
export function useOtherPeople(profileId: string): Profile[] {
  return useActiveProfiles().filter(({ id, type }) => id !== profileId && type !== 'pet');
}
