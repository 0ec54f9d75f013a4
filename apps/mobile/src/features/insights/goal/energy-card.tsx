import {
  ENERGY_REQUIREMENT,
  estimateEnergyExpenditure,
  PACE_WINDOW_DAYS,
} from '@bht/domain/insights';
import { getTrailingRange, type Day, type DayRange } from '@bht/domain/time';
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useEntities, useToday } from '../../../data';
import { Card, Row, Stat, Tag, Text } from '../../../ui';
import type { HomeCardProps } from '../../feature';
import { useDailyRecords, useRecentMetrics } from '../queries';
import { t } from '../strings';

const MIN_MAIN_MEALS = 2;

/** Finished days with food in at least two of breakfast, lunch and dinner. */
function useFullyLoggedDays(profileId: string, range: DayRange): Day[] {
  const today = useToday();
  const meals = useEntities('meal', { profileId, ...range }).filter(
    ({ day, slot, items }) => day < today && slot !== 'snack' && items.length > 0,
  );
  return Object.entries(groupBy(meals, ({ day }): string => day))
    .filter(([, dayMeals]) => new Set(dayMeals.map(({ slot }) => slot)).size >= MIN_MAIN_MEALS)
    .map(([day]) => day as Day);
}

export function EnergyCard({ profile, day }: HomeCardProps): ReactNode {
  const { kcal, weightKg } = useDailyRecords(profile.id, day, PACE_WINDOW_DAYS);
  const loggedDays = useFullyLoggedDays(profile.id, getTrailingRange(day, PACE_WINDOW_DAYS));
  const bmr = useRecentMetrics(profile, day).find(({ key }) => key === 'bmrKcal');
  const intakeKcal = new Map([...kcal].filter(([loggedDay]) => loggedDays.includes(loggedDay)));
  const energy = estimateEnergyExpenditure({ intakeKcal, weightKg, bmrKcal: bmr?.value });

  return (
    <Card role="group" aria-label={t('energy')} gap={4}>
      <Row gap={6}>
        <Text variant="smallLabel" color="strong">
          {t('energy')}
        </Text>
        {energy.status === 'estimated' && <Tag dashed label={t('estimated')} />}
      </Row>
      {energy.status === 'estimated' && (
        <Stat parts={[{ text: `${energy.lowKcal}–${energy.highKcal}`, symbol: t('kcalPerDay') }]} />
      )}
      <Text color="muted">
        {t(`energy.${energy.status}`, {
          ...ENERGY_REQUIREMENT,
          ...energy,
          loggedCount: intakeKcal.size,
          weighedCount: weightKg.size,
        })}
      </Text>
    </Card>
  );
}
