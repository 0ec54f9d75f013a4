import { getGoalProgress, planWeightGoal, SAFE_KG_PER_WEEK } from '@bht/domain/body';
import { getSubject } from '@bht/domain/profiles';
import { addDays } from '@bht/domain/time';
import { formatQuantity, splitQuantity, toDisplayValue } from '@bht/domain/units';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useToday } from '../../data';
import { Column, formatShortDay, Icon, ProgressBar, Row, Stat, Text } from '../../ui';
import type { HomeCardProps } from '../feature';
import { useUnits } from '../profiles';
import type { GoalWeights } from './queries';
import { t } from './strings';

export function GoalSummary({ profile, day, ...weights }: HomeCardProps & GoalWeights): ReactNode {
  const today = useToday();
  const units = useUnits(profile);
  const plan = planWeightGoal(weights, getSubject(profile, day));
  const formatPace = (paceKg: number): string =>
    `${toDisplayValue(paceKg, { ...units.mass, decimals: 2 })} ${units.mass.symbol}`;

  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="smallLabel" color="strong">
          {t('goal', { weight: formatQuantity(weights.goalKg, units.weight) })}
        </Text>
        {'days' in plan && (
          <Text variant="caption" color="muted">
            {t('goalPace', { count: plan.days, pace: formatPace(SAFE_KG_PER_WEEK[plan.status]) })}
          </Text>
        )}
      </Row>
      <Row wrap justify="space-between">
        {plan.status === 'reached' ? (
          <Text variant="title">{t('goalReached')}</Text>
        ) : (
          <Stat
            parts={splitQuantity(plan.gapKg, {
              ...units.mass,
              symbol: t('toGo', { unit: units.mass.symbol }),
            })}
          />
        )}
        {'days' in plan && (
          <Text variant="title">{formatShortDay(addDays(day, plan.days), today)}</Text>
        )}
      </Row>
      <Row gap={8}>
        <Text variant="caption" color="muted">
          {formatQuantity(weights.startKg, units.weight)}
        </Text>
        <Column grow>
          <ProgressBar
            label={t('goalProgress')}
            fraction={plan.status === 'reached' ? 1 : getGoalProgress(weights)}
          />
        </Column>
        <Icon icon={Flag} size={18} color="strong" />
      </Row>
      {plan.status === 'undated' && (
        <Text variant="caption" color="muted">
          {t(`undated.${plan.reason}`)}
        </Text>
      )}
      {'days' in plan && plan.isUnderweightGoal && (
        <Text variant="caption" color="muted">
          {t('underweightGoal')}
        </Text>
      )}
    </>
  );
}
