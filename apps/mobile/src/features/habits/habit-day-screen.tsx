import { getHabitCheckId } from '@bht/domain/habits';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useToday } from '../../data';
import { useNavigator, type Routes } from '../../navigation';
import {
  DeletedScreen,
  EmptyState,
  formatFullDay,
  joinCaption,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../ui';
import { useProfile } from '../profiles';
import { RecordMenuButton } from '../records';
import { getHabitGlyph } from './habit-glyphs';
import { useHabitProgress } from './queries';
import { t } from './strings';

/** The checks behind one row of the Records timeline. */
export function HabitDayScreen({ profileId, day }: Routes['HabitDay']): ReactNode {
  const { open } = useNavigator();
  const today = useToday();
  const profile = useProfile(profileId);
  const doneHabits = useHabitProgress({ profileId }, { from: day, to: day })
    .filter(({ doneDays }) => doneDays.includes(day))
    .map(({ habit }) => habit);
  if (!profile) return <DeletedScreen title={t('habitsDone')} />;

  const subtitle = joinCaption(profile.name, formatFullDay(day, today));
  return (
    <Screen tone="habit" header={<ScreenHeader title={t('habitsDone')} subtitle={subtitle} />}>
      {doneHabits.length === 0 ? (
        <EmptyState icon={Sprout} title={t('nothingDoneTitle')} message={t('nothingDoneMessage')} />
      ) : (
        <ListCard>
          {doneHabits.map(({ id, icon, title }) => (
            <ListRow
              key={id}
              icon={getHabitGlyph(icon)}
              title={title}
              onPress={() => open('Habit', { habitId: id })}
              action={
                <RecordMenuButton
                  kind="habitCheck"
                  recordIds={[getHabitCheckId(id, day)]}
                  profileId={profileId}
                  title={t('checkOf', { title })}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
