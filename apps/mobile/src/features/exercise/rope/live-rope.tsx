import type { RopeGoal } from '@bht/domain/devices';
import { getJumpsPerMinute, getRopeProgress, type RopeCount } from '@bht/domain/exercise';
import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactNode } from 'react';
import { Button, Card, Column, EmptyState, Row, Screen, Text } from '../../../ui';
import { DeviceFailureState } from '../../devices';
import { formatClock } from '../format-exercise';
import { t } from '../strings';
import { RopeDial } from './rope-dial';
import { useRopeWorkout, type RopeWorkoutOptions } from './use-rope-workout';

const JUMPS_PER_FREE_LAP = 100;

interface LiveRopeProps extends RopeWorkoutOptions {
  header: ReactNode;
  onEnterByHand: () => void;
}

function describeRemainder(goal: RopeGoal, { jumps, durationSec }: RopeCount): string {
  if (goal.mode === 'free') return t('modeHint.free');
  const amount =
    goal.mode === 'countdown'
      ? t('jumpCount', { count: Math.max(0, goal.target - jumps) })
      : formatClock(Math.max(0, goal.target - durationSec));
  return t('toGo', { amount });
}

function LiveFigure({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Card accessible gap={2} style={{ flex: 1, alignItems: 'center' }}>
      <Text variant="title" style={{ fontVariant: ['tabular-nums'] }}>
        {value}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function LiveRope({ header, onEnterByHand, ...options }: LiveRopeProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { goal } = options;
  const { count, isConnected, failure, retry, finishWorkout } = useRopeWorkout(options);
  // Leaving mid-workout shows the result instead of losing it.
  usePreventRemove(count.jumps > 0, finishWorkout);

  if (!isConnected) {
    const footer = <Button grow variant="tint" label={t('enterByHand')} onPress={onEnterByHand} />;
    return (
      <Screen tone="exercise" header={header} footer={footer}>
        {failure ? (
          <DeviceFailureState failure={failure} onRetry={retry} />
        ) : (
          <EmptyState
            icon={BluetoothSearching}
            title={t('searchingRope')}
            message={t('searchingRopeHint')}
          />
        )}
      </Screen>
    );
  }

  const fraction =
    goal.mode === 'free' ? (count.jumps / JUMPS_PER_FREE_LAP) % 1 : getRopeProgress(goal, count);
  return (
    <Screen
      tone="exercise"
      header={header}
      footer={<Button grow label={t('finish')} onPress={finishWorkout} />}
    >
      <Column gap={20} align="center" justify="center" style={{ flexGrow: 1 }}>
        <RopeDial jumps={count.jumps} fraction={fraction} />
        <Text variant="heading" align="center">
          {describeRemainder(goal, count)}
        </Text>
      </Column>
      <Row gap={12} align="stretch">
        <LiveFigure label={t('time')} value={formatClock(count.durationSec)} />
        <LiveFigure label={t('pace')} value={Math.round(getJumpsPerMinute(count))} />
      </Row>
    </Screen>
  );
}
