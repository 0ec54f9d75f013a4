import {
  countSteps,
  splitActiveTime,
  sumActiveSecByDay,
  type ExerciseEntry,
} from '@bht/domain/exercise';
import { DAYS_PER_WEEK, getTrailingRange, listDays, type Day } from '@bht/domain/time';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNavigator } from '../../navigation';
import { EmptyKindCard, joinCaption, KindCard, Row, Stat, Text, useTheme } from '../../ui';
import type { HomeCardProps } from '../feature';
import { useWeekEntries } from './entries/queries';
import { formatEnergy } from './format-exercise';
import { t } from './strings';

const BAR_HEIGHT = { min: 3, max: 22 };

function MiniWeekBars({ entries, day }: { entries: ExerciseEntry[]; day: Day }): ReactNode {
  const { colors } = useTheme();
  const range = getTrailingRange(day, DAYS_PER_WEEK);
  const activeSecByDay = sumActiveSecByDay(entries);
  const maxSec = Math.max(1, ...Object.values(activeSecByDay));
  return (
    <Row gap={4} align="flex-end" style={{ marginTop: 'auto', height: BAR_HEIGHT.max + 6 }}>
      {listDays(range).map((barDay) => {
        const activeSec = activeSecByDay[barDay] ?? 0;
        const activeColor = barDay === day ? colors.strong : colors.glow;
        return (
          <View
            key={barDay}
            style={{
              flex: 1,
              height: Math.max(BAR_HEIGHT.min, (activeSec / maxSec) * BAR_HEIGHT.max),
              borderRadius: 4,
              backgroundColor: activeSec > 0 ? activeColor : colors.sunk,
            }}
          />
        );
      })}
    </Row>
  );
}

export function ExerciseCard({ profile, day }: HomeCardProps): ReactNode {
  const { open } = useNavigator();
  const weekEntries = useWeekEntries({ profileId: profile.id, day });
  const entries = weekEntries.filter((entry) => entry.day === day);
  const card = {
    title: t('title'),
    icon: Dumbbell,
    tone: 'exercise',
    onOpen: () => open('Exercise'),
    onRecord: () => open('AddExercise', { profileId: profile.id, day }),
  } as const;
  if (entries.length === 0) return <EmptyKindCard {...card} prompt={t('prompt')} />;

  const steps = countSteps(entries);
  return (
    <KindCard {...card} recordLabel={t('addExercise')}>
      <Stat parts={splitActiveTime(entries)} />
      <Text variant="caption" color="muted">
        {joinCaption(
          formatEnergy(entries),
          steps.doneCount < steps.totalCount && t('stepProgress', steps),
        )}
      </Text>
      <MiniWeekBars entries={weekEntries} day={day} />
    </KindCard>
  );
}
