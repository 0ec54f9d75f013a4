import { countSteps, DEFAULT_BODY_WEIGHT_KG, hasDoneSteps } from '@bht/domain/exercise';
import type { Profile } from '@bht/domain/profiles';
import type { Day } from '@bht/domain/time';
import { formatQuantity } from '@bht/domain/units';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigator } from '../../../navigation';
import { Button, Card, Column, EmptyState, ProgressBar, Row, Tag, Text } from '../../../ui';
import { useUnits } from '../../profiles';
import { useDayEntries } from '../entries/queries';
import { markAllDone } from '../entries/workout-commands';
import { t } from '../strings';
import { EntryCard } from './entry-card';
import { HeatBar } from './heat-bar';
import { TotalsRow } from './totals-row';
import { useWorkoutCommand } from './use-workout-command';

interface DayViewProps {
  profile: Profile;
  day: Day;
  /** A button for the empty state. */
  emptyAction?: ReactNode;
}

export function DayView({ profile, day, emptyAction }: DayViewProps): ReactNode {
  const { open } = useNavigator();
  const owner = { profileId: profile.id, day };
  const entries = useDayEntries(owner);
  const units = useUnits(profile);
  const markAll = useWorkoutCommand(markAllDone, t('markedAllDone'));
  if (entries.length === 0) {
    return (
      <EmptyState icon={Dumbbell} title={t('emptyTitle')} message={t('prompt')}>
        {emptyAction}
      </EmptyState>
    );
  }

  const steps = countSteps(entries);
  const isUnfinished = steps.doneCount < steps.totalCount;
  const usesDefaultWeight = entries.some(
    (entry) => hasDoneSteps(entry) && entry.bodyWeightKg === undefined,
  );
  return (
    <>
      <Card role="group" aria-label={t('dayTotals')}>
        <TotalsRow entries={entries} />
        <Row justify="space-between">
          <Text variant="caption" color="muted">
            {t('minutesByPart')}
          </Text>
          <Tag dashed label={t('estimated')} />
        </Row>
        <HeatBar entries={entries} />
      </Card>
      {isUnfinished && (
        <Row wrap gap={16} style={{ paddingLeft: 4 }}>
          <Column gap={4} style={{ flexGrow: 1 }}>
            <Text variant="label">{t('stepProgress', steps)}</Text>
            <ProgressBar
              label={t('workoutProgress')}
              fraction={steps.doneCount / steps.totalCount}
            />
          </Column>
          <Button
            compact
            variant="outline"
            label={t('markAllDone')}
            onPress={() => markAll.run(owner)}
          />
        </Row>
      )}
      {entries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} unit={units.mass} />
      ))}
      {isUnfinished && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('addExercise')}
          onPress={() => open('AddExercise', owner)}
        />
      )}
      {usesDefaultWeight && (
        <Text variant="caption" color="muted" align="center">
          {t('defaultWeight', { weight: formatQuantity(DEFAULT_BODY_WEIGHT_KG, units.weight) })}
        </Text>
      )}
    </>
  );
}
