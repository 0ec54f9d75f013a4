import type { Day } from '@bht/domain/time';
import { useToday } from '../../data';
import { formatFullDay, joinCaption } from '../../ui';
import { useProfile } from '../profiles';

/** "Maya · Today, Fri 15 May". */
export function useDaySubtitle(profileId: string, day: Day): string {
  return joinCaption(useProfile(profileId)?.name, formatFullDay(day, useToday()));
}
