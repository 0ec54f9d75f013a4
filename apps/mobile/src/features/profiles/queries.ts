import type { Entity, EntityKind } from '@bht/domain/entities';
import { getDisplayUnits, getSubject, type DisplayUnits, type Profile } from '@bht/domain/profiles';
import { useEntities, useEntity, useSettings, useToday } from '../../data';

/** In order of creation. */
export function useActiveProfiles(): Profile[] {
  return useEntities('profile').filter(({ archived }) => !archived);
}

export function useUnits(profile: Profile): DisplayUnits {
  const today = useToday();
  return getDisplayUnits(useSettings(), getSubject(profile, today));
}

/** A record with the profile that it belongs to. Null if either is deleted. */
export function useOwnedRecord<Kind extends EntityKind>(
  kind: Kind,
  id: string,
): { record: Entity<Kind>; profile: Profile } | null {
  const record = useEntity(kind, id);
  const profiles = useEntities('profile');
  if (!record || !('profileId' in record)) return null;
  const profile = profiles.find((candidate) => candidate.id === record.profileId);
  return profile ? { record, profile } : null;
}
