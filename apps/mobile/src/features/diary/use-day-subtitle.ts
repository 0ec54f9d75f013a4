import type { Day } from '@bht/domain/time';
import { useEntities, useToday } from '../../data';
import { formatFullDay, joinCaption } from '../../ui';

/** "Maya · Today, Fri 15 May". */
export function useDaySubtitle(profileId: string, day: Day): string {
  const profile = useEntities('profile').find(({ id }) => id === profileId);
  return joinCaption(profile?.name, formatFullDay(day, useToday()));
}
