import type { Entity, EntityKind } from '@bht/domain/entities';
import { getDisplayUnits, getSubject, type DisplayUnits, type Profile } from '@bht/domain/profiles';
import { useEntities, useEntity, useSettings, useToday } from '../../data';

/** In order of creation. */
export function useActiveProfiles(): Profile[] {
  return useEntities('profile').filter(({ archived }) => !archived);
}

/** Undefined if it is deleted. It reads the list that is always loaded, so it costs no query. */
export function useProfile(profileId: string | undefined): Profile | undefined {
  return useEntities('profile').find(({ id }) => id === profileId);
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
  const profile = useProfile(record && 'profileId' in record ? record.profileId : undefined);
  return record && profile ? { record, profile } : null;
}
