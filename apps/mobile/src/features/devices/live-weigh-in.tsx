import type { WeighIn } from '@bht/domain/devices';
import type { Profile } from '@bht/domain/profiles';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useCommand, useServices } from '../../data';
import { useNavigator } from '../../navigation';
import { Button, Column, Icon, Row, Text } from '../../ui';
import { ScaleArtwork } from '../body';
import { useUnits } from '../profiles';
import { saveLiveReading } from './commands';
import { DeviceFailureState } from './device-failure-state';
import { t } from './strings';
import { useWeighIn } from './use-weigh-in';
import { WeighInSteps } from './weigh-in-steps';
import { WeightDial } from './weight-dial';

const COMPLETED_STEP_COUNTS = { waiting: 1, settling: 1, analyzing: 2, complete: 3 };

function getLiveWeightKg(weighIn: WeighIn): number | undefined {
  if ('measurement' in weighIn) return weighIn.measurement.weightKg;
  return weighIn.phase === 'settling' ? weighIn.weightKg : undefined;
}

export function LiveWeighIn({
  profile,
  onRetry,
}: {
  profile: Profile;
  onRetry: () => void;
}): ReactNode {
  const { haptics } = useServices();
  const { replace } = useNavigator();
  const units = useUnits(profile);
  const { weighIn, device, failure } = useWeighIn();
  const save = useCommand(saveLiveReading, {
    onSuccess(recordId) {
      haptics.playSuccess();
      replace('Reading', { recordId, isNew: true });
    },
  });

  function saveIfComplete(): void {
    if (weighIn.phase === 'complete' && device)
      save.run({ profileId: profile.id, device, measurement: weighIn.measurement });
  }
  const handlePhaseChange = useEffectEvent(saveIfComplete);
  useEffect(() => handlePhaseChange(), [weighIn.phase]);

  if (weighIn.phase === 'dropped')
    return <DeviceFailureState failure={failure ?? 'disconnected'} onRetry={onRetry} />;
  return (
    <Column gap={12} align="center" justify="space-evenly" style={{ flexGrow: 1 }}>
      <Row gap={4}>
        <Icon icon={Bluetooth} size={14} color="muted" />
        <Text variant="caption" color="muted">
          {device ? (device.name ?? t('defaultName.scale')) : t('searching')}
        </Text>
      </Row>
      <WeightDial weightKg={getLiveWeightKg(weighIn)} unit={units.weight} />
      <Column gap={4} aria-live="polite">
        <Text variant="title" align="center">
          {t(`${weighIn.phase}.title`)}
        </Text>
        <Text color="muted" align="center">
          {t(`${weighIn.phase}.message`)}
        </Text>
      </Column>
      {save.error ? (
        <Button label={t('saveAgain')} onPress={saveIfComplete} />
      ) : (
        <ScaleArtwork size={104} />
      )}
      <WeighInSteps completedCount={device ? COMPLETED_STEP_COUNTS[weighIn.phase] : 0} />
    </Column>
  );
}
