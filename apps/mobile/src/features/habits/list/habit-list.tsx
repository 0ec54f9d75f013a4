import { getWeekRange } from '@bht/domain/time';
import { partition } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Button, EmptyState, ListCard, ListRow } from '../../../ui';
import { useSelection } from '../../profiles';
import { buildChecklist } from '../checks/checklist';
import { getHabitGlyph } from '../habit-glyphs';
import { useHabitProgress } from '../queries';
import { ReminderNotices } from '../reminders/reminder-notices';
import { t } from '../strings';
import { HabitCard } from './habit-card';
import { TodaySummary } from './today-summary';

export function HabitList(): ReactNode {
  const { open } = useNavigator();
  const { profile, today } = useSelection();
  const progressList = useHabitProgress({ profileId: profile.id }, getWeekRange(today));
  const [paused, active] = partition(progressList, ({ habit }) => habit.paused);
  const openTemplates = (): void => open('HabitTemplates', { profileId: profile.id });
  if (progressList.length === 0) {
    return (
      <EmptyState icon={Sprout} title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button icon={Plus} label={t('startHabit')} onPress={openTemplates} />
      </EmptyState>
    );
  }

  return (
    <>
      <TodaySummary {...buildChecklist(progressList, today)} />
      <ReminderNotices />
      {active.map((progress) => (
        <HabitCard key={progress.habit.id} progress={progress} today={today} />
      ))}
      <ListCard>
        {paused.map(({ habit }) => (
          <ListRow
            key={habit.id}
            icon={getHabitGlyph(habit.icon)}
            tone="neutral"
            title={habit.title}
            caption={t('paused')}
            onPress={() => open('Habit', { habitId: habit.id })}
          />
        ))}
        <ListRow
          icon={Sparkles}
          tone="neutral"
          title={t('findHabit')}
          caption={t('findHabitCaption')}
          onPress={openTemplates}
        />
      </ListCard>
    </>
  );
}
