import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useCommand } from '../../data';
import { Button, EmptyState } from '../../ui';
import type { DeviceFailure } from './device-session';
import { t } from './strings';

export function DeviceFailureState({
  failure,
  onRetry,
}: {
  failure: DeviceFailure;
  onRetry: () => void;
}): ReactNode {
  const openSettings = useCommand(({ linking }) => linking.openSettings());
  return (
    <EmptyState icon={BluetoothOff} title={t(`${failure}.title`)} message={t(`${failure}.message`)}>
      {failure === 'denied' && <Button label={t('openSettings')} onPress={openSettings.run} />}
      <Button
        variant={failure === 'denied' ? 'plain' : 'strong'}
        label={t('tryAgain')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
