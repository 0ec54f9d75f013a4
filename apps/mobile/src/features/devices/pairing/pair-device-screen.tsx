import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { use, useState, type ReactNode } from 'react';
import { useCommand, useStoreQuery } from '../../../data';
import { useNavigator } from '../../../navigation';
import { Button, ListRow, ListSection, Screen, ScreenHeader } from '../../../ui';
import { DeviceFailureState } from '../device-failure-state';
import { loadDrivers } from '../session/load-drivers';
import { t } from '../strings';
import { useAttempt } from '../use-attempt';
import { pairDevice } from './commands';
import { FoundDeviceRow } from './found-device-row';
import { BLE_IDS_BY_DEVICE_ID, identifyDevice, loadPairings } from './identify-device';
import { RadioStatusCard } from './radio-status-card';
import { useNearbyDevices } from './use-nearby-devices';

function NearbyDeviceList({ onRetry }: { onRetry: () => void }): ReactNode {
  const { open, replace } = useNavigator();
  const drivers = use(loadDrivers());
  const pairings = useStoreQuery({
    key: ['pairings'],
    topics: ['device', BLE_IDS_BY_DEVICE_ID.key],
    load: loadPairings,
  });
  const { devices, endReason, stopScan } = useNearbyDevices();
  const [showsUnnamed, setShowsUnnamed] = useState(false);
  const pair = useCommand(pairDevice, { onSuccess: (deviceId) => replace('Device', { deviceId }) });

  const recognized = devices.flatMap((device) => identifyDevice(drivers, pairings, device) ?? []);
  const unknown = devices.filter(({ bleId }) =>
    recognized.every((device) => device.bleId !== bleId),
  );
  const listedUnknown = unknown.filter(({ advertisement }) => showsUnnamed || advertisement.name);

  if (endReason && (endReason !== 'notFound' || devices.length === 0))
    return <DeviceFailureState failure={endReason} offersPairing={false} onRetry={onRetry} />;
  return (
    <>
      <RadioStatusCard
        isBusy={!endReason}
        title={t(endReason ? 'searchEnded' : 'searchingNearby')}
        message={t('wakeDevice')}
      />
      <ListSection title={t('supportedDevices')}>
        {recognized.map((device) => (
          <FoundDeviceRow key={device.bleId} device={device} onPair={pair.run} />
        ))}
      </ListSection>
      <ListSection title={t('otherDevices')}>
        {listedUnknown.map(({ bleId, advertisement: { name } }) => (
          <ListRow
            key={bleId}
            icon={Bluetooth}
            tone="neutral"
            title={name ?? t('unnamedDevice')}
            caption={name ? t('notRecognized') : bleId.slice(-8)}
            onPress={() => {
              stopScan();
              open('UnknownDevice', { bleId, name });
            }}
          />
        ))}
      </ListSection>
      {listedUnknown.length < unknown.length && (
        <Button variant="plain" label={t('showUnnamed')} onPress={() => setShowsUnnamed(true)} />
      )}
      {endReason && <Button variant="tint" label={t('searchAgain')} onPress={onRetry} />}
    </>
  );
}

export function PairDeviceScreen(): ReactNode {
  const { index, retry } = useAttempt();
  return (
    <Screen header={<ScreenHeader title={t('addDevice')} />}>
      <NearbyDeviceList key={index} onRetry={retry} />
    </Screen>
  );
}
