import type { ReactNode } from 'react';
import { DeletedScreen, Screen, ScreenHeader } from '../../../ui';
import { useDaySubtitle } from '../../diary';
import { useProfile } from '../../profiles';
import { useDayEntries, type ProfileDay } from '../entries/queries';
import { t } from '../strings';
import { DayFooter } from './day-footer';
import { DayView } from './day-view';

/** One person's day, whichever person and day Home has selected. */
export function WorkoutScreen({ profileId, day }: ProfileDay): ReactNode {
  const profile = useProfile(profileId);
  const entries = useDayEntries({ profileId, day });
  const subtitle = useDaySubtitle(profileId, day);
  const title = entries.findLast(({ routineName }) => routineName)?.routineName ?? t('workout');
  if (!profile) return <DeletedScreen title={title} />;
  return (
    <Screen
      tone="exercise"
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={<DayFooter profile={profile} day={day} />}
    >
      <DayView profile={profile} day={day} />
    </Screen>
  );
}
