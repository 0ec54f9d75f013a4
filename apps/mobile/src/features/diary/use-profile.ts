import type { Profile } from '@bht/domain/profiles';
import { useEntities } from '../../data';

/** Undefined if it is deleted. It reads the list that is always loaded, so it costs no query. */
export function useProfile(profileId: string): Profile | undefined {
  return useEntities('profile').find(({ id }) => id === profileId);
}
