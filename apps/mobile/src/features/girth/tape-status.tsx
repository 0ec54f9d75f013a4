import type { GirthPart } from '@bht/domain/body';
import { formatQuantity, type DisplayUnit } from '@bht/domain/units';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState, type ReactNode } from 'react';
import { useEntities, useServices } from '../../data';
import { Button, Card, Notice } from '../../ui';
import { DeviceFailureState, useTape } from '../devices';
import { t } from './strings';

interface TapeStatusProps {
  part: GirthPart;
  unit: DisplayUnit;
  onCapture: (lengthCm: number) => void;
}

function TapeSession({ part, unit, onCapture }: TapeStatusProps): ReactNode {
  const { haptics } = useServices();
  const { isConnected, liveLengthCm, failure, retry } = useTape({
    onCapture(lengthCm) {
      haptics.playSuccess();
      onCapture(lengthCm);
    },
  });
  if (failure)
    return (
      <Card>
        <DeviceFailureState failure={failure} onRetry={retry} />
      </Card>
    );
  if (!isConnected) return <Notice icon={Bluetooth} message={t('tapeSearching')} />;

  const partName = t(`part.${part}`);
  const message = liveLengthCm
    ? t('tapeLive', { part: partName, length: formatQuantity(liveLengthCm, unit) })
    : t('tapeReady', { part: partName });
  return <Notice icon={Bluetooth} tone="girth" message={message} />;
}

/** Connects at once only if a tape is paired, so that typing never brings up the Bluetooth prompt. */
export function TapeStatus(props: TapeStatusProps): ReactNode {
  const hasPairedTape = useEntities('device').some(({ kind }) => kind === 'tape');
  const [isListening, setIsListening] = useState(hasPairedTape);
  if (isListening) return <TapeSession {...props} />;
  return (
    <Button
      compact
      variant="tint"
      icon={Bluetooth}
      label={t('useTape')}
      onPress={() => setIsListening(true)}
    />
  );
}
