import { getWeekRange } from '@bht/domain/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { HEIGHT, Icon, ListCard, ListRow, Row, Text, ToneContext, Touchable } from '../../ui';
import type { HomeCardProps } from '../feature';
import { buildChecklist } from './checks/checklist';
import { HabitRow } from './checks/habit-row';
import { formatCountSuffix } from './count-progress';
import { useHabitProgress } from './queries';
import { t } from './strings';

export function HabitsCard({ profile, day }: HomeCardProps): ReactNode {
  const { open, openTab } = useNavigator();
  const progressList = useHabitProgress({ profileId: profile.id }, getWeekRange(day));
  if (progressList.length === 0) {
    return (
      <ListCard role="group" aria-label={t('title')}>
        <ListRow
          icon={Sprout}
          tone="habit"
          title={t('startHabit')}
          caption={t('findHabitCaption')}
          onPress={() => open('HabitTemplates', { profileId: profile.id })}
        />
      </ListCard>
    );
  }

  const { items, dueCount, doneCount } = buildChecklist(progressList, day);
  return (
    <ToneContext value="habit">
      <ListCard role="group" aria-label={t('title')}>
        <Touchable accessibilityHint={t('seeAll')} onPress={() => openTab('Habits')}>
          <Row gap={4} style={{ minHeight: HEIGHT.touchTarget }}>
            <Icon icon={Sprout} size={16} color="strong" />
            <Text grow variant="smallLabel" color="strong">
              {t('title')}
            </Text>
            <Text variant="caption" color="muted">
              {dueCount > 0 ? t('doneFraction', { doneCount, dueCount }) : t('noneDue')}
            </Text>
            <Icon icon={ChevronRight} size={16} color="muted" />
          </Row>
        </Touchable>
        {items.map((progress) => (
          <HabitRow
            key={progress.habit.id}
            progress={progress}
            day={day}
            caption={`${progress.count} ${formatCountSuffix(progress.count)}`}
          />
        ))}
      </ListCard>
    </ToneContext>
  );
}
