import { type DisplayUnits, getDisplayUnits, getSubject, type Profile } from '@bht/domain/profiles';
import { useEntities, useSettings, useToday } from '../../data';

/** In order of creation. */
export function useActiveProfiles(): Profile[] {
  return useEntities('profile').filter(({ archived }) => !archived);
}

export function useUnits(profile: Profile): DisplayUnits {
  const today = useToday();
  return getDisplayUnits(useSettings(), getSubject(profile, today));
}
