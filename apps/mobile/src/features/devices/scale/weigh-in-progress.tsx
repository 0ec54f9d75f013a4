import type { WeighIn } from '@bht/domain/devices';
import type { DisplayUnit } from '@bht/domain/units';
import { useKeepAwake } from 'expo-keep-awake';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactNode } from 'react';
import { Column, Icon, Row, Text } from '../../../ui';
import { ScaleArtwork } from '../../body';
import { t } from '../strings';
import type { WeighInState } from './weigh-in-session';
import { WeightDial } from './weight-dial';

interface WeighInProgressProps {
  state: WeighInState;
  unit: DisplayUnit;
  title: string;
  message: string;
  /** A button. It sits under the dial, where a small phone shows it without scrolling. */
  action?: ReactNode;
  steps: ReactNode;
}

function getLiveWeightKg(weighIn: WeighIn): number | undefined {
  if ('measurement' in weighIn) return weighIn.measurement.weightKg;
  return weighIn.phase === 'settling' ? weighIn.weightKg : undefined;
}

export function WeighInProgress({
  state,
  unit,
  title,
  message,
  action,
  steps,
}: WeighInProgressProps): ReactNode {
  // A locked phone stops scanning, and nobody touches the screen while standing on a scale.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Column gap={12} align="center" justify="space-evenly" style={{ flexGrow: 1 }}>
      <Row gap={4}>
        <Icon icon={Bluetooth} size={14} color="muted" />
        <Text variant="caption" color="muted">
          {state.device?.record.name ?? t('searching')}
        </Text>
      </Row>
      <WeightDial weightKg={getLiveWeightKg(state.weighIn)} unit={unit} />
      {action}
      <Column gap={4} aria-live="polite">
        <Text variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {!action && <ScaleArtwork size={104} />}
      {steps}
    </Column>
  );
}
