import type { Device } from '@bht/domain/devices';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { use, useState, type ReactNode } from 'react';
import { useCommand, useEntity } from '../../../data';
import { useNavigator, type Routes } from '../../../navigation';
import {
  Button,
  EmptyState,
  HeroCard,
  IconBadge,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '../../../ui';
import { FetchHistorySheet } from '../history/fetch-history-sheet';
import { UnclearReadingsCard } from '../history/unclear-readings-links';
import { loadDrivers } from '../session/load-drivers';
import { t } from '../strings';
import { forgetDevice, restoreDevice, updateDevice } from './commands';
import { describeDriver, DEVICE_BADGES } from './device-display';
import { RenameDeviceSheet } from './rename-device-sheet';
import { ScaleUsersSection } from './scale-users-section';

function DeviceDetails({ device }: { device: Device }): ReactNode {
  const { goBack } = useNavigator();
  const driver = use(loadDrivers()).findDriverByProtocol(device.protocol);
  const capabilities = driver?.capabilities ?? [];
  const [openSheet, setOpenSheet] = useState<'rename' | 'history'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const update = useCommand(updateDevice, { onSuccess: () => showToast(t('divisorCleared')) });
  const restore = useCommand(restoreDevice);
  const forget = useCommand(forgetDevice, {
    onSuccess() {
      showToast(t('forgotten', { name: device.name }), { onUndo: () => restore.run(device) });
      goBack();
    },
  });
  return (
    <>
      <HeroCard gap={6} style={{ alignItems: 'center' }}>
        <IconBadge icon={DEVICE_BADGES[device.kind].icon} shape="circle" size={64} />
        <Text variant="title" align="center">
          {device.name}
        </Text>
        {driver && (
          <Text color="muted" align="center">
            {describeDriver(driver)}
          </Text>
        )}
      </HeroCard>
      {device.kind === 'scale' && <UnclearReadingsCard />}
      <ListCard>
        <ListRow icon={Pencil} title={t('rename')} onPress={() => setOpenSheet('rename')} />
        {capabilities.includes('history') && (
          <ListRow
            icon={Download}
            title={t('getStoredReadings')}
            onPress={() => setOpenSheet('history')}
          />
        )}
        {device.weightDivisor && (
          <ListRow
            icon={Eye}
            title={t('clearDivisor')}
            onPress={() => update.run({ id: device.id, weightDivisor: undefined })}
          />
        )}
      </ListCard>
      {capabilities.includes('userSlots') && (
        <ScaleUsersSection
          device={device}
          hasConsentCodes={capabilities.includes('consentCodes')}
        />
      )}
      <Button
        variant="plain"
        tone="danger"
        label={t('forget')}
        onPress={() => forget.run(device)}
      />
      {openSheet === 'rename' && <RenameDeviceSheet device={device} onClose={closeSheet} />}
      {openSheet === 'history' && <FetchHistorySheet deviceId={device.id} onClose={closeSheet} />}
    </>
  );
}

export function DeviceScreen({ deviceId }: Routes['Device']): ReactNode {
  const { open } = useNavigator();
  const device = useEntity('device', deviceId);
  return (
    <Screen
      header={
        <ScreenHeader title={device ? t(`defaultName.${device.kind}`) : t('pairedDevices')} />
      }
      footer={
        device?.kind === 'scale' && (
          <Button grow label={t('weighNow')} onPress={() => open('ScaleMeasure')} />
        )
      }
    >
      {device ? (
        <DeviceDetails device={device} />
      ) : (
        <EmptyState
          icon={Bluetooth}
          title={t('deviceGone.title')}
          message={t('deviceGone.message')}
        />
      )}
    </Screen>
  );
}
