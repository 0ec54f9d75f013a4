import type { Day } from '@bht/domain/time';
import { useEntities, useToday } from '../../../data';
import { formatFullDay } from '../../../ui';
import { joinCaption } from '../../../ui/display/join-caption';

/** "Maya · Today, Fri 15 May". */
export function useDaySubtitle(profileId: string, day: Day): string {
  const profile = useEntities('profile').find(({ id }) => id === profileId);
  return joinCaption(profile?.name, formatFullDay(day, useToday()));
}
