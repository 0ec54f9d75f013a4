import { canHaveDietTarget, getDietTargetId } from '@bht/domain/diet';
import type { Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { useEntity } from '../../../data';

/** Undefined if no target is set, or if the person was not an adult on `day`. */
export function useTargetKcal(profile: Profile, day: Day): number | undefined {
  const target = useEntity('dietTarget', getDietTargetId(profile.id));
  return canHaveDietTarget(profile, day) ? target?.dailyKcal : undefined;
}
