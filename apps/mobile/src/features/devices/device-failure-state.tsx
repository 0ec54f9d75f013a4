import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { useCommand } from '../../data';
import { useNavigator } from '../../navigation';
import { Button, EmptyState } from '../../ui';
import type { DeviceFailure } from './session/device-session';
import { t } from './strings';

const PAIRING_FAILURES: DeviceFailure[] = ['notFound', 'unpaired', 'silent', 'handshakeRefused'];

interface DeviceFailureStateProps {
  failure: DeviceFailure;
  onRetry: () => void;
  /** False on the pairing screens, and in a sheet, which would cover the pushed screen. */
  offersPairing?: boolean;
}

export function DeviceFailureState({
  failure,
  onRetry,
  offersPairing = true,
}: DeviceFailureStateProps): ReactNode {
  const { open } = useNavigator();
  const openSettings = useCommand(({ linking }) => linking.openSettings());
  return (
    <EmptyState icon={BluetoothOff} title={t(`${failure}.title`)} message={t(`${failure}.message`)}>
      {failure === 'denied' && <Button label={t('openSettings')} onPress={openSettings.run} />}
      <Button
        variant={failure === 'denied' ? 'plain' : 'strong'}
        label={t('tryAgain')}
        onPress={onRetry}
      />
      {offersPairing && PAIRING_FAILURES.includes(failure) && (
        <Button variant="plain" label={t('showNearby')} onPress={() => open('PairDevice')} />
      )}
    </EmptyState>
  );
}
