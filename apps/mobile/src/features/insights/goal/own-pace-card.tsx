import type { GoalPlan } from '@bht/domain/body';
import { computeOwnPace, PACE_REQUIREMENT, PACE_WINDOW_DAYS } from '@bht/domain/insights';
import { addDays } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import type { ReactNode } from 'react';
import { useToday } from '../../../data';
import { Card, formatShortDay, Text } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { useUnits } from '../../profiles';
import { useDailyRecords } from '../queries';
import { t } from '../strings';

export function OwnPaceCard({
  profile,
  day,
  plan,
}: HomeCardProps & { plan: Extract<GoalPlan, { days: number }> }): ReactNode {
  const today = useToday();
  const { mass } = useUnits(profile);
  const pace = computeOwnPace(useDailyRecords(profile.id, day, PACE_WINDOW_DAYS).weightKg, plan);
  const description = t(`pace.${pace.status}`, {
    ...PACE_REQUIREMENT,
    ...('kgPerWeek' in pace && { pace: formatQuantity(pace.kgPerWeek, { ...mass, decimals: 2 }) }),
    ...('days' in pace && { count: pace.days }),
  });
  return (
    <Card role="group" aria-label={t('ownPace')} gap={4}>
      <Text variant="smallLabel" color="strong">
        {t('ownPace')}
      </Text>
      {pace.status === 'toward' && (
        <Text variant="title">{formatShortDay(addDays(day, pace.days), today)}</Text>
      )}
      <Text color="muted">
        {description} {pace.status === 'toward' && pace.exceedsSafePace && t('fastPace')}
      </Text>
    </Card>
  );
}
