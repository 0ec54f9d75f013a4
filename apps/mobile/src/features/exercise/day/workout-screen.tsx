import type { ReactNode } from 'react';
import { useEntity } from '../../../data';
import { DeletedScreen, Screen, ScreenHeader } from '../../../ui';
import { useDayEntries, type ProfileDay } from '../entries/queries';
import { t } from '../strings';
import { DayFooter } from './day-footer';
import { DayView } from './day-view';
import { useDaySubtitle } from './use-day-subtitle';

/** One person's day, whichever person and day Home has selected. */
export function WorkoutScreen({ profileId, day }: ProfileDay): ReactNode {
  const profile = useEntity('profile', profileId);
  const entries = useDayEntries({ profileId, day });
  const subtitle = useDaySubtitle(profileId, day);
  const title = entries.findLast(({ routineName }) => routineName)?.routineName ?? t('workout');
  if (!profile) return <DeletedScreen title={title} />;
  return (
    <Screen
      tone="exercise"
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={<DayFooter profileId={profileId} day={day} />}
    >
      <DayView profile={profile} day={day} />
    </Screen>
  );
}
