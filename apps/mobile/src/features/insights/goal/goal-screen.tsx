import { planWeightGoal } from '@bht/domain/body';
import { getSubject } from '@bht/domain/profiles';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { Button, Card, EmptyState, Screen, Text } from '../../../ui';
import { GoalSheet, GoalSummary, useGoalWeights } from '../../body';
import type { HomeCardProps } from '../../feature';
import { SelectionHeader, useSelection } from '../../profiles';
import { t } from '../strings';
import { EnergyCard } from './energy-card';
import { OwnPaceCard } from './own-pace-card';

function GoalPlanCards({ profile, day }: HomeCardProps): ReactNode {
  const weights = useGoalWeights(profile.id, day);
  if (!weights)
    return <EmptyState icon={Flag} title={t('noGoalTitle')} message={t('noGoalMessage')} />;

  const subject = getSubject(profile, day);
  const plan = planWeightGoal(weights, subject);
  return (
    <>
      <Card gap={4}>
        <GoalSummary profile={profile} day={day} {...weights} />
        {'days' in plan && (
          <Text variant="caption" color="muted">
            {t('safePaceNote')}
          </Text>
        )}
      </Card>
      {'days' in plan && <OwnPaceCard profile={profile} day={day} plan={plan} />}
      {subject.category === 'adult' && plan.status !== 'undated' && (
        <EnergyCard profile={profile} day={day} />
      )}
    </>
  );
}

export function GoalScreen(): ReactNode {
  const { profile, day } = useSelection();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen
      header={<SelectionHeader title={t('goal')} />}
      footer={
        <Button
          grow
          label={t(profile.goalWeightKg ? 'editGoal' : 'setGoal')}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <GoalPlanCards profile={profile} day={day} />
      {isEditing && <GoalSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
